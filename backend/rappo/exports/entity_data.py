from typing import BinaryIO

from rappo.exports.context import ExportContext


def write_entity_data(context: ExportContext, file: BinaryIO) -> None:
    raise NotImplementedError
