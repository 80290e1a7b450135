"""Claims, through the reports, cash entries and approval requests that make them."""

from datetime import timedelta

import pytest

from rappo.documents.jobs import delete_unclaimed_documents
from tests.support.api import get_body, get_error, get_items
from tests.support.documents import upload_document

IN_USE = (409, "document_in_use")


def post_report(client, document):
    body = {"type": "illness", "from": "2027-03-10", "unfit_pct": 100}
    return client.post("/reports", attachment_id=document["id"], **body)


def post_cash_entry(client, document):
    body = {"date": "2027-03-10", "direction": "in", "amount": "10.00", "description": "Deposit"}
    return client.post("/cash/entries", document_id=document["id"], **body)


def post_approval(client, document):
    body = {"title": "Accounts", "type": "other", "approver_ids": [client.user_id]}
    return client.post("/approvals", document_ids=[document["id"]], **body)


def can_read(client, document):
    return client.get(f"/documents/{document['id']}/file").status_code == 200


def test_claim_removes_the_document_from_the_folder_tree(company):
    document = upload_document(company.employee, folder="Health", visible_roles="trustee")

    get_body(post_report(company.employee, document))

    assert get_items(company.admin.get("/document-folders")) == []
    assert not can_read(company.trustee, document)


def test_reader_cannot_claim_a_shared_document(company):
    document = upload_document(company.admin, visible_roles="employee")

    assert get_error(post_report(company.employee, document)) == (404, "not_found")


@pytest.mark.parametrize("post_record", [post_cash_entry, post_approval])
def test_restricted_document_cannot_be_linked(company, post_record):
    document = upload_document(company.admin)

    assert get_error(post_record(company.trustee, document)) == (404, "not_found")


@pytest.mark.parametrize(
    ("post_first_record", "post_second_record"),
    [(post_report, post_cash_entry), (post_approval, post_report)],
)
def test_second_kind_of_record_is_rejected(company, post_first_record, post_second_record):
    document = upload_document(company.admin)
    get_body(post_first_record(company.admin, document))

    assert get_error(post_second_record(company.admin, document)) == IN_USE


def test_receipt_is_visible_to_the_managers_of_its_location(company):
    manager = company.manager
    document = upload_document(company.admin, purpose="receipt")
    get_body(post_cash_entry(company.admin, document))
    other_manager = company.create_member("manager", location_ids=[company.create_location("Bar")])

    assert can_read(manager, document)
    assert not can_read(other_manager, document)


@pytest.mark.parametrize("post_record", [post_report, post_cash_entry, post_approval])
def test_document_of_a_record_cannot_be_deleted(company, post_record):
    document = upload_document(company.admin)
    get_body(post_record(company.admin, document))

    assert get_error(company.admin.delete(f"/documents/{document['id']}")) == IN_USE
    assert can_read(company.admin, document)


@pytest.mark.parametrize(
    ("purpose", "age_days", "is_kept"),
    [
        ("receipt", 6, True),
        ("receipt", 7, False),
        ("certificate", 7, False),
        ("invoice", 7, True),
        ("general", 7, True),
    ],
)
def test_cleanup_of_unclaimed_uploads(company, clock, purpose, age_days, is_kept):
    document = upload_document(company.admin, purpose=purpose)
    clock.shift(timedelta(days=age_days))

    delete_unclaimed_documents()

    assert can_read(company.admin, document) is is_kept


def test_cleanup_keeps_a_claimed_certificate(company, clock):
    document = upload_document(company.employee, purpose="certificate")
    get_body(post_report(company.employee, document))
    clock.shift(timedelta(days=8))

    delete_unclaimed_documents()

    assert can_read(company.employee, document)
