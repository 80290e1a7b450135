"""The access table. Each module in `rules/` adds the rows of one package."""

from collections.abc import Callable
from dataclasses import dataclass, field

ALL_ROLES = ("admin", "trustee", "manager", "employee")
STAFF_ROLES = ("admin", "manager", "employee")


@dataclass(frozen=True)
class ExampleRequest:
    """A valid request. `options` are arguments of Flask's test client."""

    path: str
    json: dict | None = None
    options: dict = field(default_factory=dict)


@dataclass(frozen=True)
class AccessRule:
    roles: tuple[str, ...]
    build_request: Callable[..., ExampleRequest]


ANONYMOUS_OPERATIONS = set()
USER_OPERATIONS = set()
ENTITY_OPERATIONS = {}


def allow_roles(*roles):
    """Add a row for the operation that the function is named after.

    The function takes a `Company` and returns a request that succeeds for exactly `roles`.
    """

    def add_rule(build_request):
        ENTITY_OPERATIONS[build_request.__name__] = AccessRule(roles, build_request)
        return build_request

    return add_rule
