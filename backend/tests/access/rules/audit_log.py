from tests.access.table import ExampleRequest, allow_roles


@allow_roles("admin", "trustee")
def list_audit_events(company):
    return ExampleRequest("/audit-events")


@allow_roles("admin", "trustee")
def get_audit_verification(company):
    return ExampleRequest("/audit-verification")
