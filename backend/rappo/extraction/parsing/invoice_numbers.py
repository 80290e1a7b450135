"""The number of an invoice or receipt."""

import re
from collections.abc import Iterator

from rappo.extraction.parsing.amounts import AMOUNT_PATTERN
from rappo.extraction.parsing.dates import find_dates
from rappo.extraction.parsing.text import TextLine, Transcript, normalize_text
from rappo.extraction.proposal import ProposedValue

INVOICE_WORD = (
    r"(?:(?<!be)rechnung|gutschrift|korrektur|faktura|factuur|facture|\bavoir"
    r"|fattura|invoice|credit note|\b(?:inv|rg|rech|re)\b\.?)"
)
RECEIPT_WORD = r"\b(?:beleg|quittung|bon|dokument|receipt|bill|doc(?:ument)?|ticket|scontrino)"
NUMBER_WORD = r"(?:nummer|number|numero|(?:nr|no|num|n|id)(?![a-z])[.°]?|#)(?!_)"
# Most specific first, each with the confidence of a number that follows it.
LABELS = [
    (re.compile(pattern), confidence)
    for pattern, confidence in (
        (rf"{INVOICE_WORD}s?(?: ?\([^)]*)?\)?[ -]{{0,3}}{NUMBER_WORD}", 0.95),
        (rf"\b{NUMBER_WORD} ?(?:de |de la |di |della )?{INVOICE_WORD}", 0.95),
        (rf"{RECEIPT_WORD}s?[ -]?{NUMBER_WORD}", 0.85),
        (rf"{INVOICE_WORD}(?=:\S|:?\s)", 0.85),
        (rf"{INVOICE_WORD}:?$", 0.6),
        (rf"\b{NUMBER_WORD}(?= ?\S+ (?:vom|du|del)\b)", 0.6),
    )
]
NUMBER_PATTERN = re.compile(
    rf"(?i:{NUMBER_WORD})?[\s:;.#°]*((?:[A-Z]{{1,2}} (?=\d))?\w(?:[\w/.'’-]{{0,38}}\w)?)(?![\w@])"
)
MIN_OCR_CONFIDENCE = 0.85


def find_invoice_number(transcripts: list[Transcript]) -> ProposedValue[str] | None:
    for label, confidence in LABELS:
        for text, line in _find_labelled_texts(transcripts, label):
            if number := _parse_number(text):
                start = line.text.index(number)
                is_legible = line.get_confidence(start, start + len(number)) >= MIN_OCR_CONFIDENCE
                return ProposedValue(re.sub("['’]", "", number), confidence if is_legible else 0.6)
    return None


def _find_labelled_texts(
    transcripts: list[Transcript], label: re.Pattern[str]
) -> Iterator[tuple[str, TextLine]]:
    """Yield the text to the right of each `label` and then the cell below it, with their lines."""
    for transcript in transcripts:
        for index, line in enumerate(transcript):
            for match in label.finditer(line.normalized):
                yield line.text[match.end() :], line
                for lower_line in transcript[index + 1 : index + 3]:
                    if cell := lower_line.find_cell(line.get_bounds(match.start())):
                        yield cell, lower_line
                        break


def _parse_number(text: str) -> str | None:
    """Return the first word of `text` if it has a digit and is neither a date nor an amount."""
    match = NUMBER_PATTERN.match(text)
    if match is None or not re.search(r"\d", match[1]):
        return None
    if AMOUNT_PATTERN.match(text, match.start(1)):
        return None
    is_date = any(
        date.start == match.start(1) and date.end >= match.end(1)
        for date in find_dates(normalize_text(text))
    )
    return None if is_date else match[1]
