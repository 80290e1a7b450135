"""Runs Tesseract on a prepared image, one pass at a time."""

import os
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from statistics import mean

import cv2
import pytesseract
from cv2.typing import MatLike
from PIL import Image

from rappo.extraction.parsing.text import TextLine, Transcript
from rappo.extraction.reading.preparation import prepare_image, scale_image
from rappo.extraction.reading.words import Word, join_words

PASS_TIMEOUT_SECONDS = 20
MIN_UPRIGHT_LEGIBILITY = 0.55

# Tesseract's OpenMP threads slow it down when several processes share the cores.
os.environ["OMP_THREAD_LIMIT"] = "1"


@dataclass(frozen=True)
class OcrPass:
    language: str
    segmentation_mode: int
    scale: float


# The passes differ in model, layout analysis and size, so that they rarely make the same mistake.
OCR_PASSES = [OcrPass("eng", 6, 1), OcrPass("deu", 4, 0.8), OcrPass("fra", 6, 0.62)]


def read_transcripts(gray: MatLike) -> Iterator[Transcript]:
    """Yield one transcript per pass. A pass runs only when the caller asks for its result."""
    image = prepare_image(gray)
    if image is None:
        return
    first_pass, *other_passes = OCR_PASSES
    rows = _recognize_rows(image, first_pass)
    if _measure_legibility(rows) < MIN_UPRIGHT_LEGIBILITY:
        rotated_image = cv2.rotate(image, cv2.ROTATE_180)
        rotated_rows = _recognize_rows(rotated_image, first_pass)
        if _measure_legibility(rotated_rows) > _measure_legibility(rows):
            image, rows = rotated_image, rotated_rows
    yield [_build_line(row) for row in rows]
    for ocr_pass in other_passes:
        yield [_build_line(row) for row in _recognize_rows(image, ocr_pass)]


def _recognize_rows(image: MatLike, ocr_pass: OcrPass) -> list[list[Word]]:
    bitmap = Image.fromarray(scale_image(image, ocr_pass.scale))
    # pytesseract writes a temporary file in this format. Its default, PNG, is slow to compress.
    bitmap.format = "PPM"
    table = pytesseract.image_to_data(
        bitmap,
        lang=ocr_pass.language,
        config=f"--psm {ocr_pass.segmentation_mode} --dpi 300 -c tessedit_do_invert=0",
        output_type=pytesseract.Output.DICT,
        timeout=PASS_TIMEOUT_SECONDS,
    )
    rows = defaultdict(list)
    for values in zip(*table.values(), strict=True):
        cell = dict(zip(table, values, strict=True))
        if text := cell["text"].strip():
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
    return list(rows.values())


def _measure_legibility(rows: list[list[Word]]) -> float:
    """Return the mean confidence per character."""
    return mean([word.confidence for row in rows for word in row for _ in word.text] or [0])


def _build_line(row: list[Word]) -> TextLine:
    return TextLine(join_words(row), tuple(word.confidence for word in row))
