from functools import partial

import pytest

from tests.support.accounting import close_month
from tests.support.api import get_body, get_error, get_field_errors, run_concurrently
from tests.support.cash import (
    create_cash_book,
    create_cash_entry,
    get_cash_entry,
    get_month_figures,
    put_cash_entry,
    put_opening_balance,
    send_cash_entry,
    send_void,
    set_opening_balance,
)

MONTH_CLOSED = (409, "month_closed")


def send_reopen(client, month, comment="Receipt found"):
    return client.post(f"/cash/months/{month}/reopen", comment=comment)


@pytest.mark.parametrize("date", ["2027-02-28", "2025-06-15"])
def test_close_locks_the_month_and_all_before_it(admin, date):
    close_month(admin, "2027-02")

    response = send_cash_entry(admin, date=date)

    assert get_error(response) == MONTH_CLOSED
    assert response.json["details"] == {"first_open_day": "2027-03-01"}


def test_close_locks_every_cash_book(admin):
    close_month(admin, "2027-02")

    response = send_cash_entry(admin, date="2027-02-10", cash_book_id=create_cash_book(admin)["id"])

    assert get_error(response) == MONTH_CLOSED


def test_close_leaves_other_entities_open(admin, create_company):
    close_month(create_company().admin, "2027-02")

    assert create_cash_entry(admin, date="2027-02-10")["month_locked"] is False


def test_month_closed_precedes_negative_balance(admin):
    close_month(admin, "2027-02")

    assert get_error(send_cash_entry(admin, "-50.00", "2027-02-10")) == MONTH_CLOSED


@pytest.mark.parametrize("change_entry", [put_cash_entry, send_void])
def test_entry_of_a_closed_month_cannot_change(admin, change_entry):
    entry = create_cash_entry(admin, date="2027-02-10")
    close_month(admin, "2027-02")

    assert get_error(change_entry(admin, entry)) == MONTH_CLOSED
    assert get_cash_entry(admin, entry)["month_locked"] is True


def test_entry_cannot_move_into_a_closed_month(admin):
    entry = create_cash_entry(admin)
    close_month(admin, "2027-02")

    assert get_error(put_cash_entry(admin, entry, date="2027-02-10")) == MONTH_CLOSED


def test_opening_balance_cannot_move_out_of_a_closed_month(admin):
    set_opening_balance(admin, "100.00", "2027-02-01")
    close_month(admin, "2027-02")

    assert get_error(put_opening_balance(admin, "100.00", "2027-03-01")) == MONTH_CLOSED


def test_admin_can_close_the_current_month(admin):
    assert close_month(admin, "2027-03")["closed_by"]["id"] == admin.user_id


@pytest.mark.parametrize(("role", "month"), [("trustee", "2027-03"), ("admin", "2027-04")])
def test_close_rejects_a_month_that_has_not_ended(company, role, month):
    response = getattr(company, role).post(f"/cash/months/{month}/close")

    assert get_error(response) == (409, "month_not_ended")


def test_closing_an_earlier_month_keeps_the_later_lock(admin):
    close_month(admin, "2027-02")

    assert close_month(admin, "2027-01")["month"] == "2027-02"


@pytest.mark.parametrize("closed_months", [["2027-02"], ["2027-01", "2027-02"]])
def test_reopen_unlocks_only_the_last_month(admin, closed_months):
    for month in closed_months:
        close_month(admin, month)

    get_body(send_reopen(admin, "2027-02"))

    response = send_cash_entry(admin, date="2027-01-31")
    assert response.json["details"] == {"first_open_day": "2027-02-01"}


def test_reopen_rejects_an_earlier_month(admin):
    close_month(admin, "2027-02")

    assert get_error(send_reopen(admin, "2027-01")) == (409, "later_month_closed")


def test_reopen_needs_a_reason(admin):
    close_month(admin, "2027-02")

    assert get_field_errors(send_reopen(admin, "2027-02", " ")) == {"comment": "required"}


def test_entries_racing_a_close_are_in_its_figures_or_rejected(admin):
    def close_and_get_income():
        close_month(admin, "2027-02")
        return get_month_figures(admin, "2027-02")["income"]

    send_entry = partial(send_cash_entry, admin, "1.00", "2027-02-10")
    results = run_concurrently([*[send_entry] * 6, close_and_get_income, *[send_entry] * 6])

    closed_income = results.pop(6)
    errors = [get_error(response) for response in results if response.status_code != 201]
    assert set(errors) <= {MONTH_CLOSED}
    assert closed_income == f"{12 - len(errors)}.00"
