"""Parses typed text as if it had been read from a document."""

from datetime import date

from rappo.extraction.parsing.document import parse_document
from rappo.extraction.proposal import serialize_proposal
from rappo.extraction.reading.words import Word, build_line

TODAY = date(2027, 3, 11)


def build_transcript(text, confidence=None):
    """A tab starts the next column. With a `confidence`, the words count as read by OCR."""
    rows = [
        [
            Word(word, 10 * column, 10 * column + 5, middle=0, height=1, confidence=confidence)
            for column, cell in enumerate(line.split("\t"))
            for word in cell.split()
        ]
        for line in text.splitlines()
    ]
    return [build_line(row, cell_gap=1) for row in rows if row]


def parse_text(text, recipient_name=""):
    return serialize_proposal(parse_document([build_transcript(text)], {}, TODAY, recipient_name))


def parse_ocr_passes(*texts, confidence=0.9):
    transcripts = [build_transcript(text, confidence) for text in texts]
    return serialize_proposal(parse_document(transcripts, {}, TODAY))


def get_vat_lines(result):
    return {line["rate"]: line["amount"] for line in result["vat_lines"]}


def is_highlighted(result, field_name):
    return result["confidence"][field_name] < 0.8
