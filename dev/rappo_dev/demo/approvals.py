"""Approval requests in every state."""

from datetime import timedelta
from io import BytesIO
from uuid import UUID

from rappo.approvals.models import ApprovalType, Decision
from rappo.approvals.services import create_approval, create_approval_comment, decide_approval
from rappo.documents.uploads import create_document
from rappo.entities.actor import Actor
from rappo_dev.demo.clock import TODAY, travel_to
from rappo_dev.demo.companies import Demo, DemoCompany
from rappo_dev.demo.files import build_pdf

LAST_YEAR = TODAY.year - 1
ACCOUNTS_LINES = [
    "Net revenue: CHF 1'284'300.00",
    "Goods and material: CHF 372'450.00",
    "Personnel: CHF 568'900.00",
    "Other operating expenses: CHF 258'750.00",
    "Profit for the year: CHF 84'200.00",
]
NOTES_LINES = ["Stock is valued at cost.", "There are no guarantees in favour of third parties."]


def load_approvals(demo: Demo) -> None:
    _create_approved_tax_return(demo.restaurant)
    _create_rejected_lease(demo.restaurant)
    _create_annual_accounts(demo.restaurant, demo.restaurant.members["Luca"])
    _create_expense_rules(demo.restaurant)
    _create_approved_tax_return(demo.builder)
    _create_expense_rules(demo.builder)


def _upload_pdf(actor: Actor, folder: str, title: str, lines: list[str]) -> UUID:
    stream = BytesIO(build_pdf(title, lines))
    return create_document(actor, name=f"{title}.pdf", stream=stream, folder=folder).id


def _create_approved_tax_return(company: DemoCompany) -> None:
    title = f"Tax return {LAST_YEAR - 1}"
    lines = ["Taxable profit: CHF 71'400.00", "Taxable capital: CHF 212'000.00"]
    with travel_to(TODAY - timedelta(days=24), "10:15"):
        request = create_approval(
            company.trustee,
            title=title,
            type=ApprovalType.TAX_RETURN,
            document_ids=[_upload_pdf(company.trustee, "Taxes", title, lines)],
            approver_ids=[company.admin.user_id],
        )
    with travel_to(TODAY - timedelta(days=22), "14:40"):
        decide_approval(
            company.admin, request.id, decision=Decision.APPROVED, comment="Please file it."
        )


def _create_rejected_lease(company: DemoCompany) -> None:
    lines = ["Combi steamer, 10 trays", "60 monthly instalments of CHF 489.00"]
    with travel_to(TODAY - timedelta(days=13), "15:05"):
        request = create_approval(
            company.admin,
            title="Lease of a combi steamer",
            type=ApprovalType.OTHER,
            document_ids=[_upload_pdf(company.admin, "Contracts", "Leasing offer", lines)],
            approver_ids=[company.trustee.user_id, company.admin.user_id],
        )
    with travel_to(TODAY - timedelta(days=12), "08:50"):
        comment = "Buying it is about CHF 6’000 cheaper over five years."
        decide_approval(company.trustee, request.id, decision=Decision.REJECTED, comment=comment)


def _create_annual_accounts(company: DemoCompany, last_approver: Actor) -> None:
    title = f"Annual accounts {LAST_YEAR}"
    trustee = company.trustee
    with travel_to(TODAY - timedelta(days=3), "11:30"):
        request = create_approval(
            trustee,
            title=title,
            type=ApprovalType.ANNUAL_ACCOUNTS,
            document_ids=[
                _upload_pdf(trustee, "Accounting", title, ACCOUNTS_LINES),
                _upload_pdf(trustee, "Accounting", f"Notes {LAST_YEAR}", NOTES_LINES),
            ],
            approver_ids=[trustee.user_id, company.admin.user_id, last_approver.user_id],
        )
    with travel_to(TODAY - timedelta(days=2), "16:20"):
        comment = "Stock figures match the count."
        decide_approval(trustee, request.id, decision=Decision.APPROVED, comment=comment)
    with travel_to(TODAY - timedelta(days=1), "09:10"):
        create_approval_comment(company.admin, request.id, body="Is the new terrace included?")
    with travel_to(TODAY - timedelta(days=1), "10:45"):
        create_approval_comment(trustee, request.id, body="Yes, written off over eight years.")


def _create_expense_rules(company: DemoCompany) -> None:
    title = f"Expense rules {TODAY.year}"
    lines = ["Meals away from work: up to CHF 30.00", "Every expense needs a receipt."]
    with travel_to(TODAY - timedelta(days=1), "17:25"):
        create_approval(
            company.admin,
            title=title,
            type=ApprovalType.OTHER,
            description="Please check the rates before we hand the rules to the team.",
            document_ids=[_upload_pdf(company.admin, "Staff", title, lines)],
            approver_ids=[company.trustee.user_id],
        )
