from tests.access.table import (
    ALL_ROLES,
    ANONYMOUS_OPERATIONS,
    USER_OPERATIONS,
    ExampleRequest,
    allow_roles,
)

ANONYMOUS_OPERATIONS.update(["get_export_link_page", "redeem_export_link"])
USER_OPERATIONS.update(
    ["create_personal_data_export", "get_export", "get_export_file", "mail_export_link"]
)


@allow_roles(*ALL_ROLES)
def list_exports(company):
    return ExampleRequest("/exports")


@allow_roles("admin", "trustee")
def create_payroll_export(company):
    return ExampleRequest("/exports/payroll", {"month": "2027-02"})


@allow_roles("admin")
def create_entity_data_export(company):
    return ExampleRequest("/exports/entity-data", {})
