from functools import partial

import pytest

from tests.support.absences import (
    build_leave_request,
    create_approved_leave,
    create_leave_request,
    create_report,
    get_leave_balances,
)
from tests.support.api import get_body, get_error, get_field_errors, get_items, run_concurrently
from tests.support.database import count_queries
from tests.support.notifications import list_notification_kinds


def post_leave_request(client, *dates, **overrides):
    return client.post("/leave-requests", **build_leave_request(*dates, **overrides))


def post_action(client, request, action, **body):
    return client.post(f"/leave-requests/{request['id']}/{action}", **body)


def test_preview_gives_days_used_and_days_left(company):
    employee = company.create_member(start_date="2027-01-01")
    query = build_leave_request("2027-04-12", "2027-04-19", is_last_day_half=True)

    preview = get_body(employee.get("/leave-requests/preview", **query))

    assert (preview["day_count"], preview["balance"]["remaining_days"]) == ("5.50", "14.50")


def test_request_shows_same_days_left_before_and_after_approval(company):
    employee = company.create_member(start_date="2027-01-01")
    request = create_leave_request(employee, "2027-04-12", "2027-04-16")
    get_request = partial(company.manager.get, f"/leave-requests/{request['id']}")
    assert get_body(get_request())["balance"]["remaining_days"] == "15.00"

    get_body(post_action(company.manager, request, "approve"))

    assert get_body(get_request())["balance"]["remaining_days"] == "15.00"


@pytest.mark.parametrize(
    ("dates", "expected_errors"),
    [
        (("2027-04-12", "2027-04-11"), {"to": "date_too_early"}),
        (("2027-04-10", "2027-04-11"), {"to": "leave_without_workdays"}),
        (("2027-04-12", "2028-04-12"), {"to": "absence_too_long"}),
        (("2026-12-28", "2027-01-08"), {"from": "date_too_early"}),
    ],
)
def test_create_leave_request_rejects_invalid_range(company, dates, expected_errors):
    assert get_field_errors(post_leave_request(company.employee, *dates)) == expected_errors


def test_overlap_names_first_shared_day(company):
    create_leave_request(company.employee, "2027-04-14", "2027-04-16")

    response = post_leave_request(company.employee, "2027-04-12", "2027-04-15", type="military")

    assert get_error(response) == (409, "leave_overlap")
    assert response.json["details"] == {"date": "2027-04-14"}


def test_only_one_of_two_concurrent_requests_for_same_day_succeeds(company):
    send_request = partial(post_leave_request, company.employee)

    responses = run_concurrently([send_request, send_request])

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_two_half_days_can_share_date(company):
    create_leave_request(company.employee, is_first_day_half=True)

    response = post_leave_request(company.employee, type="compensation", is_first_day_half=True)

    assert response.status_code == 201


def test_rejected_days_can_be_requested_again(company):
    post_action(company.admin, create_leave_request(company.employee), "reject", comment="Banquet")

    assert post_leave_request(company.employee).status_code == 201


def test_manager_cannot_approve_own_leave(company):
    request = create_leave_request(company.manager)

    assert post_action(company.manager, request, "approve").status_code == 404


def test_admin_can_approve_own_leave(company):
    assert create_approved_leave(company.admin, company.admin)["status"] == "approved"


def test_cancelled_request_cannot_be_approved(company):
    request = create_leave_request(company.employee)
    post_action(company.employee, request, "cancel")

    assert get_error(post_action(company.admin, request, "approve")) == (
        409,
        "leave_status_conflict",
    )


def test_cancelling_future_leave_returns_its_days(company):
    expected_balance = get_leave_balances(company.employee)["vacation"]
    request = create_approved_leave(company.admin, company.employee)

    get_body(post_action(company.employee, request, "cancel"))

    assert get_leave_balances(company.employee)["vacation"] == expected_balance


def test_only_approver_can_cancel_leave_that_has_begun(company):
    request = create_approved_leave(company.admin, company.employee, "2027-03-11", "2027-03-12")

    assert post_action(company.employee, request, "cancel").status_code == 409
    assert post_action(company.manager, request, "cancel").status_code == 200


def test_request_notifies_approvers_and_repeated_decision_notifies_employee_once(company):
    clients = [company.admin, company.manager, company.employee]
    request = create_approved_leave(company.manager, company.employee)

    get_body(post_action(company.manager, request, "approve"))

    assert [list_notification_kinds(client) for client in clients] == [
        ["leave_requested"],
        ["leave_requested"],
        ["leave_approved"],
    ]


def test_manager_sees_who_is_away_with_tentative_days_marked(company):
    create_report(company.employee, "2027-03-10")
    create_leave_request(company.employee, "2027-03-30", "2027-03-31")
    create_approved_leave(company.admin, company.admin, "2027-03-15")

    [item] = get_items(company.manager.get("/absences?from=2027-03-08&to=2027-03-31"))

    assert item["periods"] == [
        {"kind": "absent", "from": "2027-03-10", "to": "2027-03-11", "is_tentative": False},
        {"kind": "absent", "from": "2027-03-12", "to": "2027-03-25", "is_tentative": True},
        {"kind": "vacation", "from": "2027-03-30", "to": "2027-03-31", "is_tentative": True},
    ]


@pytest.mark.parametrize("path", ["/leave-requests", "/absences?from=2027-04-01&to=2027-04-30"])
def test_list_query_count_is_independent_of_row_count(app, company, path):
    list_items = partial(company.admin.get, path)
    create_leave_request(company.employee)
    expected_count = count_queries(app, list_items)

    create_approved_leave(company.admin, company.manager)
    create_leave_request(company.admin)

    assert count_queries(app, list_items) == expected_count
