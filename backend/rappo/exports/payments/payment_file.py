from typing import BinaryIO

from rappo.exports.context import ExportContext


def write_payment_file(context: ExportContext, file: BinaryIO) -> None:
    raise NotImplementedError
