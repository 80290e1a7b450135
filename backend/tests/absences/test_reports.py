from functools import partial
from uuid import uuid4

import pytest

from tests.support.absences import (
    build_report,
    create_certified_report,
    create_report,
    get_certificate_path,
    upload_certificate,
)
from tests.support.api import get_body, get_error, get_field_errors, get_items, run_concurrently
from tests.support.database import count_queries
from tests.support.notifications import list_notification_kinds


def acknowledge_report(company, report):
    return get_body(company.admin.post(f"/reports/{report['id']}/acknowledge"))


def update_report(client, report, **values):
    return client.patch(f"/reports/{report['id']}", version=report["version"], **values)


def test_create_report_needs_only_type_start_and_percentage(company):
    body = {"type": "accident", "from": "2027-03-10", "unfit_pct": 50}

    report = get_body(company.employee.post("/reports", **body))

    expected = body | {"to": None, "note": "", "attachment_id": None, "status": "submitted"}
    assert expected.items() <= report.items()


def test_concurrent_retries_create_one_report(company):
    send_report = partial(create_report, company.employee, id=str(uuid4()))

    run_concurrently([send_report, send_report])

    assert len(get_items(company.admin.get("/reports"))) == 1


@pytest.mark.parametrize(
    ("overrides", "expected_errors"),
    [
        ({"to": "2027-03-07"}, {"to": "date_too_early"}),
        ({"to": "2029-03-08"}, {"to": "absence_too_long"}),
        ({"unfit_pct": 101}, {"unfit_pct": "out_of_range"}),
    ],
)
def test_create_report_rejects_invalid_values(company, overrides, expected_errors):
    response = company.admin.post("/reports", **build_report("2027-03-08", **overrides))

    assert get_field_errors(response) == expected_errors


def test_end_date_from_employee_makes_acknowledged_report_unread(company):
    report = acknowledge_report(company, create_report(company.employee))

    updated_report = get_body(update_report(company.employee, report, to="2027-03-10"))

    assert (updated_report["to"], updated_report["status"]) == ("2027-03-10", "submitted")


def test_change_by_admin_keeps_acknowledgement(company):
    report = acknowledge_report(company, create_report(company.employee))

    assert get_body(update_report(company.admin, report, unfit_pct=50))["status"] == "acknowledged"


def test_acknowledge_rejects_version_that_admin_has_not_seen(company):
    report = create_report(company.employee)
    update_report(company.employee, report, to="2027-04-30")

    response = company.admin.post(f"/reports/{report['id']}/acknowledge", version=report["version"])

    assert get_error(response) == (409, "version_conflict")


def test_employee_cannot_delete_once_acknowledged_report_or_its_certificate(company):
    report = acknowledge_report(company, create_certified_report(company.employee))
    update_report(company.employee, report, to="2027-03-10")

    paths = [f"/reports/{report['id']}", get_certificate_path(report)]

    assert {get_error(company.employee.delete(path)) for path in paths} == {
        (409, "report_acknowledged")
    }


def test_follow_up_certificate_is_added_once_beside_the_first(company):
    report = create_certified_report(company.employee)
    document_id = upload_certificate(company.employee)

    for _ in range(2):
        get_body(company.employee.put(f"/reports/{report['id']}/certificates/{document_id}"))

    certificates = get_body(company.admin.get(f"/reports/{report['id']}"))["certificates"]
    assert [document["id"] for document in certificates] == [report["attachment_id"], document_id]


def test_certificate_cannot_be_deleted_as_document(company):
    report = create_certified_report(company.employee)

    response = company.admin.delete(f"/documents/{report['attachment_id']}")

    assert get_error(response) == (409, "document_in_use")


def test_delete_report_deletes_its_certificate(company):
    report = create_certified_report(company.employee)

    get_body(company.employee.delete(f"/reports/{report['id']}"))

    assert company.admin.get(f"/documents/{report['attachment_id']}/file").status_code == 404


def test_report_notifies_admin_and_manager_and_acknowledgement_notifies_employee(company):
    clients = [company.admin, company.manager, company.employee, company.trustee]

    acknowledge_report(company, create_report(company.employee))

    assert [list_notification_kinds(client) for client in clients] == [
        ["report_submitted"],
        ["report_submitted"],
        ["report_acknowledged"],
        [],
    ]


def test_list_reports_pages_through_unread_reports_first(company):
    unread_report = create_report(company.employee, "2027-01-11", "2027-01-12")
    newer_report = acknowledge_report(company, create_report(company.employee, "2027-03-08"))

    first_page = get_body(company.admin.get("/reports", limit=1))
    second_page = get_body(company.admin.get("/reports", cursor=first_page["next_cursor"]))

    report_ids = [report["id"] for report in first_page["items"] + second_page["items"]]
    assert report_ids == [unread_report["id"], newer_report["id"]]


def test_list_reports_query_count_is_independent_of_row_count(app, company):
    list_reports = partial(company.admin.get, "/reports")
    create_certified_report(company.employee)
    expected_count = count_queries(app, list_reports)

    acknowledge_report(company, create_certified_report(company.manager))
    create_report(company.admin)

    assert count_queries(app, list_reports) == expected_count
