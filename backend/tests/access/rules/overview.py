from tests.access.table import ALL_ROLES, ExampleRequest, allow_roles


@allow_roles(*ALL_ROLES)
def get_home(company):
    return ExampleRequest("/home")
