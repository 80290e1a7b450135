from tests.access.table import ALL_ROLES, USER_OPERATIONS, ExampleRequest, allow_roles

USER_OPERATIONS.add("list_clients")


@allow_roles(*ALL_ROLES)
def get_home(company):
    return ExampleRequest("/home")


@allow_roles("admin", "trustee")
def get_month_checklist(company):
    return ExampleRequest("/months/2027-02/checklist")
