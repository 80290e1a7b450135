from datetime import UTC, date, datetime, timedelta
from decimal import Decimal
from fractions import Fraction
from uuid import uuid4

import pytest
from hypothesis import given, strategies

from rappo.absences.kinds import AbsenceKind, AbsencePeriod
from rappo.absences.leave_range import LeaveRange
from rappo.absences.models import LeaveAccount, LeaveAdjustment, LeaveAdjustmentKind
from rappo.absences.vacation import LeaveHistory
from rappo.employees.models import Employee, EmploymentContract, HolidayRule, PayType
from rappo.employees.work_calendar import WorkCalendar
from rappo.entities.models import Entity, Membership

TODAY = date(2027, 3, 11)
SERVICES = {"working_time_model_id": uuid4(), "workdays": [1, 2, 3, 4, 5], "vacation_weeks": 4}
HOSPITALITY = {"working_time_model_id": uuid4(), "workdays": [*range(1, 8)], "vacation_weeks": 5}
CALENDAR = WorkCalendar(
    entity_canton="ZH",
    cantons_by_location_id={},
    holiday_rules_by_model_id={
        SERVICES["working_time_model_id"]: HolidayRule.CANTONAL,
        HOSPITALITY["working_time_model_id"]: HolidayRule.LEAVE_DAYS,
    },
    seasons_by_model_id={},
    holiday_overrides=[],
)


def build_contract(valid_from="2027-01-01", **terms):
    terms = SERVICES | {"pay_type": PayType.MONTHLY} | terms
    return EmploymentContract(valid_from=date.fromisoformat(valid_from), **terms)


def build_period(kind, first_day, last_day, fraction=1, *, is_tentative=False):
    days = date.fromisoformat(first_day), date.fromisoformat(last_day)
    return AbsencePeriod(AbsenceKind(kind), *days, Fraction(fraction), is_tentative)


def build_adjustment(kind, year, days):
    return LeaveAdjustment(
        account=LeaveAccount.VACATION, kind=LeaveAdjustmentKind(kind), year=year, days=Decimal(days)
    )


def calculate_balances(*contracts, year=2027, absences=(), adjustments=()):
    """Calculate the balances of an employee whose entity was created in 2027."""
    entity = Entity(created_at=datetime(2027, 2, 1, tzinfo=UTC))
    employee = Employee(
        earlier_locations=[],
        contracts=list(contracts) or [build_contract()],
        membership=Membership(entity=entity, location_ids=[]),
    )
    return LeaveHistory(employee, CALENDAR, adjustments, absences).calculate_balances(year, TODAY)


@pytest.mark.parametrize(
    ("terms", "expected_days"),
    [
        ({"valid_from": "2027-04-01"}, "15.07"),
        ({"valid_until": date(2027, 6, 30)}, "9.92"),
        ({"workdays": [1, 2, 3]}, "12"),
        (HOSPITALITY, "35"),
    ],
)
def test_entitlement_is_weeks_times_workdays_pro_rata(terms, expected_days):
    balances = calculate_balances(build_contract(**terms))

    assert balances.vacation.entitled_days == Decimal(expected_days)


def test_leap_year_has_same_entitlement():
    assert calculate_balances(year=2028).vacation.entitled_days == 20


def test_contract_change_splits_entitlement():
    contracts = build_contract(), build_contract("2027-07-01", vacation_weeks=5)

    assert calculate_balances(*contracts).vacation.entitled_days == Decimal("22.52")


def test_gap_before_rehire_earns_nothing():
    contracts = build_contract(valid_until=date(2027, 1, 31)), build_contract("2027-12-01")

    assert calculate_balances(*contracts).vacation.entitled_days == Decimal("3.40")


def test_hospitality_earns_six_days_of_holiday_leave_pro_rata():
    balances = calculate_balances(build_contract("2027-04-01", **HOSPITALITY))

    assert balances.holiday_leave.entitled_days == Decimal("4.52")


