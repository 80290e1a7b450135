"""The extractor. It trusts a QR code first, then a PDF's text layer, then OCR."""

import re
import time
from collections.abc import Iterable, Iterator
from contextlib import closing
from itertools import zip_longest

import numpy as np
import pypdfium2
from cv2.typing import MatLike

from rappo.core.dates import get_today
from rappo.documents.decoding import (
    MAX_DECODED_PIXEL_COUNT,
    UnreadableDocumentError,
    open_image,
    open_pdf,
)
from rappo.extraction.parsing.document import parse_document
from rappo.extraction.parsing.text import Transcript, join_normalized_lines
from rappo.extraction.parsing.vat import has_vat_rate
from rappo.extraction.proposal import (
    ExtractionError,
    FailureReason,
    Proposal,
    SourceFile,
    is_trusted,
)
from rappo.extraction.reading.ocr import read_transcripts
from rappo.extraction.reading.pdf_text import read_text_layer
from rappo.extraction.reading.qr_codes import read_qr_bill, read_qr_bill_from_photo

MAX_PAGE_COUNT = 50
# No OCR pass starts later, so that a dense page yields a result while the request still waits.
OCR_TIME_BUDGET_SECONDS = 6
RENDER_SCALE = 200 / 72
# A scanner's stamp or a font without a character map yields fewer words.
MIN_TEXT_LAYER_WORD_COUNT = 30


def extract_proposal(file: SourceFile) -> Proposal:
    """Read a receipt or an invoice. Raises `ExtractionError` if `file` is neither or unreadable."""
    try:
        proposal = _extract_pdf(file) if file.mime == "application/pdf" else _extract_image(file)
    except UnreadableDocumentError as error:
        raise ExtractionError(FailureReason(error.reason)) from error
    if not proposal.keys() & {"amount", "date", "iban"}:
        raise ExtractionError(FailureReason.NOTHING_FOUND)
    return proposal


def _extract_image(file: SourceFile) -> Proposal:
    photo = np.asarray(open_image(file.data))
    return _parse_until_trusted(file, read_transcripts(photo), read_qr_bill_from_photo(photo))


def _extract_pdf(file: SourceFile) -> Proposal:
    with open_pdf(file.data) as pdf:
        if len(pdf) > MAX_PAGE_COUNT:
            raise ExtractionError(FailureReason.TOO_MANY_PAGES)
        transcript = _read_text_layers(pdf)
        qr_bill = _find_qr_bill(pdf)
        if _is_usable_text_layer(transcript):
            return parse_document([transcript], qr_bill, get_today(), file.recipient_name)
        pages = [_render_page(pdf, index) for index in _list_outer_pages(pdf, 2, 1)]
    qr_bill = qr_bill or next(filter(None, map(read_qr_bill_from_photo, pages)), {})
    return _parse_until_trusted(file, _read_scanned_pages(pages), qr_bill)


def _parse_until_trusted(
    file: SourceFile, ocr_passes: Iterable[Transcript], qr_bill: Proposal
) -> Proposal:
    """Consume `ocr_passes` only until the main fields are certain."""
    transcripts: list[Transcript] = []
    deadline = time.monotonic() + OCR_TIME_BUDGET_SECONDS
    remaining_passes = iter(ocr_passes)
    while True:
        proposal = parse_document(transcripts, qr_bill, get_today(), file.recipient_name)
        field_names = ["amount", "date", *(["vat_lines"] if has_vat_rate(transcripts) else [])]
        if all(is_trusted(proposal, name) for name in field_names) or time.monotonic() > deadline:
            return proposal
        transcript = next(remaining_passes, None)
        if transcript is None:
            return proposal
        transcripts.append(transcript)


def _list_outer_pages(pdf: pypdfium2.PdfDocument, first_count: int, last_count: int) -> list[int]:
    indexes = range(len(pdf))
    return sorted({*indexes[:first_count], *indexes[-last_count:]})


def _read_text_layers(pdf: pypdfium2.PdfDocument) -> Transcript:
    return [line for index in _list_outer_pages(pdf, 4, 2) for line in read_text_layer(pdf[index])]


def _is_usable_text_layer(transcript: Transcript) -> bool:
    text = join_normalized_lines([transcript])
    word_count = len(re.findall(r"[a-z]{3,}", text))
    has_amount = re.search(r"\d[.,]\d\d$", text, re.MULTILINE) is not None
    return word_count >= MIN_TEXT_LAYER_WORD_COUNT or (word_count > 0 and has_amount)


def _find_qr_bill(pdf: pypdfium2.PdfDocument) -> Proposal:
    # The payment part is nearly always on the first or the last page.
    for index in dict.fromkeys([*_list_outer_pages(pdf, 1, 1), *range(len(pdf))]):
        if qr_bill := read_qr_bill(_render_page(pdf, index)):
            return qr_bill
    return {}


def _render_page(pdf: pypdfium2.PdfDocument, index: int) -> MatLike:
    with closing(pdf[index]) as page:
        width, height = page.get_size()
        scale = min(RENDER_SCALE, (MAX_DECODED_PIXEL_COUNT / (width * height)) ** 0.5)
        return np.array(page.render(scale=scale, rev_byteorder=True).to_numpy())


def _read_scanned_pages(pages: list[MatLike]) -> Iterator[Transcript]:
    """Yield one transcript of all `pages` per OCR pass."""
    for transcripts in zip_longest(*map(read_transcripts, pages)):
        yield [line for transcript in transcripts for line in transcript or []]
