"""The review mark and the comments of an entry. Both stay possible in a closed month."""

from typing import Any
from uuid import UUID

from rappo.cash import ledger
from rappo.cash.models import CashBook, CashEntry
from rappo.cash.queries import select_visible_cash_entries
from rappo.comments.models import Comment, CommentParentType
from rappo.comments.queries import load_author_audience
from rappo.comments.services import create_comment
from rappo.core.database import session
from rappo.core.dates import get_now
from rappo.core.records import check_version
from rappo.entities.actor import Actor
from rappo.entities.actor_statements import get_visible_record
from rappo.entities.audiences import Audience
from rappo.entities.permissions import Role
from rappo.notifications.services import notify_members


def review_cash_entry(
    actor: Actor, entry_id: UUID, *, is_reviewed: bool, version: int
) -> CashEntry:
    entry = get_visible_record(actor, select_visible_cash_entries, entry_id, lock=True)
    if is_reviewed == (entry.reviewed_at is not None):
        return entry
    ledger.check_not_voided(entry)
    check_version(entry.version, version)
    entry.reviewed_by_id = actor.user_id if is_reviewed else None
    entry.reviewed_at = get_now() if is_reviewed else None
    ledger.record_entry_event(actor, entry, "reviewed" if is_reviewed else "review_withdrawn")
    ledger.publish_cash_change(session.get_one(CashBook, entry.cash_book_id))
    return entry


def comment_on_cash_entry(actor: Actor, entry_id: UUID, **values: Any) -> Comment:
    entry = get_visible_record(actor, select_visible_cash_entries, entry_id)
    return create_comment(
        actor,
        CommentParentType.CASH_ENTRY,
        entry.id,
        on_created=lambda: _publish_comment(actor, entry),
        **values,
    )


def _publish_comment(actor: Actor, entry: CashEntry) -> None:
    """Notify the admins, the entry's creator and earlier commenters, if they can see the book."""
    book = session.get_one(CashBook, entry.cash_book_id)
    authors = load_author_audience(CommentParentType.CASH_ENTRY, entry.id)
    notify_members(
        actor,
        Audience(roles=[Role.ADMIN], user_ids=[entry.created_by_id]) | authors,
        "cash_entry_commented",
        {"purpose": "cash-entry", "id": entry.id},
        readers=ledger.build_book_audience(book),
        description=entry.description,
    )
    ledger.publish_cash_change(book)
