from uuid import uuid4

from tests.support.accounting import close_month
from tests.support.api import get_body, get_error, get_field_errors, get_items, run_concurrently
from tests.support.cash import create_cash_entry, get_month_figures, set_opening_balance
from tests.support.database import count_queries
from tests.support.revenue import (
    build_cash_sales,
    build_lines,
    build_revenue_day,
    create_revenue_day,
    post_revenue_day,
)


def put_lines(company, day, lines):
    return company.admin.put(f"/revenue/days/{day['id']}", lines=lines, version=day["version"])


def get_cash_income(company):
    return get_month_figures(company.admin, "2027-03")["income"]


def test_create_rejects_differing_totals(company):
    lines = build_lines({"Kitchen": "1200.00"}, {"Card": "1150.00"})

    response = post_revenue_day(company, lines=lines)

    assert get_error(response) == (422, "revenue_total_mismatch")
    assert response.json["details"]["difference"] == "50.00"


def test_concurrent_creates_leave_one_day(company):
    body = build_revenue_day(company)

    responses = run_concurrently([lambda: company.admin.post("/revenue/days", **body)] * 2)

    assert sorted(map(get_error, responses)) == [(201, None), (409, "revenue_day_exists")]


def test_retry_posts_cash_once(company):
    day_id = str(uuid4())
    create_revenue_day(company, id=day_id)
    create_revenue_day(company, id=day_id)

    assert get_cash_income(company) == "100.00"


def test_day_separates_sales_and_cash_from_other_takings(company):
    lines = build_lines(
        {"Kitchen": "1200", "Vouchers": "100", "Tips": "30"},
        {"Card": "900", "Cash": "425", "Difference": "5"},
    )

    assert create_revenue_day(company, lines=lines)["sales_amount"] == "1200.00"
    assert get_cash_income(company) == "425.00"


def test_non_cash_payment_may_be_negative(company):
    lines = build_lines({"Kitchen": "100"}, {"Cash": "105", "Difference": "-5"})

    assert post_revenue_day(company, lines=lines).status_code == 201


def test_negative_cash_is_rejected(company):
    response = post_revenue_day(company, lines=build_lines({}, {"Cash": "-5", "Card": "5"}))

    assert get_field_errors(response) == {"lines.0.amount": "negative_line"}


def test_unknown_type_is_rejected(company):
    response = post_revenue_day(company, lines=build_lines({"Shop": "5"}, {"Card": "5"}))

    assert get_field_errors(response) == {"lines.0.type_name": "unknown_type"}


def test_future_day_is_rejected(company):
    assert get_field_errors(post_revenue_day(company, "2027-03-12")) == {"date": "date_too_late"}


def test_update_changes_posted_cash(company):
    put_lines(company, create_revenue_day(company), build_cash_sales("80.00"))

    assert get_cash_income(company) == "80.00"


def test_update_rejects_stale_version(company):
    day = create_revenue_day(company)
    put_lines(company, day, build_lines({"Kitchen": "100"}, {"Card": "100"}))

    assert get_error(put_lines(company, day, [])) == (409, "version_conflict")


def test_update_cannot_take_cash_book_below_zero(company):
    day = create_revenue_day(company)
    create_cash_entry(company.admin, "-90.00", "2027-03-11")

    assert get_error(put_lines(company, day, build_cash_sales("80"))) == (409, "negative_balance")


def test_delete_voids_posted_cash(company):
    company.admin.delete(f"/revenue/days/{create_revenue_day(company)['id']}")

    assert get_cash_income(company) == "0.00"


def test_day_before_opening_balance_posts_nothing(company):
    set_opening_balance(company.admin, "500.00", "2027-03-11")

    create_revenue_day(company, "2027-03-10")

    assert get_cash_income(company) == "0.00"


def test_create_in_closed_month_is_rejected(company):
    close_month(company.admin, "2027-02")

    assert get_error(post_revenue_day(company, "2027-02-10", lines=[])) == (409, "month_closed")


def test_update_in_closed_month_is_rejected(company):
    day = create_revenue_day(company, "2027-02-10")
    close_month(company.admin, "2027-02")

    assert get_error(put_lines(company, day, [])) == (409, "month_closed")


def test_saved_day_keeps_renamed_and_archived_type(company, line_types):
    day = create_revenue_day(company)
    path = f"/revenue/types/{line_types['Kitchen']['id']}"
    get_body(company.admin.put(path, name="Food", vat_rate="2.6", is_archived=True, version=1))

    line = get_body(put_lines(company, day, build_cash_sales("120")))["lines"][0]

    assert (line["type_name"], line["vat_rate"]) == ("Kitchen", "8.1")


def test_manager_cannot_enter_other_location(company):
    body = build_revenue_day(company, location_id=company.create_location("Harbour"))

    assert company.manager.post("/revenue/days", **body).status_code == 404


def test_trustee_cannot_rename_type(company, line_types):
    path = f"/revenue/types/{line_types['Kitchen']['id']}"

    assert company.trustee.put(path, name="Food", version=1).status_code == 404


def test_query_count_does_not_grow_with_days(app, company):
    def list_days():
        return get_items(company.admin.get("/revenue/days"))

    create_revenue_day(company, "2027-03-01")
    initial_count = count_queries(app, list_days)
    create_revenue_day(company, "2027-03-02")

    assert count_queries(app, list_days) == initial_count


def test_earlier_opening_date_posts_the_days_that_it_now_covers(company):
    set_opening_balance(company.admin, "500.00", "2027-03-10")
    for day in ("2027-03-04", "2027-03-05", "2027-03-10"):
        create_revenue_day(company, day, "100.00")
    create_cash_entry(company.admin, "-550.00", "2027-03-10")

    book = set_opening_balance(company.admin, "400.00", "2027-03-05")

    assert book["balance"] == "50.00"
