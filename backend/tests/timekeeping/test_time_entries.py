import pytest

from tests.support.api import get_body, get_error, get_field_errors
from tests.support.database import execute_sql
from tests.support.timekeeping import (
    approve_week,
    build_entry,
    create_entry,
    format_timestamp,
    get_week,
    post_clock_event,
    post_entry,
)


def put_entry(client, entry, *times):
    body = build_entry(*times, version=entry["version"])
    return client.put(f"/time-entries/{entry['id']}", **body)


def test_create_rejects_overlap(company):
    create_entry(company.employee, "2027-03-08", "08:00", "12:00")

    response = post_entry(company.employee, "2027-03-08", "11:00", "13:00")

    assert get_error(response) == (409, "time_entry_overlap")


def test_create_rejects_overlap_with_running_entry(company):
    post_clock_event(company.employee, "start", "2027-03-11 08:00")

    response = post_entry(company.employee, "2027-03-11", "11:00", "13:00")

    assert get_error(response) == (409, "time_entry_overlap")


@pytest.mark.parametrize(("start", "expected_status_code"), [("13:00", 201), ("12:59", 409)])
def test_clocked_end_is_truncated_to_minute(company, start, expected_status_code):
    post_clock_event(company.employee, "start", "2027-03-08 08:00")
    post_clock_event(company.employee, "stop", "2027-03-08 13:00:40")

    response = post_entry(company.employee, "2027-03-08", start, "17:00")

    assert response.status_code == expected_status_code


def test_pause_minutes_become_pause_in_middle(company):
    entry = create_entry(company.employee, "2027-03-08", "08:00", "17:00", pause_min=60)

    assert entry["pauses"] == [
        {"start": "2027-03-08T11:00:00+00:00", "end": "2027-03-08T12:00:00+00:00"}
    ]


def test_create_rejects_pause_outside_entry(company):
    pause = {
        "start": format_timestamp("2027-03-08 11:45"),
        "end": format_timestamp("2027-03-08 12:15"),
    }

    response = post_entry(company.employee, "2027-03-08", "08:00", "12:00", pauses=[pause])

    assert get_field_errors(response) == {"pauses": "pause_outside_entry"}


def test_create_rejects_end_at_start(company):
    response = post_entry(company.employee, "2027-03-08", "08:00", "08:00")

    assert get_field_errors(response) == {"end": "end_before_start"}


def test_create_requires_reason(company):
    response = post_entry(company.employee, "2027-03-08", reason=" ")

    assert get_field_errors(response) == {"reason": "required"}


def test_create_accepts_last_day_of_current_week(company):
    assert post_entry(company.employee, "2027-03-14").status_code == 201


def test_create_rejects_next_week(company):
    assert get_field_errors(post_entry(company.employee, "2027-03-15")) == {
        "start": "date_too_late"
    }


def test_create_rejects_week_before_employment(company):
    assert get_error(post_entry(company.employee, "2027-01-03")) == (422, "outside_employment")


def test_employee_cannot_enter_time_for_colleague(company):
    response = post_entry(company.employee, "2027-03-08", employee_id=company.manager.employee_id)

    assert response.status_code == 404


def test_moving_entry_updates_both_weeks(company):
    entry = create_entry(company.employee, "2027-03-03")

    put_entry(company.employee, entry, "2027-03-10")

    assert get_week(company.employee, "2027-W09")["worked_minutes"] == 0
    assert get_week(company.employee, "2027-W10")["worked_minutes"] == 240


def test_update_ends_running_entry(company):
    clock = get_body(post_clock_event(company.employee, "start", "2027-03-08 08:00"))

    put_entry(company.manager, clock["running_entry"], "2027-03-08")

    assert get_body(company.employee.get("/clock")) == {"running_entry": None}


def test_update_rejects_stale_version(company):
    entry = create_entry(company.employee, "2027-03-08")
    put_entry(company.manager, entry, "2027-03-09")

    assert get_error(put_entry(company.employee, entry, "2027-03-10")) == (409, "version_conflict")


def test_update_of_pauses_alone_increments_version(company):
    entry = create_entry(company.employee, "2027-03-08")
    body = build_entry("2027-03-08", pause_min=15, version=entry["version"])

    updated_entry = get_body(company.employee.put(f"/time-entries/{entry['id']}", **body))

    assert updated_entry["version"] > entry["version"]


@pytest.mark.parametrize(
    ("day", "new_day"), [("2027-03-01", "2027-03-08"), ("2027-03-08", "2027-03-01")]
)
def test_entry_cannot_move_into_or_out_of_approved_week(company, day, new_day):
    entry = create_entry(company.employee, day)
    approve_week(company.admin, company.employee, "2027-W09")

    assert get_error(put_entry(company.employee, entry, new_day)) == (409, "week_locked")


def test_delete_in_approved_week_is_rejected(company):
    entry = create_entry(company.employee, "2027-03-01")
    approve_week(company.admin, company.employee, "2027-W09")

    assert get_error(company.admin.delete(f"/time-entries/{entry['id']}")) == (409, "week_locked")


def test_delete_updates_week(company):
    entry = create_entry(company.employee, "2027-03-08")

    company.employee.delete(f"/time-entries/{entry['id']}")

    assert get_week(company.employee, "2027-W10")["worked_minutes"] == 0


def test_manual_changes_are_audited(app, company):
    entry = create_entry(company.employee, "2027-03-08")
    put_entry(company.employee, entry, "2027-03-09")
    company.employee.delete(f"/time-entries/{entry['id']}")

    statement = "SELECT action FROM audit_event WHERE object_id = :id ORDER BY sequence"
    rows = execute_sql(app, statement, id=entry["id"])

    assert [row.action for row in rows] == ["created", "updated", "deleted"]
