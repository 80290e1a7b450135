from typing import BinaryIO

from rappo.exports.context import ExportContext


def write_personal_data(context: ExportContext, file: BinaryIO) -> None:
    raise NotImplementedError
