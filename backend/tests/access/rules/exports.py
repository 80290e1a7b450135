from tests.access.table import (
    ALL_ROLES,
    ANONYMOUS_OPERATIONS,
    USER_OPERATIONS,
    ExampleRequest,
    allow_roles,
)
from tests.support.payments import build_payment_order, create_payable_invoice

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


@allow_roles("admin", "trustee")
def check_accounting_export(company):
    return ExampleRequest("/exports/accounting/check?month=2027-02")


@allow_roles("admin", "trustee")
def create_accounting_export(company):
    return ExampleRequest("/exports/accounting", {"month": "2027-02"})


@allow_roles("admin", "trustee")
def get_payment_proposal(company):
    return ExampleRequest("/exports/payments/proposal")


@allow_roles("admin", "trustee")
def create_payment_export(company):
    invoice = create_payable_invoice(company.admin)
    return ExampleRequest("/exports/payments", build_payment_order([invoice]))
