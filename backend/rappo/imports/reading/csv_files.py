import csv
import math
from collections.abc import Iterator
from io import StringIO

import charset_normalizer

from rappo.core.errors import UnprocessableError
from rappo.imports.reading.cells import Cell, HeaderScorer, Row, clean_text
from rappo.imports.reading.errors import UnreadableFileError

ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = ";,\t|"


def read_csv_rows(data: bytes, score_header: HeaderScorer) -> Iterator[Row]:
    """Split `data` at the delimiter that yields the best header."""
    text = decode_text(data)
    delimiter = max(
        DELIMITERS, key=lambda candidate: score_header(_split_rows(text, candidate, strict=False))
    )
    return _split_rows(text, delimiter, strict=True)


def decode_text(data: bytes) -> str:
    # With a one-byte sample, validity decides. The statistics on a larger one would reject short
    # texts as noise, and rank cp1252 above UTF-8 that holds a symbol such as U+2212.
    match = charset_normalizer.from_bytes(
        data, steps=1, chunk_size=1, threshold=math.inf, cp_isolation=ENCODINGS
    ).best()
    if match is None or "\0" in str(match):
        raise UnreadableFileError
    return str(match)


def _split_rows(text: str, delimiter: str, *, strict: bool) -> Iterator[Row]:
    lines = StringIO(text, newline=None)
    row_number = 1
    try:
        for values in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=strict):
            cells: list[Cell] = [value and clean_text(value) for value in values]
            if any(cells):
                yield Row(row_number, cells)
            row_number += 1
    except csv.Error as error:
        message = f"row {row_number} is not valid CSV: {error}"
        raise UnprocessableError("import_csv_malformed", message, row=row_number) from error
