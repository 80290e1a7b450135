from datetime import date
from decimal import Decimal
from uuid import UUID, uuid4

import pytest

from rappo.accounts.models import User
from rappo.cash.models import CashEntrySource
from rappo.cash.postings import post_cash_entry
from rappo.core.database import commit_transaction, session
from rappo.core.errors import ConflictError
from rappo.entities.queries import find_actor
from tests.support.accounting import close_month
from tests.support.api import get_error, get_items
from tests.support.cash import create_cash_book, get_cash_book, put_cash_entry, send_void


@pytest.fixture
def post_amount(app, admin):
    """Post an amount for one source record, by default to the first book."""
    source_id = uuid4()

    def post_amount(signed_amount, *, day=date(2027, 2, 10), book=None):
        book_id = UUID((book or get_cash_book(admin))["id"])
        with app.app_context():
            actor = find_actor(session.get(User, UUID(admin.user_id)), UUID(admin.entity_id))
            post_cash_entry(
                actor,
                book_id,
                source=CashEntrySource.REVENUE,
                source_id=source_id,
                day=day,
                signed_amount=Decimal(signed_amount),
                description="Cash takings",
            )
            commit_transaction()

    return post_amount


def list_balances(client, path="/cash/entries"):
    return [item["balance"] for item in get_items(client.get(path))]


def test_second_posting_changes_the_same_entry(admin, post_amount):
    post_amount("425.00")

    post_amount("430.00")

    assert list_balances(admin) == ["430.00"]


def test_posting_zero_voids_the_entry(admin, post_amount):
    post_amount("425.00")

    post_amount("0")

    assert list_balances(admin) == [None]


def test_posting_to_another_book_voids_the_first_entry(admin, post_amount):
    post_amount("425.00")

    post_amount("425.00", book=create_cash_book(admin))

    assert list_balances(admin, "/cash/books") == ["0.00", "425.00"]


def test_posting_checks_the_balance(post_amount):
    with pytest.raises(ConflictError, match=r"balance on 2027-02-10 would be -5\.00"):
        post_amount("-5.00")


def test_posting_cannot_leave_a_closed_month(admin, post_amount):
    post_amount("425.00")
    close_month(admin, "2027-02")

    with pytest.raises(ConflictError, match="first open day"):
        post_amount("425.00", day=date(2027, 3, 1))


@pytest.mark.parametrize("change_entry", [put_cash_entry, send_void])
def test_posted_entry_changes_only_through_its_source(admin, post_amount, change_entry):
    post_amount("425.00")
    [entry] = get_items(admin.get("/cash/entries"))

    assert get_error(change_entry(admin, entry)) == (409, "cash_entry_not_editable")
