"""Turns a photo into what Tesseract reads best: level black text of one size, on white."""

import cv2
import numpy as np
from cv2.typing import MatLike

from rappo.extraction.reading.glyphs import find_glyphs, measure_text_angle, remove_shadows

ANALYSIS_PIXEL_COUNT = 2_500_000
MAX_OUTPUT_PIXEL_COUNT = 8_000_000
GLYPH_HEIGHT = 26
MARGIN = 3 * GLYPH_HEIGHT

# The worker's processes already use all cores.
cv2.setNumThreads(1)


def scale_image(image: MatLike, factor: float) -> MatLike:
    height, width = image.shape
    size = (max(1, round(width * factor)), max(1, round(height * factor)))
    return cv2.resize(image, size, interpolation=cv2.INTER_AREA if factor < 1 else cv2.INTER_CUBIC)


def limit_pixel_count(image: MatLike, max_pixel_count: int) -> MatLike:
    return scale_image(image, min(1, (max_pixel_count / image.size) ** 0.5))


def prepare_image(gray: MatLike) -> MatLike | None:
    """Return the text area of `gray`, or None if it shows no text."""
    reduced = limit_pixel_count(gray, ANALYSIS_PIXEL_COUNT)
    glyphs = find_glyphs(reduced)
    if glyphs is None:
        return None
    reduction = max(gray.shape) / max(reduced.shape)
    outline = cv2.convexHull(glyphs.centers) * reduction
    text_area = _crop_text_area(
        gray, outline, measure_text_angle(glyphs), glyphs.median_size * reduction
    )
    return _stretch_contrast(text_area)


def _crop_text_area(gray: MatLike, outline: MatLike, angle: float, glyph_size: float) -> MatLike:
    """Rotate by `angle`, scale to `GLYPH_HEIGHT`, and blank what lies outside of `outline`."""
    rotation = cv2.getRotationMatrix2D((0, 0), angle, 1)
    left, top, width, height = cv2.boundingRect(cv2.transform(outline, rotation))
    factor = min(GLYPH_HEIGHT / glyph_size, (MAX_OUTPUT_PIXEL_COUNT / (width * height)) ** 0.5)
    matrix = rotation * factor
    matrix[:, 2] = (MARGIN - left * factor, MARGIN - top * factor)
    size = (round(width * factor) + 2 * MARGIN, round(height * factor) + 2 * MARGIN)
    # warpAffine samples without averaging, so a reduction would keep the sensor's noise.
    smoothed = cv2.GaussianBlur(gray, (0, 0), 0.4 / factor)
    level = cv2.warpAffine(
        smoothed, matrix, size, flags=cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE
    )
    polygon = cv2.transform(outline, matrix).astype(np.int32)
    outside = np.full_like(level, 255)
    cv2.fillConvexPoly(outside, polygon, 0)
    cv2.polylines(outside, [polygon], True, 0, 2 * MARGIN - GLYPH_HEIGHT)
    return cv2.max(remove_shadows(level, GLYPH_HEIGHT + 1), outside)


def _stretch_contrast(image: MatLike) -> MatLike:
    threshold, _ = cv2.threshold(image, 0, 255, cv2.THRESH_OTSU)
    ink_level = np.percentile(image[image <= max(threshold, image.min())], 10)
    paper_level = max(245, ink_level + 1)
    levels = np.interp(np.arange(256), (ink_level, paper_level), (0, 255))
    return cv2.LUT(image, levels.astype(np.uint8))
