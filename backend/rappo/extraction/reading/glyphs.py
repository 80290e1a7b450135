"""Finds the printed characters in a photo."""

from dataclasses import dataclass

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

MIN_GLYPH_SIZE = 6
MAX_GLYPH_SIZE = 120
MIN_GLYPH_COUNT = 12
MAX_GLYPH_COUNT = 5000
# After `remove_shadows`, paper is nearly white and a textured table is darker.
MIN_PAPER_BRIGHTNESS = 235
MAX_INK_BRIGHTNESS = 215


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
    # Column 0 of the results is the mark itself.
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
    """Return the center and the size of each letter-shaped spot of ink."""
    flattened = remove_shadows(cv2.GaussianBlur(gray, (3, 3), 0), 25)
    is_paper = _find_paper(flattened)
    if not is_paper.any():
        return np.empty((0, 2)), np.empty(0)
    threshold, _ = cv2.threshold(flattened[is_paper], 0, 255, cv2.THRESH_OTSU)
    ink = (flattened <= min(threshold, MAX_INK_BRIGHTNESS)).astype(np.uint8)
    _, _, statistics, centers = cv2.connectedComponentsWithStats(ink)
    widths, heights, areas = statistics[:, 2:].T
    sizes = np.maximum(widths, heights)
    columns, rows = np.nan_to_num(centers).astype(int).T
    indexes = np.flatnonzero(
        (sizes >= MIN_GLYPH_SIZE)
        & (sizes <= MAX_GLYPH_SIZE)
        & (np.minimum(widths, heights) > sizes / 4)
        & (areas > 0.15 * widths * heights)
        & is_paper[rows, columns]
    )
    largest_indexes = indexes[np.argsort(sizes[indexes])[-MAX_GLYPH_COUNT:]]
    return centers[largest_indexes].astype(np.float32), sizes[largest_indexes]


def _find_paper(flattened: MatLike) -> NDArray[np.bool_]:
    is_bright = (flattened[::4, ::4] >= MIN_PAPER_BRIGHTNESS).astype(np.float32)
    is_smooth = (cv2.blur(is_bright, (15, 15)) > 0.5).astype(np.uint8)
    paper = cv2.morphologyEx(is_smooth, cv2.MORPH_CLOSE, np.ones((15, 15), np.uint8))
    return cv2.resize(paper, flattened.shape[::-1], interpolation=cv2.INTER_NEAREST) > 0
