import pytest

from tests.support.api import get_body, get_error
from tests.support.cash import (
    create_cash_count,
    create_cash_entry,
    get_cash_book,
    get_cash_entry,
    get_entry_path,
    put_cash_entry,
    send_void,
    set_opening_balance,
)


@pytest.fixture
def count(admin):
    set_opening_balance(admin, "812.40")
    return create_cash_count(admin, "810.00")


def test_count_books_its_difference(admin, count):
    assert (count["direction"], count["amount"]) == ("out", "2.40")
    assert get_cash_book(admin)["balance"] == "810.00"


def test_earlier_entry_corrects_the_difference_on_request(admin, count):
    create_cash_entry(admin, "-2.40", "2027-02-20", correct_count=True)

    assert get_cash_entry(admin, count)["amount"] == "0.00"
    assert get_cash_book(admin)["balance"] == "810.00"


def test_earlier_entry_keeps_the_difference_by_default(admin, count):
    create_cash_entry(admin, "-2.40")

    assert get_cash_entry(admin, count)["balance"] == "807.60"


def test_later_entry_of_the_same_day_leaves_the_count_unchanged(admin, count):
    create_cash_entry(admin, "-10.00", count["date"], correct_count=True)

    assert get_cash_entry(admin, count)["cash_amount"] == "-2.40"


def test_edit_corrects_the_difference_on_request(admin, count):
    entry = create_cash_entry(admin, "-2.40", correct_count=True)

    get_body(put_cash_entry(admin, entry, "-5.00", correct_count=True))

    assert get_cash_entry(admin, count)["cash_amount"] == "2.60"


def test_void_corrects_the_difference_on_request(admin, count):
    entry = create_cash_entry(admin, "-2.40", correct_count=True)

    get_body(send_void(admin, entry, correct_count=True))

    assert get_cash_entry(admin, count)["cash_amount"] == "-2.40"


def test_difference_can_be_corrected_later(admin, count):
    create_cash_entry(admin, "-2.00")

    corrected_count = get_body(admin.post(f"{get_entry_path(count)}/correct"))

    assert corrected_count["cash_amount"] == "-0.40"


def test_correction_applies_before_the_balance_check(admin):
    set_opening_balance(admin, "50.00")
    create_cash_count(admin, "0")

    create_cash_entry(admin, "-50.00", correct_count=True)

    assert get_cash_book(admin)["balance"] == "0.00"


def test_count_cannot_be_edited(admin, count):
    assert get_error(put_cash_entry(admin, count)) == (409, "cash_entry_not_editable")
