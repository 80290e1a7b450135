from functools import partial

import pytest

from tests.support.api import get_body, get_error, get_field_errors, get_items, run_concurrently
from tests.support.cash import (
    create_cash_entry,
    get_cash_book,
    get_month_figures,
    put_cash_entry,
    put_opening_balance,
    send_cash_entry,
    send_void,
    set_opening_balance,
)

NEGATIVE_BALANCE = (409, "negative_balance")


@pytest.mark.parametrize(
    ("amount", "expected"), [("12.32", "-12.30"), ("12.33", "-12.35"), ("0.02", "0.00")]
)
def test_balance_changes_by_the_rounded_amount(admin, amount, expected):
    set_opening_balance(admin, "100.00")

    entry = create_cash_entry(admin, f"-{amount}")

    assert (entry["amount"], entry["cash_amount"]) == (amount, expected)


def test_totals_add_up_the_rounded_amounts(admin):
    set_opening_balance(admin, "100.00")

    for _ in range(3):
        create_cash_entry(admin, "-10.02")

    assert get_month_figures(admin, "2027-03")["expenses"] == "30.00"


def test_month_starts_with_the_previous_closing_balance(admin):
    set_opening_balance(admin, "500.00")
    create_cash_entry(admin, "-120.00", "2027-01-31")
    create_cash_entry(admin, "300.00", "2027-03-01")
    create_cash_entry(admin, "-45.50", "2027-03-02")

    expected = {
        "opening_balance": "380.00",
        "income": "300.00",
        "expenses": "45.50",
        "closing_balance": "634.50",
    }
    assert get_month_figures(admin, "2027-03").items() >= expected.items()


def test_month_before_the_opening_balance_is_empty(admin):
    set_opening_balance(admin, "500.00", "2027-02-01")

    assert get_month_figures(admin, "2027-01")["closing_balance"] == "0.00"


def test_running_balance_follows_dates_across_pages(admin):
    set_opening_balance(admin, "10.00")
    create_cash_entry(admin, "100.00", "2027-02-01")
    create_cash_entry(admin, "-30.00", "2027-03-09")
    create_cash_entry(admin, "5.00", "2027-03-02")

    first_page = get_body(admin.get("/cash/entries", limit=1))
    other_items = get_items(admin.get("/cash/entries", cursor=first_page["next_cursor"]))

    balances = [(item["number"], item["balance"]) for item in first_page["items"] + other_items]
    assert balances == [(2, "85.00"), (3, "115.00"), (1, "110.00")]


def test_backdated_expense_is_rejected_because_of_a_later_day(admin):
    create_cash_entry(admin, "100.00", "2027-02-01")
    create_cash_entry(admin, "-80.00", "2027-02-10")
    create_cash_entry(admin, "500.00", "2027-02-20")

    response = send_cash_entry(admin, "-50.00", "2027-02-05")

    assert get_error(response) == NEGATIVE_BALANCE
    assert response.json["details"] == {"date": "2027-02-10", "shortfall": "30.00"}


def test_backdated_expense_is_rejected_because_of_a_later_month(admin):
    set_opening_balance(admin, "100.00")
    create_cash_entry(admin, "-90.00", "2027-03-03")

    response = send_cash_entry(admin, "-20.00", "2027-01-05")

    assert response.json["details"] == {"date": "2027-03-03", "shortfall": "10.00"}


def test_day_may_close_at_exactly_zero(admin):
    create_cash_entry(admin, "100.00")

    create_cash_entry(admin, "-100.02")

    assert get_cash_book(admin)["balance"] == "0.00"


@pytest.mark.parametrize(
    "change_income",
    [
        partial(put_cash_entry, amount="70.00"),
        partial(put_cash_entry, date="2027-03-06"),
        send_void,
    ],
)
def test_income_that_an_expense_needs_cannot_be_taken_away(admin, change_income):
    income = create_cash_entry(admin, "100.00", "2027-02-01")
    create_cash_entry(admin, "-80.00", "2027-03-05")

    assert get_error(change_income(admin, income)) == NEGATIVE_BALANCE
    assert get_cash_book(admin)["balance"] == "20.00"


def test_moving_an_entry_updates_both_months(admin):
    entry = create_cash_entry(admin, "100.00", "2027-02-01")

    get_body(put_cash_entry(admin, entry, "100.00", "2027-03-01"))

    incomes = [get_month_figures(admin, month)["income"] for month in ("2027-02", "2027-03")]
    assert incomes == ["0.00", "100.00"]


def test_concurrent_withdrawals_keep_balance_and_numbers(admin):
    set_opening_balance(admin, "100.00")

    responses = run_concurrently([partial(send_cash_entry, admin, "-15.00")] * 20)

    numbers = [response.json["number"] for response in responses if response.status_code == 201]
    assert sorted(numbers) == [1, 2, 3, 4, 5, 6]
    assert list(map(get_error, responses)).count(NEGATIVE_BALANCE) == 14
    assert get_cash_book(admin)["balance"] == "10.00"


def test_opening_balance_cannot_drop_below_what_was_spent(admin):
    set_opening_balance(admin, "100.00")
    create_cash_entry(admin, "-80.00")

    assert get_error(put_opening_balance(admin, "50.00")) == NEGATIVE_BALANCE


def test_opening_balance_cannot_follow_an_entry(admin):
    create_cash_entry(admin, date="2027-03-01")

    response = put_opening_balance(admin, "50.00", "2027-03-02")

    assert get_field_errors(response) == {"date": "after_first_entry"}


def test_entry_cannot_precede_the_opening_balance(admin):
    set_opening_balance(admin, "100.00", "2027-03-02")

    assert get_error(send_cash_entry(admin, date="2027-03-01")) == (409, "before_opening_balance")