def test_cantonal_holiday_rule_has_no_holiday_leave():
    assert calculate_balances().holiday_leave is None


def test_hourly_staff_have_no_balance_even_after_vacation():
    contract = build_contract(pay_type=PayType.HOURLY, **HOSPITALITY)

    balances = calculate_balances(
        contract, absences=[build_period("vacation", "2027-02-01", "2027-02-07")]
    )

    assert (balances.vacation, balances.holiday_leave) == (None, None)


def test_weekends_and_holidays_use_no_days():
    easter_weeks = build_period("vacation", "2027-03-22", "2027-04-04")

    assert calculate_balances(absences=[easter_weeks]).vacation.planned_days == 8


@pytest.mark.parametrize(
    ("kind", "fraction", "expected_days"),
    [("illness", 1, 3), ("accident", 1, 3), ("illness", 0.5, 5), ("other_report", 1, 5)],
)
def test_only_full_incapacity_returns_vacation_days(kind, fraction, expected_days):
    absences = [
        build_period("vacation", "2027-03-01", "2027-03-05"),
        build_period(kind, "2027-03-04", "2027-03-09", fraction),
    ]

    assert calculate_balances(absences=absences).vacation.taken_days == expected_days


def test_other_leave_uses_no_vacation():
    absences = [build_period("compensation", "2027-03-01", "2027-03-05")]

    assert calculate_balances(absences=absences).vacation.remaining_days == 20


def test_leave_through_today_is_taken_and_later_leave_is_planned():
    balance = calculate_balances(
        absences=[build_period("vacation", "2027-03-08", "2027-03-12")]
    ).vacation

    assert (balance.taken_days, balance.planned_days, balance.remaining_days) == (4, 1, 15)


def test_pending_leave_is_listed_but_not_deducted():
    absences = [build_period("vacation", "2027-04-12", "2027-04-13", is_tentative=True)]

    balance = calculate_balances(absences=absences).vacation

    assert (balance.requested_days, balance.remaining_days) == (2, 20)


def test_years_before_entity_existed_carry_nothing():
    assert calculate_balances(build_contract("2019-01-01")).vacation.carried_days == 0


def test_opening_replaces_carried_days():
    adjustments = [build_adjustment("correction", 2027, 4), build_adjustment("opening", 2028, 2)]

    assert calculate_balances(year=2028, adjustments=adjustments).vacation.remaining_days == 22


@given(
    first_day=strategies.dates(date(2027, 11, 1), date(2028, 1, 10)),
    day_offset=strategies.integers(0, 60),
    half_days=strategies.tuples(strategies.booleans(), strategies.booleans()),
    correction=strategies.decimals(-9, 9, places=2),
)
def test_remaining_days_carry_into_next_year(first_day, day_offset, half_days, correction):
    leave_range = LeaveRange(first_day, first_day + timedelta(day_offset), *half_days)
    records = {
        "absences": leave_range.list_periods(AbsenceKind.VACATION),
        "adjustments": [build_adjustment("correction", 2027, correction)],
    }

    first_year, second_year = (
        calculate_balances(build_contract("2027-04-01"), year=year, **records).vacation
        for year in (2027, 2028)
    )

    assert second_year.carried_days == first_year.remaining_days


@pytest.mark.parametrize(
    ("last_day", "half_days", "expected_days"),
    [
        (1, (True, False), "0.5"),
        (1, (True, True), "0.5"),
        (2, (True, True), "1"),
        (5, (False, True), "4.5"),
    ],
)
def test_half_days_use_half_a_day(last_day, half_days, expected_days):
    leave_range = LeaveRange(date(2027, 3, 1), date(2027, 3, last_day), *half_days)

    balances = calculate_balances(absences=leave_range.list_periods(AbsenceKind.VACATION))

    assert balances.vacation.taken_days == Decimal(expected_days)
