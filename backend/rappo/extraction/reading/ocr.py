"""Runs Tesseract on a prepared image, one pass at a time."""

import os
from collections import defaultdict
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from statistics import fmean

import cv2
import numpy as np
import pytesseract
from cv2.typing import MatLike
from PIL import Image

from rappo.extraction.parsing.text import Transcript
from rappo.extraction.reading.preparation import prepare_image, scale_image, sharpen_image
from rappo.extraction.reading.words import Word, build_line

CELL_GAP = 1.5
PASS_TIMEOUT_SECONDS = 20
MIN_UPRIGHT_LEGIBILITY = 0.55

# Tesseract's OpenMP threads slow it down when several processes share the cores.
os.environ["OMP_THREAD_LIMIT"] = "1"


@dataclass(frozen=True)
class OcrPass:
    language: str
    options: str
    filter_image: Callable[[MatLike], MatLike]


def _smooth_dots(image: MatLike) -> MatLike:
    """Join the dots of faded or dot-matrix print."""
    return scale_image(cv2.GaussianBlur(image, (0, 0), 1.3), 0.75)


def _darken_strokes(image: MatLike) -> MatLike:
    """Turn the grey strokes of faded thermal print black, with a gamma of 3."""
    gamma_table = (255 * np.linspace(0, 1, 256) ** 3).astype(np.uint8)
    return cv2.LUT(cv2.GaussianBlur(image, (0, 0), 1.2), gamma_table)


def _widen_glyphs(image: MatLike) -> MatLike:
    """Bring a narrow receipt font closer to the fonts on which Tesseract was trained."""
    return cv2.resize(sharpen_image(image), None, fx=1.25, fy=0.9)


# The passes differ in model and filter, so that they rarely make the same mistake.
OCR_PASSES = [
    OcrPass("eng", "--psm 6", lambda image: image),
    OcrPass("fra", "--psm 6", _smooth_dots),
    OcrPass("deu", "--psm 6", sharpen_image),
    # By default, Tesseract skips a row that is over twice as high as most, as a total can be.
    OcrPass("eng", "--psm 4 -c textord_initialx_ile=0.98", _widen_glyphs),
    OcrPass("eng", "--psm 6", _darken_strokes),
]


def read_transcripts(photo: MatLike) -> Iterator[Transcript]:
    """Yield one transcript per pass. A pass runs only when the caller asks for its result."""
    image = prepare_image(photo)
    if image is None:
        return
    first_pass, *other_passes = OCR_PASSES
    transcript = _run_pass(image, first_pass)
    if _measure_legibility(transcript) < MIN_UPRIGHT_LEGIBILITY:
        rotated_image = cv2.rotate(image, cv2.ROTATE_180)
        rotated_transcript = _run_pass(rotated_image, first_pass)
        if _measure_legibility(rotated_transcript) > _measure_legibility(transcript):
            image, transcript = rotated_image, rotated_transcript
    yield transcript
    for ocr_pass in other_passes:
        yield _run_pass(image, ocr_pass)


def _run_pass(image: MatLike, ocr_pass: OcrPass) -> Transcript:
    bitmap = Image.fromarray(ocr_pass.filter_image(image))
    # pytesseract writes a temporary file in this format. Its default, PNG, is slow to compress.
    bitmap.format = "PPM"
    table = pytesseract.image_to_data(
        bitmap,
        lang=ocr_pass.language,
        config=f"{ocr_pass.options} --dpi 300 -c tessedit_do_invert=0",
        output_type=pytesseract.Output.DICT,
        timeout=PASS_TIMEOUT_SECONDS,
    )
    rows = defaultdict(list)
    for values in zip(*table.values(), strict=True):
        cell = dict(zip(table, values, strict=True))
        if text := "".join(cell["text"].split()):
            rows[cell["block_num"], cell["par_num"], cell["line_num"]].append(
                Word(
                    text,
                    left=cell["left"],
                    right=cell["left"] + cell["width"],
                    middle=cell["top"] + cell["height"] / 2,
                    height=cell["height"],
                    confidence=cell["conf"] / 100,
                )
            )
    return [build_line(row, CELL_GAP) for row in rows.values()]


def _measure_legibility(transcript: Transcript) -> float:
    """Return the mean confidence per character."""
    confidences = [
        confidence
        for line in transcript
        for word, confidence in zip(line.text.split(), line.word_confidences, strict=True)
        for _ in word
    ]
    return fmean(confidences or [0])
