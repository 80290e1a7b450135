from sqlalchemy import text

from tests.support.api import get_body
from tests.support.notifications import list_notification_kinds, list_notifications
from tests.support.timekeeping import approve_week, get_week, get_week_path, submit_week

LAST_WEEK = "2027-W09"


def test_submission_notifies_only_approvers_of_employee(company):
    other_manager = company.create_member("manager", location_ids=[company.create_location("Port")])
    clients = [company.admin, company.manager, other_manager, company.trustee]

    submit_week(company.employee, LAST_WEEK)

    is_notified = ["week_submitted" in list_notification_kinds(client) for client in clients]
    assert is_notified == [True, True, False, False]


def test_approval_marks_notifications_of_other_approvers_as_read(company):
    manager = company.manager
    submit_week(company.employee, LAST_WEEK)

    approve_week(company.admin, company.employee, LAST_WEEK)

    [notification] = list_notifications(manager)
    assert notification["read_at"]


def test_approval_does_not_wait_for_locked_notification(app, company):
    submit_week(company.employee, LAST_WEEK)
    statement = text("SELECT id FROM notification WHERE entity_id = :id FOR UPDATE")

    with app.extensions["database_engine"].begin() as connection:
        # If the approval waits, this timeout closes the connection and its commit fails.
        connection.execute(text("SET LOCAL idle_in_transaction_session_timeout = '30s'"))
        connection.execute(statement, {"id": company.entity_id})
        approve_week(company.admin, company.employee, LAST_WEEK)

    assert get_week(company.employee, LAST_WEEK)["status"] == "approved"


def test_bulk_approval_publishes_one_live_event(company, live_events):
    weeks = [{"id": f"{company.employee.employee_id}_{week}"} for week in ("2027-W08", LAST_WEEK)]

    events = live_events.list_events(
        "time", lambda: get_body(company.admin.post("/week-approvals", weeks=weeks))
    )

    assert len(events) == 1


def test_return_notifies_employee_with_link_to_week(company):
    company.admin.post(
        f"{get_week_path(company.employee, LAST_WEEK)}/return", comment="Friday is missing"
    )

    [notification] = list_notifications(company.employee)

    expected_link = {
        "purpose": "week",
        "id": f"{company.employee.employee_id}_{LAST_WEEK}",
        "employee_id": company.employee.employee_id,
        "week": LAST_WEEK,
    }
    assert (notification["kind"], notification["link"]) == ("week_returned", expected_link)


def test_reopening_notifies_employee(company):
    approve_week(company.admin, company.employee, LAST_WEEK)

    company.admin.post(f"{get_week_path(company.employee, LAST_WEEK)}/reopen", comment="Late shift")

    assert list_notification_kinds(company.employee) == ["week_reopened"]
