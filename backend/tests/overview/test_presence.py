import pytest

from tests.support.api import get_body, get_items
from tests.support.database import count_queries
from tests.support.employees import post_removal
from tests.support.timekeeping import post_clock_event


def list_presence(client, field="status"):
    return [presence[field] for presence in get_items(client.get("/presence"))]


def report_illness(client):
    get_body(client.post("/reports", type="illness", unfit_pct=50, **{"from": "2027-03-10"}))


@pytest.mark.parametrize(
    ("actions", "expected_statuses"),
    [
        (["start"], ["working"]),
        (["start", "pause"], ["paused"]),
        (["start", "pause", "resume"], ["working"]),
        (["start", "stop"], []),
    ],
)
def test_presence_follows_clock(company, actions, expected_statuses):
    for hour, action in enumerate(actions, start=10):
        get_body(post_clock_event(company.employee, action, f"2027-03-11 {hour}:00"))

    assert list_presence(company.admin) == expected_statuses


def test_manager_sees_illness_only_as_absent(company):
    report_illness(company.employee)

    assert list_presence(company.admin, "absence_kind") == ["illness"]
    assert list_presence(company.manager, "absence_kind") == ["absent"]


def test_running_clock_takes_precedence_over_absence(company):
    report_illness(company.employee)

    post_clock_event(company.employee, "start", "2027-03-11 10:00")

    assert list_presence(company.admin) == ["working"]


def test_manager_sees_own_locations_only(company):
    report_illness(company.create_member(location_ids=[company.create_location("Harbour")]))

    assert list_presence(company.manager) == []


def test_leaver_with_open_report_is_left_out(company):
    report_illness(company.employee)

    post_removal(company.admin, company.employee)

    assert list_presence(company.admin) == []


def test_query_count_does_not_grow_with_employees(app, company):
    report_illness(company.admin)
    initial_count = count_queries(app, lambda: list_presence(company.admin))
    report_illness(company.employee)
    post_clock_event(company.manager, "start", "2027-03-11 10:00")

    assert count_queries(app, lambda: list_presence(company.admin)) == initial_count
