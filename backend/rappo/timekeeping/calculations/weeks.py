from datetime import date

from rappo.core.dates import ONE_DAY, ONE_WEEK, get_week_start


def get_week_end(day: date) -> date:
    return get_week_start(day) + ONE_WEEK - ONE_DAY


def list_week_starts(first_day: date, last_day: date) -> list[date]:
    """Return the Mondays of the weeks that contain a day from `first_day` to `last_day`."""
    if first_day > last_day:
        return []
    first_week_start = get_week_start(first_day)
    week_count = (last_day - first_week_start) // ONE_WEEK + 1
    return [first_week_start + index * ONE_WEEK for index in range(week_count)]
