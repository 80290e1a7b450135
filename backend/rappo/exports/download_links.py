"""The mailed single-use link, with which a computer downloads an export without signing in."""

from uuid import UUID

from sqlalchemy import select

from rappo.accounts.link_tokens import LINK_LIFETIMES, create_link, get_link_token
from rappo.accounts.models import LinkPurpose, User
from rappo.core.database import session
from rappo.core.dates import get_now
from rappo.core.errors import ConflictError, UnauthorizedError
from rappo.core.mail.services import enqueue_mail
from rappo.core.records import find_record, get_record
from rappo.core.translations import translate_section
from rappo.exports.events import audit_export
from rappo.exports.models import Export, ExportStatus
from rappo.exports.queries import IS_REQUESTER_DELETED, select_visible_exports


def get_finished_export(user: User, export_id: UUID) -> Export:
    export = get_record(select_visible_exports(user), export_id)
    if export.status is not ExportStatus.DONE:
        raise ConflictError("export_not_ready", f"status is {export.status}, expected done")
    return export


def mail_download_link(user: User, export_id: UUID) -> None:
    export = get_finished_export(user, export_id)
    export.expires_at = max(export.expires_at, get_now() + LINK_LIFETIMES[LinkPurpose.EXPORT])
    texts = translate_section("rappo.exports", "link_mail", user.language, name=export.file_name)
    enqueue_mail(user.email, user.language, texts, create_link(LinkPurpose.EXPORT, export.id))
    audit_export(export, "mailed")


def find_linked_export(token: str, *, redeem: bool) -> Export | None:
    """Return the export of a valid `token`, if its requester may still download it."""
    try:
        link = get_link_token(LinkPurpose.EXPORT, token)
    except UnauthorizedError:
        return None
    if redeem:
        session.delete(link)
    export = find_record(select(Export).where(~IS_REQUESTER_DELETED), link.subject_id)
    return find_record(select_visible_exports(export.user), export.id) if export else None
