from uuid import uuid4

import pytest

from tests.support.api import get_body, get_error, get_field_errors, get_items
from tests.support.audit import list_audit_actions
from tests.support.creditors import (
    IBAN,
    OTHER_IBAN,
    QR_IBAN,
    QR_REFERENCE,
    create_approved_invoice,
    create_invoice,
    post_invoice,
    post_transition,
    put_invoice,
)
from tests.support.database import count_queries
from tests.support.documents import upload_document
from tests.support.notifications import list_notification_kinds


def list_numbers(client, **query):
    return [invoice["invoice_no"] for invoice in get_items(client.get("/creditors", **query))]


def test_create_accepts_iban_and_reference_as_printed(company):
    invoice = create_invoice(
        company.admin,
        iban="ch22 3199 9000 0000 1234 5",
        qr_reference="00 00000 00000 00000 00000 10014",
    )

    assert (invoice["iban"], invoice["qr_reference"]) == (QR_IBAN, QR_REFERENCE)


@pytest.mark.parametrize(
    ("values", "expected_errors"),
    [
        ({"amount": "0.00"}, {"amount": "zero_amount"}),
        ({"due_date": "2027-02-14"}, {"due_date": "date_too_early"}),
        ({"invoice_date": "2028-02-15"}, {"invoice_date": "date_too_late"}),
        ({"iban": QR_IBAN}, {"qr_reference": "qr_reference_required"}),
        (
            {"supplier_address": {"country": "Schweiz"}},
            {"supplier_address.country": "invalid_country_code"},
        ),
    ],
)
def test_create_names_invalid_field(company, values, expected_errors):
    assert get_field_errors(post_invoice(company.admin, **values)) == expected_errors


def test_create_rejects_category_of_other_entity(company, create_company):
    category = get_body(create_company().admin.post("/categories", name="Goods"))

    assert post_invoice(company.admin, category_id=category["id"]).status_code == 404


def test_repeated_create_returns_first_invoice(company):
    document = upload_document(company.admin)
    invoice = create_invoice(company.admin, document, id=str(uuid4()))

    assert create_invoice(company.admin, document, id=invoice["id"]) == invoice


def test_invoice_of_trustee_notifies_admin(company):
    create_invoice(company.trustee)

    assert list_notification_kinds(company.admin) == ["invoice_to_check"]


def test_file_follows_access_of_creditors(company):
    document = upload_document(company.admin, visible_roles="manager")
    create_invoice(company.admin, document)
    path = f"/documents/{document['id']}/file"

    assert company.trustee.get(path).status_code == 200
    assert company.manager.get(path).status_code == 404


def test_invoice_of_closed_month_is_booked_on_first_open_day(company):
    company.admin.post("/cash/months/2027-02/close")

    invoice = create_invoice(company.admin)

    assert (invoice["invoice_date"], invoice["booking_date"]) == ("2027-02-15", "2027-03-01")


def test_closed_month_freezes_amount(company):
    invoice = create_invoice(company.admin)
    company.admin.post("/cash/months/2027-02/close")

    assert get_error(put_invoice(company.admin, invoice, amount="1.00")) == (409, "month_closed")


def test_closed_month_leaves_payment_details_editable(company):
    invoice = create_invoice(company.admin)
    company.admin.post("/cash/months/2027-02/close")

    result = get_body(put_invoice(company.admin, invoice, iban=IBAN))

    assert (result["iban"], result["booking_date"]) == (IBAN, "2027-02-15")


def test_audit_log_records_iban_change_without_iban(company):
    create_invoice(company.admin, iban=IBAN)
    invoice = create_invoice(company.admin, iban=IBAN)

    put_invoice(company.admin, invoice, iban=OTHER_IBAN)

    log_text = company.admin.get("/audit-events").text
    assert list_audit_actions(company.admin, invoice) == ["created", "iban_changed"]
    assert IBAN not in log_text
    assert OTHER_IBAN not in log_text


def test_open_invoices_are_paged_by_due_date(company):
    create_invoice(company.admin, invoice_no="later", due_date="2027-04-01")
    create_invoice(company.admin, invoice_no="sooner", due_date="2027-03-01")

    page = get_body(company.admin.get("/creditors", status="to_check", limit=1))

    assert page["items"][0]["invoice_no"] == "sooner"
    assert list_numbers(company.admin, status="to_check", cursor=page["next_cursor"]) == ["later"]


def test_search_ignores_case_and_accents(company):
    create_invoice(company.admin, invoice_no="1", supplier="Bäckerei Müller")
    create_invoice(company.admin, invoice_no="2")

    assert list_numbers(company.admin, search="muller") == ["1"]


def test_summary_nets_credit_notes_and_leaves_out_voided_invoices(company):
    admin = company.admin
    create_invoice(admin, amount="100.00", due_date="2027-03-10")
    create_invoice(admin, amount="-30.00", due_date="2027-03-10")
    create_approved_invoice(admin, amount="50.00", due_date="2027-03-11")
    post_transition(
        admin, create_approved_invoice(admin, amount="7.00"), "pay", payment_date="2027-03-01"
    )
    post_transition(admin, create_invoice(admin), "void", comment="Not ours")

    assert get_body(admin.get("/creditors/summary")) == {
        "extracted_count": 0,
        "to_check_count": 2,
        "to_check_total": "70.00",
        "approved_count": 1,
        "approved_total": "50.00",
        "overdue_count": 1,
        "overdue_total": "100.00",
        "paid_count": 1,
        "paid_total": "7.00",
    }


def test_list_query_count_does_not_grow_with_rows(app, company):
    create_invoice(company.admin)
    expected_count = count_queries(app, lambda: list_numbers(company.admin))

    create_invoice(company.trustee)

    assert count_queries(app, lambda: list_numbers(company.admin)) == expected_count
