from datetime import timedelta
from uuid import uuid4
from xml.etree import ElementTree

import pytest

from rappo.exports.jobs import delete_expired_export_files
from rappo.exports.payments.pain001 import NAMESPACE, convert_text
from tests.support.api import get_body, get_error, get_field_errors, get_items, run_concurrently
from tests.support.creditors import OTHER_IBAN, QR_IBAN, QR_REFERENCE, post_transition
from tests.support.database import count_queries
from tests.support.exports import download_export
from tests.support.payments import SUPPLIER_ADDRESS, build_payment_order, create_payable_invoice

FOREIGN_IBAN = "DE89370400440532013000"


def post_order(client, invoices, **overrides):
    return client.post("/exports/payments", **build_payment_order(invoices, **overrides))


def export_payments(client, invoices):
    """Return a function that lists the file's texts at an element path."""
    data = download_export(client, "payments", **build_payment_order(invoices))
    document = ElementTree.fromstring(data)
    return lambda path: [item.text for item in document.iterfind(f".//{path}", {"": NAMESPACE})]


def test_order_names_the_debtor_and_totals_its_payments(company):
    invoices = [create_payable_invoice(company.admin, amount=value) for value in ("10.05", "20")]

    list_texts = export_payments(company.trustee, invoices)

    assert list_texts("InstdAmt") == ["10.05", "20.00"]
    assert list_texts("NbOfTxs") + list_texts("CtrlSum") == ["2", "30.05"]
    assert list_texts("Dbtr/Nm") + list_texts("DbtrAcct/Id/IBAN") == ["Muster AG", OTHER_IBAN]
    assert list_texts("MmbId") + list_texts("ReqdExctnDt/Dt") == ["762", "2027-03-25"]


def test_qr_reference_keeps_its_27_digits(company):
    invoice = create_payable_invoice(company.admin, iban=QR_IBAN, qr_reference=QR_REFERENCE)

    list_texts = export_payments(company.admin, [invoice])

    assert list_texts("CdOrPrtry/Prtry") + list_texts("Ref") == ["QRR", QR_REFERENCE]


def test_rf_reference_is_a_scor_reference(company):
    invoice = create_payable_invoice(company.admin, qr_reference="RF18 5390 0754 7034")

    list_texts = export_payments(company.admin, [invoice])

    assert list_texts("CdOrPrtry/Cd") + list_texts("Ref") == ["SCOR", "RF18539007547034"]


def test_invoice_number_is_the_message_without_a_reference(company):
    invoice = create_payable_invoice(company.admin, invoice_no="2027/1001")

    assert export_payments(company.admin, [invoice])("RmtInf/*") == ["2027/1001"]


def test_address_is_structured_and_defaults_to_the_country_of_the_iban(company):
    address = SUPPLIER_ADDRESS | {"country": ""}
    invoice = create_payable_invoice(company.admin, supplier_address=address)

    list_texts = export_payments(company.admin, [invoice])

    assert list_texts("PstlAdr/*") == ["Marktgasse", "4", "3011", "Bern", "CH"]


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("L\u2019Auberge \u2013 Café", "L'Auberge - Café"),
        ("Phở & Šimić™", "Pho & ŠimićTM"),
        ("寿司", ".."),
        ("…" * 70, "." * 70),
    ],
)
def test_text_is_converted_to_the_swiss_character_set(text, expected_text):
    assert convert_text(text, 70) == expected_text


@pytest.mark.parametrize(
    ("overrides", "reason"),
    [
        ({"amount": "-12.50"}, "credit_note"),
        ({"iban": None}, "iban_missing"),
        ({"iban": FOREIGN_IBAN}, "foreign_iban"),
        ({"supplier_address": None}, "address_missing"),
    ],
)
def test_invoice_that_a_bank_would_reject_is_excluded(company, overrides, reason):
    invoice = create_payable_invoice(company.admin, **overrides)

    [item] = get_items(company.admin.get("/exports/payments/proposal"))

    assert item["exclusion_reason"] == reason
    assert get_error(post_order(company.admin, [invoice])) == (409, "invoice_not_payable")


def test_paid_invoice_is_rejected(company):
    invoice = create_payable_invoice(company.admin)
    get_body(post_transition(company.admin, invoice, "pay", payment_date="2027-03-01"))

    assert get_error(post_order(company.admin, [invoice])) == (409, "invoice_not_payable")


def test_second_export_by_another_member_needs_confirmation(company):
    invoice = create_payable_invoice(company.admin, invoice_no="1001")
    get_body(post_order(company.admin, [invoice]))

    response = post_order(company.trustee, [invoice])

    assert get_error(response) == (409, "invoice_already_exported")
    assert response.json["details"] == {"names": "Frischmarkt AG 1001"}
    assert post_order(company.trustee, [invoice], allow_exported=True).status_code == 201


def test_invoice_stays_exported_after_its_file_expires(company, clock):
    invoice = create_payable_invoice(company.admin)
    get_body(post_order(company.admin, [invoice]))

    clock.shift(timedelta(days=8))
    delete_expired_export_files()

    assert get_error(post_order(company.admin, [invoice])) == (409, "invoice_already_exported")


def test_concurrent_orders_export_an_invoice_once(company):
    invoice = create_payable_invoice(company.admin)

    responses = run_concurrently([lambda: post_order(company.admin, [invoice])] * 2)

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_retried_order_returns_the_same_file(company):
    invoice = create_payable_invoice(company.admin)
    export = get_body(post_order(company.admin, [invoice], id=str(uuid4())))

    assert get_body(post_order(company.admin, [invoice], id=export["id"])) == export


def test_proposal_remembers_the_debtor_iban(company):
    invoice = create_payable_invoice(company.admin)
    get_body(post_order(company.admin, [invoice], debtor_iban="ch93 0076 2011 6238 5295 7"))

    assert get_body(company.trustee.get("/exports/payments/proposal"))["debtor_iban"] == OTHER_IBAN


@pytest.mark.parametrize(
    ("field_name", "value", "code"),
    [
        ("debtor_iban", QR_IBAN, "invalid_debtor_iban"),
        ("debtor_iban", FOREIGN_IBAN, "invalid_debtor_iban"),
        ("execution_date", "2027-03-10", "date_too_early"),
        ("execution_date", "2028-03-11", "date_too_late"),
        ("invoice_ids", [], "required"),
    ],
)
def test_invalid_order_names_the_field(company, field_name, value, code):
    response = post_order(company.admin, [{"id": str(uuid4())}], **{field_name: value})

    assert get_field_errors(response) == {field_name: code}


@pytest.mark.parametrize("path", ["/exports", "/exports/payments/proposal"])
def test_query_count_does_not_grow_with_the_rows(company, path):
    query_counts = []
    for _ in range(3):
        get_body(post_order(company.admin, [create_payable_invoice(company.admin)]))
        query_counts.append(count_queries(company.app, lambda: company.admin.get(path)))

    assert query_counts[-1] == query_counts[0]
