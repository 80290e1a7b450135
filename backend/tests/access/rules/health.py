from tests.access.table import ANONYMOUS_OPERATIONS

ANONYMOUS_OPERATIONS.update({"get_health", "get_readiness"})
