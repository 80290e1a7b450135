from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

from rappo.core.dates import SWISS_TIME_ZONE
from rappo.timekeeping.calculations.intervals import Interval, Shift, center_pause
from tests.support.api import get_body


def parse_local_time(text):
    """Parse a Zurich time such as `2027-03-08 08:00`."""
    return datetime.fromisoformat(text).replace(tzinfo=SWISS_TIME_ZONE)


def format_timestamp(text):
    return parse_local_time(text).isoformat()


def build_shift(day_of_march, start, end, pause_minutes=0):
    start_time = parse_local_time(f"2027-03-{day_of_march:02} {start}").astimezone(UTC)
    end_time = parse_local_time(f"2027-03-{day_of_march:02} {end}").astimezone(UTC)
    interval = Interval(start_time, end_time + timedelta(days=end < start))
    return Shift(interval.start, interval.end, [center_pause(interval, pause_minutes)])


def build_entry(day, start="08:00", end="12:00", **overrides):
    """Build the body of a manual entry. An `end` before `start` lies on the next day."""
    end_day = date.fromisoformat(day) + timedelta(days=end < start)
    return {
        "start": format_timestamp(f"{day} {start}"),
        "end": format_timestamp(f"{end_day} {end}"),
        "pause_min": 0,
        "reason": "Forgot to clock",
        **overrides,
    }


def post_entry(client, *times, **overrides):
    return client.post("/time-entries", **build_entry(*times, **overrides))


def create_entry(client, *times, **overrides):
    return get_body(post_entry(client, *times, **overrides))


def post_clock_event(client, action, local_time, **overrides):
    event = {"id": str(uuid4()), "action": action, "occurred_at": format_timestamp(local_time)}
    return client.post("/clock/events", **(event | overrides))


def get_week_path(employee_client, week):
    return f"/weeks/{employee_client.employee_id}_{week}"


def get_week(employee_client, week):
    return get_body(employee_client.get(get_week_path(employee_client, week)))


def submit_week(employee_client, week):
    return get_body(employee_client.post(f"{get_week_path(employee_client, week)}/submit"))


def approve_week(approver_client, employee_client, week):
    return get_body(approver_client.post(f"{get_week_path(employee_client, week)}/approve"))


def reopen_week(admin_client, employee_client, week):
    path = f"{get_week_path(employee_client, week)}/reopen"
    return get_body(admin_client.post(path, comment="Late change"))
