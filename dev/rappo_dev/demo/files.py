"""PDF files for the demo data."""

import ctypes
from collections.abc import Sequence
from io import BytesIO

import pypdfium2
from pypdfium2 import raw as pdfium

PAGE_WIDTH = 595
PAGE_HEIGHT = 842
MARGIN = 64
LINE_HEIGHT = 22
LINES_PER_PAGE = 28
ACCENT_COLOR = (23, 62, 110, 255)


def build_pdf(title: str, lines: Sequence[str]) -> bytes:
    """Return an A4 PDF. A line that starts with `# ` is bold; text after a tab is right-aligned."""
    buffer = BytesIO()
    with pypdfium2.PdfDocument.new() as pdf:
        for start_index in range(0, max(len(lines), 1), LINES_PER_PAGE):
            _add_page(pdf, title, lines[start_index : start_index + LINES_PER_PAGE])
        pdf.save(buffer)
    return buffer.getvalue()


def _add_page(pdf: pypdfium2.PdfDocument, title: str, lines: Sequence[str]) -> None:
    page = pdf.new_page(PAGE_WIDTH, PAGE_HEIGHT)
    banner = pdfium.FPDFPageObj_CreateNewRect(0, PAGE_HEIGHT - 36, PAGE_WIDTH, 36)
    pdfium.FPDFPageObj_SetFillColor(banner, *ACCENT_COLOR)
    pdfium.FPDFPath_SetDrawMode(banner, pdfium.FPDF_FILLMODE_WINDING, False)
    pdfium.FPDFPage_InsertObject(page, banner)
    _add_text(page, title, PAGE_HEIGHT - 100, b"Helvetica-Bold", font_size=20)
    for line_index, line in enumerate(lines):
        baseline = PAGE_HEIGHT - 144 - line_index * LINE_HEIGHT
        font = b"Helvetica-Bold" if line.startswith("# ") else b"Helvetica"
        label, _, value = line.removeprefix("# ").partition("\t")
        if label:
            _add_text(page, label, baseline, font)
        if value:
            _add_text(page, value, baseline, font, is_right_aligned=True)
    page.gen_content()


def _add_text(
    page: pypdfium2.PdfPage,
    text: str,
    baseline: int,
    font: bytes,
    *,
    font_size: int = 12,
    is_right_aligned: bool = False,
) -> None:
    handle = pdfium.FPDFPageObj_NewTextObj(page.pdf, font, font_size)
    encoded_text = f"{text}\0".encode("utf-16-le")
    pdfium.FPDFText_SetText(handle, ctypes.cast(encoded_text, pdfium.FPDF_WIDESTRING))
    text_object = pypdfium2.PdfObject(handle, pdf=page.pdf)
    page.insert_obj(text_object)
    left = PAGE_WIDTH - MARGIN - text_object.get_bounds()[2] if is_right_aligned else MARGIN
    text_object.transform(pypdfium2.PdfMatrix().translate(left, baseline))
