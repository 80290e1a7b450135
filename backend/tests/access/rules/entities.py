from uuid import uuid4

from tests.access.table import ALL_ROLES, ExampleRequest, allow_roles


@allow_roles(*ALL_ROLES)
def get_entity(company):
    return ExampleRequest(f"/entities/{company.entity_id}")


@allow_roles("admin")
def update_entity(company):
    body = {"name": "Neu AG", "canton": "BE", "version": 1}
    return ExampleRequest(f"/entities/{company.entity_id}", body)


@allow_roles(*ALL_ROLES)
def list_members(company):
    return ExampleRequest("/members")


@allow_roles(*ALL_ROLES)
def list_locations(company):
    return ExampleRequest("/locations")


@allow_roles("admin")
def create_location(company):
    return ExampleRequest("/locations", {"name": uuid4().hex})


@allow_roles("admin")
def update_location(company):
    return ExampleRequest(f"/locations/{company.location_id}", {"name": "Harbour", "version": 1})


@allow_roles("admin")
def remove_trustee(company):
    return ExampleRequest(f"/trustees/{company.trustee.user_id}")
