"""Interpretations of a search text, from the most literal to the most tolerant."""

from collections.abc import Iterator
from typing import NamedTuple

from django.db import connection

from geodata.text import list_single_edits

MAX_HOUSE_NUMBER_LENGTH = 4
MIN_NUMERIC_PREFIX_LENGTH = 3
CORRECTABLE_TEXT_LENGTHS = range(4, 81)

NEXT_WORD_SQL = """
    SELECT candidate, (SELECT min(text) FROM geodata_gazetteerword WHERE text >= candidate)
    FROM unnest(string_to_array(%s, ' ')) AS candidate
"""


class Term(NamedTuple):
    word: str
    is_prefix: bool


Spelling = tuple[Term, ...]


def list_spelling_tiers(words: list[str]) -> Iterator[list[Spelling]]:
    """Yield lists of spellings. A search uses the first list that matches an entry."""
    yield [build_spelling(words), build_spelling(["".join(words)])]
    yield [tuple(build_prefix_term(word) for word in words), *list_corrections(words)]

    # A house number that is not mapped still leads to its street.
    street_words = [word for word in words if not is_house_number(word)]
    if street_words and street_words != words:
        yield from list_spelling_tiers(street_words)


def build_spelling(words: list[str]) -> Spelling:
    """Match whole words, except the last, which the user may still be typing."""
    return (*(Term(word, is_prefix=False) for word in words[:-1]), build_prefix_term(words[-1]))


def build_prefix_term(word: str) -> Term:
    return Term(word, is_prefix=not word.isdigit() or len(word) >= MIN_NUMERIC_PREFIX_LENGTH)


def is_house_number(word: str) -> bool:
    """Return True for "12", "12b" and the "b" of "12 b"."""
    return len(word) == 1 or (word[0].isdigit() and len(word) <= MAX_HOUSE_NUMBER_LENGTH)


def list_corrections(words: list[str]) -> list[Spelling]:
    """Return the spellings one typo from `words` that consist of gazetteer words.

    A house number is never corrected, because the result would be a different house.
    """
    text = " ".join(words)
    if len(text) not in CORRECTABLE_TEXT_LENGTHS:
        return []
    house_numbers = {word for word in words if is_house_number(word)}
    edits = (edit.split() for edit in list_single_edits(text))
    spellings = {build_spelling(edit) for edit in edits if house_numbers.issubset(edit)}
    known_terms = filter_known_terms({term for spelling in spellings for term in spelling})
    return sorted(spelling for spelling in spellings if known_terms.issuperset(spelling))


def filter_known_terms(terms: set[Term]) -> set[Term]:
    with connection.cursor() as cursor:
        cursor.execute(NEXT_WORD_SQL, [" ".join({term.word for term in terms})])
        next_words = {word: next_word or "" for word, next_word in cursor.fetchall()}
    return {term for term in terms if matches_word(term, next_words[term.word])}


def matches_word(term: Term, word: str) -> bool:
    return word.startswith(term.word) if term.is_prefix else word == term.word
