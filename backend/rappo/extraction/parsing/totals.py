"""Chooses the total. Labels nominate amounts, and arithmetic and repetition confirm them."""

import re
from collections import Counter
from decimal import Decimal

from rappo.core.money import round_cash_amount
from rappo.extraction.parsing.amount_rows import PAYMENT_LABELS, TOTAL_LABELS, AmountRow, Label
from rappo.extraction.parsing.total_candidates import (
    Candidate,
    Candidates,
    Check,
    Mention,
    collect_candidates,
    correct_misread_digit,
    list_labelled_values,
)
from rappo.extraction.parsing.vat import Breakdown, sum_gross_amounts
from rappo.extraction.proposal import Proposal, ProposedValue, build_proposal

LABEL_WEIGHTS = {
    Label.GRAND_TOTAL: 4.5,
    Label.TOTAL: 3.5,
    Label.AMOUNT_DUE: 3.5,
    Label.CARD: 2.5,
    Label.CASH: 1.8,
    Label.SUBTOTAL: 1.0,
}
# Only the best label of each group counts.
LABEL_GROUPS = (TOTAL_LABELS, PAYMENT_LABELS, (Label.SUBTOTAL,))
GROSS_LABELS = (*TOTAL_LABELS, Label.SUBTOTAL, Label.NONE)
FINAL_LABELS = (Label.GRAND_TOTAL, Label.AMOUNT_DUE)
CHECK_WEIGHTS = {
    Check.NET_PLUS_VAT: 3.0,
    Check.CASH_MINUS_CHANGE: 2.8,
    Check.INCLUDED_VAT: 2.0,
    Check.ITEM_SUM: 1.5,
}
REPETITION_WEIGHT = 0.4
CONVERTED_AMOUNT_FACTOR = 0.35
MIN_SCORE = 1.0
CREDIT_NOTE_TITLE = re.compile(r"(gutschrift|avoir|note de credit|nota di credito|credit note)\b")

Scores = dict[Decimal, float]


def propose_total(
    tables: list[list[AmountRow]], breakdowns: list[Breakdown], main_currency: str | None
) -> Proposal:
    """Return `amount` and `currency`. `tables` holds the rows of each transcript."""
    candidates = collect_candidates(tables, breakdowns)
    scores = {value: _score_candidate(item, main_currency) for value, item in candidates.items()}
    scores = {value: score for value, score in scores.items() if score >= MIN_SCORE}
    if not scores:
        return {}
    _demote_net_amounts(scores, candidates, breakdowns, main_currency)
    _merge_rounded_totals(scores, candidates)
    value = max(scores, key=lambda value: (scores[value], value))
    best = candidates[value]
    rival_score = max((scores[other] for other in scores if other != value), default=0)
    confidence = _rate_total(best, rival_score / scores[value])
    signs = {mention.amount.is_negative for mention in best.filter_mentions(*TOTAL_LABELS)}
    is_negative = signs == {True}
    # A credit note that prints its total without a sign would be paid like an invoice.
    if _is_contradicted(value, candidates) or (_is_credit_note(tables) and not is_negative):
        confidence = min(confidence, 0.7)
    corrected_value = correct_misread_digit(value, candidates, breakdowns)
    if corrected_value != value and best.print_count == 1:
        value, confidence = corrected_value, 0.6
    return build_proposal(
        amount=ProposedValue(-value if is_negative else value, confidence),
        currency=_choose_currency(best, main_currency),
    )


def _is_converted(mention: Mention, main_currency: str | None) -> bool:
    return main_currency is not None and mention.amount.currency not in (None, main_currency)


def _score_candidate(candidate: Candidate, main_currency: str | None) -> float:
    label_score = 0.0
    for labels in LABEL_GROUPS:
        mentions = candidate.filter_mentions(*labels)
        label_score += max((_weigh_mention(item, main_currency) for item in mentions), default=0)
    score = label_score + sum(CHECK_WEIGHTS[check] for check in candidate.checks)
    if score > 0:
        score += REPETITION_WEIGHT * (min(candidate.print_count, 3) + candidate.pass_count - 2)
    return score if label_score else score * 0.7


