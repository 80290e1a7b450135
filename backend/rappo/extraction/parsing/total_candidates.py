"""Every printed amount, with the places where it stands and the calculations that confirm it."""

from collections import Counter, defaultdict
from dataclasses import dataclass, field
from decimal import Decimal
from enum import Enum, auto
from itertools import accumulate

from rappo.extraction.parsing.amount_rows import PAYMENT_LABELS, TOTAL_LABELS, AmountRow, Label
from rappo.extraction.parsing.amounts import AmountMatch
from rappo.extraction.parsing.ocr_errors import count_differences
from rappo.extraction.parsing.vat import Breakdown, sum_gross_amounts


class Check(Enum):
    NET_PLUS_VAT = auto()
    # A VAT amount alone fits a range of totals, and so confirms no cents.
    INCLUDED_VAT = auto()
    CASH_MINUS_CHANGE = auto()
    ITEM_SUM = auto()


@dataclass(frozen=True)
class Mention:
    row: AmountRow
    amount: AmountMatch
    label: Label
    pass_index: int
    row_index: int

    @property
    def ocr_confidence(self) -> float:
        return self.row.line.get_confidence(self.amount.start, self.amount.end)


@dataclass
class Candidate:
    mentions: list[Mention] = field(default_factory=list)
    checks: set[Check] = field(default_factory=set)

    def filter_mentions(self, *labels: Label) -> list[Mention]:
        return [mention for mention in self.mentions if mention.label in labels]

    @property
    def print_count(self) -> int:
        return max(Counter(mention.pass_index for mention in self.mentions).values())

    @property
    def pass_count(self) -> int:
        return len({mention.pass_index for mention in self.mentions})


Candidates = dict[Decimal, Candidate]


def collect_candidates(tables: list[list[AmountRow]], breakdowns: list[Breakdown]) -> Candidates:
    """`tables` holds the rows of each transcript."""
    candidates: Candidates = defaultdict(Candidate)
    for pass_index, rows in enumerate(tables):
        for row_index, row in enumerate(rows):
            for amount in row.amounts:
                # A row such as `Total 12.49 1.01 13.50` labels only its gross amount.
                peers = [other.value for other in row.amounts if other.currency == amount.currency]
                label = row.label if amount.value == max(peers) else Label.NONE
                mention = Mention(row, amount, label, pass_index, row_index)
                candidates[amount.value].mentions.append(mention)
    candidates.pop(Decimal(0), None)
    exact_sums = _list_net_plus_vat_sums(breakdowns)
    results_by_check = {
        Check.NET_PLUS_VAT: exact_sums,
        Check.INCLUDED_VAT: set(map(sum_gross_amounts, breakdowns)) - exact_sums,
        Check.CASH_MINUS_CHANGE: _list_cash_differences(candidates),
        Check.ITEM_SUM: {value for rows in tables for value in _list_item_sums(rows)},
    }
    for check, results in results_by_check.items():
        for value in results & candidates.keys():
            candidates[value].checks.add(check)
    return dict(candidates)


def list_labelled_values(candidates: Candidates, *labels: Label) -> list[Decimal]:
    return [value for value, candidate in candidates.items() if candidate.filter_mentions(*labels)]


def correct_misread_digit(
    value: Decimal, candidates: Candidates, breakdowns: list[Breakdown]
) -> Decimal:
    """Return the calculated total that differs from `value` in one digit, or else `value`."""
    if candidates[value].checks or candidates[value].mentions[0].row.line.is_exact:
        return value
    results = _list_net_plus_vat_sums(breakdowns) | _list_cash_differences(candidates)
    near_results = [item for item in results if count_differences(str(item), str(value)) == 1]
    return near_results[0] if len(near_results) == 1 else value


def _list_net_plus_vat_sums(breakdowns: list[Breakdown]) -> set[Decimal]:
    return {
        sum_gross_amounts(breakdown)
        for breakdown in breakdowns
        if all(item.is_net_printed for item in breakdown)
    }


def _list_cash_differences(candidates: Candidates) -> set[Decimal]:
    return {
        given - change
        for given in list_labelled_values(candidates, Label.CASH)
        for change in list_labelled_values(candidates, Label.CHANGE)
        if given > change
    }


def _list_item_sums(rows: list[AmountRow]) -> list[Decimal]:
    """Return the sums of the first or last two or more prices above the first total or payment."""
    prices: list[Decimal] = []
    for row in rows:
        if prices and row.amounts and row.label in (*TOTAL_LABELS, *PAYMENT_LABELS, Label.SUBTOTAL):
            break
        if row.amounts and row.label in (Label.NONE, Label.UNRELATED):
            price = row.amounts[-1]
            prices.append(-price.value if price.is_negative else price.value)
    return list(accumulate(prices))[1:] + list(accumulate(reversed(prices)))[1:]
