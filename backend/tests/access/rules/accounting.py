from tests.access.table import ExampleRequest, allow_roles
from tests.support import accounting


@allow_roles("admin", "trustee", "manager")
def list_categories(company):
    return ExampleRequest("/categories")


@allow_roles("admin", "trustee")
def create_category(company):
    return ExampleRequest("/categories", {"name": "Flowers"})


@allow_roles("admin", "trustee")
def add_suggested_categories(company):
    return ExampleRequest("/categories/suggestions")


@allow_roles("admin", "trustee")
def reorder_categories(company):
    category = accounting.create_category(company.admin)
    return ExampleRequest("/categories/order", {"ids": [category["id"]]})


@allow_roles("admin", "trustee")
def update_category(company):
    category = accounting.create_category(company.admin)
    return ExampleRequest(f"/categories/{category['id']}", {"name": "Food", "version": 1})


@allow_roles("admin", "trustee")
def close_month(company):
    return ExampleRequest("/cash/months/2027-02/close")


@allow_roles("admin")
def reopen_month(company):
    accounting.close_month(company.admin, "2027-02")
    return ExampleRequest("/cash/months/2027-02/reopen", {"comment": "Receipt found"})
