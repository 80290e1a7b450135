"""The name and address of whoever issued a document."""

import re
from dataclasses import dataclass
from operator import attrgetter

from rappo.extraction.parsing.addresses import TOWN_PATTERN, parse_address
from rappo.extraction.parsing.currencies import is_swiss
from rappo.extraction.parsing.text import (
    Bounds,
    TextLine,
    Transcript,
    is_same_column,
    join_normalized_lines,
    normalize_text,
)
from rappo.extraction.proposal import Address, Proposal, build_uniform_proposal

LEGAL_FORM_PATTERN = re.compile(
    r"\w\W+(ag|gmbh|sa|sarl|sagl|sas|srl|spa|kg|ohg|ltd|limited|inc|llc|plc|bhd|b\.?v)\b"
    r"|genossenschaft"
)
SHOP_KIND_PATTERN = re.compile(
    r"\b(restaurant|ristorante|pizzeria|trattoria|osteria|grotto|brasserie|bistro|auberge|cafe"
    r"|gasthaus|gasthof|wirtshaus|hotel|backerei|konditorei|confiserie|metzgerei|boulangerie"
    r"|patisserie|boucherie|panetteria|pasticceria|macelleria|apotheke|drogerie|pharmacie|farmacia"
    r"|garage|tankstelle|kiosk|papeterie)\b"
)
WEBSITE_PATTERN = re.compile(r"\bwww\. ?([a-z][a-z0-9-]{2,40}) ?\. ?[a-z]{2}")
SUPPLIER_LABEL = re.compile(
    r"(verkaufer|lieferant|rechnungssteller|fournisseur|vendeur|fornitore|seller|supplier|from"
    r"|service provider|.*zahlbar an|.*payable (a|to)|.*pagabile a)\W*"
)
RECIPIENT_LABEL = re.compile(
    r"\bkaufer|empfanger|\bkunde\b|(liefer|rechnungs)adresse|zahlbar durch|(bill|ship|sold) to|attn"
    r"|\bclient\b|adresse de|payable (par|by)|destinatario|pagabile da"
    r"|^(firma|herrn?|frau|monsieur|madame)$"
)
NON_NAME_PATTERN = re.compile(
    r"rechnung|quittung|beleg|invoice|receipt|factur|ticket|fattura|scontrino|willkommen|welcome"
    r"|bienvenue|benvenut|dank|thank|merci|grazie|\b(tel|telefon|fax|seite|page|datum|date|total|chf"
    r"|eur|mwst|tva|kopie|nummer|nr)\b|bestatigung|^[^(]*\)$|www|@|\d{3}|\d[.,:]\d|:"
)
STREET_PATTERN = re.compile(
    r"\D{4,} \d{1,3} ?[a-z]?$|\d{1,4},? \D{6,}$|.*(strasse|weg|platz|gasse)$"
)
SEGMENT_PATTERN = re.compile(r"\t| [-–|·•] |, (?!Inc|Ltd|LLC)|\bc/o | (?=\(\d)")
HEADER_LINE_COUNT = 8
MAX_NAME_LENGTH = 70
MIN_OCR_CONFIDENCE = 0.5
MIN_SCORE = 1
MIN_SCORE_BESIDE_WEBSITE = 3
MIN_TRUSTED_SCORE = 5


@dataclass(frozen=True)
class Segment:
    """A cell, or a part of a one-line address."""

    text: str
    line_index: int
    bounds: Bounds
    confidence: float


@dataclass(frozen=True)
class Candidate:
    """A possible `name`, with all `segments` of its transcript."""

    name: Segment
    segments: list[Segment]
    score: float


def propose_supplier(transcripts: list[Transcript], recipient_name: str) -> Proposal:
    """Return `supplier` and `supplier_address`. `recipient_name` is never proposed."""
    text = join_normalized_lines(transcripts)
    domains = " ".join(re.findall(r"(?:www\. ?|@)([a-z0-9-]+)", text))
    candidates = [
        Candidate(segment, segments, _score_name(segment, segments, domains))
        for segments in map(_split_segments, transcripts)
        for segment in segments
        if _is_name(segment) and not _is_recipient(segment.text, recipient_name)
    ]
    best = max(candidates, key=attrgetter("score"), default=None)
    website_name = _find_website_name(transcripts, recipient_name)
    if best is None or best.score < (MIN_SCORE_BESIDE_WEBSITE if website_name else MIN_SCORE):
        return build_uniform_proposal(0.6, supplier=website_name)
    shop_name = _find_shop_name(best)
    is_certain = best.score >= MIN_TRUSTED_SCORE and best.name.confidence >= 0.85
    return build_uniform_proposal(
        0.85 if is_certain and not shop_name else 0.6,
        supplier=shop_name or best.name.text,
        supplier_address=_find_address(best.name, best.segments, "CH" if is_swiss(text) else ""),
    )


