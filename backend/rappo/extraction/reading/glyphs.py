"""Finds the printed characters in a photo, and the direction in which they run."""

from dataclasses import dataclass

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

MIN_GLYPH_SIZE = 6
MAX_GLYPH_SIZE = 120
MIN_GLYPH_COUNT = 12
MAX_GLYPH_COUNT = 8000
# After `remove_shadows`, paper is nearly white and a textured table is darker.
MIN_PAPER_BRIGHTNESS = 235
MAX_INK_BRIGHTNESS = 215
NO_MARKS = (np.empty((0, 2)), np.empty(0))


@dataclass(frozen=True)
class Glyphs:
    """`centers` holds each glyph's (x, y), and `neighbor_offsets` the vector to the nearest one."""

    centers: MatLike
    neighbor_offsets: MatLike
    median_size: float


def remove_shadows(gray: MatLike, kernel_size: int) -> MatLike:
    """Divide by the background. Dark areas wider than `kernel_size` count as background."""
    kernel = np.ones((kernel_size, kernel_size), np.uint8)
    background = cv2.morphologyEx(cv2.blur(gray, (3, 3)), cv2.MORPH_CLOSE, kernel)
    return cv2.divide(gray, background, scale=255)


def find_glyphs(gray: MatLike) -> Glyphs | None:
    """Return the marks on paper that stand next to others of their size, as letters do."""
    centers, sizes = _find_marks(gray)
    if len(centers) < MIN_GLYPH_COUNT:
        return None
    distances, indexes = cv2.batchDistance(centers, centers, cv2.CV_32F, K=3)
    nearest_indexes = indexes[:, 1].astype(int)
    is_glyph = (
        (distances[:, 1] < 2 * sizes)
        & (distances[:, 2] < 3.5 * sizes)
        & (np.abs(np.log2(sizes / sizes[nearest_indexes])) < 0.7)
    )
    if is_glyph.sum() < MIN_GLYPH_COUNT:
        return None
    # Weighting by size keeps specks and the fragments of faded letters from deciding the median.
    median_size = float(np.median(np.repeat(sizes[is_glyph], sizes[is_glyph])))
    is_glyph &= sizes > median_size / 2
    offsets = centers[nearest_indexes] - centers
    return Glyphs(centers[is_glyph], offsets[is_glyph], median_size)


def _find_marks(gray: MatLike) -> tuple[MatLike, MatLike]:
    flattened = remove_shadows(cv2.GaussianBlur(gray, (3, 3), 0), 25)
    is_paper = _find_paper(flattened)
    if not is_paper.any():
        return NO_MARKS
    threshold, _ = cv2.threshold(flattened[is_paper], 0, 255, cv2.THRESH_OTSU)
    ink = (flattened <= min(threshold, MAX_INK_BRIGHTNESS)).astype(np.uint8)
    _, _, statistics, centers = cv2.connectedComponentsWithStats(ink)
    widths, heights, areas = statistics[:, 2:].T
    sizes = np.maximum(widths, heights)
    columns, rows = np.nan_to_num(centers).astype(int).T
    is_mark = (
        (sizes >= MIN_GLYPH_SIZE)
        & (sizes <= MAX_GLYPH_SIZE)
        & (np.minimum(widths, heights) > sizes / 4)
        & (areas > 0.15 * widths * heights)
        & is_paper[rows, columns]
    )
    if not is_mark.any():
        return NO_MARKS
    cleanliness = _measure_cleanliness(flattened, ink)[rows, columns]
    brightness = cv2.dilate(gray, np.ones((15, 15), np.uint8))[rows, columns]
    # A shadow is dark but clean, and grainy paper is bright. Only the table is neither.
    is_clean = cleanliness >= 0.9 * np.median(cleanliness[is_mark])
    is_bright = brightness >= 0.8 * np.median(brightness[is_mark])
    indexes = np.flatnonzero(is_mark & (is_clean | is_bright))
    largest_indexes = indexes[np.argsort(sizes[indexes])[-MAX_GLYPH_COUNT:]]
    return centers[largest_indexes].astype(np.float32), sizes[largest_indexes]


def _find_paper(flattened: MatLike) -> NDArray[np.bool_]:
    thumbnail = np.ascontiguousarray(flattened[::4, ::4])
    is_bright = (thumbnail >= MIN_PAPER_BRIGHTNESS).astype(np.float32)
    is_smooth = (cv2.blur(is_bright, (15, 15)) > 0.5).astype(np.uint8)
    paper = cv2.morphologyEx(is_smooth, cv2.MORPH_CLOSE, np.ones((15, 15), np.uint8))
    return cv2.resize(paper, flattened.shape[::-1], interpolation=cv2.INTER_NEAREST) > 0


def _measure_cleanliness(flattened: MatLike, ink: MatLike) -> MatLike:
    """Return the white share, 0 to 255, of the background near each pixel. Grain lowers it."""
    background = cv2.inRange(cv2.dilate(ink, np.ones((5, 5), np.uint8)), 0, 0)
    white_background = cv2.min(background, cv2.inRange(flattened, MIN_PAPER_BRIGHTNESS, 255))
    window = (51, 51)
    return cv2.divide(cv2.blur(white_background, window), cv2.blur(background, window), scale=255)


def measure_text_angle(glyphs: Glyphs) -> float:
    """Return the clockwise angle of the rows in degrees. They may still be upside down."""
    directions = np.arctan2(glyphs.neighbor_offsets[:, 1], glyphs.neighbor_offsets[:, 0])
    # Doubling the angles makes opposite directions add up instead of cancelling out.
    rough_angle = round(np.degrees(np.angle(np.exp(2j * directions).sum())) / 2)
    angles = rough_angle + np.arange(-12, 12.1, 0.25)
    return float(max(angles, key=lambda angle: _measure_row_alignment(glyphs, angle)))


def _measure_row_alignment(glyphs: Glyphs, angle: float) -> float:
    radians = np.radians(angle)
    offsets = glyphs.centers @ np.array([-np.sin(radians), np.cos(radians)])
    bin_indexes = ((offsets - offsets.min()) * 16 / glyphs.median_size).astype(int)
    profile = np.convolve(np.bincount(bin_indexes), np.hanning(9))
    return float(np.square(profile).sum())
