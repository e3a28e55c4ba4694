"""Normalizes stories and search terms alike.

This runs in Python because PostgreSQL's lower() depends on the locale of the database.
"""

import re
import unicodedata

# Marks that people omit when typing: Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel
# points, and variation selectors. The marks of other scripts distinguish words and are kept.
OPTIONAL_MARKS = re.compile(r"[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\ufe00-\ufe0f]")
# Characters that have no Unicode decomposition.
ASCII_EQUIVALENTS = str.maketrans(
    {
        "\N{LEFT SINGLE QUOTATION MARK}": "'",
        "\N{RIGHT SINGLE QUOTATION MARK}": "'",
        "\N{LEFT DOUBLE QUOTATION MARK}": '"',
        "\N{RIGHT DOUBLE QUOTATION MARK}": '"',
        "\N{LATIN SMALL LETTER DOTLESS I}": "i",
        "æ": "ae",
        "œ": "oe",
        "ø": "o",
        "ł": "l",
        "đ": "d",
    }
)
SENTENCE_PUNCTUATION = "\"'.,;:!?()"


def normalize_text(text: str) -> str:
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    unmarked_text = OPTIONAL_MARKS.sub("", decomposed_text)
    return unicodedata.normalize("NFC", unmarked_text).translate(ASCII_EQUIVALENTS)


def split_search_terms(search_text: str) -> list[str]:
    words = normalize_text(search_text).split()
    return sorted({word.strip(SENTENCE_PUNCTUATION) or word for word in words})
