from rappo.accounts.rate_limits import get_user_key
from rappo.accounts.sessions import get_current_user
from rappo.core.api import Blueprint, Payload
from rappo.core.rate_limits import limiter
from rappo.core.route_access import allow_without_entity
from rappo.entities.authorization import get_actor, require_permission
from rappo.exports import schemas
from rappo.exports.accounting import checks
from rappo.exports.models import EXPORT_PERMISSIONS, Export, ExportKind
from rappo.exports.payments.proposals import PaymentProposal, build_payment_proposal
from rappo.exports.payments.services import create_payment_file
from rappo.exports.periods import get_period
from rappo.exports.services import start_export

blueprint = Blueprint("export_creation", __name__)

# A trustee takes two or three exports from each of up to 100 clients.
limit_routine_exports = limiter.shared_limit("300 per hour", "export", key_func=get_user_key)
limit_data_exports = limiter.limit("10 per hour", key_func=get_user_key)


@blueprint.get("/exports/accounting/check")
@require_permission(EXPORT_PERMISSIONS[ExportKind.ACCOUNTING])
@blueprint.arguments(schemas.AccountingPeriodSchema, location="query")
@blueprint.response(200, schemas.AccountingCheckSchema)
def check_accounting_export(query: Payload) -> Payload:
    """Name the missing account numbers, which prevent an export, and count missing categories."""
    actor, period = get_actor(), get_period(query["month"], query["period"])
    return {
        "missing_accounts": checks.list_missing_accounts(actor, period),
        "uncategorized_count": checks.count_uncategorized_records(actor, period),
    }


@blueprint.post("/exports/accounting")
@require_permission(EXPORT_PERMISSIONS[ExportKind.ACCOUNTING])
@limit_routine_exports
@blueprint.arguments(schemas.AccountingExportCreateSchema)
@blueprint.response(202, schemas.ExportSchema)
def create_accounting_export(payload: Payload) -> Export:
    actor, period = get_actor(), get_period(payload.pop("month"), payload.pop("period"))
    checks.check_account_numbers(actor, period)
    return start_export(actor.user, actor.entity, ExportKind.ACCOUNTING, period=period, **payload)


@blueprint.get("/exports/payments/proposal")
@require_permission(EXPORT_PERMISSIONS[ExportKind.PAYMENTS])
@blueprint.response(200, schemas.PaymentProposalSchema)
def get_payment_proposal() -> PaymentProposal:
    """List as many approved invoices as one file holds, most urgent first."""
    return build_payment_proposal(get_actor())


@blueprint.post("/exports/payments")
@require_permission(EXPORT_PERMISSIONS[ExportKind.PAYMENTS])
@limit_routine_exports
@blueprint.arguments(schemas.PaymentFileCreateSchema)
@blueprint.response(201, schemas.ExportSchema)
def create_payment_export(payload: Payload) -> Export:
    return create_payment_file(get_actor(), **payload)


@blueprint.post("/exports/payroll")
@require_permission(EXPORT_PERMISSIONS[ExportKind.PAYROLL])
@limit_routine_exports
@blueprint.arguments(schemas.MonthExportCreateSchema)
@blueprint.response(202, schemas.ExportSchema)
def create_payroll_export(payload: Payload) -> Export:
    actor, period = get_actor(), get_period(payload.pop("month"))
    return start_export(actor.user, actor.entity, ExportKind.PAYROLL, period=period, **payload)


@blueprint.post("/exports/entity-data")
@require_permission(EXPORT_PERMISSIONS[ExportKind.ENTITY_DATA])
@limit_data_exports
@blueprint.arguments(schemas.ExportCreateSchema)
@blueprint.response(202, schemas.ExportSchema)
def create_entity_data_export(payload: Payload) -> Export:
    actor = get_actor()
    return start_export(actor.user, actor.entity, ExportKind.ENTITY_DATA, **payload)


@blueprint.post("/exports/personal-data")
@allow_without_entity
@limit_data_exports
@blueprint.arguments(schemas.ExportCreateSchema)
@blueprint.response(202, schemas.ExportSchema)
def create_personal_data_export(payload: Payload) -> Export:
    return start_export(get_current_user(), None, ExportKind.PERSONAL_DATA, **payload)
