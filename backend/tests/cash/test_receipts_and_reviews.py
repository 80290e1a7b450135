import pytest

from tests.support.accounting import close_month
from tests.support.api import get_body, get_error, get_items
from tests.support.cash import (
    create_cash_book,
    create_cash_count,
    create_cash_entry,
    get_cash_entry,
    get_entry_path,
    get_month_figures,
    put_cash_entry,
    send_void,
)
from tests.support.documents import upload_document
from tests.support.notifications import list_notification_kinds


def create_entry_with_receipt(client, **values):
    return create_cash_entry(client, document_id=upload_document(client)["id"], **values)


def put_receipt(client, entry):
    return client.put(f"{get_entry_path(entry)}/receipt", document_id=upload_document(client)["id"])


def put_review(client, entry):
    return client.put(f"{get_entry_path(entry)}/review", is_reviewed=True, version=entry["version"])


def get_receipt_status_code(client, entry):
    return client.get(f"/documents/{entry['document_id']}/file").status_code


@pytest.mark.parametrize(
    ("role", "expected"), [("trustee", 200), ("manager", 200), ("employee", 404)]
)
def test_receipt_follows_the_access_of_its_book(company, role, expected):
    # The receipt is older than the location that takes the book.
    entry = create_entry_with_receipt(company.admin)

    assert get_receipt_status_code(getattr(company, role), entry) == expected


def test_manager_cannot_open_a_receipt_of_another_book(company):
    manager = company.manager
    book = create_cash_book(company.admin)

    entry = create_entry_with_receipt(company.admin, cash_book_id=book["id"])

    assert get_receipt_status_code(manager, entry) == 404


def test_receipt_can_be_attached_in_a_closed_month(admin):
    entry = create_cash_entry(admin)
    close_month(admin, "2027-03")

    assert get_body(put_receipt(admin, entry))["document_id"] is not None


def test_receipt_cannot_be_replaced_in_a_closed_month(admin):
    entry = create_entry_with_receipt(admin)
    close_month(admin, "2027-03")

    assert get_error(put_receipt(admin, entry)) == (409, "month_closed")


def test_manager_cannot_replace_a_receipt(company):
    entry = create_entry_with_receipt(company.manager)

    assert put_receipt(company.manager, entry).status_code == 404


def test_entry_can_be_reviewed_in_a_closed_month(company):
    entry = create_cash_entry(company.admin)
    close_month(company.admin, "2027-03")

    get_body(put_review(company.trustee, entry))

    assert get_cash_entry(company.admin, entry)["reviewed_by"]["name"] == "Reto Meier"


def test_edit_withdraws_the_review(admin):
    entry = get_body(put_review(admin, create_cash_entry(admin)))

    assert get_body(put_cash_entry(admin, entry, "90.00"))["reviewed_at"] is None


def test_review_rejects_an_entry_that_changed_since_it_was_read(admin):
    entry = create_cash_entry(admin)
    get_body(put_cash_entry(admin, entry, "90.00"))

    assert get_error(put_review(admin, entry)) == (409, "version_conflict")


@pytest.mark.parametrize(("name", "expected"), [("missing_receipt", [2]), ("unreviewed", [4, 1])])
def test_filter_and_its_count_match_the_same_entries(admin, name, expected):
    create_entry_with_receipt(admin)
    get_body(put_review(admin, create_cash_entry(admin)))
    get_body(send_void(admin, create_cash_entry(admin)))
    create_cash_count(admin, "200.00")

    items = get_items(admin.get("/cash/entries", month="2027-03", filter=name))

    assert [item["number"] for item in items] == expected
    assert get_month_figures(admin, "2027-03")[f"{name}_count"] == len(expected)


def test_question_notifies_the_creator_of_the_entry(company):
    entry = create_cash_entry(company.manager)

    get_body(company.trustee.post(f"{get_entry_path(entry)}/comments", body="What was this for?"))

    assert list_notification_kinds(company.manager) == ["cash_entry_commented"]


def test_reply_notifies_the_trustee_who_asked(company):
    path = f"{get_entry_path(create_cash_entry(company.admin))}/comments"
    get_body(company.trustee.post(path, body="What was this for?"))

    get_body(company.admin.post(path, body="Lemons"))

    assert list_notification_kinds(company.trustee) == ["cash_entry_commented"]
