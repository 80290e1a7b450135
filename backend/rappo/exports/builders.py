"""The builder of each export kind. A builder only reads, and streams its result into a file."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import BinaryIO

from rappo.core.storage import open_file
from rappo.exports.accounting.archive import write_accounting_archive
from rappo.exports.context import ExportContext
from rappo.exports.entity_data import write_entity_data
from rappo.exports.models import ExportKind
from rappo.exports.payments.payment_file import write_payment_file
from rappo.exports.payroll.workbook import write_payroll
from rappo.exports.personal_data import write_personal_data


@dataclass(frozen=True)
class Builder:
    write_file: Callable[[ExportContext, BinaryIO], None]
    file_extension: str


BUILDERS = {
    ExportKind.ACCOUNTING: Builder(write_accounting_archive, ".zip"),
    ExportKind.PAYROLL: Builder(write_payroll, ".xlsx"),
    ExportKind.PAYMENTS: Builder(write_payment_file, ".xml"),
    ExportKind.ENTITY_DATA: Builder(write_entity_data, ".zip"),
    ExportKind.PERSONAL_DATA: Builder(write_personal_data, ".zip"),
}


def store_export_file(context: ExportContext) -> int:
    """Build the file in storage and return its size in bytes."""
    with open_file(context.export.storage_key, "wb") as file:
        BUILDERS[context.export.kind].write_file(context, file)
        return file.tell()
