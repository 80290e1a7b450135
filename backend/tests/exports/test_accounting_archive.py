import pytest

from tests.support import cash
from tests.support.accounting import create_category
from tests.support.api import get_body, get_error
from tests.support.creditors import (
    QR_IBAN,
    QR_REFERENCE,
    create_approved_invoice,
    create_invoice,
    post_transition,
)
from tests.support.documents import build_pdf, upload_document
from tests.support.exports import delete_stored_file, read_workbook
from tests.support.journal import export_accounting, read_banana_journal
from tests.support.revenue import build_lines, create_line_types, create_revenue_day


@pytest.fixture(autouse=True)
def set_english_language(company):
    get_body(company.admin.patch("/me", language="en"))


def read_sheet(files, title):
    return read_workbook(files[f"{title}.xlsx"])[title]


def check_month(client, month="2027-03"):
    return get_body(client.get("/exports/accounting/check", month=month))


def test_receipts_are_named_by_their_numbers(company):
    data = build_pdf(["Receipt"])
    cash.create_cash_entry(
        company.admin, document_id=upload_document(company.admin, data=data)["id"]
    )
    for supplier in ("Alpina AG", "Frischmarkt AG"):
        create_invoice(company.admin, supplier=supplier, invoice_no="27/1")

    files = export_accounting(company.admin, period="quarter")

    receipt_names = ["KR-27 1.pdf", "KR-27 1 (2).pdf", "Kasse-1.pdf"]
    assert [row["Receipt"] for row in read_sheet(files, "Journal")] == receipt_names
    assert list(files)[4:] == [f"Receipts/{name}" for name in receipt_names]
    assert files["Receipts/Kasse-1.pdf"] == data


def test_receipt_that_storage_lacks_is_listed(app, company):
    delete_stored_file(app, create_invoice(company.admin, invoice_no="1001")["document_id"])

    files = export_accounting(company.admin, "2027-02")

    assert files["missing-files.txt"] == b"Receipts/KR-1001.pdf"


def test_banana_file_is_tab_separated_utf8_with_iso_dates(company):
    cash.create_cash_entry(company.admin, description='Café "Post"')

    assert export_accounting(company.admin)["Journal Banana.txt"].decode().splitlines() == [
        "Date\tDoc\tDescription\tAccountDebit\tAccountCredit\tAmount\tVatCode",
        "2027-03-01\tKasse-1\tCafé 'Post'\t1000\t1099\t100.00\t",
    ]


def test_formula_in_a_description_stays_text(company):
    create_invoice(company.admin, supplier="=1+1")

    files = export_accounting(company.admin, "2027-02")

    assert read_sheet(files, "Journal")[0]["Description"] == "=1+1"
    assert read_sheet(files, "Open creditors")[0]["Supplier"] == "=1+1"
    assert read_banana_journal(files)[0]["Description"] == "'=1+1"


def test_vat_summary_totals_each_code(company):
    admin = company.admin
    create_line_types(admin)
    for day in ("2027-03-01", "2027-03-02"):
        create_revenue_day(company, day, "108.10")
    goods = create_category(admin, account_number="4200")
    cash.create_cash_entry(admin, "-51.30", category_id=goods["id"], vat_rate="2.6")
    create_invoice(admin, invoice_date="2027-03-01", amount="105.00", vat_amount="5.00")

    rows = read_sheet(export_accounting(admin), "VAT summary")

    assert [tuple(row.values()) for row in rows] == [
        ("Sales", "V81", 8.1, 216.2, 200, 16.2),
        ("Input tax on material", "M26", 2.6, 51.3, 50, 1.3),
        ("Input tax on other costs", None, None, 105, 100, 5),
        ("VAT on sales less input tax", None, None, None, None, 9.9),
    ]


def test_open_creditors_are_those_of_the_last_day(company):
    for supplier, invoice_date, payment_date in [
        ("Paid in time", "2027-02-01", "2027-02-28"),
        ("Paid later", "2027-01-15", "2027-03-01"),
        ("Prepaid", "2027-03-01", "2027-02-28"),
        ("Booked later", "2027-03-01", "2027-03-02"),
    ]:
        invoice = create_approved_invoice(
            company.admin, supplier=supplier, invoice_date=invoice_date
        )
        get_body(post_transition(company.admin, invoice, "pay", payment_date=payment_date))
    create_invoice(company.admin, supplier="Unpaid credit", amount="-12.50")

    rows = read_sheet(export_accounting(company.admin, "2027-02"), "Open creditors")

    assert [(row["Supplier"], row["Amount CHF"]) for row in rows] == [
        ("Paid later", 216.2),
        ("Prepaid", -216.2),
        ("Unpaid credit", -12.5),
        ("Total", -12.5),
    ]


def test_open_creditor_keeps_its_qr_reference(company):
    create_invoice(company.admin, iban=QR_IBAN, qr_reference=QR_REFERENCE)

    rows = read_sheet(export_accounting(company.admin), "Open creditors")

    assert rows[0]["Reference"] == QR_REFERENCE


def test_journal_workbook_states_the_cash_balances(company):
    cash.set_opening_balance(company.admin, "500.00")
    cash.create_cash_entry(company.admin, "-12.33")

    [row] = read_workbook(export_accounting(company.admin)["Journal.xlsx"])["Cash balances"]

    assert tuple(row.values()) == ("Kasse", "1000", 500, 487.65)


def test_voided_entry_is_listed_apart_from_the_journal(company):
    get_body(cash.send_void(company.admin, cash.create_cash_entry(company.admin)))

    sheets = read_workbook(export_accounting(company.admin)["Journal.xlsx"])

    [row] = sheets["Voided entries"]
    assert (row["Number"], row["Reason"], sheets["Journal"]) == ("Kasse-1", "Entered twice", [])


@pytest.mark.parametrize(
    ("language", "path"),
    [("de", "MWST-Übersicht.xlsx"), ("fr", "Récapitulatif TVA.xlsx"), ("it", "Riepilogo IVA.xlsx")],
)
def test_files_are_in_the_language_of_the_requester(company, language, path):
    get_body(company.admin.patch("/me", language=language))

    assert path in export_accounting(company.admin)


def test_check_names_only_the_missing_account_numbers_in_use(company):
    admin = company.admin
    create_category(admin, "Unused")
    cash.create_cash_entry(admin, category_id=create_category(admin, "Flowers")["id"])
    get_body(admin.post("/revenue/types", name="Catering"))
    get_body(admin.post("/revenue/payment-types", name="Reka"))
    create_revenue_day(company, lines=build_lines({"Catering": "10"}, {"Reka": "10"}))

    items = check_month(admin)["missing_accounts"]

    assert [(item["type"], item["name"]) for item in items] == [
        ("category", "Flowers"),
        ("payment_type", "Reka"),
        ("revenue_type", "Catering"),
    ]
    assert check_month(admin, "2027-02")["missing_accounts"] == []


def test_missing_account_number_prevents_the_export(company):
    create_invoice(company.admin, category_id=create_category(company.admin, "Flowers")["id"])

    response = company.admin.post("/exports/accounting", month="2027-02")

    assert get_error(response) == (422, "account_numbers_missing")
    assert response.json["details"] == {"names": "Flowers"}


def test_check_counts_the_records_without_a_category(company):
    cash.create_cash_entry(company.admin)
    cash.create_cash_count(company.admin, "90.00")
    create_invoice(company.admin, invoice_date="2027-03-01")

    assert check_month(company.admin)["uncategorized_count"] == 2