def _weigh_mention(mention: Mention, main_currency: str | None) -> float:
    weight = LABEL_WEIGHTS[mention.label] * (0.7 + 0.3 * mention.ocr_confidence)
    if _is_converted(mention, main_currency):
        return weight * CONVERTED_AMOUNT_FACTOR
    # The sum row of a VAT table may hold only the net amount and the VAT.
    return weight * 0.6 if len(mention.row.amounts) == 2 and not mention.amount.currency else weight


def _demote_net_amounts(
    scores: Scores, candidates: Candidates, breakdowns: list[Breakdown], main_currency: str | None
) -> None:
    """Demote the base of the VAT if it is also labelled as net, or if its gross total follows."""
    for breakdown in breakdowns:
        gross = sum_gross_amounts(breakdown)
        net = gross - sum(item.vat_amount for item in breakdown)
        if net not in scores:
            continue
        gross_mentions = [
            mention
            for mention in candidates.get(gross, Candidate()).filter_mentions(*GROSS_LABELS)
            if len(mention.row.amounts) == 1 and not _is_converted(mention, main_currency)
        ]
        if candidates[net].filter_mentions(Label.NET) or _is_below(gross_mentions, candidates[net]):
            scores[net] = MIN_SCORE


def _merge_rounded_totals(scores: Scores, candidates: Candidates) -> None:
    """Where a total is printed again, rounded to 0.05, the rounded one takes over its score."""
    stated_values = set(list_labelled_values(candidates, *TOTAL_LABELS, Label.ROUNDING))
    for value in list(scores):
        roundings = {round_cash_amount(value), value - value % Decimal("0.05")} - {value}
        for rounded in sorted(roundings & scores.keys()):
            is_stated = not stated_values.isdisjoint({rounded, abs(rounded - value)})
            mentions = candidates[rounded].filter_mentions(*TOTAL_LABELS, *PAYMENT_LABELS)
            if is_stated and _is_below(mentions, candidates[value]):
                scores[rounded] = max(scores[rounded], scores.pop(value)) + 1
                break


def _is_below(mentions: list[Mention], total: Candidate) -> bool:
    """Compare within one pass, because two passes may read one printed amount differently."""
    return any(
        lower.pass_index == upper.pass_index and lower.row_index > upper.row_index
        for lower in mentions
        for upper in total.filter_mentions(*TOTAL_LABELS, Label.SUBTOTAL)
    )


def _is_contradicted(value: Decimal, candidates: Candidates) -> bool:
    """Return whether only other amounts are called final, as the rest after a prepayment is."""
    final_values = (list_labelled_values(candidates, label) for label in FINAL_LABELS)
    return any(values and value not in values for values in final_values)


def _is_credit_note(tables: list[list[AmountRow]]) -> bool:
    return any(CREDIT_NOTE_TITLE.match(row.line.normalized) for rows in tables for row in rows)


def _rate_total(candidate: Candidate, rival_share: float) -> float:
    """`rival_share` is the score of the second-best amount relative to that of `candidate`."""
    total_mentions = candidate.filter_mentions(*TOTAL_LABELS)
    if rival_share > 0.75 or not (total_mentions or candidate.filter_mentions(*PAYMENT_LABELS)):
        return 0.5
    confirmation_count = len(candidate.checks) + (candidate.print_count > 1)
    if confirmation_count >= 2:
        return 0.97
    if not total_mentions:
        return 0.65
    has_confirmed_cents = confirmation_count > 0 and Check.INCLUDED_VAT not in candidate.checks
    if has_confirmed_cents or total_mentions[0].row.line.is_exact:
        return 0.9
    is_legible = max(mention.ocr_confidence for mention in total_mentions) >= 0.85
    is_supported = confirmation_count > 0 or candidate.pass_count > 1
    return 0.8 if is_legible and is_supported and rival_share < 0.5 else 0.65


def _choose_currency(candidate: Candidate, main_currency: str | None) -> ProposedValue[str] | None:
    printed = Counter(item.amount.currency for item in candidate.mentions if item.amount.currency)
    if main_currency and main_currency in printed:
        return ProposedValue(main_currency, 0.95)
    # Beside only a few of the mentions, a symbol is an OCR error or a conversion at par.
    if 3 * printed.total() >= len(candidate.mentions):
        return ProposedValue(printed.most_common(1)[0][0], 0.7)
    return ProposedValue(main_currency, 0.8) if main_currency else None
