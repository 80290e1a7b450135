from typing import BinaryIO

from rappo.exports.context import ExportContext


def write_accounting_archive(context: ExportContext, file: BinaryIO) -> None:
    raise NotImplementedError
