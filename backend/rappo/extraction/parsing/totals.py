"""Chooses the total. Labels nominate amounts, and arithmetic and repetition confirm them."""

from collections import Counter, defaultdict
from dataclasses import dataclass, field
from decimal import Decimal
from itertools import accumulate

from rappo.core.money import round_cash_amount
from rappo.extraction.parsing.amount_rows import PAYMENT_LABELS, TOTAL_LABELS, AmountRow, Label
from rappo.extraction.parsing.amounts import AmountMatch
from rappo.extraction.parsing.vat import VatEvidence, list_breakdowns, sum_gross_amounts
from rappo.extraction.proposal import Proposal, ProposedValue, build_proposal

LABEL_WEIGHTS = {
    Label.GRAND_TOTAL: 4.5,
    Label.TOTAL: 3.5,
    Label.AMOUNT_DUE: 3.5,
    Label.CARD: 2.5,
    Label.CASH: 1.5,
    Label.SUBTOTAL: 1.0,
}
LABEL_GROUPS = (TOTAL_LABELS, PAYMENT_LABELS, (Label.SUBTOTAL,))
CONVERTED_AMOUNT_FACTOR = 0.35
VAT_WEIGHT = 3.0
CHANGE_WEIGHT = 2.5
ITEM_SUM_WEIGHT = 1.5
REPETITION_WEIGHT = 0.4
MIN_SCORE = 1.0


@dataclass(frozen=True)
class Mention:
    row: AmountRow
    amount: AmountMatch
    label: Label
    pass_index: int


@dataclass
class Candidate:
    """`check_weights` has one item per calculation that results in this amount."""

    mentions: list[Mention] = field(default_factory=list)
    check_weights: list[float] = field(default_factory=list)

    def filter_mentions(self, *labels: Label) -> list[Mention]:
        return [mention for mention in self.mentions if mention.label in labels]

    @property
    def print_count(self) -> int:
        return max(Counter(mention.pass_index for mention in self.mentions).values())

    @property
    def pass_count(self) -> int:
        return len({mention.pass_index for mention in self.mentions})


def propose_total(
    tables: list[list[AmountRow]], vat_evidence: VatEvidence, main_currency: str | None
) -> Proposal:
    """Return `amount` and `currency`. `tables` holds the rows of each transcript."""
    candidates = _collect_candidates(tables, vat_evidence)
    scores = {value: _score_candidate(item, main_currency) for value, item in candidates.items()}
    scores = {value: score for value, score in scores.items() if score >= MIN_SCORE}
    if not scores:
        return {}
    _merge_rounded_totals(scores, candidates)
    value = max(scores, key=lambda value: (scores[value], value))
    best = candidates[value]
    rival_score = max((scores[other] for other in scores if other != value), default=0)
    confidence = _rate_total(best, rival_score / scores[value])
    if _has_other_amount_due(candidates, value):
        confidence = min(confidence, 0.7)
    deciding_mentions = best.filter_mentions(*TOTAL_LABELS)
    is_credit = bool(deciding_mentions) and all(
        item.amount.is_negative for item in deciding_mentions
    )
    return build_proposal(
        amount=ProposedValue(-value if is_credit else value, confidence),
        currency=_choose_currency(best, main_currency),
    )


def _collect_candidates(
    tables: list[list[AmountRow]], vat_evidence: VatEvidence
) -> dict[Decimal, Candidate]:
    candidates: dict[Decimal, Candidate] = defaultdict(Candidate)
    for pass_index, rows in enumerate(tables):
        for row in rows:
            for amount in row.amounts:
                # A row such as `Total 12.49 1.01 13.50` labels only its gross amount.
                peers = [other.value for other in row.amounts if other.currency == amount.currency]
                label = row.label if amount.value == max(peers) else Label.NONE
                candidates[amount.value].mentions.append(Mention(row, amount, label, pass_index))
    candidates.pop(Decimal(0), None)
    checks = [
        (VAT_WEIGHT, _list_vat_totals(vat_evidence)),
        (CHANGE_WEIGHT, _list_cash_differences(candidates)),
        (ITEM_SUM_WEIGHT, {value for rows in tables for value in _list_item_sums(rows)}),
    ]
    for weight, values in checks:
        for value in values & candidates.keys():
            candidates[value].check_weights.append(weight)
    return candidates


def _list_vat_totals(evidence: VatEvidence) -> set[Decimal]:
    return {
        sum_gross_amounts(breakdown)
        for breakdown in list_breakdowns(evidence)
        if len(breakdown) == 1 or all(item.is_rate_printed for item in breakdown)
    }


