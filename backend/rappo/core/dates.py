"""Calendar arithmetic in the Europe/Zurich time zone."""

import calendar
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

SWISS_TIME_ZONE = ZoneInfo("Europe/Zurich")
ONE_MINUTE = timedelta(minutes=1)
ONE_DAY = timedelta(days=1)
ONE_WEEK = timedelta(weeks=1)


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today() -> date:
    return get_local_date(get_now())


def get_local_date(timestamp: datetime) -> date:
    return timestamp.astimezone(SWISS_TIME_ZONE).date()


def build_timestamp(day: date, local_time: time = time.min) -> datetime:
    """Return the instant in UTC, where subtraction stays exact across daylight saving changes."""
    return datetime.combine(day, local_time, SWISS_TIME_ZONE).astimezone(UTC)


def truncate_to_minute(timestamp: datetime) -> datetime:
    return timestamp.replace(second=0, microsecond=0)


def count_minutes(start: datetime, end: datetime) -> int:
    return (truncate_to_minute(end) - truncate_to_minute(start)) // ONE_MINUTE


def get_week_start(day: date) -> date:
    return date.fromordinal(day.toordinal() - day.weekday())


def get_current_week_start() -> date:
    return get_week_start(get_today())


def list_week_dates(week_start: date) -> list[date]:
    return list_dates(week_start, week_start + ONE_WEEK - ONE_DAY)


def format_week(day: date) -> str:
    year, week_number, _ = day.isocalendar()
    return f"{year}-W{week_number:02}"


def list_dates(first_day: date, last_day: date) -> list[date]:
    return list(map(date.fromordinal, range(first_day.toordinal(), last_day.toordinal() + 1)))


def get_month_end(day: date) -> date:
    return day.replace(day=calendar.monthrange(day.year, day.month)[1])


def format_month(day: date) -> str:
    return f"{day:%Y-%m}"
