"""Classifies each line that holds an amount by its label."""

import re
from dataclasses import dataclass, replace
from enum import Enum, auto

from rappo.extraction.parsing.amounts import AmountMatch, find_amounts, find_loose_amount
from rappo.extraction.parsing.currencies import CURRENCY_PATTERN
from rappo.extraction.parsing.ocr_errors import correct_digits, correct_keywords
from rappo.extraction.parsing.text import TextLine, Transcript


class Label(Enum):
    GRAND_TOTAL = auto()
    TOTAL = auto()
    AMOUNT_DUE = auto()
    SUBTOTAL = auto()
    CARD = auto()
    CASH = auto()
    CHANGE = auto()
    TIP = auto()
    ROUNDING = auto()
    NET = auto()
    VAT = auto()
    UNRELATED = auto()
    NONE = auto()


TOTAL_LABELS = (Label.GRAND_TOTAL, Label.TOTAL, Label.AMOUNT_DUE)
PAYMENT_LABELS = (Label.CARD, Label.CASH)

# The first alternative covers MwSt as OCR reads it in narrow receipt fonts.
VAT_WORD = (
    r"(?:\b[mhn][wuhnvi]{1,2}[s5][t1]|\bust\b|steuer|\bt\.?v\.?a\b|\bi\.?v\.?a\b|\bvat|gst\b"
    r"|\btax(?:es?)?\b|\bbtw\b)"
)
TOTAL_WORD = r"(?:tota+l|summe|gesamt|betrag|montant|importo|amount|\bamt\b)"
INCLUDING = r"\b(?:in[ck]l|inc\b|with|mit\b|avec|compris)"
# The first pattern that matches decides.
LABEL_PATTERNS = [
    (label, re.compile(pattern))
    for label, pattern in (
        (Label.CHANGE, r"ruckgeld|wechselgeld|zuruck|retour|\bchange\b|rendu|a rendre|\bresto\b"),
        (Label.SUBTOTAL, r"(sub|sous|zwischen|zw\.?)\W?(total|summe)|positionssumme|ubertrag"),
        (Label.GRAND_TOTAL, r"rounded|total.*after|gerundet|total arrondi"),
        (Label.ROUNDING, r"\bround|rundung|arrondi|arrotonda"),
        (Label.TIP, r"trinkgeld|\btip\b|pourboire|mancia|gratuity"),
        (
            Label.UNRELATED,
            r"rabatt|skonto|\bdisc|remise|rabais|sconto|spar(en|nis)|saving|punkte|points|punti"
            r"|(zu|ab)schlag|anzahlung|acompte|acconto|deposit|prepaid|\b[qo]ty|quantity|kurs\b"
            r"|guthaben|(basis|grund|fracht)betrag",
        ),
        (Label.GRAND_TOTAL, rf"{TOTAL_WORD}.*{INCLUDING}|\bttc\b|\bnett total"),
        (Label.AMOUNT_DUE, r"net a payer|netto a pagare"),
        (
            Label.NET,
            rf"netto|\bnet\b|\be[xk]+[ck]l|\bh\.?t\b|hors tax|imponibile"
            rf"|(ohne|before) {VAT_WORD}",
        ),
        (Label.VAT, VAT_WORD),
        (
            Label.GRAND_TOTAL,
            r"(gesamt|rechnungs|end|brutto)-?(betrag|summe|total)|(grand|final|invoice) ?total"
            r"|total (general|facture|for this invoice)|totale (complessivo|fattura|documento)",
        ),
        (
            Label.AMOUNT_DUE,
            r"zahlbetrag|zu (be)?zahlen|a payer|da pagare|payable|to pay|(amount|balance|total) due"
            r"|unseren gunsten",
        ),
        (
            Label.CASH,
            r"gegeben|\bgeg\b|tender|erhalten|\bpaid\b|received|accepted|\brecu\b|bezahlt",
        ),
        (
            Label.CARD,
            r"\beft\b|master ?card|maestro|\bvisa\b|v.?pay|\bamex|american express|twint"
            r"|postfinance|karte|\bcart[ae]\b|card\b|\b(debit|credit|ec)\b",
        ),
        (Label.TOTAL, TOTAL_WORD),
        (Label.CASH, r"\bbar(zahlung|geld)?\b|\bcash\b|especes|comptant|contant[ei]|payment"),
    )
]
LETTER_SPACING_PATTERN = re.compile(r"\b(?:[a-z] ){3,}[a-z]\b")


@dataclass(frozen=True)
class AmountRow:
    line: TextLine
    label: Label
    amounts: list[AmountMatch]


def list_amount_rows(transcript: Transcript) -> list[AmountRow]:
    """Return one row per line of `transcript`."""
    rows = [_build_row(line) for line in transcript]
    for index, row in enumerate(rows):
        if row.label is not Label.NONE and not row.amounts:
            _apply_heading(rows, index)
    return rows


def _classify_label(text: str) -> Label:
    text = LETTER_SPACING_PATTERN.sub(lambda match: match[0].replace(" ", ""), text)
    text = correct_keywords(text)
    return next((label for label, pattern in LABEL_PATTERNS if pattern.search(text)), Label.NONE)


def _has_words(text: str) -> bool:
    return re.search(r"[a-z]{3}", CURRENCY_PATTERN.sub("", text)) is not None


def _build_row(line: TextLine) -> AmountRow:
    text = correct_digits(line)
    amounts = find_amounts(text)
    label_text = text[: amounts[-1].start] if amounts else text
    # Unrelated text may stand in a column further left, so the nearest cell comes first.
    nearest_cell = next(filter(_has_words, reversed(label_text.split("\t"))), "")
    label = _classify_label(nearest_cell) if line.is_exact else Label.NONE
    if label is Label.NONE:
        label = _classify_label(label_text)
    if not amounts and label in TOTAL_LABELS + PAYMENT_LABELS:
        amounts = list(filter(None, [find_loose_amount(text)]))
    return AmountRow(line, label, amounts)


def _apply_heading(rows: list[AmountRow], heading_index: int) -> None:
    """Give the label of a heading's last column to the last row of bare figures below it."""
    index = heading_index
    while (
        index + 1 < len(rows)
        and rows[index + 1].amounts
        and not _has_words(rows[index + 1].line.normalized)
    ):
        index += 1
    cells = list(filter(_has_words, rows[heading_index].line.normalized.split("\t")))
    if index == heading_index or not cells:
        return
    label = _classify_label(cells[-1])
    if len(cells) == 1:
        index = heading_index + 1
    elif label is Label.TOTAL:
        # This is the price column of a table of items.
        label = Label.SUBTOTAL
    rows[index] = replace(rows[index], label=label)
