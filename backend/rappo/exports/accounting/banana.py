"""The journal in the tab-separated import format of Banana Accounting."""

from collections.abc import Iterable
from typing import IO

from rappo.exports.accounting.postings import JournalEntry

COLUMNS = ("Date", "Doc", "Description", "AccountDebit", "AccountCredit", "Amount", "VatCode")
FORMULA_PREFIXES = ("=", "+", "-", "@")


def write_banana_journal(file: IO[bytes], entries: Iterable[JournalEntry]) -> None:
    _write_line(file, COLUMNS)
    for entry in entries:
        for posting in entry.postings:
            values = (
                entry.day.isoformat(),
                _escape_text(entry.number),
                _escape_text(entry.describe_posting(posting)),
                posting.debit_account,
                posting.credit_account,
                f"{posting.amount:.2f}",
                posting.vat.code if posting.vat else "",
            )
            _write_line(file, values)


def _write_line(file: IO[bytes], values: Iterable[str]) -> None:
    file.write(("\t".join(values) + "\r\n").encode())


def _escape_text(text: str) -> str:
    """Return one unquoted field that a spreadsheet program does not evaluate as a formula."""
    text = " ".join(text.replace('"', "'").split())
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text
