from tests.support.api import get_body, get_items
from tests.support.cash import create_cash_entry
from tests.support.creditors import INVOICE_PDF, create_invoice, create_proposal
from tests.support.database import count_queries
from tests.support.documents import upload_document


def list_proposals(client):
    return get_items(client.get("/creditors/proposals"))


def test_proposal_counts_in_no_total(company):
    create_proposal(company.admin)

    summary = get_body(company.admin.get("/creditors/summary"))

    assert (summary["extracted_count"], summary["to_check_total"]) == (1, "0.00")


def test_confirming_turns_proposal_into_invoice_to_check(company):
    invoice = create_invoice(company.trustee, create_proposal(company.admin))

    assert (invoice["status"], invoice["ai_status"]) == ("to_check", "done")
    assert list_proposals(company.admin) == []


def test_invoice_keeps_failed_ai_status(company):
    document = create_proposal(company.admin, b"%PDF-1.4\ntruncated")

    assert create_invoice(company.admin, document)["ai_status"] == "failed"


def test_proposal_links_to_invoice_with_same_file(company):
    original = create_invoice(company.admin, upload_document(company.admin, data=INVOICE_PDF))

    create_proposal(company.admin)

    assert list_proposals(company.admin)[0]["duplicate_of_id"] == original["id"]


def test_discarding_deletes_file(company):
    document = create_proposal(company.admin)

    company.admin.delete(f"/creditors/proposals/{document['id']}")

    assert company.admin.get(f"/documents/{document['id']}/file").status_code == 404


def test_trustee_cannot_delete_shared_document_by_discarding_it(company):
    document = upload_document(company.admin, data=INVOICE_PDF, visible_roles="trustee")
    get_body(company.trustee.post("/extractions", document_id=document["id"], kind="invoice"))

    assert company.trustee.delete(f"/creditors/proposals/{document['id']}").status_code == 404


def test_confirmed_invoice_cannot_be_discarded(company):
    invoice = create_invoice(company.admin, create_proposal(company.admin))

    assert company.admin.delete(f"/creditors/proposals/{invoice['document_id']}").status_code == 404


def test_list_query_count_does_not_grow_with_rows(app, company):
    create_proposal(company.admin)
    expected_count = count_queries(app, lambda: list_proposals(company.admin))

    create_proposal(company.trustee)

    assert count_queries(app, lambda: list_proposals(company.admin)) == expected_count


def test_proposal_leaves_the_list_once_its_document_is_a_receipt(company):
    document = upload_document(company.admin, data=INVOICE_PDF)
    get_body(company.admin.post("/extract", document_id=document["id"], kind="invoice"))

    create_cash_entry(company.admin, document_id=document["id"])

    assert get_items(company.admin.get("/creditors/proposals")) == []
