from datetime import date

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from rappo.core.database import session
from rappo.employees.models import Employee
from rappo.entities.models import Entity
from rappo.timekeeping.month_figures import calculate_month_figures
from tests.support.absences import create_approved_leave, create_report
from tests.support.api import get_body
from tests.support.balances import create_adjustment, get_month, get_month_path
from tests.support.database import count_queries
from tests.support.timekeeping import approve_week, create_entry, parse_local_time


def create_full_days(client, days_of_march, end="16:24"):
    for day in days_of_march:
        create_entry(client, f"2027-03-{day:02}", "08:00", end)


def list_missing_days(client):
    days = get_month(client, "2027-03")["days"]
    return [date.fromisoformat(day["date"]).day for day in days if day["is_missing"]]


def test_hospitality_month_has_target_for_every_day(create_company):
    company = create_company(industry="hospitality")
    create_approved_leave(company.admin, company.employee, "2027-03-02")

    month = get_month(company.employee, "2027-03")

    assert (month["target_minutes"], month["credited_minutes"]) == (186 * 60, 6 * 60)


def test_entry_counts_only_in_month_of_its_start(company):
    create_entry(company.employee, "2027-01-31", "17:30", "01:30")

    months = [get_month(company.employee, month) for month in ("2027-01", "2027-02")]

    assert [month["worked_minutes"] for month in months] == [480, 0]
    assert [month["night_minutes"] for month in months] == [150, 0]


def test_statutory_overtime_belongs_to_month_in_which_maximum_is_exceeded(company, clock):
    clock.move_to(parse_local_time("2027-04-05 12:00"))
    create_full_days(company.employee, [29, 30, 31], end="20:00")
    create_entry(company.employee, "2027-04-01", "08:00", "20:00")

    months = [get_month(company.employee, month) for month in ("2027-03", "2027-04")]

    assert [month["statutory_overtime_minutes"] for month in months] == [0, 180]


def test_month_carries_balance_of_previous_month(company):
    create_adjustment(company, date="2027-02-27", minutes=600)
    create_full_days(company.employee, [1, 2, 3, 4, 5], end="16:36")
    create_adjustment(company, kind="payout", date="2027-03-05", minutes=-120)

    month = get_month(company.employee, "2027-03")

    names = ["previous_balance_minutes", "counted_overtime_minutes", "balance_minutes"]
    assert [month[name] for name in names] == [600, 60, 540]


def test_finished_month_counts_its_days_of_current_week(company, clock):
    clock.move_to(parse_local_time("2027-04-01 12:00"))
    create_entry(company.employee, "2027-03-31")

    assert get_month(company.employee, "2027-03")["balance_minutes"] == 240 - 504


def test_past_workdays_without_entry_or_absence_are_missing(company):
    create_full_days(company.employee, [1, 2, 5, 8, 10])
    create_report(company.employee, "2027-03-03", "2027-03-03")

    assert list_missing_days(company.employee) == [4, 9]


def test_days_off_under_seven_day_contract_are_not_missing(create_company):
    client = create_company(industry="hospitality").employee
    create_full_days(client, [1, 2, 5, 6, 7, 10], end="16:15")

    assert list_missing_days(client) == []


def test_day_of_compensation_is_not_missing(company):
    create_full_days(company.employee, [8, 10])
    create_approved_leave(company.admin, company.employee, "2027-03-09", type="compensation")

    assert list_missing_days(company.employee) == []


def test_approved_week_has_no_missing_days(company):
    create_full_days(company.employee, [1, 8, 9, 10])
    approve_week(company.admin, company.employee, "2027-W09")

    assert list_missing_days(company.employee) == []


def test_hourly_employee_has_no_missing_days(company):
    client = company.create_member(pay_type="hourly")
    create_full_days(client, [1])

    assert list_missing_days(client) == []


def test_statement_counts_vacation_taken_by_end_of_month(company):
    client = company.create_member(start_date="2027-01-01")
    create_approved_leave(company.admin, client, "2027-02-25", "2027-03-03")

    statement = get_body(client.get(f"{get_month_path(client, '2027-02')}/statement"))

    assert statement["vacation_days_left"] == "18.00"


def test_employee_cannot_read_month_of_colleague(company):
    assert company.employee.get(get_month_path(company.manager, "2027-03")).status_code == 404


def test_query_count_does_not_grow_with_employees(app, company):
    def count_month_queries():
        with app.app_context():
            entity = session.get_one(Entity, company.entity_id)
            statement = select(Employee).filter_by(entity_id=entity.id)
            options = [selectinload(Employee.contracts), selectinload(Employee.membership)]
            employees = session.scalars(statement.options(*options)).all()
            return count_queries(
                app, lambda: calculate_month_figures(entity, employees, date(2027, 3, 1))
            )

    initial_count = count_month_queries()
    for client in (company.employee, company.manager):
        create_entry(client, "2027-03-01", pause_min=30)

    assert count_month_queries() == initial_count
