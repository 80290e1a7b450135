import logging
import re
from itertools import product

import pytest

from tests.support.absences import (
    build_report,
    create_certified_report,
    create_report,
    get_certificate_path,
    upload_certificate,
)
from tests.support.api import get_body, get_error, get_items
from tests.support.database import execute_sql
from tests.support.documents import upload_document
from tests.support.notifications import list_notification_kinds
from tests.support.openapi import get_openapi_document

# The note and file name, and the signatures of the original file and of its rendered pages.
PRIVATE_CONTENT_PATTERN = "pneumonia|%PDF|JFIF"
# Values of path and query parameters, by name, that select the days of the report.
PERIOD_VALUES = {
    "week": "2027-W10",
    "month": "2027-03",
    "year": "2027",
    "date": "2027-03-08",
    "from": "2027-03-08",
    "to": "2027-03-14",
    "page_number": "1",
}


def list_read_requests(app, report):
    """Yield a path and query for every GET operation, with each id of `report` in its path."""
    employee_id = report["employee_id"]
    record_ids = [report["id"], report["attachment_id"], employee_id, f"{employee_id}_2027-W10"]
    for template, path_item in get_openapi_document(app)["paths"].items():
        if "get" not in path_item:
            continue
        query_names = {parameter["name"] for parameter in path_item["get"].get("parameters", [])}
        query = {name: PERIOD_VALUES[name] for name in query_names & PERIOD_VALUES.keys()}
        names = re.findall(r"\{(\w+)\}", template)
        choices = [[PERIOD_VALUES[name]] if name in PERIOD_VALUES else record_ids for name in names]
        for values in product(*choices):
            yield template.format(**dict(zip(names, values, strict=True))), query


def find_paths_containing(client, report, pattern):
    """Return the paths whose successful response to `client` matches `pattern`."""
    return [
        path
        for path, query in list_read_requests(client.app, report)
        if (response := client.get(path, **query)).status_code == 200
        and re.search(pattern, response.data.decode("latin-1"))
    ]


def can_read_file(client, document_id):
    return client.get(f"/documents/{document_id}/file").status_code == 200


@pytest.mark.parametrize("role", ["admin", "employee"])
def test_admin_and_employee_read_note_and_certificate(company, role):
    report = create_certified_report(company.employee)

    paths = find_paths_containing(getattr(company, role), report, PRIVATE_CONTENT_PATTERN)

    assert {f"/reports/{report['id']}", f"/documents/{report['attachment_id']}/file"} <= set(paths)


@pytest.mark.parametrize("role", ["trustee", "manager", "employee"])
def test_no_read_route_gives_note_or_certificate_to_other_member(company, role):
    other_member = company.create_member(role)
    report = create_certified_report(company.employee)

    assert find_paths_containing(other_member, report, PRIVATE_CONTENT_PATTERN) == []


def test_no_read_route_gives_report_type_to_manager(company):
    manager = company.manager
    report = create_certified_report(company.employee)

    assert find_paths_containing(manager, report, "illness") == []


def test_trustee_reads_report_type(company):
    create_report(company.employee, type="accident")

    assert [report["type"] for report in get_items(company.trustee.get("/reports"))] == ["accident"]


def test_manager_reads_dates_and_percentage(company):
    create_report(company.employee, "2027-03-08", "2027-03-09", unfit_pct=50)

    [report] = get_items(company.manager.get("/reports"))

    assert (report["from"], report["to"], report["unfit_pct"]) == ("2027-03-08", "2027-03-09", 50)


def test_manager_of_other_location_reads_no_report(company):
    manager = company.create_member("manager", location_ids=[company.create_location("Old Town")])
    create_report(company.employee)

    assert get_items(manager.get("/reports")) == []


def test_create_with_id_of_existing_report_hides_its_note_from_manager(company):
    report = create_certified_report(company.employee)

    response = company.manager.post("/reports", **build_report(id=report["id"]))

    assert not re.search("pneumonia|illness", response.text)


def test_trustee_reads_certificate_only_while_shared(company):
    report = create_certified_report(company.employee)

    company.admin.patch(get_certificate_path(report), is_shared=True)
    assert can_read_file(company.trustee, report["attachment_id"])

    company.admin.patch(get_certificate_path(report), is_shared=False)
    assert not can_read_file(company.trustee, report["attachment_id"])


def test_sharing_covers_neither_note_nor_later_certificate(company):
    report = create_certified_report(company.employee)
    company.admin.patch(get_certificate_path(report), is_shared=True)
    later_id = upload_certificate(company.employee)
    get_body(company.employee.put(f"/reports/{report['id']}/certificates/{later_id}"))

    trustee_report = get_body(company.trustee.get(f"/reports/{report['id']}"))

    assert trustee_report["note"] is None
    assert [item["id"] for item in trustee_report["certificates"]] == [report["attachment_id"]]


def test_attaching_shared_document_ends_its_sharing(company):
    document = upload_document(company.employee, visible_roles="manager")

    create_report(company.employee, attachment_id=document["id"])

    assert not can_read_file(company.manager, document["id"])


def test_certificate_cannot_be_attached_to_report_of_other_employee(company):
    document_id = create_certified_report(company.employee)["attachment_id"]
    body = build_report(employee_id=company.manager.employee_id, attachment_id=document_id)

    assert get_error(company.admin.post("/reports", **body)) == (409, "document_in_use")
    assert not can_read_file(company.manager, document_id)


def test_certificate_cannot_be_shared_as_document(company):
    [document] = create_certified_report(company.employee)["certificates"]

    response = company.admin.patch(
        f"/documents/{document['id']}", version=document["version"], visible_roles=["manager"]
    )

    assert response.status_code == 404


def test_certificate_cannot_be_sent_to_approver(company):
    document_id = create_certified_report(company.employee)["attachment_id"]

    response = company.admin.post(
        "/approvals",
        title="Claim",
        type="other",
        document_ids=[document_id],
        approver_ids=[company.manager.user_id],
    )

    assert get_error(response) == (404, "not_found")
    assert not can_read_file(company.manager, document_id)


def test_manager_is_not_notified_of_changed_note(company):
    report = create_report(company.employee)
    manager = company.manager

    get_body(company.employee.patch(f"/reports/{report['id']}", version=1, note="Fever"))

    assert list_notification_kinds(manager) == []


def test_health_details_stay_out_of_audit_log_notifications_and_log(app, company, caplog):
    caplog.set_level(logging.INFO)
    report = create_certified_report(company.employee)
    path = f"/reports/{report['id']}"
    get_body(
        company.employee.patch(path, version=1, type="accident", note="fracture", unfit_pct=50)
    )
    get_body(company.admin.patch(get_certificate_path(report), is_shared=True))
    get_body(company.admin.post(f"{path}/acknowledge"))
    get_body(company.admin.delete(path))

    rows = execute_sql(
        app,
        "SELECT audit_event::text FROM audit_event WHERE entity_id = :id"
        " UNION ALL SELECT notification::text FROM notification WHERE entity_id = :id",
        id=company.entity_id,
    )

    assert report["id"] in str(rows)
    assert re.findall("pneumonia|fracture|illness|accident|unfit", f"{rows} {caplog.text}") == []
