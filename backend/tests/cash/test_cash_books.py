from functools import partial

from tests.support.api import get_body, get_error, get_items
from tests.support.cash import (
    create_cash_book,
    create_cash_entry,
    get_cash_book,
    get_entry_path,
    put_opening_balance,
    send_cash_entry,
    set_opening_balance,
)
from tests.support.database import count_queries


def send_archive(client, book):
    path = f"/cash/books/{book['id']}"
    return client.put(path, name=book["name"], version=book["version"], is_archived=True)


def test_new_entity_has_one_empty_book(admin):
    [book] = get_items(admin.get("/cash/books"))

    assert (book["balance"], book["account_number"], book["location_id"]) == ("0.00", "1000", None)


def test_only_the_first_location_takes_the_book(company):
    first_location_id = company.create_location("Lakeside")
    create_cash_book(company.admin)

    company.create_location("Old Town")

    books = get_items(company.admin.get("/cash/books"))
    assert [book["location_id"] for book in books] == [first_location_id, None]


def test_location_has_at_most_one_book(company):
    response = company.admin.post("/cash/books", name="Bar", location_id=company.location_id)

    assert get_error(response) == (409, "location_has_cash_book")


def test_manager_cannot_reach_the_book_of_another_location(company):
    manager = company.manager
    book = create_cash_book(company.admin, location_id=company.create_location("Old Town"))
    entry = create_cash_entry(company.admin, cash_book_id=book["id"])

    assert get_items(manager.get("/cash/entries")) == []
    assert len(get_body(manager.get("/cash/months/2027-03"))["books"]) == 1
    assert manager.get(get_entry_path(entry)).status_code == 404
    assert send_cash_entry(manager, cash_book_id=book["id"]).status_code == 404


def test_manager_cannot_change_the_opening_balance(company):
    set_opening_balance(company.manager, "100.00")

    assert put_opening_balance(company.manager, "900.00").status_code == 404


def test_book_with_cash_cannot_be_archived(admin):
    book = set_opening_balance(admin, "100.00")

    assert get_error(send_archive(admin, book)) == (409, "cash_book_not_empty")


def test_archived_book_takes_no_entries(admin):
    get_body(send_archive(admin, get_cash_book(admin)))

    assert get_error(send_cash_entry(admin)) == (409, "cash_book_archived")


def test_entry_is_published_to_those_who_see_its_book(company, live_events):
    expected = {company.admin.user_id, company.trustee.user_id, company.manager.user_id}
    company.create_member("employee")
    company.create_member("manager", location_ids=[company.create_location("Old Town")])

    create_entry = partial(create_cash_entry, company.admin)

    assert live_events.get_recipient_ids("cash", create_entry) == expected


def test_list_query_count_is_independent_of_book_count(app, admin):
    list_books = partial(admin.get, "/cash/books")
    expected = count_queries(app, list_books)

    create_cash_book(admin)

    assert count_queries(app, list_books) == expected
