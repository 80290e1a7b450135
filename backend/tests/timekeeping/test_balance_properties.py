"""Applies seeded random operations to the server and to `ReferenceBalance`, and compares them."""

from datetime import date, timedelta
from random import Random

import pytest

from rappo.core.dates import (
    format_month,
    format_week,
    get_current_week_start,
    get_month_end,
    get_today,
    get_week_start,
    list_dates,
)
from tests.support.absences import create_report
from tests.support.api import get_body
from tests.support.balances import (
    change_contract,
    get_balance,
    get_month,
    post_adjustment,
    refresh_checkpoints,
)
from tests.support.reference_balance import ReferenceBalance
from tests.support.timekeeping import build_entry, get_week, get_week_path, reopen_week

FIRST_DAY = date(2027, 2, 1)
OPERATION_COUNT = 50


class Scenario:
    """Each operation changes the reference only if the server accepts it."""

    def __init__(self, company, clock, seed):
        self.company = company
        self.client = company.employee
        self.clock = clock
        self.random = Random(seed)
        self.reference = ReferenceBalance()
        self.entry_versions = {}

    def apply_random_operation(self):
        weights = {
            self.create_entry: 6,
            self.move_entry: 2,
            self.delete_entry: 2,
            self.submit_week: 2,
            self.approve_week: 3,
            self.reopen_week: 2,
            self.create_report: 2,
            self.change_workload: 1,
            self.adjust_balance: 1,
            self.advance_time: 1,
            lambda: refresh_checkpoints(self.client): 6,
        }
        self.random.choices(list(weights), weights.values())[0]()

    def draw_day(self):
        return self.random.choice(list_dates(FIRST_DAY, get_today()))

    def create_entry(self):
        self._save_entry(self.client.post, "/time-entries")

    def move_entry(self):
        if self.entry_versions:
            entry_id, version = self.random.choice(list(self.entry_versions.items()))
            self._save_entry(self.client.put, f"/time-entries/{entry_id}", version=version)

    def delete_entry(self):
        if self.entry_versions:
            entry_id = self.random.choice(list(self.entry_versions))
            if is_accepted(self.client.delete(f"/time-entries/{entry_id}")):
                self._remove_entry(entry_id)

    def submit_week(self):
        monday = get_week_start(self.draw_day())
        if self._post_week_action(self.client, monday, "submit"):
            self.reference.submitted_weeks.add(monday)

    def approve_week(self):
        monday = get_week_start(self.draw_day())
        if self._post_week_action(self.company.admin, monday, "approve"):
            self.reference.frozen_overtime[monday] = self.reference.calculate_daily_overtime(monday)
            self.reference.submitted_weeks.discard(monday)

    def reopen_week(self):
        if self.reference.frozen_overtime:
            monday = self.random.choice(list(self.reference.frozen_overtime))
            reopen_week(self.company.admin, self.client, format_week(monday))
            del self.reference.frozen_overtime[monday]

    def create_report(self):
        day, unfit_pct = self.draw_day(), self.random.choice([20, 50, 100])
        if day not in self.reference.unfit_pct_by_day:
            create_report(self.client, str(day), str(day), unfit_pct=unfit_pct)
            self.reference.unfit_pct_by_day[day] = unfit_pct

    def change_workload(self):
        day, workload_pct = self.draw_day(), self.random.randint(1, 100)
        if day not in self.reference.workloads:
            change_contract(self.company.admin, self.client, str(day), workload_pct=workload_pct)
            self.reference.workloads[day] = workload_pct

    def adjust_balance(self):
        kind = self.random.choice(["opening", "correction"])
        day, minutes = self.draw_day(), self.random.randint(-600, 600)
        if is_accepted(post_adjustment(self.company, kind=kind, date=str(day), minutes=minutes)):
            self.reference.adjustments.append((day, minutes))
            if kind == "opening":
                self.reference.opening_date = day

    def advance_time(self):
        self.clock.shift(timedelta(days=self.random.randint(1, 7)))

    def _save_entry(self, send_request, path, **body):
        day = self.draw_day()
        start, end = self.random.choice(
            [("06:00", "11:07"), ("12:00", "21:53"), ("22:00", "01:30")]
        )
        response = send_request(path, **build_entry(str(day), start, end, pause_min=15, **body))
        if is_accepted(response):
            entry = get_body(response)
            if entry["id"] in self.entry_versions:
                self._remove_entry(entry["id"])
            self.entry_versions[entry["id"]] = entry["version"]
            self.reference.entries[entry["id"]] = (day, entry["worked_minutes"])
            self.reference.submitted_weeks.discard(get_week_start(day))

    def _remove_entry(self, entry_id):
        del self.entry_versions[entry_id]
        day, _ = self.reference.entries.pop(entry_id)
        self.reference.submitted_weeks.discard(get_week_start(day))

    def _post_week_action(self, client, monday, action):
        return is_accepted(
            client.post(f"{get_week_path(self.client, format_week(monday))}/{action}")
        )


def is_accepted(response):
    assert response.status_code in (200, 201, 204, 409, 422), response.text
    return response.status_code < 300


@pytest.mark.parametrize("seed", range(6))
def test_balance_equals_plain_recomputation_after_every_operation(company, clock, seed):
    scenario = Scenario(company, clock, seed)

    for _ in range(OPERATION_COUNT):
        scenario.apply_random_operation()

        for monday in (get_current_week_start(), get_week_start(scenario.draw_day())):
            expected_minutes = scenario.reference.calculate_balance(monday + timedelta(days=6))
            assert get_balance(company.employee, format_week(monday)) == expected_minutes


@pytest.fixture(params=range(100, 103))
def finished_scenario(company, clock, request):
    scenario = Scenario(company, clock, request.param)
    # March ends on a Wednesday, so that the scenario includes a week that spans two months.
    clock.shift(timedelta(weeks=3))
    for _ in range(OPERATION_COUNT):
        scenario.apply_random_operation()
    return scenario


def test_month_end_balance_equals_plain_recomputation(finished_scenario):
    for month in (date(2027, 2, 1), date(2027, 3, 1), date(2027, 4, 1)):
        figures = get_month(finished_scenario.client, format_month(month))

        expected_minutes = finished_scenario.reference.calculate_balance(get_month_end(month))
        assert figures["balance_minutes"] == expected_minutes


def test_months_and_weeks_add_up_to_same_minutes(finished_scenario):
    # February to October 2027 are exactly the weeks 5 to 43.
    months = [get_month(finished_scenario.client, f"2027-{number:02}") for number in range(2, 11)]
    weeks = [get_week(finished_scenario.client, f"2027-W{number:02}") for number in range(5, 44)]

    for name in (
        "target",
        "worked",
        "credited",
        "overtime",
        "statutory_overtime",
        "night",
        "sunday",
    ):
        key = f"{name}_minutes"
        assert sum(month[key] for month in months) == sum(week[key] for week in weeks), key
