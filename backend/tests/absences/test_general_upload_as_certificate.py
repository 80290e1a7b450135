"""An API client may upload a certificate without `purpose`, which puts it in the folder tree."""

from datetime import timedelta

from tests.support.absences import build_report, create_report
from tests.support.api import get_body, get_error
from tests.support.database import execute_sql
from tests.support.documents import upload_document


def test_file_name_stays_out_of_the_audit_log(company):
    document = upload_document(company.employee, "pneumonia.pdf")
    create_report(company.employee, attachment_id=document["id"])

    statement = "SELECT payload FROM audit_event WHERE object_id = :id"
    [(stored_payload,)] = execute_sql(company.app, statement, id=document["id"])

    assert stored_payload == {"sha256": document["sha256"]}
    assert "pneumonia" not in company.admin.get("/audit-events").text


def test_moved_document_cannot_become_a_certificate(company):
    document = upload_document(company.employee, "Signed contract.pdf")
    path = f"/documents/{document['id']}"
    get_body(company.admin.patch(path, version=document["version"], folder="Contracts"))

    response = company.employee.post("/reports", **build_report(attachment_id=document["id"]))

    assert get_error(response) == (409, "document_in_use")


def test_old_document_cannot_become_a_certificate(company, clock):
    document = upload_document(company.employee, "Signed contract.pdf")
    clock.shift(timedelta(days=8))

    response = company.employee.post("/reports", **build_report(attachment_id=document["id"]))

    assert get_error(response) == (409, "document_in_use")
