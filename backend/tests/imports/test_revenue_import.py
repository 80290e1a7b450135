from datetime import date, timedelta
from io import BytesIO

import pytest
from openpyxl import load_workbook

from tests.support.api import get_body, get_error, get_items
from tests.support.database import count_queries
from tests.support.imports import build_csv, list_cell_errors, post_import, post_preview
from tests.support.revenue import create_line_types, create_revenue_day


@pytest.fixture
def admin(company):
    """The admin of a company with the location Lakeside and the types of `create_line_types`."""
    assert company.location_id
    create_line_types(company.admin)
    return company.admin


def import_days(admin, *lines):
    get_body(post_import(admin, "revenue", build_csv(*lines)))
    return get_items(admin.get("/revenue/days"))


def list_lines(day):
    return [(line["type_name"], line["amount"]) for line in day["lines"]]


def test_imported_day_appears_as_previous_year(admin):
    import_days(admin, "Datum;Küche;Trinkgeld", "10.1.26;1'200.-;30")

    report = get_body(admin.get("/revenue/report", **{"from": "2027-01-09", "to": "2027-01-09"}))
    assert report["locations"][0]["previous_amounts"] == ["1200.00"]


def test_import_saves_revenue_and_payment_lines(admin):
    (day,) = import_days(admin, "Date;Kitchen;Cash;Difference;Total", "9.1.26;100;105;-5;100")

    assert list_lines(day) == [("Kitchen", "100.00"), ("Cash", "105.00"), ("Difference", "-5.00")]


def test_import_saves_total_without_types_as_one_line(admin):
    (day,) = import_days(admin, "Datum;Umsatz", "9.1.26;Fr. 950.-")

    assert list_lines(day) == [("Imported sales", "950.00")]


def test_import_saves_zero_as_closed_day_and_skips_blank_day(admin):
    days = import_days(admin, "Date;Kitchen", "9.1.26;0", "10.1.26;")

    assert [(day["date"], day["lines"]) for day in days] == [("2026-01-09", [])]


def test_import_skips_coming_days_whose_total_is_zero(admin):
    days = import_days(admin, "Date;Kitchen;Total", "10.3.27;100;100", "11.3.27;;0", "12.3.27;;0")

    assert [day["date"] for day in days] == ["2027-03-10"]


def test_second_import_adds_nothing(admin):
    days = import_days(admin, "Date;Kitchen", "9.1.26;100")

    assert import_days(admin, "Date;Kitchen", "9.1.26;100") == days


def test_import_keeps_entered_day(admin, company):
    day = create_revenue_day(company, "2027-03-10")

    assert import_days(admin, "Date;Kitchen", "10.3.27;999") == [day]


def test_import_saves_nothing_if_one_row_is_invalid(admin):
    response = post_import(admin, "revenue", build_csv("Date;Kitchen", "9.1.26;1", "10.1.26;1e3"))

    assert get_error(response) == (422, "import_has_errors")
    assert get_items(admin.get("/revenue/days")) == []


def test_preview_names_cell_and_cause_of_each_error(admin):
    data = build_csv(
        "Date;Location;Kitchen;Cash;Total",
        "1.1.26;Lakeside;1,234",
        "1.1.26;Lakeside;1",
        "2.1.26;Bern;1",
        "3.1.26;Lakeside;-1",
        "4.1.26;Lakeside;100;90",
        "5.1.26;Lakeside;100;;150",
        "11.3.27;Lakeside;1",
    )

    assert list_cell_errors(admin, "revenue", data) == [
        ("C2", "ambiguous_amount"),
        ("A3", "duplicate_row"),
        ("B4", "unknown_choice"),
        ("C5", "negative_amount"),
        ("D6", "payment_total_mismatch"),
        ("E7", "sales_total_mismatch"),
        ("A8", "date_too_late"),
    ]


def test_preview_requires_location_column_with_several_locations(admin, company):
    company.create_location("Old Town")

    response = post_preview(admin, "revenue", build_csv("Date;Kitchen", "9.1.26;1"))

    assert response.json["details"] == {"columns": "Location"}


def test_preview_requires_revenue_type(company):
    company.create_location("Old Town")

    response = post_preview(company.admin, "revenue", build_csv("Date;Total", "9.1.26;1"))

    assert get_error(response) == (409, "import_needs_revenue_type")


def test_import_query_count_is_constant_within_batch(admin):
    def count_import_queries(year, row_count):
        rows = [f"{date(year, 1, 1) + timedelta(offset)};1;1" for offset in range(row_count)]
        data = build_csv("Date;Kitchen;Cash", *rows)
        return count_queries(admin.app, lambda: get_body(post_import(admin, "revenue", data)))

    assert count_import_queries(2025, 40) == count_import_queries(2026, 2)


def test_import_publishes_live_event(admin, live_events):
    recipient_ids = live_events.get_recipient_ids(
        "revenue", lambda: import_days(admin, "Date;Kitchen", "9.1.26;1")
    )

    assert recipient_ids == {admin.user_id}


def get_template_header(admin):
    response = admin.get("/imports/revenue/template", language="en")
    return {cell.value: cell.data_type for cell in load_workbook(BytesIO(response.data)).active[1]}


def test_template_keeps_formula_like_type_name_as_text(admin):
    get_body(admin.post("/revenue/types", name="=1+1"))

    assert get_template_header(admin)["=1+1"] == "s"


def test_template_distinguishes_payment_type_with_name_of_revenue_type(admin):
    get_body(admin.post("/revenue/payment-types", name="Vouchers"))

    assert get_template_header(admin).keys() >= {"Vouchers", "Vouchers (payment)"}
