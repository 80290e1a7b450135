"""Combines the parsers' results into one proposal."""

from dataclasses import replace
from datetime import date

from rappo.extraction.parsing.amount_rows import list_amount_rows
from rappo.extraction.parsing.categories import find_category
from rappo.extraction.parsing.currencies import find_main_currency
from rappo.extraction.parsing.document_dates import (
    choose_document_date,
    choose_due_date,
    list_date_mentions,
)
from rappo.extraction.parsing.invoice_numbers import find_invoice_number
from rappo.extraction.parsing.payment_details import find_iban, find_reference
from rappo.extraction.parsing.suppliers import propose_supplier
from rappo.extraction.parsing.text import Transcript, join_normalized_lines
from rappo.extraction.parsing.totals import propose_total
from rappo.extraction.parsing.vat import collect_vat_evidence, propose_vat
from rappo.extraction.proposal import Proposal, ProposedValue, build_proposal


def parse_document(
    transcripts: list[Transcript], qr_bill: Proposal, today: date, recipient_name: str = ""
) -> Proposal:
    """Parse several readings of one document. The fields of its `qr_bill` override them."""
    text = join_normalized_lines(transcripts)
    tables = [list_amount_rows(transcript) for transcript in transcripts]
    vat_evidence = collect_vat_evidence(tables)
    main_currency = find_main_currency(transcripts)
    date_mentions = list_date_mentions(transcripts, is_month_first=main_currency == "USD")
    issued = qr_bill.get("date") or choose_document_date(date_mentions, today)

    proposal = build_proposal(
        date=issued,
        due_date=choose_due_date(date_mentions, transcripts, issued),
        invoice_no=find_invoice_number(transcripts),
        category=find_category(text),
    )
    proposal |= propose_total(tables, vat_evidence.breakdowns, main_currency)
    proposal |= qr_bill or propose_supplier(transcripts, recipient_name) | _propose_account(text)
    if (total := proposal.get("amount")) and "vat_lines" not in proposal:
        vat = propose_vat(vat_evidence, total.value, issued.value if issued else None)
        for name, proposed in vat.items():
            proposal[name] = replace(
                proposed, confidence=min(proposed.confidence, total.confidence)
            )
    return proposal | _derive_fields(proposal)


def _propose_account(text: str) -> Proposal:
    account = find_iban(text)
    reference = find_reference(text, account.value) if account else None
    return build_proposal(iban=account, qr_reference=reference)


def _derive_fields(proposal: Proposal) -> Proposal:
    derived = build_proposal(description=proposal.get("supplier"))
    vat_lines = proposal.get("vat_lines")
    if vat_lines and len(vat_lines.value) == 1:
        derived["vat_rate"] = ProposedValue(vat_lines.value[0].rate, vat_lines.confidence)
    return derived
