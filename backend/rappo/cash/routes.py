from uuid import UUID

from rappo.accounting import list_items, month_locks
from rappo.accounting.schemas import ListOrderSchema
from rappo.cash import balances, books, counts, entries, queries, receipts, reviews, schemas
from rappo.cash.models import CashBook, CashEntry
from rappo.comments.models import Comment, CommentParentType
from rappo.comments.queries import fetch_comments
from rappo.comments.schemas import CommentCreateSchema, CommentSchema
from rappo.core.api import Blueprint, Payload
from rappo.core.fields import parse_path_month
from rappo.core.pagination import Page, PageQuerySchema, build_page_schema, fetch_page
from rappo.entities.actor_statements import get_visible_record
from rappo.entities.authorization import get_actor, require_permission
from rappo.entities.permissions import Permission

blueprint = Blueprint("cash", __name__)


@blueprint.get("/cash/books")
@require_permission(Permission.USE_CASH_BOOK)
@blueprint.response(200, build_page_schema(schemas.CashBookSchema))
def list_cash_books() -> Page[CashBook]:
    return Page(queries.fetch_cash_books(get_actor()))


@blueprint.post("/cash/books")
@require_permission(Permission.MANAGE_ACCOUNTING)
@blueprint.arguments(schemas.CashBookCreateSchema)
@blueprint.response(201, schemas.CashBookSchema)
def create_cash_book(payload: Payload) -> CashBook:
    return books.create_cash_book(get_actor(), **payload)


@blueprint.put("/cash/books/order")
@require_permission(Permission.MANAGE_ACCOUNTING)
@blueprint.arguments(ListOrderSchema)
@blueprint.response(204)
def reorder_cash_books(payload: Payload) -> None:
    list_items.reorder_list_items(get_actor(), CashBook, **payload)


@blueprint.put("/cash/books/<uuid:cash_book_id>")
@require_permission(Permission.MANAGE_ACCOUNTING)
@blueprint.arguments(schemas.CashBookUpdateSchema)
@blueprint.response(200, schemas.CashBookSchema)
def update_cash_book(payload: Payload, cash_book_id: UUID) -> CashBook:
    return books.update_cash_book(get_actor(), cash_book_id, **payload)


@blueprint.post("/cash/books/<uuid:cash_book_id>/counts")
@require_permission(Permission.USE_CASH_BOOK)
@blueprint.arguments(schemas.CashCountSchema)
@blueprint.response(201, schemas.CashEntrySchema)
def create_cash_count(payload: Payload, cash_book_id: UUID) -> CashEntry:
    """Book today's difference between `counted_amount` and the book's balance."""
    return counts.create_cash_count(get_actor(), cash_book_id, **payload)


@blueprint.get("/cash/months/<month>")
@require_permission(Permission.USE_CASH_BOOK)
@blueprint.response(200, schemas.CashMonthSchema)
def get_cash_month(month: str) -> Payload:
    actor = get_actor()
    first_day = parse_path_month(month)
    close = month_locks.find_month_close(actor.entity_id, first_day)
    return {
        "month": first_day,
        "close": close,
        "is_last_closed": bool(close) and month_locks.is_last_closed(actor.entity_id, first_day),
        "books": balances.summarize_month(actor, first_day),
    }


@blueprint.get("/cash/category-proposal")
@require_permission(Permission.USE_CASH_BOOK)
@blueprint.arguments(schemas.CategoryProposalQuerySchema, location="query")
@blueprint.response(200, schemas.CategoryProposalSchema)
def get_category_proposal(query: Payload) -> Payload:
    return {"category_id": queries.find_last_category_id(get_actor(), **query)}


@blueprint.get("/cash/entries")
@require_permission(Permission.USE_CASH_BOOK)
@blueprint.arguments(schemas.CashEntryFilterSchema, location="query")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.CashEntryRowSchema))
def list_cash_entries(filters: Payload, query: Payload) -> Page[CashEntry]:
    statement = queries.filter_cash_entries(get_actor(), **filters)
    sort_columns = [CashEntry.date, CashEntry.number, CashEntry.id]
    page = fetch_page(statement, sort_columns, descending=True, **query)
    balances.load_running_balances(page.items)
    return page


