"""The access table with the rows of every module in `rules/`."""

from importlib import import_module
from pkgutil import iter_modules

from tests.access import rules
from tests.access.table import ANONYMOUS_OPERATIONS, ENTITY_OPERATIONS, USER_OPERATIONS

__all__ = ["ANONYMOUS_OPERATIONS", "ENTITY_OPERATIONS", "USER_OPERATIONS"]

for rules_module in iter_modules(rules.__path__, f"{rules.__name__}."):
    import_module(rules_module.name)
