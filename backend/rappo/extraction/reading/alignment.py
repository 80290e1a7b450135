"""Finds the rotation and the perspective correction that make rows of text level."""

import numpy as np
from cv2.typing import MatLike

from rappo.extraction.reading.glyphs import Glyphs

ROUGH_ANGLE_OFFSETS = np.radians(np.linspace(-12, 12, 49))
FINE_ANGLE_OFFSETS = np.radians(np.linspace(-3, 3, 25))
# How much larger the text is at one side than in the middle.
CONVERGENCES = np.linspace(-0.12, 0.12, 25)


def find_alignment(glyphs: Glyphs) -> MatLike:
    """Return the homography under which the glyphs line up best. They may be upside down."""
    center_x, center_y = glyphs.centers.mean(axis=0)
    centering = np.array([[1, 0, -center_x], [0, 1, -center_y], [0, 0, 1]])
    points = centering @ np.vstack([glyphs.centers.T, np.ones(len(glyphs.centers))])

    def measure_alignment(matrix: MatLike) -> float:
        _, ys, weights = matrix @ points
        rows = ys / weights * 16 / glyphs.median_size
        profile = np.convolve(np.bincount((rows - rows.min()).astype(int)), [1, 2, 3, 4, 3, 2, 1])
        return float(profile @ profile)

    angle = max(
        _estimate_angle(glyphs) + ROUGH_ANGLE_OFFSETS,
        key=lambda angle: measure_alignment(_build_matrix(angle, 0)),
    )
    half_width = np.abs((_build_matrix(angle, 0) @ points)[0]).max() + glyphs.median_size
    matrices = (
        _build_matrix(angle + offset, convergence / half_width)
        for convergence in sorted(CONVERGENCES, key=abs)
        for offset in FINE_ANGLE_OFFSETS
    )
    alignment: MatLike = max(matrices, key=measure_alignment) @ centering
    return alignment


def _estimate_angle(glyphs: Glyphs) -> float:
    """A glyph's nearest neighbor is usually in the same row."""
    directions = np.arctan2(glyphs.neighbor_offsets[:, 1], glyphs.neighbor_offsets[:, 0])
    # Doubling the angles makes opposite directions add up instead of cancelling out.
    return float(np.angle(np.exp(2j * directions).sum()) / 2)


def _build_matrix(angle: float, perspective: float) -> MatLike:
    cos, sin = np.cos(angle), np.sin(angle)
    return np.array([[cos, sin, 0], [-sin, cos, 0], [perspective * cos, perspective * sin, 1]])
