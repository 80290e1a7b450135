from tests.access.table import ANONYMOUS_OPERATIONS, USER_OPERATIONS, ExampleRequest, allow_roles

ANONYMOUS_OPERATIONS.update(["preview_invite", "accept_invite"])
USER_OPERATIONS.update(["list_memberships", "create_entity", "delete_account"])


@allow_roles("admin")
def list_invites(company):
    return ExampleRequest("/invites")


@allow_roles("admin")
def create_invite(company):
    return ExampleRequest("/invites", company.build_invite())


@allow_roles("admin")
def resend_invite(company):
    return ExampleRequest(f"/invites/{company.create_invite()['id']}/resend")


@allow_roles("admin")
def revoke_invite(company):
    return ExampleRequest(f"/invites/{company.create_invite()['id']}")
