from uuid import UUID

from rappo.comments.models import Comment, CommentParentType
from rappo.comments.queries import fetch_comments
from rappo.comments.schemas import CommentCreateSchema, CommentSchema
from rappo.core.api import Blueprint, Payload
from rappo.core.pagination import Page, PageQuerySchema, build_page_schema
from rappo.creditors import invoices, matching, proposals, queries, schemas, transitions
from rappo.creditors.models import CreditorInvoice
from rappo.creditors.summary import summarize_invoices
from rappo.entities.actor_statements import get_visible_record
from rappo.entities.authorization import get_actor, require_permission
from rappo.entities.permissions import Permission
from rappo.extraction.models import Extraction
from rappo.extraction.schemas import ExtractionSchema

blueprint = Blueprint("creditors", __name__)


@blueprint.get("/creditors")
@require_permission(Permission.MANAGE_ACCOUNTING)
@blueprint.arguments(schemas.InvoiceQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.InvoiceSchema))
def list_invoices(query: Payload) -> Page[CreditorInvoice]:
    return queries.fetch_invoices(get_actor(), **query)


@blueprint.post("/creditors")
@require_permission(Permission.MANAGE_ACCOUNTING)
@blueprint.arguments(schemas.InvoiceCreateSchema)
@blueprint.response(201, schemas.InvoiceSchema)
def create_invoice(payload: Payload) -> CreditorInvoice:
    return invoices.create_invoice(get_actor(), **payload)


@blueprint.get("/creditors/summary")
@require_permission(Permission.MANAGE_ACCOUNTING)
@blueprint.response(200, schemas.InvoiceSummarySchema)
def get_invoice_summary() -> Payload:
    return summarize_invoices(get_actor())


@blueprint.post("/creditors/matches")
@require_permission(Permission.MANAGE_ACCOUNTING)
@blueprint.arguments(schemas.InvoiceDraftSchema)
@blueprint.response(200, schemas.InvoiceMatchesSchema)
def find_invoice_matches(payload: Payload) -> matching.InvoiceMatches:
    """Get the warnings for unsaved values. It is a POST to keep the IBAN out of access logs."""
    return matching.find_invoice_matches(get_actor(), **payload)


@blueprint.get("/creditors/proposals")
@require_permission(Permission.MANAGE_ACCOUNTING)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.InvoiceProposalSchema))
def list_invoice_proposals(query: Payload) -> Page[proposals.InvoiceProposal]:
    return proposals.fetch_proposals(get_actor(), **query)


@blueprint.get("/creditors/proposals/<uuid:document_id>/extraction")
@require_permission(Permission.MANAGE_ACCOUNTING)
@blueprint.response(200, ExtractionSchema)
def get_invoice_extraction(document_id: UUID) -> Extraction:
    return proposals.get_unconfirmed_extraction(get_actor(), document_id)


@blueprint.delete("/creditors/proposals/<uuid:document_id>")
@require_permission(Permission.MANAGE_ACCOUNTING)
@blueprint.response(204)
def discard_invoice_proposal(document_id: UUID) -> None:
    proposals.discard_proposal(get_actor(), document_id)


@blueprint.get("/creditors/<uuid:invoice_id>")
@require_permission(Permission.MANAGE_ACCOUNTING)
@blueprint.response(200, schemas.InvoiceSchema)
def get_invoice(invoice_id: UUID) -> CreditorInvoice:
    return get_visible_record(get_actor(), queries.select_visible_invoices, invoice_id)


@blueprint.put("/creditors/<uuid:invoice_id>")
@require_permission(Permission.MANAGE_ACCOUNTING)
@blueprint.arguments(schemas.InvoiceUpdateSchema)
@blueprint.response(200, schemas.InvoiceSchema)
def update_invoice(payload: Payload, invoice_id: UUID) -> CreditorInvoice:
    return invoices.update_invoice(get_actor(), invoice_id, **payload)


@blueprint.post("/creditors/<uuid:invoice_id>/approve")
@require_permission(Permission.MANAGE_ENTITY)
@blueprint.arguments(schemas.InvoiceTransitionSchema, required=False)
@blueprint.response(200, schemas.InvoiceSchema)
def approve_invoice(payload: Payload, invoice_id: UUID) -> CreditorInvoice:
    return transitions.approve_invoice(get_actor(), invoice_id, **payload)


@blueprint.post("/creditors/<uuid:invoice_id>/pay")
@require_permission(Permission.MANAGE_ACCOUNTING)
@blueprint.arguments(schemas.InvoicePaymentSchema)
@blueprint.response(200, schemas.InvoiceSchema)
def pay_invoice(payload: Payload, invoice_id: UUID) -> CreditorInvoice:
    return transitions.pay_invoice(get_actor(), invoice_id, **payload)


@blueprint.post("/creditors/<uuid:invoice_id>/return")
@require_permission(Permission.MANAGE_ACCOUNTING)
@blueprint.arguments(schemas.InvoiceCommentedTransitionSchema)
@blueprint.response(200, schemas.InvoiceSchema)
def return_invoice(payload: Payload, invoice_id: UUID) -> CreditorInvoice:
    return transitions.return_invoice(get_actor(), invoice_id, **payload)


@blueprint.post("/creditors/<uuid:invoice_id>/void")
@require_permission(Permission.MANAGE_ACCOUNTING)
@blueprint.arguments(schemas.InvoiceCommentedTransitionSchema)
@blueprint.response(200, schemas.InvoiceSchema)
def void_invoice(payload: Payload, invoice_id: UUID) -> CreditorInvoice:
    return transitions.void_invoice(get_actor(), invoice_id, **payload)


@blueprint.get("/creditors/<uuid:invoice_id>/comments")
@require_permission(Permission.MANAGE_ACCOUNTING)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(CommentSchema))
def list_invoice_comments(query: Payload, invoice_id: UUID) -> Page[Comment]:
    invoice = get_visible_record(get_actor(), queries.select_visible_invoices, invoice_id)
    return fetch_comments(CommentParentType.CREDITOR, invoice.id, **query)


@blueprint.post("/creditors/<uuid:invoice_id>/comments")
@require_permission(Permission.MANAGE_ACCOUNTING)
@blueprint.arguments(CommentCreateSchema)
@blueprint.response(201, CommentSchema)
def create_invoice_comment(payload: Payload, invoice_id: UUID) -> Comment:
    return invoices.create_invoice_comment(get_actor(), invoice_id, **payload)
