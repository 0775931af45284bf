from collections.abc import Iterable
from typing import NamedTuple

from django.db import connection

# The first word at or after each candidate tells whether it is a word, a prefix or neither.
NEXT_WORD_SQL = """
    SELECT candidate, next_word.text, next_word.entry_count
    FROM unnest(string_to_array(%s, ' ')) AS candidate
    CROSS JOIN LATERAL (
        SELECT text, entry_count FROM geodata_gazetteerword
        WHERE text >= candidate ORDER BY text LIMIT 1
    ) AS next_word
    WHERE starts_with(next_word.text, candidate)
"""
MAX_RARE_WORD_ENTRY_COUNT = 5_000


class Term(NamedTuple):
    word: str
    is_prefix: bool


class Vocabulary:
    """What the gazetteer holds of the words that one search has loaded so far."""

    def __init__(self) -> None:
        self.known_terms: set[Term] = set()
        self.rare_terms: set[Term] = set()

    def load_words(self, words: Iterable[str]) -> None:
        with connection.cursor() as cursor:
            cursor.execute(NEXT_WORD_SQL, [" ".join(set(words))])
            rows = cursor.fetchall()
        for word, next_word, entry_count in rows:
            self.known_terms.add(Term(word, is_prefix=True))
            if word == next_word:
                self.known_terms.add(Term(word, is_prefix=False))
                if entry_count <= MAX_RARE_WORD_ENTRY_COUNT:
                    self.rare_terms.add(Term(word, is_prefix=False))

    def has_prefix(self, word: str) -> bool:
        return Term(word, is_prefix=True) in self.known_terms
