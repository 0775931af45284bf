"""Interpretations of a search text, from the most literal to the most tolerant."""

from collections.abc import Iterable, Iterator

from geodata.selectors.vocabulary import Term, Vocabulary
from geodata.text import list_single_edits

MAX_HOUSE_NUMBER_LENGTH = 4
MIN_NUMERIC_PREFIX_LENGTH = 3
CORRECTABLE_TEXT_LENGTHS = range(4, 81)

Spelling = tuple[Term, ...]


def list_spelling_tiers(words: list[str], vocabulary: Vocabulary) -> Iterator[set[Spelling]]:
    """Yields sets of spellings. A search uses the first set that matches an entry."""
    joined_word = "".join(words)
    vocabulary.load_words([*words, joined_word])
    yield filter_known_spellings([build_spelling(words), build_spelling([joined_word])], vocabulary)

    prefixes = tuple(build_prefix_term(word) for word in words)
    yield filter_known_spellings([prefixes], vocabulary) | find_corrections(words, vocabulary)

    # A house number that is not mapped still leads to its street.
    street_words = [word for word in words if not is_house_number(word)]
    if street_words and street_words != words:
        yield from list_spelling_tiers(street_words, vocabulary)


def build_spelling(words: list[str]) -> Spelling:
    """Matches whole words, except the last, which the user may still be typing."""
    return (*(Term(word, is_prefix=False) for word in words[:-1]), build_prefix_term(words[-1]))


def build_prefix_term(word: str) -> Term:
    return Term(word, is_prefix=not word.isdigit() or len(word) >= MIN_NUMERIC_PREFIX_LENGTH)


def is_house_number(word: str) -> bool:
    """Returns True for "12", "12b" and the "b" of "12 b"."""
    return len(word) == 1 or (word[0].isdigit() and len(word) <= MAX_HOUSE_NUMBER_LENGTH)


def filter_known_spellings(spellings: Iterable[Spelling], vocabulary: Vocabulary) -> set[Spelling]:
    return {spelling for spelling in spellings if vocabulary.known_terms.issuperset(spelling)}


def find_corrections(words: list[str], vocabulary: Vocabulary) -> set[Spelling]:
    """Returns the spellings one typo from `words` that consist of gazetteer words.

    A house number is never corrected, because the result would be a different house.
    """
    text = " ".join(words)
    if len(text) not in CORRECTABLE_TEXT_LENGTHS:
        return set()
    house_numbers = {word for word in words if is_house_number(word)}
    unknown_words = {word for word in words if not vocabulary.has_prefix(word)}
    edits = [
        edit
        for edit in map(str.split, list_single_edits(text))
        if house_numbers.issubset(edit) and unknown_words.isdisjoint(edit)
    ]
    vocabulary.load_words(word for edit in edits for word in edit)
    plausible_edits = (edit for edit in edits if all(map(vocabulary.has_prefix, edit)))
    return filter_known_spellings(map(build_spelling, plausible_edits), vocabulary)
