"""Text normalization, shared by the importer and search so that both produce the same words."""

import re
import string
import unicodedata
from collections.abc import Iterable

from anyascii import anyascii

WORD_PATTERN = re.compile(r"[a-z0-9]+")
APOSTROPHE_PATTERN = re.compile("['`\u00b4\u2018\u2019\u02bc]")
EDIT_ALPHABET = string.ascii_lowercase + string.digits + " "
ABBREVIATIONS = {
    "avenue": "ave",
    "boulevard": "blvd",
    "court": "ct",
    "drive": "dr",
    "lane": "ln",
    "road": "rd",
    "saint": "st",
    "square": "sq",
    "street": "st",
}


def split_words(text: str) -> list[str]:
    """Returns the lowercase ASCII words of `text`: "King's Café" gives kings, cafe."""
    composed_text = unicodedata.normalize("NFKC", APOSTROPHE_PATTERN.sub("", text))
    return WORD_PATTERN.findall(anyascii(composed_text).lower().replace("&", " and "))


def get_index_words(texts: Iterable[str]) -> set[str]:
    """Returns every word that finds `texts`: "l'Église" gives leglise, l and eglise."""
    text = " ".join(texts)
    words = {*split_words(text), *split_words(APOSTROPHE_PATTERN.sub(" ", text))}
    abbreviations = {short for full, short in ABBREVIATIONS.items() if full in words}
    expansions = {full for full, short in ABBREVIATIONS.items() if short in words}
    return words | abbreviations | expansions


def remove_separators(text: str) -> str:
    return "".join(split_words(text))


def build_name_key(words: Iterable[str]) -> str:
    """Returns a key that is equal for the same `words` in any order."""
    return " ".join(sorted(words))


def list_single_edits(text: str) -> set[str]:
    """Returns the strings one deletion, transposition, substitution or insertion from `text`."""
    edits = set()
    for index in range(len(text) + 1):
        prefix, suffix = text[:index], text[index:]
        edits.add(prefix + suffix[1:])
        edits.add(prefix + suffix[1:2] + suffix[:1] + suffix[2:])
        for character in EDIT_ALPHABET:
            edits.add(prefix + character + suffix[1:])
            edits.add(prefix + character + suffix)
    return edits - {text}
