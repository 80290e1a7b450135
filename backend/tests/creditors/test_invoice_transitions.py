from functools import partial

import pytest

from tests.support.api import get_body, get_error, get_items, run_concurrently
from tests.support.audit import list_audit_actions
from tests.support.cash import get_cash_book, set_opening_balance
from tests.support.creditors import (
    create_approved_invoice,
    create_invoice,
    get_invoice_path,
    post_transition,
    put_invoice,
)

STATUS_CONFLICT = (409, "invoice_status_conflict")
MONTH_CLOSED = (409, "month_closed")


@pytest.fixture
def admin(company):
    return company.admin


@pytest.fixture
def invoice(admin):
    return create_approved_invoice(admin, vat_lines=[{"rate": "8.1", "amount": "216.20"}])


def pay_by_bank(client, invoice, payment_date="2027-03-01"):
    return post_transition(client, invoice, "pay", payment_date=payment_date)


def pay_in_cash(client, invoice):
    cash_book_id = get_cash_book(client)["id"]
    return post_transition(
        client, invoice, "pay", payment_date="2027-03-01", cash_book_id=cash_book_id
    )


def send_back(client, invoice, **values):
    return post_transition(client, invoice, "return", comment="Check the price", **values)


def test_approval_locks_fields(admin, invoice):
    assert get_error(put_invoice(admin, invoice, amount="1.00")) == STATUS_CONFLICT


def test_approval_of_outdated_version_is_rejected(admin):
    invoice = create_invoice(admin)
    put_invoice(admin, invoice, amount="9000.00")

    response = post_transition(admin, invoice, "approve", version=invoice["version"])

    assert get_error(response) == (409, "version_conflict")


def test_unapproved_invoice_cannot_be_paid(admin):
    assert get_error(pay_by_bank(admin, create_invoice(admin))) == STATUS_CONFLICT


def test_bank_payment_records_date_and_no_cash_book(admin, invoice):
    result = get_body(pay_by_bank(admin, invoice))

    assert (result["payment_date"], result["cash_book_id"]) == ("2027-03-01", None)


def test_cash_payment_posts_expense_without_vat(admin, invoice):
    set_opening_balance(admin, "500.00")

    pay_in_cash(admin, invoice)

    [entry] = get_items(admin.get("/cash/entries", month="2027-03"))
    assert (entry["source"], entry["direction"]) == ("creditor", "out")
    assert (entry["amount"], entry["vat_lines"]) == ("216.20", [])


def test_credit_note_refunded_in_cash_raises_balance(admin):
    pay_in_cash(admin, create_approved_invoice(admin, amount="-30.00"))

    assert get_cash_book(admin)["balance"] == "30.00"


def test_cash_payment_beyond_balance_leaves_invoice_approved(admin, invoice):
    response = pay_in_cash(admin, invoice)

    assert response.json["code"] == "negative_balance"
    assert get_body(admin.get(get_invoice_path(invoice)))["status"] == "approved"


def test_concurrent_payments_post_once(admin, invoice):
    set_opening_balance(admin, "1000.00")

    responses = run_concurrently([partial(pay_in_cash, admin, invoice)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 409, 409]
    assert get_cash_book(admin)["balance"] == "783.80"


def test_sending_back_cash_payment_restores_balance(admin, invoice):
    set_opening_balance(admin, "500.00")
    get_body(pay_in_cash(admin, invoice))

    result = get_body(send_back(admin, invoice))

    assert (result["status"], get_cash_book(admin)["balance"]) == ("approved", "500.00")


def test_repeated_send_back_with_same_version_is_rejected(admin, invoice):
    version = get_body(pay_by_bank(admin, invoice))["version"]
    send_back(admin, invoice, version=version)

    assert get_error(send_back(admin, invoice, version=version)) == (409, "version_conflict")


def test_paid_invoice_cannot_be_voided(admin, invoice):
    pay_by_bank(admin, invoice)

    assert get_error(post_transition(admin, invoice, "void", comment="Twice")) == STATUS_CONFLICT


def test_payment_in_closed_month_is_rejected(admin, invoice):
    admin.post("/cash/months/2027-02/close")

    assert get_error(pay_by_bank(admin, invoice, "2027-02-28")) == MONTH_CLOSED


def test_payment_of_closed_month_cannot_be_sent_back(admin, invoice):
    pay_by_bank(admin, invoice, "2027-02-28")
    admin.post("/cash/months/2027-02/close")

    assert get_error(send_back(admin, invoice)) == MONTH_CLOSED


def test_invoice_booked_in_closed_month_cannot_be_voided(admin, invoice):
    admin.post("/cash/months/2027-02/close")

    assert get_error(post_transition(admin, invoice, "void", comment="Twice")) == MONTH_CLOSED


def test_every_transition_writes_an_audit_event(admin, invoice):
    pay_by_bank(admin, invoice)
    send_back(admin, invoice)
    send_back(admin, invoice)
    post_transition(admin, invoice, "void", comment="Not ours")

    expected_actions = ["created", "approved", "paid", "payment_removed", "returned", "voided"]
    assert list_audit_actions(admin, invoice) == expected_actions
