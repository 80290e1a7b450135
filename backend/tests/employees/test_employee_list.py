from tests.support.api import get_items
from tests.support.database import count_queries


def list_names(client):
    return [employee["name"] for employee in get_items(client.get("/employees"))]


def test_employee_sees_only_own_record(company):
    company.create_member()

    assert list_names(company.employee) == ["Marta Silva"]


def test_manager_sees_employees_of_own_locations(company):
    company.create_member(name="Same Location")
    company.create_member(name="Other Location", location_ids=[company.create_location("Harbour")])

    assert list_names(company.manager) == ["Luca Bernasconi", "Same Location"]


def test_query_count_does_not_grow_with_employees(app, company):
    initial_count = count_queries(app, lambda: list_names(company.admin))
    company.create_member()
    company.create_invite()

    assert count_queries(app, lambda: list_names(company.admin)) == initial_count