@blueprint.post("/cash/entries")
@require_permission(Permission.USE_CASH_BOOK)
@blueprint.arguments(schemas.CashEntryCreateSchema)
@blueprint.response(201, schemas.CashEntrySchema)
def create_cash_entry(payload: Payload) -> CashEntry:
    """Create an entry, by default in the caller's first cash book."""
    return entries.create_cash_entry(get_actor(), **payload)


@blueprint.get("/cash/entries/<uuid:entry_id>")
@require_permission(Permission.USE_CASH_BOOK)
@blueprint.response(200, schemas.CashEntryDetailSchema)
def get_cash_entry(entry_id: UUID) -> CashEntry:
    entry = get_visible_record(get_actor(), queries.filter_cash_entries, entry_id)
    balances.load_running_balances([entry])
    return entry


@blueprint.put("/cash/entries/<uuid:entry_id>")
@require_permission(Permission.MANAGE_ACCOUNTING)
@blueprint.arguments(schemas.CashEntryUpdateSchema)
@blueprint.response(200, schemas.CashEntrySchema)
def update_cash_entry(payload: Payload, entry_id: UUID) -> CashEntry:
    return entries.update_cash_entry(get_actor(), entry_id, **payload)


@blueprint.post("/cash/entries/<uuid:entry_id>/void")
@require_permission(Permission.MANAGE_ACCOUNTING)
@blueprint.arguments(schemas.CashEntryVoidSchema)
@blueprint.response(200, schemas.CashEntrySchema)
def void_cash_entry(payload: Payload, entry_id: UUID) -> CashEntry:
    return entries.void_cash_entry(get_actor(), entry_id, **payload)


@blueprint.post("/cash/entries/<uuid:entry_id>/correct")
@require_permission(Permission.MANAGE_ACCOUNTING)
@blueprint.response(200, schemas.CashEntrySchema)
def correct_cash_count(entry_id: UUID) -> CashEntry:
    """Recalculate a count's difference after entries before it have changed."""
    return counts.correct_cash_count(get_actor(), entry_id)


@blueprint.put("/cash/entries/<uuid:entry_id>/receipt")
@require_permission(Permission.USE_CASH_BOOK)
@blueprint.arguments(schemas.CashEntryReceiptSchema)
@blueprint.response(200, schemas.CashEntrySchema)
def attach_receipt(payload: Payload, entry_id: UUID) -> CashEntry:
    return receipts.attach_receipt(get_actor(), entry_id, **payload)


@blueprint.put("/cash/entries/<uuid:entry_id>/review")
@require_permission(Permission.MANAGE_ACCOUNTING)
@blueprint.arguments(schemas.CashEntryReviewSchema)
@blueprint.response(200, schemas.CashEntrySchema)
def review_cash_entry(payload: Payload, entry_id: UUID) -> CashEntry:
    return reviews.review_cash_entry(get_actor(), entry_id, **payload)


@blueprint.get("/cash/entries/<uuid:entry_id>/comments")
@require_permission(Permission.USE_CASH_BOOK)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(CommentSchema))
def list_cash_entry_comments(query: Payload, entry_id: UUID) -> Page[Comment]:
    entry = get_visible_record(get_actor(), queries.select_visible_cash_entries, entry_id)
    return fetch_comments(CommentParentType.CASH_ENTRY, entry.id, **query)


@blueprint.post("/cash/entries/<uuid:entry_id>/comments")
@require_permission(Permission.USE_CASH_BOOK)
@blueprint.arguments(CommentCreateSchema)
@blueprint.response(201, CommentSchema)
def create_cash_entry_comment(payload: Payload, entry_id: UUID) -> Comment:
    return reviews.comment_on_cash_entry(get_actor(), entry_id, **payload)
