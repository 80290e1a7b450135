from datetime import datetime

from tests.support.absences import create_approved_leave, create_report
from tests.support.api import get_body
from tests.support.balances import change_contract, create_adjustment, get_month_path
from tests.support.database import count_queries
from tests.support.employees import IBAN, patch_profile, post_removal
from tests.support.exports import download_export, read_workbook
from tests.support.timekeeping import approve_week, create_entry

STATEMENT_FIELDS = {
    "Target (h)": "target_minutes",
    "Worked (h)": "worked_minutes",
    "Credited (h)": "credited_minutes",
    "Overtime (h)": "overtime_minutes",
    "Statutory overtime (h)": "statutory_overtime_minutes",
    "Night work (h)": "night_minutes",
    "Sunday work (h)": "sunday_minutes",
    "Previous balance (h)": "previous_balance_minutes",
    "Balance (h)": "balance_minutes",
}


def read_columns(company, sheet_title, *column_titles, month="2027-02"):
    """Return the given columns of the rows of `company.employee`, as the trustee exports them."""
    get_body(company.trustee.patch("/me", language="en"))
    rows = read_workbook(download_export(company.trustee, "payroll", month=month))[sheet_title]
    return [
        tuple(row[title] for title in column_titles) for row in rows if row["Last name"] == "Silva"
    ]


def test_hours_equal_monthly_statement(company):
    create_entry(company.employee, "2027-01-29")
    for day in range(22, 27):
        create_entry(company.employee, f"2027-02-{day}", "07:00", "17:07", pause_min=30)
    create_entry(company.employee, "2027-02-28", "17:30", "01:31")
    create_report(company.employee, "2027-02-02", "2027-02-03")
    approve_week(company.admin, company.employee, "2027-W08")
    path = f"{get_month_path(company.employee, '2027-02')}/statement"
    statement = get_body(company.trustee.get(path))
    expected_minutes = [statement[field] for field in STATEMENT_FIELDS.values()]

    [hours] = read_columns(company, "Hours", *STATEMENT_FIELDS)

    assert all(expected_minutes)
    assert [round(value * 60) for value in hours] == expected_minutes


def test_balance_adds_up_in_the_month_in_which_it_starts(company):
    create_entry(company.employee, "2027-02-26", "08:00", "17:00")

    rows = read_columns(
        company, "Hours", "Previous balance (h)", "Overtime in balance (h)", "Balance (h)"
    )

    assert rows == [(0, 0.6, 0.6)]


def test_hours_count_unapproved_weeks(company):
    approve_week(company.admin, company.employee, "2027-W05")

    assert read_columns(company, "Hours", "Weeks not approved") == [(3,)]


def test_leaver_of_earlier_month_is_omitted(company):
    get_body(post_removal(company.admin, company.employee, "2027-01-31"))

    assert read_columns(company, "Hours", "Worked (h)") == []


def test_payout_after_last_day_is_listed(company):
    get_body(post_removal(company.admin, company.employee, "2027-01-31"))
    create_adjustment(company, kind="payout", date="2027-02-10", minutes=-90)

    assert read_columns(company, "Hours", "Paid out (h)", "Corrections (h)") == [(1.5, 0)]


def test_absences_are_summed_by_type(company):
    create_report(company.employee, "2027-02-01", "2027-02-03", unfit_pct=50)
    create_approved_leave(
        company.admin, company.employee, "2027-02-26", "2027-03-02", type="military"
    )

    assert read_columns(company, "Absences", "Type", "Days", "Credited (h)") == [
        ("Illness", 1.5, 12.6),
        ("Military service", 1, 8.4),
    ]


def test_vacation_is_counted_through_end_of_month(company):
    create_approved_leave(company.admin, company.employee, "2027-01-29", "2027-02-02")
    create_approved_leave(company.admin, company.employee, "2027-03-01")

    rows = read_columns(company, "Vacation", "Taken this month", "Taken this year", "Days left")

    assert rows == [(2, 3, 16.84)]


def test_contract_events_of_month_are_listed(company):
    change_contract(company.admin, company.employee, "2027-02-01", workload_pct=80)
    get_body(post_removal(company.admin, company.employee, "2027-02-12"))
    company.create_invite(email=company.employee.email, start_date="2027-02-22")

    assert read_columns(company, "Joiners and leavers", "Type", "Date", "Workload (%)") == [
        ("Contract change", datetime.fromisoformat("2027-02-01"), 80),
        ("Leaver", datetime.fromisoformat("2027-02-12"), 80),
        ("Joiner", datetime.fromisoformat("2027-02-22"), 100),
    ]


def test_profile_changes_are_listed_as_text(company):
    get_body(patch_profile(company.employee, address="=1+1", iban=IBAN, marital_status="married"))

    assert read_columns(company, "Profile changes", "Type", "New", month="2027-03") == [
        ("Address", "=1+1"),
        ("IBAN", IBAN),
        ("Marital status", "Married"),
    ]


def test_profile_change_of_other_month_is_omitted(company):
    get_body(patch_profile(company.employee, iban=IBAN))

    assert read_columns(company, "Profile changes", "New") == []


def test_query_count_does_not_grow_with_employees(app, company, monkeypatch):
    monkeypatch.setattr("rappo.exports.jobs.PROGRESS_INTERVAL_SECONDS", 3600)

    def add_employee_and_count_queries():
        get_body(patch_profile(company.create_member(), iban=IBAN))
        return count_queries(app, lambda: company.admin.post("/exports/payroll", month="2027-03"))

    assert add_employee_and_count_queries() == add_employee_and_count_queries()
