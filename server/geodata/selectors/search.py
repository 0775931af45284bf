from collections.abc import Iterable

from django.db.models import Case, Expression, F, QuerySet, Value, When

from geodata.categories import SETTLEMENTS
from geodata.expressions import Distance, Matches, MatchesWithoutIndex, Point
from geodata.geometry import Position, get_distance_m, get_mercator_scale, project_position
from geodata.models import ENTRY_POINT, GazetteerEntry, SearchResultKind
from geodata.selectors.spellings import Spelling, list_spelling_tiers
from geodata.selectors.vocabulary import Term, Vocabulary
from geodata.text import build_name_key, split_words

MAX_RESULT_COUNT = 12
# The app sends the center of a 10 km region, so smaller differences in distance mean little.
DISTANCE_OFFSET_M = 5_000
EXACT_NAME_WEIGHT = 20.0
DUPLICATE_PLACE_DISTANCE_M = 50
DUPLICATE_DISTANCE_M = 3_000


def search_gazetteer(*, text: str, origin: Position | None) -> list[GazetteerEntry]:
    words = split_words(text)
    if not words:
        return []
    vocabulary = Vocabulary()
    for spellings in filter(None, list_spelling_tiers(words, vocabulary)):
        entries = (
            filter_entries(spellings, vocabulary)
            .defer("name_keys", "name_words", "all_words")
            .order_by(build_weighted_distance(spellings, origin), "pk")
        )
        if results := remove_duplicates(list(entries[: 2 * MAX_RESULT_COUNT])):
            return results[:MAX_RESULT_COUNT]
    return []


def filter_entries(spellings: set[Spelling], vocabulary: Vocabulary) -> QuerySet[GazetteerEntry]:
    """Returns the entries that hold every term of a spelling, and one of the terms in a name."""
    terms = {term for spelling in spellings for term in spelling}
    all_terms_query = " | ".join(f"({format_terms(spelling, ' & ')})" for spelling in spellings)
    any_term_query = format_terms(terms, " | ")
    if all(len(spelling) == 1 for spelling in spellings):
        # all_words includes name_words, and its index would read every house on each `road`.
        return GazetteerEntry.objects.filter(Matches("name_words", any_term_query))
    if any(vocabulary.rare_terms.isdisjoint(spelling) for spelling in spellings):
        return GazetteerEntry.objects.filter(
            Matches("all_words", all_terms_query), Matches("name_words", any_term_query)
        )
    # The index reads every entry of a prefix such as `road:*`. Testing the few entries of a
    # rare word is faster.
    return GazetteerEntry.objects.filter(
        Matches("all_words", format_terms(terms & vocabulary.rare_terms, " | ")),
        MatchesWithoutIndex("all_words", all_terms_query),
        MatchesWithoutIndex("name_words", any_term_query),
    )


def format_terms(terms: Iterable[Term], operator: str) -> str:
    return operator.join(f"{term.word}:*" if term.is_prefix else term.word for term in terms)


def build_weighted_distance(spellings: set[Spelling], origin: Position | None) -> Expression:
    """Ranks by distance over prominence. An exact name squares it, so a far city beats a pub."""
    name_keys = [build_name_key(term.word for term in spelling) for spelling in spellings]
    exact_weight = F("prominence") * F("prominence") * EXACT_NAME_WEIGHT
    weight = Case(When(name_keys__overlap=name_keys, then=exact_weight), default=F("prominence"))
    if origin is None:
        return Value(1.0) / weight
    distance = Distance(ENTRY_POINT, Point(*project_position(origin)))
    return (distance + DISTANCE_OFFSET_M * get_mercator_scale(origin.lat)) / weight


def remove_duplicates(entries: list[GazetteerEntry]) -> list[GazetteerEntry]:
    """Drops the entries that repeat an earlier one from an overlapping extract."""
    unique_entries: list[GazetteerEntry] = []
    for entry in entries:
        if not any(is_duplicate(entry, other) for other in unique_entries):
            unique_entries.append(entry)
    return unique_entries


def is_duplicate(entry: GazetteerEntry, other: GazetteerEntry) -> bool:
    if entry.extract_id == other.extract_id or (entry.kind, entry.name) != (other.kind, other.name):
        return False
    is_small_place = entry.kind == SearchResultKind.PLACE and entry.category not in SETTLEMENTS
    max_distance_m = DUPLICATE_PLACE_DISTANCE_M if is_small_place else DUPLICATE_DISTANCE_M
    return get_distance_m(entry.position, other.position) <= max_distance_m
