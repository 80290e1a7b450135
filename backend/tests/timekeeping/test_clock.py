from uuid import uuid4

from tests.support.api import get_body, get_error, get_items, run_concurrently
from tests.support.timekeeping import approve_week, create_entry, get_week, post_clock_event


def post_events(client, *events):
    """Post `(action, time)` events of 2027-03-11, and return the last response."""
    return [post_clock_event(client, action, f"2027-03-11 {time}") for action, time in events][-1]


def list_entries(client):
    return get_items(client.get("/time-entries"))


def test_events_create_entry_with_pause(company):
    post_events(
        company.employee,
        ("start", "08:00:40"),
        ("pause", "10:00:50"),
        ("resume", "10:30:10"),
        ("stop", "12:00:20"),
    )

    [entry] = list_entries(company.employee)
    assert (entry["pause_min"], entry["worked_minutes"]) == (30, 210)


def test_running_entry_keeps_exact_start_for_timer(company):
    entry = get_body(post_events(company.employee, ("start", "13:59:40")))["running_entry"]

    assert entry["start"] == "2027-03-11T12:59:00+00:00"
    assert entry["clocked_in_at"] == "2027-03-11T12:59:40+00:00"


def test_stop_ends_open_pause(company):
    post_events(company.employee, ("start", "08:00"), ("pause", "11:00"), ("stop", "12:00"))

    assert list_entries(company.employee)[0]["pause_min"] == 60


def test_corrected_end_drops_later_pause(company):
    post_events(company.employee, ("start", "08:00"), ("pause", "13:00"), ("stop", "12:00"))

    assert list_entries(company.employee)[0]["pauses"] == []


def test_entry_of_zero_minutes_is_kept(company):
    post_events(company.employee, ("start", "08:00:05"), ("stop", "08:00:30"))

    assert [entry["worked_minutes"] for entry in list_entries(company.employee)] == [0]


def test_concurrent_starts_leave_one_running_entry(company):
    client = company.employee

    responses = run_concurrently([lambda: post_events(client, ("start", "08:00"))] * 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]
    assert len(list_entries(client)) == 1


def test_replayed_start_leaves_one_entry(company):
    event_id = str(uuid4())
    post_clock_event(company.employee, "start", "2027-03-11 08:00", id=event_id)
    post_events(company.employee, ("stop", "12:00"))

    response = post_clock_event(company.employee, "start", "2027-03-11 08:00", id=event_id)

    assert get_body(response) == {"running_entry": None}
    assert len(list_entries(company.employee)) == 1


def test_start_in_approved_week_is_rejected(company):
    approve_week(company.admin, company.employee, "2027-W09")

    response = post_clock_event(company.employee, "start", "2027-03-05 08:00")

    assert get_error(response) == (409, "week_locked")


def test_start_inside_manual_entry_is_rejected(company):
    create_entry(company.employee, "2027-03-11", "08:00", "17:00")

    response = post_events(company.employee, ("start", "14:00"))

    assert get_error(response) == (409, "time_entry_overlap")


def test_later_manual_entry_does_not_block_start(company):
    create_entry(company.employee, "2027-03-11", "18:00", "22:00")

    assert post_events(company.employee, ("start", "14:00")).status_code == 201


def test_stop_across_manual_entry_is_rejected(company):
    create_entry(company.employee, "2027-03-11", "10:00", "11:00")

    response = post_events(company.employee, ("start", "08:00"), ("stop", "12:00"))

    assert get_error(response) == (409, "time_entry_overlap")


def test_stop_without_start_is_rejected(company):
    assert get_error(post_events(company.employee, ("stop", "12:00"))) == (409, "clock_not_running")


def test_stop_of_other_entry_is_rejected(company):
    post_events(company.employee, ("start", "08:00"))

    response = post_clock_event(
        company.employee, "stop", "2027-03-11 12:00", time_entry_id=str(uuid4())
    )

    assert get_error(response) == (409, "clock_not_running")


def test_stop_before_start_is_rejected(company):
    response = post_events(company.employee, ("start", "08:00"), ("stop", "07:00"))

    assert get_error(response) == (422, "clock_time_out_of_order")


def test_stop_after_more_than_24_hours_is_rejected(company):
    post_clock_event(company.employee, "start", "2027-03-10 08:00")

    response = post_events(company.employee, ("stop", "08:01"))

    assert get_error(response) == (422, "time_entry_too_long")


def test_event_in_future_is_rejected(company):
    response = post_events(company.employee, ("start", "15:00"))

    assert get_error(response) == (422, "clock_time_in_future")


def test_only_entry_with_delayed_event_counts_as_late(company):
    post_events(company.employee, ("start", "08:00"), ("stop", "12:00"))
    post_events(company.employee, ("start", "13:58"), ("stop", "14:00"))

    assert get_week(company.employee, "2027-W10")["late_entry_count"] == 1


def test_clock_event_is_not_published_to_colleagues(company, live_events):
    company.create_member()
    expected_ids = {company.admin.user_id, company.manager.user_id, company.employee.user_id}

    recipient_ids = live_events.get_recipient_ids(
        "clock", lambda: post_events(company.employee, ("start", "14:00"))
    )

    assert recipient_ids == expected_ids
