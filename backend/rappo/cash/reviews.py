"""The review mark and the comments of an entry. Both stay possible in a closed month."""

from typing import Any
from uuid import UUID

from rappo.cash import ledger
from rappo.cash.models import CashBook, CashEntry
from rappo.cash.queries import select_visible_cash_entries
from rappo.comments.models import Comment, CommentParentType
from rappo.comments.queries import select_comments
from rappo.comments.services import create_comment
from rappo.core.database import session
from rappo.core.dates import get_now
from rappo.core.records import check_version, get_record
from rappo.entities.actor import Actor
from rappo.entities.audiences import filter_audience
from rappo.entities.models import Membership
from rappo.entities.permissions import Role
from rappo.notifications.services import notify_members


def review_cash_entry(
    actor: Actor, entry_id: UUID, *, is_reviewed: bool, version: int
) -> CashEntry:
    entry = get_record(select_visible_cash_entries(actor), entry_id, lock=True)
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
    entry = get_record(select_visible_cash_entries(actor), entry_id)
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
    comments = select_comments(CommentParentType.CASH_ENTRY, entry.id)
    has_commented = Membership.user_id.in_(comments.with_only_columns(Comment.author_id))
    is_responsible = (Membership.role == Role.ADMIN) | (Membership.user_id == entry.created_by_id)
    readers = ledger.build_book_audience(book)
    notify_members(
        actor,
        filter_audience(actor.entity_id, readers, is_responsible | has_commented),
        "cash_entry_commented",
        {"purpose": "cash-entry", "id": entry.id},
        description=entry.description,
    )
    ledger.publish_cash_change(book)
