"""Reads a PDF's text layer in the order in which it is printed, not in which it is stored."""

import pypdfium2

from rappo.extraction.parsing.text import TextLine, Transcript
from rappo.extraction.reading.words import Word, join_words

MAX_CHARACTER_COUNT = 20_000


def read_text_layer(page: pypdfium2.PdfPage) -> Transcript:
    rows: list[list[Word]] = []
    for word in sorted(_read_words(page.get_textpage()), key=lambda word: -word.middle):
        if rows and rows[-1][0].middle - word.middle < 0.4 * word.height:
            rows[-1].append(word)
        else:
            rows.append([word])
    return [TextLine(join_words(sorted(row, key=lambda word: word.left))) for row in rows]


def _read_words(text_page: pypdfium2.PdfTextPage) -> list[Word]:
    words: list[Word] = []
    is_word_open = False
    for index in range(min(text_page.count_chars(), MAX_CHARACTER_COUNT)):
        character = chr(pypdfium2.raw.FPDFText_GetUnicode(text_page, index))
        if character.isspace() or not character.isprintable():
            is_word_open = False
            continue
        left, bottom, right, top = text_page.get_charbox(index, loose=True)
        height = top - bottom
        if is_word_open and abs(left - words[-1].right) < height:
            words[-1].text += character
            words[-1].right = right
        else:
            words.append(Word(character, left, right, (top + bottom) / 2, height))
        is_word_open = True
    return words
