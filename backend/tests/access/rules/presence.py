from tests.access.table import ExampleRequest, allow_roles


@allow_roles("admin", "trustee", "manager")
def list_presence(company):
    return ExampleRequest("/presence")
