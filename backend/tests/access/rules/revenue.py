from tests.access.table import ExampleRequest, allow_roles
from tests.support import revenue

READER_ROLES = ("admin", "trustee", "manager")


def create_type_id(company, name):
    return revenue.create_line_types(company.admin)[name]["id"]


def create_day_path(company):
    return f"/revenue/days/{revenue.create_revenue_day(company, lines=[])['id']}"


@allow_roles(*READER_ROLES)
def list_revenue_days(company):
    return ExampleRequest(f"/revenue/days?location_id={company.location_id}")


@allow_roles("admin", "manager")
def create_revenue_day(company):
    return ExampleRequest("/revenue/days", revenue.build_revenue_day(company, lines=[]))


@allow_roles("admin", "manager")
def update_revenue_day(company):
    return ExampleRequest(create_day_path(company), {"lines": [], "version": 1})


@allow_roles("admin", "manager")
def delete_revenue_day(company):
    return ExampleRequest(create_day_path(company))


@allow_roles(*READER_ROLES)
def get_revenue_report(company):
    return ExampleRequest("/revenue/report?from=2027-03-01&to=2027-03-31")


@allow_roles(*READER_ROLES)
def list_revenue_types(company):
    return ExampleRequest("/revenue/types")


@allow_roles("admin")
def create_revenue_type(company):
    return ExampleRequest("/revenue/types", {"name": "Kitchen"})


@allow_roles("admin")
def add_suggested_revenue_types(company):
    return ExampleRequest("/revenue/types/suggestions")


@allow_roles("admin")
def reorder_revenue_types(company):
    return ExampleRequest("/revenue/types/order", {"ids": [create_type_id(company, "Tips")]})


@allow_roles("admin", "trustee")
def update_revenue_type(company):
    body = {"name": "Tips", "account_number": "2270", "version": 1}
    return ExampleRequest(f"/revenue/types/{create_type_id(company, 'Tips')}", body)


@allow_roles(*READER_ROLES)
def list_payment_types(company):
    return ExampleRequest("/revenue/payment-types")


@allow_roles("admin")
def create_payment_type(company):
    return ExampleRequest("/revenue/payment-types", {"name": "Card"})


@allow_roles("admin")
def add_suggested_payment_types(company):
    return ExampleRequest("/revenue/payment-types/suggestions")


@allow_roles("admin")
def reorder_payment_types(company):
    return ExampleRequest(
        "/revenue/payment-types/order", {"ids": [create_type_id(company, "Card")]}
    )


@allow_roles("admin", "trustee")
def update_payment_type(company):
    body = {"name": "Card", "account_number": "1091", "version": 1}
    return ExampleRequest(f"/revenue/payment-types/{create_type_id(company, 'Card')}", body)
