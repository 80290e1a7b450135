"""Decoding of uploaded images and PDFs. Call it only in the worker, under a job's time limit."""

import math
from collections.abc import Callable
from enum import StrEnum, auto
from io import BytesIO

import numpy as np
import pypdfium2
from PIL import ExifTags, Image, ImageOps
from pillow_heif.as_plugin import register_heif_opener
from pillow_heif.heif import open_heif

MAX_PIXEL_COUNT = 80_000_000
# Keeps the worker under 500 MB, and admits the HEIC photos of a 50-megapixel camera.
MAX_DECODING_BYTES = 255_000_000
MAX_DECODED_PIXEL_COUNT = 16_000_000
MIN_DECODED_EDGE_PIXELS = 2400
STRIP_PIXEL_COUNT = 250_000
IMAGE_FORMATS = ("JPEG", "PNG", "HEIF")

# Returns the rows from the first index up to the second.
StripReader = Callable[[int, int], Image.Image]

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
    """Decode a JPEG, PNG or HEIC file to upright RGB, reduced to `MAX_DECODED_PIXEL_COUNT`."""
    try:
        image = Image.open(BytesIO(data), formats=IMAGE_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise UnreadableDocumentError(UnreadableReason.TOO_LARGE)
        return _decode_heic(data) if image.format == "HEIF" else _decode_with_pillow(image)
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


def _check_memory(estimated_bytes: int) -> None:
    if estimated_bytes > MAX_DECODING_BYTES:
        raise UnreadableDocumentError(UnreadableReason.TOO_LARGE)


def _decode_heic(data: bytes) -> Image.Image:
    """Read libheif's upright pixels in place. Pillow's plugin would make a full-size copy."""
    heic_file = open_heif(data)
    # The measured peak of libheif, rounded up.
    samples_per_pixel = (5 if heic_file.info.get("chroma") == 420 else 8) + 3 * heic_file.has_alpha
    bytes_per_sample = math.ceil(heic_file.info["bit_depth"] / 8)
    _check_memory(math.prod(heic_file.size) * samples_per_pixel * bytes_per_sample)
    pixels = np.asarray(heic_file)
    return _reduce_image(heic_file.size, lambda top, bottom: Image.fromarray(pixels[top:bottom]))


def _decode_with_pillow(image: Image.Image) -> Image.Image:
    # libjpeg holds two bytes for each sample of a progressive JPEG, at its full size.
    sample_count = math.prod(image.size) * len(image.getbands())
    coefficient_bytes = 2 * sample_count if image.info.get("progressive") else 0
    # Decodes a large JPEG at a fraction of its size.
    image.draft("RGB", (MIN_DECODED_EDGE_PIXELS, MIN_DECODED_EDGE_PIXELS))
    # Pillow holds four bytes per pixel, and the reduced copy a quarter of that.
    _check_memory(coefficient_bytes + 5 * math.prod(image.size))
    reduced_image = _reduce_image(
        image.size, lambda top, bottom: image.crop((0, top, image.width, bottom))
    )
    orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    image.close()
    reduced_image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(reduced_image, in_place=True)
    return reduced_image


def _reduce_image(size: tuple[int, int], read_strip: StripReader) -> Image.Image:
    """Convert and reduce one strip at a time, because each of these steps copies its input."""
    width, height = size
    divisor = math.ceil(math.sqrt(width * height / MAX_DECODED_PIXEL_COUNT))
    strip_height = divisor * math.ceil(STRIP_PIXEL_COUNT / width)
    reduced_image = Image.new("RGB", (math.ceil(width / divisor), math.ceil(height / divisor)))
    for top in range(0, height, strip_height):
        strip = read_strip(top, min(top + strip_height, height))
        reduced_image.paste(_convert_to_rgb(strip).reduce(divisor), (0, top // divisor))
    return reduced_image


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert() clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    if image.has_transparency_data:
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    return image if image.mode == "RGB" else image.convert("RGB")
