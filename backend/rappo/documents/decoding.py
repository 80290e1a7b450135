"""Decoding of uploaded images and PDFs. Call it only in the worker, under a job's time limit."""

from enum import StrEnum, auto
from io import BytesIO

import pypdfium2
from PIL import Image, ImageOps
from pillow_heif.as_plugin import register_heif_opener

MAX_PIXEL_COUNT = 80_000_000
MIN_DECODED_EDGE_PIXELS = 2400
IMAGE_FORMATS = ("JPEG", "PNG", "HEIF")

register_heif_opener()


class UnreadableReason(StrEnum):
    PASSWORD_PROTECTED = auto()
    DAMAGED = auto()
    TOO_LARGE = auto()


class UnreadableDocumentError(Exception):
    def __init__(self, reason: UnreadableReason) -> None:
        super().__init__(reason)
        self.reason = reason


def open_image(data: bytes) -> Image.Image:
    """Decode a JPEG, PNG or HEIC file to an upright RGB image."""
    try:
        image = Image.open(BytesIO(data), formats=IMAGE_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise UnreadableDocumentError(UnreadableReason.TOO_LARGE)
        # Decodes a large JPEG at a fraction of its size, which saves most of the memory.
        image.draft("RGB", (MIN_DECODED_EDGE_PIXELS, MIN_DECODED_EDGE_PIXELS))
        ImageOps.exif_transpose(image, in_place=True)
        return _convert_to_rgb(image)
    except Image.DecompressionBombError as error:
        raise UnreadableDocumentError(UnreadableReason.TOO_LARGE) from error
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        raise UnreadableDocumentError(UnreadableReason.DAMAGED) from error


def open_pdf(data: bytes) -> pypdfium2.PdfDocument:
    """Open a PDF that has at least one page. Use the result as a context manager."""
    try:
        return pypdfium2.PdfDocument(data)
    except pypdfium2.PdfiumError as error:
        if error.err_code == pypdfium2.raw.FPDF_ERR_PASSWORD:
            raise UnreadableDocumentError(UnreadableReason.PASSWORD_PROTECTED) from error
        raise UnreadableDocumentError(UnreadableReason.DAMAGED) from error


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert() clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    if image.has_transparency_data:
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    return image if image.mode == "RGB" else image.convert("RGB")
