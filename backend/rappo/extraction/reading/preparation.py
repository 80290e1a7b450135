"""Turns a photo into what Tesseract reads best: level black text of one size, on white."""

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

from rappo.extraction.reading.alignment import find_alignment
from rappo.extraction.reading.glyphs import Glyphs, find_glyphs, remove_shadows

ANALYSIS_PIXEL_COUNT = 2_500_000
MAX_OUTPUT_PIXEL_COUNT = 6_000_000
GLYPH_HEIGHT = 26
MARGIN = 5 * GLYPH_HEIGHT
TABLE_MASK_STEP = 4
MAX_TABLE_BRIGHTNESS = 0.8
MIN_TABLE_COLOR_DISTANCE = 0.14

# The worker's processes already use all cores.
cv2.setNumThreads(1)


def scale_image(image: MatLike, factor: float) -> MatLike:
    height, width = image.shape[:2]
    size = (max(1, round(width * factor)), max(1, round(height * factor)))
    return cv2.resize(
        image, size, interpolation=cv2.INTER_AREA if factor < 0.5 else cv2.INTER_LINEAR
    )


def sharpen_image(gray: MatLike) -> MatLike:
    return cv2.addWeighted(gray, 3, cv2.GaussianBlur(gray, (0, 0), 2), -2, 0)


def prepare_image(photo: MatLike) -> MatLike | None:
    """Return the text area of the RGB `photo` in gray, or None if it shows no text."""
    reduction = min(1, (ANALYSIS_PIXEL_COUNT / (photo.shape[0] * photo.shape[1])) ** 0.5)
    reduced = scale_image(photo, reduction)
    glyphs = find_glyphs(cv2.cvtColor(reduced, cv2.COLOR_RGB2GRAY))
    if glyphs is None:
        return None
    is_table, glyphs = _separate_table(reduced, glyphs)
    matrix, size = _build_crop_matrix(glyphs)

    gray = cv2.cvtColor(photo, cv2.COLOR_RGB2GRAY)
    # Warping samples without averaging, so a reduction would keep the sensor's noise.
    gray = cv2.GaussianBlur(gray, (0, 0), 0.4 * glyphs.median_size / reduction / GLYPH_HEIGHT)
    text_area = cv2.warpPerspective(
        gray,
        matrix @ np.diag([reduction, reduction, 1]),
        size,
        flags=cv2.INTER_CUBIC,
        borderMode=cv2.BORDER_REPLICATE,
    )
    table_matrix = matrix @ np.diag([TABLE_MASK_STEP, TABLE_MASK_STEP, 1])
    table = cv2.warpPerspective(is_table * np.uint8(255), table_matrix, size, borderValue=255)
    return _stretch_contrast(cv2.max(remove_shadows(text_area, GLYPH_HEIGHT + 1), table))


def _separate_table(photo: MatLike, glyphs: Glyphs) -> tuple[NDArray[np.bool_], Glyphs]:
    """Return a mask of the table, and the glyphs that are not part of its grain.

    The table is darker than the paper and of another colour. A shadow is only darker.
    """
    kernel = np.ones((3, 3), np.uint8)
    thumbnail = cv2.blur(photo, (5, 5))[::TABLE_MASK_STEP, ::TABLE_MASK_STEP]
    colors = cv2.morphologyEx(thumbnail, cv2.MORPH_CLOSE, kernel, iterations=2) + np.float32(1)
    brightness = colors.sum(axis=2)
    hues = colors / brightness[:, :, np.newaxis]
    columns, rows = (glyphs.centers // TABLE_MASK_STEP).astype(int).T
    color_distances = np.abs(hues - np.median(hues[rows, columns], axis=0)).sum(axis=2)
    is_dark = brightness < MAX_TABLE_BRIGHTNESS * np.median(brightness[rows, columns])
    is_table = is_dark & (color_distances > MIN_TABLE_COLOR_DISTANCE)
    is_printed = ~is_table[rows, columns]
    # Dilating covers the paper's edge, which OCR would read as a column of letters.
    return (
        cv2.dilate(is_table.astype(np.uint8), kernel) > 0,
        Glyphs(glyphs.centers[is_printed], glyphs.neighbor_offsets[is_printed], glyphs.median_size),
    )


def _build_crop_matrix(glyphs: Glyphs) -> tuple[MatLike, tuple[int, int]]:
    """Return the homography that levels, scales and crops the text, and the output size."""
    alignment = find_alignment(glyphs)
    centers = cv2.perspectiveTransform(glyphs.centers[np.newaxis], alignment)
    left, top, width, height = cv2.boundingRect(centers)
    scale = min(
        GLYPH_HEIGHT / glyphs.median_size, (MAX_OUTPUT_PIXEL_COUNT / (width * height)) ** 0.5
    )
    crop = np.array(
        [[scale, 0, MARGIN - left * scale], [0, scale, MARGIN - top * scale], [0, 0, 1]]
    )
    return crop @ alignment, (round(width * scale) + 2 * MARGIN, round(height * scale) + 2 * MARGIN)


def _stretch_contrast(image: MatLike) -> MatLike:
    threshold, _ = cv2.threshold(image, 0, 255, cv2.THRESH_OTSU)
    ink_level = np.percentile(image[image <= max(threshold, image.min())], 10)
    paper_level = max(245, ink_level + 1)
    levels = np.interp(np.arange(256), (ink_level, paper_level), (0, 255))
    return cv2.LUT(image, levels.astype(np.uint8))
