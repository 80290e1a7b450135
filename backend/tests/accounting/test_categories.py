from uuid import uuid4

import pytest

from tests.support.accounting import create_category
from tests.support.api import get_body, get_error, get_field_errors, get_items


def list_names(client):
    return [category["name"] for category in get_items(client.get("/categories"))]


def test_new_entity_has_no_categories(company):
    assert list_names(company.admin) == []


def test_repeated_id_creates_one_category(company):
    category_id = str(uuid4())

    create_category(company.admin, id=category_id)
    create_category(company.admin, id=category_id)

    assert list_names(company.admin) == ["Goods"]


def test_name_is_unique_without_case(company):
    create_category(company.admin, "Goods")

    assert get_error(company.admin.post("/categories", name="GOODS")) == (409, "name_taken")


def test_account_number_must_be_digits(company):
    response = company.admin.post("/categories", name="Goods", account_number="42a0")

    assert get_field_errors(response) == {"account_number": "invalid_account_number"}


def test_reorder_keeps_unlisted_items_at_the_end(company):
    ids = [create_category(company.admin, name)["id"] for name in "ABCD"]

    get_body(company.admin.put("/categories/order", ids=[ids[2], ids[0]]))

    assert list_names(company.admin) == ["C", "A", "B", "D"]


def test_archived_category_stays_listed(company):
    path = f"/categories/{create_category(company.admin)['id']}"

    get_body(company.admin.put(path, name="Goods", version=1, is_archived=True))

    assert get_items(company.admin.get("/categories"))[0]["is_archived"] is True


@pytest.mark.parametrize(
    ("industry", "key", "expected"),
    [
        ("hospitality", "goods", ("4200", "2.6")),
        ("construction", "material", ("4000", "8.1")),
        ("services", "sales", ("3400", "8.1")),
        ("other", "transfer", ("1090", "0")),
    ],
)
def test_suggestions_follow_the_industry(create_company, industry, key, expected):
    categories = get_items(create_company(industry=industry).admin.post("/categories/suggestions"))

    category = next(category for category in categories if category["key"] == key)

    assert (category["account_number"], category["vat_rate"]) == expected


def test_suggestions_skip_a_renamed_category(company):
    categories = get_items(company.admin.post("/categories/suggestions"))
    get_body(company.admin.put(f"/categories/{categories[0]['id']}", name="Timber", version=1))

    assert len(get_items(company.admin.post("/categories/suggestions"))) == len(categories)
