"""Reads a PDF's text layer in the order in which it is printed, not in which it is stored."""

import pypdfium2

from rappo.extraction.parsing.text import Transcript
from rappo.extraction.reading.words import Word, build_line

MAX_CHARACTER_COUNT = 10_000
CELL_GAP = 1.1


def read_text_layer(page: pypdfium2.PdfPage) -> Transcript:
    rows: list[list[Word]] = []
    for word in sorted(_read_words(page), key=lambda word: -word.middle):
        if rows and rows[-1][0].middle - word.middle < 0.4 * word.height:
            rows[-1].append(word)
        else:
            rows.append([word])
    return [build_line(sorted(row, key=lambda word: word.left), CELL_GAP) for row in rows]


def _read_words(page: pypdfium2.PdfPage) -> list[Word]:
    text_page = page.get_textpage()
    rotation = pypdfium2.PdfMatrix().rotate(page.get_rotation())
    words: list[Word] = []
    is_word_open = False
    for index in range(min(text_page.count_chars(), MAX_CHARACTER_COUNT)):
        character = chr(pypdfium2.raw.FPDFText_GetUnicode(text_page, index))
        if character.isspace() or not character.isprintable():
            is_word_open = False
            continue
        left, bottom, right, top = rotation.on_rect(*text_page.get_charbox(index, loose=True))
        height = top - bottom
        if is_word_open and abs(left - words[-1].right) < height:
            words[-1].text += character
            words[-1].right = right
        else:
            words.append(Word(character, left, right, (top + bottom) / 2, height))
        is_word_open = True
    return words
