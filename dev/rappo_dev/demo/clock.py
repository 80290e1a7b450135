from datetime import date, time, timedelta

import time_machine

from rappo.core.dates import build_timestamp, get_current_week_start, get_now, get_today

NOW = get_now()
TODAY = get_today()
# The Monday on which the demo companies started to use Rappo.
FIRST_DAY = get_current_week_start() - timedelta(weeks=6)


def travel_to(day: date, local_time: str = "09:00") -> time_machine.travel:
    """Return a context in which the services run at that Zurich time, or now if that is earlier."""
    return time_machine.travel(min(NOW, build_timestamp(day, time.fromisoformat(local_time))))
