import json
from pathlib import Path

from tests.support.database import execute_sql

APP_SOURCE_DIRECTORY = Path(__file__).parents[3] / "frontend" / "src"


def flatten_keys(resources, prefix=""):
    for name, value in resources.items():
        if isinstance(value, dict):
            yield from flatten_keys(value, f"{prefix}{name}.")
        else:
            yield prefix + name.removesuffix("_other")


def list_untranslated_keys(app):
    """Return the audit actions and notification kinds in the database that have no text."""
    rows = execute_sql(
        app,
        """SELECT concat('audit.', object_type, '.', action) FROM audit_event
        UNION SELECT concat('notifications.kinds.', kind) FROM notification""",
    )
    defined_keys = {
        key
        for path in APP_SOURCE_DIRECTORY.rglob("en.json")
        for key in flatten_keys(json.loads(path.read_text("utf-8")))
    }
    return sorted({key for (key,) in rows} - defined_keys)
