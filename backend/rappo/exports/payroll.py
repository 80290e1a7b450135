from typing import BinaryIO

from rappo.exports.context import ExportContext


def write_payroll(context: ExportContext, file: BinaryIO) -> None:
    raise NotImplementedError