def _list_cash_differences(candidates: dict[Decimal, Candidate]) -> set[Decimal]:
    """Return the cash given minus the change."""
    given, change = (
        [value for value, candidate in candidates.items() if candidate.filter_mentions(label)]
        for label in (Label.CASH, Label.CHANGE)
    )
    return {given_value - change_value for given_value in given for change_value in change}


def _list_item_sums(rows: list[AmountRow]) -> list[Decimal]:
    """Return the sums of the last two or more prices above the first total or payment."""
    prices: list[Decimal] = []
    for row in rows:
        if row.amounts and row.label in LABEL_WEIGHTS and prices:
            break
        if row.amounts and row.label in (Label.NONE, Label.UNRELATED):
            price = row.amounts[-1]
            prices.append(-price.value if price.is_negative else price.value)
    return list(accumulate(reversed(prices)))[1:]


def _score_candidate(candidate: Candidate, main_currency: str | None) -> float:
    label_score = sum(
        max(
            (_weigh_mention(item, main_currency) for item in candidate.filter_mentions(*labels)),
            default=0,
        )
        for labels in LABEL_GROUPS
    )
    repetition_count = min(candidate.print_count, 3) + candidate.pass_count - 2
    score = label_score + sum(candidate.check_weights)
    if score > 0:
        score += REPETITION_WEIGHT * repetition_count
    return score if label_score else score * 0.7


def _weigh_mention(mention: Mention, main_currency: str | None) -> float:
    weight = LABEL_WEIGHTS[mention.label] * (0.7 + 0.3 * _get_ocr_confidence(mention))
    if mention.amount.currency not in (None, main_currency):
        return weight * CONVERTED_AMOUNT_FACTOR
    # The sum row of a VAT table may hold only the net amount and the VAT.
    return weight * 0.6 if len(mention.row.amounts) == 2 and not mention.amount.currency else weight


def _get_ocr_confidence(mention: Mention) -> float:
    return mention.row.line.get_confidence(mention.amount.start, mention.amount.end)


def _merge_rounded_totals(
    scores: dict[Decimal, float], candidates: dict[Decimal, Candidate]
) -> None:
    """Where a total is printed again, rounded to 0.05, the rounded one takes over its score."""
    for value in list(scores):
        for rounded in {round_cash_amount(value), value - value % Decimal("0.05")} - {value}:
            if (
                value in scores
                and rounded in scores
                and _follows(candidates[rounded], candidates[value])
            ):
                scores[rounded] = max(scores[rounded], scores.pop(value)) + 1


def _follows(rounded: Candidate, exact: Candidate) -> bool:
    """Two readings of one printed amount come from different passes, and do not count."""
    return any(
        first.pass_index == second.pass_index
        for first in rounded.filter_mentions(*TOTAL_LABELS)
        for second in exact.filter_mentions(*TOTAL_LABELS, Label.SUBTOTAL)
    )


def _has_other_amount_due(candidates: dict[Decimal, Candidate], total: Decimal) -> bool:
    """After a prepayment, the user decides between the total and the remainder."""
    due_values = [
        value for value, item in candidates.items() if item.filter_mentions(Label.AMOUNT_DUE)
    ]
    return bool(due_values) and total not in due_values


def _rate_total(candidate: Candidate, rival_share: float) -> float:
    """`rival_share` is the score of the second-best amount relative to that of `candidate`."""
    total_mentions = candidate.filter_mentions(*TOTAL_LABELS)
    labelled_mentions = total_mentions or candidate.filter_mentions(*PAYMENT_LABELS)
    if not labelled_mentions or rival_share > 0.75:
        return 0.5
    confirmation_count = len(candidate.check_weights) + (candidate.print_count > 1)
    if confirmation_count >= 2:
        return 0.97
    if total_mentions and (confirmation_count or total_mentions[0].row.line.is_exact):
        return 0.9
    is_legible = (
        candidate.pass_count > 1 and max(map(_get_ocr_confidence, labelled_mentions)) >= 0.9
    )
    return 0.8 if total_mentions and is_legible and rival_share < 0.4 else 0.65


def _choose_currency(candidate: Candidate, main_currency: str | None) -> ProposedValue[str] | None:
    printed = Counter(item.amount.currency for item in candidate.mentions if item.amount.currency)
    if main_currency and main_currency in printed:
        return ProposedValue(main_currency, 0.95)
    if printed:
        return ProposedValue(printed.most_common(1)[0][0], 0.7)
    return ProposedValue(main_currency, 0.8) if main_currency else None
