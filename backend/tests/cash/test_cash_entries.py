from functools import partial
from uuid import uuid4

import pytest

from tests.support.accounting import create_category
from tests.support.api import get_body, get_error, get_field_errors, get_items, run_concurrently
from tests.support.cash import (
    create_cash_book,
    create_cash_entry,
    get_cash_book,
    get_cash_entry,
    put_cash_entry,
    send_cash_entry,
    send_void,
)
from tests.support.database import count_queries, execute_sql

SPLIT_LINES = [{"rate": "2.6", "amount": "51.30"}, {"rate": "8.1", "amount": "32.43"}]


def get_proposed_category_id(client, supplier):
    return get_body(client.get("/cash/category-proposal", supplier=supplier))["category_id"]


def test_create_needs_only_the_required_fields(admin):
    entry = create_cash_entry(admin)

    expected = {"number": 1, "vat_rate": "0", "ai_status": "none", "month_locked": False}
    assert entry.items() >= expected.items()


def test_each_book_has_its_own_number_sequence(admin):
    create_cash_entry(admin)

    entry = create_cash_entry(admin, cash_book_id=create_cash_book(admin)["id"])

    assert entry["number"] == 1


def test_concurrent_requests_with_one_id_book_once(admin):
    entries = run_concurrently([partial(create_cash_entry, admin, id=str(uuid4()))] * 4)

    assert {entry["number"] for entry in entries} == {1}
    assert get_cash_book(admin)["balance"] == "100.00"


def test_single_vat_rate_becomes_one_line(admin):
    entry = create_cash_entry(admin, "87.20", vat_rate="8.10")

    assert entry["vat_lines"] == [{"rate": "8.1", "amount": "87.20"}]
    assert (entry["vat_rate"], entry["vat_amount"]) == ("8.1", "6.53")


def test_split_vat_is_rounded_per_line(admin):
    entry = create_cash_entry(admin, "83.73", vat_lines=SPLIT_LINES)

    assert (entry["vat_rate"], entry["vat_amount"]) == (None, "3.73")


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ({"amount": "0"}, {"amount": "out_of_range"}),
        ({"amount": 12.5}, {"amount": "invalid_decimal"}),
        ({"description": " "}, {"description": "required"}),
        ({"date": "2072-03-01"}, {"date": "date_too_late"}),
        ({"vat_rate": "19"}, {"vat_rate": "invalid_vat_rate"}),
        ({"vat_lines": SPLIT_LINES}, {"vat_lines": "vat_total_mismatch"}),
    ],
)
def test_create_rejects_invalid_field(admin, values, expected):
    assert get_field_errors(send_cash_entry(admin, **values)) == expected


@pytest.mark.parametrize("text", ["staff", "STAFF EXPENSES"])
def test_category_text_matches_key_or_name(admin, text):
    execute_sql(admin.app, "UPDATE user_account SET language='en' WHERE id=:id", id=admin.user_id)
    categories = get_items(admin.post("/categories/suggestions"))

    entry = create_cash_entry(admin, category=text)

    assert entry["category_id"] == next(item["id"] for item in categories if item["key"] == "staff")


def test_unknown_category_text_is_kept(admin):
    entry = create_cash_entry(admin, category="Flowers")

    assert (entry["category"], entry["category_id"]) == ("Flowers", None)


def test_category_of_another_entity_is_not_found(admin, create_company):
    category = create_category(create_company().admin)

    assert send_cash_entry(admin, category_id=category["id"]).status_code == 404


def test_proposal_is_the_category_last_chosen_for_the_supplier(admin):
    goods, cleaning = create_category(admin), create_category(admin, "Cleaning")
    first_entry = create_cash_entry(admin, category_id=goods["id"])
    create_cash_entry(admin, category_id=goods["id"])

    get_body(put_cash_entry(admin, first_entry, category_id=cleaning["id"]))

    assert get_proposed_category_id(admin, "FRISCH MARKT") == cleaning["id"]


def test_proposal_follows_the_supplier_and_not_the_description(admin):
    category_id = create_category(admin)["id"]

    create_cash_entry(admin, description="Lemons", supplier="Obst AG", category_id=category_id)

    assert get_proposed_category_id(admin, "Obst AG") == category_id


def test_update_rejects_stale_version(admin):
    entry = create_cash_entry(admin)
    get_body(put_cash_entry(admin, entry, "90.00"))

    assert get_error(put_cash_entry(admin, entry, "80.00")) == (409, "version_conflict")


def test_voided_entry_stays_listed_and_moves_no_cash(admin):
    get_body(send_void(admin, create_cash_entry(admin)))

    [entry] = get_items(admin.get("/cash/entries"))

    assert (entry["void_reason"], entry["balance"]) == ("Entered twice", None)
    assert get_cash_book(admin)["balance"] == "0.00"


def test_voided_entry_cannot_be_edited(admin):
    entry = get_body(send_void(admin, create_cash_entry(admin)))

    assert get_error(put_cash_entry(admin, entry)) == (409, "cash_entry_voided")


def test_edit_and_void_are_audited(app, admin):
    entry = create_cash_entry(admin)
    get_body(put_cash_entry(admin, entry, "90.00"))
    get_body(send_void(admin, entry))

    statement = "SELECT action, payload FROM audit_event WHERE object_id = :id ORDER BY sequence"
    payloads = dict(execute_sql(app, statement, id=entry["id"]))

    assert list(payloads) == ["created", "updated", "voided"]
    assert payloads["updated"]["changes"]["amount"] == {"old": "100.00", "new": "90.00"}


def test_renaming_a_category_leaves_its_entries_unchanged(admin):
    category = create_category(admin)
    entry = create_cash_entry(admin, category_id=category["id"])

    get_body(admin.put(f"/categories/{category['id']}", name="Food", version=1))

    assert get_cash_entry(admin, entry)["category"] == "Goods"


@pytest.mark.parametrize("search", ["backerei", "ZOPF bäck", "1'234.50", "1234,5"])
def test_search_matches_text_and_amount_as_typed(admin, search):
    create_cash_entry(admin)
    entry = create_cash_entry(admin, "1234.50", description="Bäckerei Zopf")

    items = get_items(admin.get("/cash/entries", search=search))

    assert [item["id"] for item in items] == [entry["id"]]


def test_list_query_count_is_independent_of_row_count(app, admin):
    create_cash_entry(admin)
    list_entries = partial(admin.get, "/cash/entries")
    expected = count_queries(app, list_entries)

    for month in range(1, 4):
        create_cash_entry(admin, date=f"2027-0{month}-02")

    assert count_queries(app, list_entries) == expected
