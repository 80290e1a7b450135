import unicodedata
from pathlib import Path

import pytest

from tests.support.api import get_body, get_error, get_items
from tests.support.audit import list_audit_events
from tests.support.database import count_queries, execute_sql
from tests.support.documents import upload_document


def list_names(client, **query):
    return [item["name"] for item in get_items(client.get("/documents", **query))]


def patch_document(client, document, **values):
    return client.patch(f"/documents/{document['id']}", version=document["version"], **values)


def list_stored_files(app, company):
    directory = Path(app.extensions["settings"].storage_url, company.entity_id)
    return [path for path in directory.rglob("*") if path.is_file()]


@pytest.mark.parametrize("search", ["marz", "ZÜRICH märz", "lohne"])
def test_search_ignores_case_and_accents(company, search):
    name = unicodedata.normalize("NFD", "März Zürich.pdf")
    upload_document(company.admin, name, folder="Löhne")
    upload_document(company.admin, "April.pdf")

    assert list_names(company.admin, search=search) == ["März Zürich.pdf"]


@pytest.mark.parametrize(("folder", "expected_names"), [("", ["root.pdf"]), ("VAT", ["vat.pdf"])])
def test_list_holds_one_folder(company, folder, expected_names):
    upload_document(company.admin, "root.pdf")
    upload_document(company.admin, "vat.pdf", folder="VAT")
    upload_document(company.admin, "nested.pdf", folder="VAT/2027")

    assert list_names(company.admin, folder=folder) == expected_names


@pytest.mark.parametrize("purpose", ["receipt", "invoice", "certificate"])
def test_list_omits_attachments(company, purpose):
    upload_document(company.admin, purpose=purpose)

    assert list_names(company.admin) == []


def test_list_query_count_does_not_grow(app, company):
    upload_document(company.admin)
    initial_count = count_queries(app, lambda: list_names(company.admin))
    upload_document(company.employee)
    upload_document(company.trustee)

    assert count_queries(app, lambda: list_names(company.admin)) == initial_count


@pytest.mark.parametrize("role", ["trustee", "manager", "employee"])
def test_restricted_document_is_absent_from_lists(company, role):
    upload_document(company.admin, "Salaries.pdf", folder="Payroll", visible_roles="admin")
    client = getattr(company, role)

    paths = [
        "/documents",
        "/documents?folder=Payroll",
        "/documents?search=sal",
        "/document-folders",
    ]

    assert [get_items(client.get(path)) for path in paths] == [[], [], [], []]


def test_restricted_upload_is_announced_to_its_readers_only(company, live_events):
    uploader = company.employee
    company.create_member()

    recipient_ids = live_events.get_recipient_ids("documents", lambda: upload_document(uploader))

    assert recipient_ids == {uploader.user_id, company.admin.user_id}


def test_sharing_with_a_person_excludes_their_colleague(company):
    document = upload_document(company.admin, "Payslip.pdf")

    get_body(patch_document(company.admin, document, visible_user_ids=[company.employee.user_id]))

    assert list_names(company.employee) == ["Payslip.pdf"]
    assert list_names(company.create_member()) == []


def test_unsharing_ends_access(company):
    document = upload_document(company.admin, "Rota.pdf", visible_roles="manager")
    assert list_names(company.manager) == ["Rota.pdf"]

    get_body(patch_document(company.admin, document, visible_roles=[]))

    assert list_names(company.manager) == []


def test_sharing_rejects_a_member_of_another_entity(company, create_company):
    user_ids = [create_company().admin.user_id]

    response = patch_document(
        company.admin, upload_document(company.admin), visible_user_ids=user_ids
    )

    assert get_error(response) == (404, "not_found")


def test_update_rejects_a_stale_version(company):
    document = upload_document(company.admin)
    get_body(patch_document(company.admin, document, name="first.pdf"))

    response = patch_document(company.admin, document, name="second.pdf")

    assert get_error(response) == (409, "version_conflict")


def test_every_change_is_audited(app, company):
    document = upload_document(company.admin)
    patch_document(company.admin, document, name="new.pdf", folder="VAT", visible_roles=["trustee"])
    company.admin.delete(f"/documents/{document['id']}")

    statement = "SELECT action FROM audit_event WHERE object_id = :id ORDER BY sequence"
    actions = [action for (action,) in execute_sql(app, statement, id=document["id"])]

    assert actions == ["uploaded", "renamed", "moved", "shared", "deleted"]


def test_upload_events_name_stored_and_deleted_documents(company):
    upload_document(company.admin, "stored.pdf")
    document = upload_document(company.admin, "deleted.pdf")
    company.admin.delete(f"/documents/{document['id']}")

    events = list_audit_events(company.admin, area="documents")

    names = [event["payload"]["name"] for event in events if event["action"] == "uploaded"]
    assert names == ["deleted.pdf", "stored.pdf"]


def test_deletion_removes_the_original_and_its_preview(app, company):
    document = upload_document(company.admin)
    assert len(list_stored_files(app, company)) == 3

    get_body(company.admin.delete(f"/documents/{document['id']}"))

    assert list_stored_files(app, company) == []
