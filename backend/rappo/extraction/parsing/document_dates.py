"""Chooses a document's date and its due date among the dates that it prints."""

import re
from collections import defaultdict
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import chain

from rappo.extraction.parsing.dates import find_dates
from rappo.extraction.parsing.ocr_errors import correct_digits, count_differences
from rappo.extraction.parsing.text import (
    Bounds,
    Transcript,
    join_normalized_lines,
    normalize_text,
)
from rappo.extraction.proposal import ProposedValue

MAX_POSTDATING = timedelta(days=31)
ISSUE_LABEL = re.compile(
    r"(rechnungs|beleg|ausstellungs|faktura|gutschrifts?)[- ]?datum|(invoice|issue|bill) date"
    r"|date (of issue|de (la )?factur|d'emission|de l'avoir)|data (della )?(fattura|documento)"
    r"|\b(issued|emise?|emessa)\b"
)
TITLE_LABEL = re.compile(
    r"(rechnung|gutschrift|facture|avoir|fattura|invoice)\b.*\b(vom|du|del|of|dated)\W*$"
)
GENERIC_LABEL = re.compile(r"datum\b|\bdat[ae]\b|^\W*vom\W*$|[a-z], ?(den|le|il)? ?$")
DUE_LABEL = re.compile(
    r"fallig|zahlbar|zahlungs(ziel|frist|termin)|\bdue\b|pay(able)? (by|until|before)|echeance"
    r"|(payable|payer|regler) (jusqu|avant|au|le)|date limite|scadenza|(pagabile|pagare) entro"
)
OTHER_LABEL = re.compile(
    r"liefer|leistung|bestell|auftrag|vertrag|zeitraum|gultig|umtausch|garantie|anreise|abreise"
    r"|deliver|\border|\bship|period|valid|expir|arrival|livraison|commande|valable|consegna|ordine"
    r"|\b(bis|ab|until|from|to|au|dal|al|seit)\W*$"
)
DISCOUNT_PATTERN = re.compile(r"skonto|escompte|sconto|discount")
TIME_PATTERN = re.compile(r"\b[0-2]?[0-9] ?: ?[0-5][0-9]|\buhr\b")
RANGE_PATTERN = re.compile(r" ?(-|bis|au|al|to) ?[0-9]{1,2}[./] ?[0-9]{1,2}[./]")
PAYMENT_TERM_LABEL = re.compile(
    r"zahlbar|zahlungs|kondition|\bnet(to)?\b|paya?ble|payment|terms|paiement|pagabile|pagamento"
)
DAY_COUNT_PATTERN = re.compile(r"\b([0-9]{1,3}) ?(?:tage|days|jours|giorni)")


@dataclass(frozen=True)
class DateMention:
    """`label` is the text before the date, or else the cell above it."""

    value: date
    label: str
    has_time: bool
    fills_cell: bool
    starts_range: bool
    is_exact: bool
    confidence: float


def list_date_mentions(transcripts: list[Transcript], *, is_month_first: bool) -> list[DateMention]:
    mentions = []
    for transcript in transcripts:
        for index, line in enumerate(transcript):
            text = correct_digits(line)
            label_start = 0
            for match in find_dates(text, is_month_first=is_month_first):
                label = text[label_start : match.start].rstrip(": \t").rpartition("\t")[2]
                if not re.search(r"[a-z]{2}", label):
                    label = _find_label_above(transcript, index, line.get_bounds(match.start))
                mentions.append(
                    DateMention(
                        match.value,
                        label,
                        has_time=bool(TIME_PATTERN.search(text)),
                        fills_cell=text[match.start : match.end] in text.split("\t"),
                        starts_range=bool(RANGE_PATTERN.match(text, match.end)),
                        is_exact=line.is_exact,
                        confidence=line.get_confidence(match.start, match.end),
                    )
                )
                label_start = match.end
    return mentions


def choose_document_date(mentions: list[DateMention], today: date) -> ProposedValue[date] | None:
    mentions_by_date = defaultdict(list)
    for mention in mentions:
        if mention.value <= today + MAX_POSTDATING and _weigh_mention(mention) > 0:
            mentions_by_date[mention.value].append(mention)
    if not mentions_by_date:
        return None
    best, *others = sorted(mentions_by_date.values(), key=_score_mentions, reverse=True)
    is_plausible = best[0].value <= today and max(map(_weigh_mention, best)) >= 1
    return ProposedValue(best[0].value, _rate_date(best, others) if is_plausible else 0.4)


def choose_due_date(
    mentions: list[DateMention], transcripts: list[Transcript], issued: ProposedValue[date] | None
) -> ProposedValue[date] | None:
    """Return the printed due date, or else the end of the longest payment term."""
    due_mentions = [
        mention
        for mention in mentions
        if DUE_LABEL.search(mention.label)
        and not DISCOUNT_PATTERN.search(mention.label)
        and (issued is None or mention.value >= issued.value)
    ]
    if due_mentions:
        latest = max(due_mentions, key=lambda mention: (mention.confidence, mention.value))
        return ProposedValue(latest.value, 0.9 if latest.confidence >= 0.85 else 0.6)
    day_counts = [
        int(day_count)
        for line in join_normalized_lines(transcripts).splitlines()
        if PAYMENT_TERM_LABEL.search(line)
        for day_count in DAY_COUNT_PATTERN.findall(line)
    ]
    if issued is None or not day_counts:
        return None
    due_date = issued.value + timedelta(days=max(day_counts))
    return ProposedValue(due_date, min(issued.confidence, 0.85))


def _find_label_above(transcript: Transcript, line_index: int, column: Bounds) -> str:
    upper_lines = transcript[max(0, line_index - 2) : line_index]
    cells = (normalize_text(line.find_cell(column)) for line in reversed(upper_lines))
    label = next(filter(None, cells), "")
    return "" if find_dates(label) else label


def _weigh_mention(mention: DateMention) -> float:
    if DUE_LABEL.search(mention.label):
        return 0
    if ISSUE_LABEL.search(mention.label) and not mention.starts_range:
        return 6
    if mention.starts_range or (OTHER_LABEL.search(mention.label) and not mention.has_time):
        return 0.2
    if TITLE_LABEL.search(mention.label):
        return 6
    if mention.has_time or GENERIC_LABEL.search(mention.label):
        return 3
    return 1.7 if mention.fills_cell else 1


def _score_mentions(mentions: list[DateMention]) -> float:
    """Repetition makes an OCR reading more likely, but says little about an exact one."""
    best, *others = sorted(
        (_weigh_mention(mention) * (0.3 + mention.confidence) for mention in mentions), reverse=True
    )
    return best + sum(others[:3]) * (0.1 if mentions[0].is_exact else 0.8)


def _rate_date(mentions: list[DateMention], rivals: list[list[DateMention]]) -> float:
    """`rivals` holds the mentions of each other date, best first."""
    ocr_confidence = max(mention.confidence for mention in mentions)
    is_disputed = any(
        count_differences(str(rival.value), str(mentions[0].value)) == 1
        for rival in chain(*rivals)
        if not rival.is_exact and rival.confidence >= 0.85
    )
    if is_disputed or (rivals and _score_mentions(rivals[0]) > 0.6 * _score_mentions(mentions)):
        return 0.5
    if mentions[0].is_exact or (len(mentions) > 1 and ocr_confidence >= 0.7):
        return 0.95
    return 0.85 if ocr_confidence >= 0.88 else 0.6