def _find_website_name(transcripts: list[Transcript], recipient_name: str) -> str | None:
    """OCR cannot read a name that is a logo, but `www.cafe-sonne.ch` spells it out."""
    header = join_normalized_lines([transcript[:HEADER_LINE_COUNT] for transcript in transcripts])
    names = (domain.replace("-", " ").title() for domain in WEBSITE_PATTERN.findall(header))
    return next((name for name in names if not _is_recipient(name, recipient_name)), None)


def _find_shop_name(company: Candidate) -> str | None:
    """Return a name such as `Café Sonne` that stands directly above its operating `company`."""
    text = normalize_text(company.name.text)
    if not LEGAL_FORM_PATTERN.search(text) or SHOP_KIND_PATTERN.search(text):
        return None
    for name in _list_nearby_texts(company.name, company.segments, range(-1, 0)):
        other_words, kind_count = SHOP_KIND_PATTERN.subn("", normalize_text(name))
        if kind_count and re.search(r"[a-z]{4}", other_words):
            return None if NON_NAME_PATTERN.search(other_words) else name
    return None


def _split_segments(transcript: Transcript) -> list[Segment]:
    segments = []
    for line_index, line in enumerate(transcript):
        for part in SEGMENT_PATTERN.split(_remove_leading_noise(line)):
            text = re.sub(r"^[\W_]+|[^\w.):]+$", "", part)
            if len(text) >= 3:
                start = line.text.index(text)
                confidence = line.get_confidence(start, start + len(text))
                segments.append(Segment(text, line_index, line.get_bounds(start), confidence))
    return segments


def _remove_leading_noise(line: TextLine) -> str:
    """OCR reads the edge of the paper as short words of low confidence."""
    for word in re.finditer(r"\w\S*", line.text):
        if len(word[0]) > 2 or line.get_confidence(*word.span()) >= MIN_OCR_CONFIDENCE:
            return line.text[word.start() :]
    return ""


def _is_recipient(name: str, recipient_name: str) -> bool:
    """Match `Sonne`, `Sonne AG` and `Hotel Sonne AG` for the recipient `Sonne AG`."""
    words, recipient_words = (
        " ".join(re.findall(r"\w+", normalize_text(text))) for text in (name, recipient_name)
    )
    return f" {recipient_words} " in f" {words} " or f" {words} " in f" {recipient_words} "


def _is_name(segment: Segment) -> bool:
    text = normalize_text(segment.text)
    return (
        len(text) <= MAX_NAME_LENGTH
        and len(text.split()) <= 7
        and segment.confidence >= MIN_OCR_CONFIDENCE
        and re.search(r"[a-z]{3}", text) is not None
        and not NON_NAME_PATTERN.search(text)
        and not (STREET_PATTERN.match(text) or SUPPLIER_LABEL.fullmatch(text))
        and not RECIPIENT_LABEL.search(text)
    )


def _list_nearby_texts(name: Segment, segments: list[Segment], offsets: range) -> list[str]:
    """Return the texts in the column of `name`, on the lines at `offsets` from it."""
    return [
        segment.text
        for segment in segments
        if segment.line_index - name.line_index in offsets
        and is_same_column(segment.bounds, name.bounds)
        and segment != name
    ]


def _score_name(name: Segment, segments: list[Segment], domains: str) -> float:
    text = normalize_text(name.text)
    texts_above = list(map(normalize_text, _list_nearby_texts(name, segments, range(-3, 1))))
    is_in_header = name.line_index < HEADER_LINE_COUNT
    return name.confidence * (
        3 * any(map(SUPPLIER_LABEL.fullmatch, texts_above))
        - 4 * any(map(RECIPIENT_LABEL.search, texts_above))
        + 2.5 * bool(LEGAL_FORM_PATTERN.search(text))
        + 2 * any(word in domains for word in re.findall(r"[a-z]{4,}", text))
        + 1.5 * bool(_find_address(name, segments, ""))
        + is_in_header * (2 - name.line_index / HEADER_LINE_COUNT)
        - 1.5 * name.text.islower()
    )


def _find_address(name: Segment, segments: list[Segment], country: str) -> Address | None:
    texts = ["", *_list_nearby_texts(name, segments, range(4))]
    for index, text in enumerate(texts[:5]):
        if TOWN_PATTERN.fullmatch(text):
            street_line = texts[index - 1]
            is_street = STREET_PATTERN.match(normalize_text(street_line))
            return parse_address(street_line if is_street else "", text, country)
    return None
