from tests.support.api import get_body, get_field_errors
from tests.support.revenue import build_lines, create_revenue_day


def request_report(client, first_day, last_day, **query):
    return client.get("/revenue/report", **{"from": first_day, "to": last_day}, **query)


def get_report(*arguments, **query):
    return get_body(request_report(*arguments, **query))


def test_missing_day_is_gap(company):
    create_revenue_day(company, "2027-03-01")
    create_revenue_day(company, "2027-03-03", lines=[])

    [location] = get_report(company.admin, "2027-03-01", "2027-03-03")["locations"]

    assert location["amounts"] == ["100.00", None, "0.00"]


def test_days_are_missing_from_first_entry_until_yesterday(company):
    create_revenue_day(company, "2027-03-08")

    [location] = get_report(company.admin, "2027-03-01", "2027-03-31")["locations"]

    assert location["missing_dates"] == ["2027-03-09", "2027-03-10"]


def test_weeks_sum_their_days(company):
    for day in ("2027-03-06", "2027-03-07", "2027-03-08"):
        create_revenue_day(company, day)

    report = get_report(company.admin, "2027-03-03", "2027-03-10", interval="week")

    assert report["period_starts"] == ["2027-03-01", "2027-03-08"]
    assert report["locations"][0]["amounts"] == ["200.00", "100.00"]


def test_previous_year_is_same_weekday(company):
    create_revenue_day(company, "2026-01-09", "50.00")
    create_revenue_day(company, "2026-01-10", "80.00")

    [location] = get_report(company.admin, "2027-01-09", "2027-01-09")["locations"]

    assert location["previous_amounts"] == ["80.00"]


def test_change_ignores_days_that_one_year_lacks(company):
    create_revenue_day(company, "2026-01-10", "80.00")
    create_revenue_day(company, "2027-01-09", "100.00")
    create_revenue_day(company, "2027-01-10", "900.00")

    assert get_report(company.admin, "2027-01-09", "2027-01-10")["change_pct"] == "25.0"


def test_report_splits_by_type(company):
    create_revenue_day(company, "2027-03-01")
    create_revenue_day(company, "2027-03-02", lines=build_lines({"Kitchen": "20"}, {"Card": "20"}))

    totals = get_report(company.admin, "2027-03-01", "2027-03-31")["type_totals"]

    assert {total["type_name"]: total["amount"] for total in totals} == {
        "Kitchen": "120.00",
        "Cash": "100.00",
        "Card": "20.00",
    }


def test_manager_sees_only_own_locations(company):
    create_revenue_day(company)
    create_revenue_day(company, amount="900.00", location_id=company.create_location("Harbour"))

    report = get_report(company.manager, "2027-03-01", "2027-03-31")

    assert (report["total"], report["type_totals"][0]["amount"]) == ("100.00", "100.00")


def test_oversized_range_is_rejected(company):
    response = request_report(company.admin, "2000-01-01", "2027-03-31")

    assert get_field_errors(response) == {"to": "date_too_late"}
