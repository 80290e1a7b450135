import csv
from decimal import Decimal

from tests.support.exports import download_export, read_archive


def export_accounting(client, month="2027-03", **values):
    """Return the files of the accounting export by path."""
    return read_archive(download_export(client, "accounting", month=month, **values))


def read_banana_journal(files):
    return list(csv.DictReader(files["Journal Banana.txt"].decode().splitlines(), delimiter="\t"))


def export_postings(client, month="2027-03", **values):
    """Return the debit account, credit account, amount and VAT code of each journal row."""
    return [
        (row["AccountDebit"], row["AccountCredit"], row["Amount"], row["VatCode"])
        for row in read_banana_journal(export_accounting(client, month, **values))
    ]


def sum_account(postings, account):
    debits = sum(Decimal(amount) for debit, _, amount, _ in postings if debit == account)
    return debits - sum(Decimal(amount) for _, credit, amount, _ in postings if credit == account)
