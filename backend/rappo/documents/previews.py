"""Rendering of a document's pages and thumbnail to JPEG files."""

from io import BytesIO

import pypdfium2
from PIL import Image

from rappo.core.storage import open_file
from rappo.documents.decoding import UnreadableDocumentError, UnreadableReason, open_image, open_pdf
from rappo.documents.models import MAX_PREVIEW_PAGE_COUNT, PDF_MIME_TYPE, Document

PAGE_EDGE_PIXELS = 2200
THUMBNAIL_EDGE_PIXELS = 240
JPEG_QUALITY = 75


def write_preview(document: Document) -> int:
    """Store the preview files, and return the page count of the original."""
    with open_file(document.storage_key) as file:
        data = file.read()
    if document.mime != PDF_MIME_TYPE:
        _write_page(document, 1, open_image(data))
        return 1
    with open_pdf(data) as pdf:
        # Without this call, PDFium omits the values of a filled-in form.
        pdf.init_forms()
        for page_index in range(min(len(pdf), MAX_PREVIEW_PAGE_COUNT)):
            _write_page(document, page_index + 1, _render_page(pdf, page_index))
        return len(pdf)


def _render_page(pdf: pypdfium2.PdfDocument, page_index: int) -> Image.Image:
    try:
        page = pdf[page_index]
        image: Image.Image = page.render(scale=PAGE_EDGE_PIXELS / max(page.get_size())).to_pil()
    except pypdfium2.PdfiumError as error:
        raise UnreadableDocumentError(UnreadableReason.DAMAGED) from error
    return image.convert("RGB")


def _write_page(document: Document, page_number: int, image: Image.Image) -> None:
    _write_jpeg(document.get_page_key(page_number), image, PAGE_EDGE_PIXELS)
    if page_number == 1:
        _write_jpeg(document.thumbnail_key, image, THUMBNAIL_EDGE_PIXELS)


def _write_jpeg(storage_key: str, image: Image.Image, max_edge_pixels: int) -> None:
    """Scale `image` down in place, and store it."""
    image.thumbnail((max_edge_pixels, max_edge_pixels))
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    with open_file(storage_key, "wb") as file:
        file.write(buffer.getvalue())
