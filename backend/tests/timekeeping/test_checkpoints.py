from datetime import date, timedelta

import pytest

from rappo.timekeeping import jobs
from tests.support.absences import create_report
from tests.support.balances import create_adjustment, get_balance, refresh_checkpoints
from tests.support.database import execute_sql
from tests.support.timekeeping import approve_week, create_entry, post_clock_event, reopen_week

# The target of 2027-W08 and W09, which have no entries.
INITIAL_BALANCE = -2 * 2520


@pytest.fixture
def client(company):
    """An employee with checkpoints, whose only entry meets the target of Friday in 2027-W07."""
    create_entry(company.employee, "2027-02-19", "08:00", "16:24")
    refresh_checkpoints(company.employee)
    return company.employee


def get_latest_checkpoint_date(client):
    statement = "SELECT max(week_start) FROM balance_checkpoint WHERE employee_id = :id"
    return execute_sql(client.app, statement, id=client.employee_id)[0][0]


def test_balance_does_not_read_weeks_before_checkpoint(app, client):
    statement = "UPDATE week SET daily_worked_minutes[5] = 0 WHERE employee_id = :id"
    execute_sql(app, statement, id=client.employee_id)

    assert get_balance(client) == INITIAL_BALANCE


def test_report_keeps_earlier_checkpoints(app, client):
    statement = "UPDATE week SET daily_worked_minutes[5] = 0 WHERE employee_id = :id"
    execute_sql(app, statement, id=client.employee_id)

    create_report(client, "2027-03-01", "2027-03-01")

    assert get_balance(client) == INITIAL_BALANCE + 504


def test_moving_report_past_checkpoint_changes_balance(client):
    report = create_report(client, "2027-02-22", "2027-02-22")
    refresh_checkpoints(client)

    client.patch(f"/reports/{report['id']}", version=1, **{"from": "2027-04-01", "to": None})

    assert get_balance(client) == INITIAL_BALANCE


def test_entry_before_checkpoint_changes_balance(client):
    create_entry(client, "2027-02-22")

    assert get_balance(client) == INITIAL_BALANCE + 240


def test_clock_out_of_shift_started_before_checkpoint_changes_balance(client):
    post_clock_event(client, "start", "2027-03-07 22:00")
    refresh_checkpoints(client)

    post_clock_event(client, "stop", "2027-03-08 02:00")

    assert get_balance(client) == INITIAL_BALANCE + 240


def test_report_before_checkpoint_changes_balance(client):
    create_report(client, "2027-02-22", "2027-02-22")

    assert get_balance(client) == INITIAL_BALANCE + 504


def test_opening_balance_before_checkpoint_changes_balance(company, client):
    create_adjustment(company, date="2027-03-01", minutes=0)

    assert get_balance(client) == -2520


def test_reopening_before_checkpoint_changes_balance(company, client):
    approve_week(company.admin, client, "2027-W08")
    create_report(client, "2027-02-22", "2027-02-22")
    refresh_checkpoints(client)

    reopen_week(company.admin, client, "2027-W08")

    assert get_balance(client) == INITIAL_BALANCE + 504


def test_read_of_long_history_creates_checkpoints(company):
    create_entry(company.employee, "2027-01-04")

    get_balance(company.employee)

    assert get_latest_checkpoint_date(company.employee) == date(2027, 3, 8)


def test_periodic_job_adds_checkpoint_of_new_week(client, clock, monkeypatch):
    clock.shift(timedelta(weeks=1))
    # The database also holds the employees of all other tests.
    statement = jobs.select_employee_ids_to_refresh().filter_by(entity_id=client.entity_id)
    monkeypatch.setattr(jobs, "select_employee_ids_to_refresh", lambda: statement)

    jobs.refresh_stale_checkpoints()

    assert get_latest_checkpoint_date(client) == date(2027, 3, 15)
