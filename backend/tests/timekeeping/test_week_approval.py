from tests.support.api import get_body, get_error, get_field_errors, get_items
from tests.support.database import count_queries
from tests.support.timekeeping import (
    approve_week,
    create_entry,
    get_week,
    get_week_path,
    post_clock_event,
    post_entry,
    submit_week,
)

LAST_WEEK = "2027-W09"
CURRENT_WEEK = "2027-W10"


def post_action(client, employee_client, week, action, **body):
    return client.post(f"{get_week_path(employee_client, week)}/{action}", **body)


def test_trustee_sees_approved_week(company):
    create_entry(company.employee, "2027-03-08")
    submit_week(company.employee, CURRENT_WEEK)
    approve_week(company.manager, company.employee, CURRENT_WEEK)

    [week] = get_items(company.trustee.get("/weeks", status="approved"))

    assert (week["employee"]["name"], week["worked_minutes"]) == ("Marta Silva", 240)


def test_approve_accepts_request_without_body(company):
    path = f"{get_week_path(company.employee, LAST_WEEK)}/approve"

    assert get_body(company.admin.request("POST", path))["status"] == "approved"


def test_unsubmitted_current_week_cannot_be_approved(company):
    response = post_action(company.admin, company.employee, CURRENT_WEEK, "approve")

    assert get_error(response) == (409, "week_status_conflict")


def test_week_with_running_entry_cannot_be_submitted(company):
    post_clock_event(company.employee, "start", "2027-03-11 08:00")

    response = post_action(company.employee, company.employee, CURRENT_WEEK, "submit")

    assert get_error(response) == (409, "week_has_running_entry")


def test_week_with_running_entry_cannot_be_approved(company):
    post_clock_event(company.employee, "start", "2027-03-07 20:00")

    response = post_action(company.admin, company.employee, LAST_WEEK, "approve")

    assert get_error(response) == (409, "week_has_running_entry")


def test_edit_opens_submitted_week(company):
    submit_week(company.employee, LAST_WEEK)

    create_entry(company.employee, "2027-03-01")

    assert get_week(company.employee, LAST_WEEK)["status"] == "open"


def test_approve_rejects_week_changed_since_it_was_read(company):
    version = submit_week(company.employee, LAST_WEEK)["version"]
    create_entry(company.employee, "2027-03-01")

    response = post_action(company.admin, company.employee, LAST_WEEK, "approve", version=version)

    assert get_error(response) == (409, "version_conflict")


def test_approve_accepts_version_of_submission(company):
    version = submit_week(company.employee, LAST_WEEK)["version"]

    response = post_action(company.admin, company.employee, LAST_WEEK, "approve", version=version)

    assert response.status_code == 200


def test_manager_cannot_approve_own_week(company):
    assert post_action(company.manager, company.manager, LAST_WEEK, "approve").status_code == 404


def test_manager_cannot_approve_at_other_location(company):
    client = company.create_member(location_ids=[company.create_location("Harbour")])

    assert post_action(company.manager, client, LAST_WEEK, "approve").status_code == 404


def test_admin_approves_own_week(company):
    submit_week(company.admin, CURRENT_WEEK)

    assert approve_week(company.admin, company.admin, CURRENT_WEEK)["status"] == "approved"


def test_return_requires_comment(company):
    response = post_action(company.admin, company.employee, LAST_WEEK, "return")

    assert get_field_errors(response) == {"comment": "required"}


def test_returned_week_shows_comment_to_employee(company):
    post_action(company.admin, company.employee, LAST_WEEK, "return", comment="Friday is missing")

    week = get_week(company.employee, LAST_WEEK)

    assert (week["status"], week["comment"]) == ("returned", "Friday is missing")


def test_reopen_unlocks_week(company):
    approve_week(company.admin, company.employee, LAST_WEEK)

    post_action(company.admin, company.employee, LAST_WEEK, "reopen", comment="Late shift")

    assert post_entry(company.employee, "2027-03-01").status_code == 201


def test_bulk_approval_is_all_or_nothing(company):
    weeks = [{"id": get_week(company.employee, week)["id"]} for week in (LAST_WEEK, CURRENT_WEEK)]

    assert company.admin.post("/week-approvals", weeks=weeks).status_code == 409
    assert get_week(company.employee, LAST_WEEK)["status"] == "open"


def test_home_does_not_count_own_week_of_manager(company):
    submit_week(company.employee, LAST_WEEK)
    submit_week(company.manager, LAST_WEEK)

    assert get_body(company.manager.get("/home"))["counts"]["weeks_to_approve"] == 1


def test_team_week_omits_employees_not_yet_employed(company):
    company.create_member(name="Early Starter")
    company.create_member(name="Late Starter", start_date="2027-04-01")

    weeks = get_items(company.admin.get("/weeks", week=LAST_WEEK))

    assert [week["employee"]["name"] for week in weeks] == ["Early Starter"]


def test_query_count_does_not_grow_with_weeks(app, company):
    def list_submitted_weeks():
        return get_items(company.admin.get("/weeks", status="submitted"))

    submit_week(company.employee, LAST_WEEK)
    initial_count = count_queries(app, list_submitted_weeks)
    create_entry(company.manager, "2027-02-01")
    submit_week(company.manager, LAST_WEEK)

    assert count_queries(app, list_submitted_weeks) == initial_count
