from datetime import timedelta
from typing import Any
from uuid import UUID

from rappo.accounts.models import User
from rappo.core.dates import get_now, get_today
from rappo.core.records import find_created_record, insert_record
from rappo.core.translations import translate_section
from rappo.entities.models import Entity
from rappo.exports.archives import sanitize_file_name
from rappo.exports.builders import BUILDERS
from rappo.exports.events import audit_export, publish_export_change
from rappo.exports.jobs import enqueue_export
from rappo.exports.models import Export, ExportKind
from rappo.exports.periods import Period, format_period
from rappo.exports.queries import select_visible_exports

EXPORT_RETENTION = timedelta(days=7)


def start_export(
    user: User,
    entity: Entity | None,
    kind: ExportKind,
    *,
    id: UUID | None = None,
    period: Period | None = None,
) -> Export:
    """Create an export that the worker builds."""
    if created_export := find_created_record(select_visible_exports(user), id):
        return created_export
    export = insert_export(user, entity, kind, id=id, period=period)
    enqueue_export(export.id)
    return export


def insert_export(
    user: User,
    entity: Entity | None,
    kind: ExportKind,
    *,
    period: Period | None = None,
    **values: Any,
) -> Export:
    first_day, last_day = period or (None, None)
    name_parts = (
        sanitize_file_name((entity or user).name),
        translate_section("rappo.exports", "file_names", user.language)[kind],
        format_period(*period) if period else get_today().isoformat(),
    )
    export = Export(
        user=user,
        entity_id=entity and entity.id,
        kind=kind,
        first_day=first_day,
        last_day=last_day,
        file_name=" ".join(name_parts) + BUILDERS[kind].file_extension,
        expires_at=get_now() + EXPORT_RETENTION,
        **values,
    )
    insert_record(export)
    audit_export(export, "created")
    publish_export_change(export)
    return export
