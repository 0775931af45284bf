"""Merges the candidates that share a kind and a name and lie close together.

PostgreSQL sorts them in a temporary table, so Python holds only one name's candidates at a time.
"""

import math
from collections import defaultdict
from collections.abc import Iterable, Iterator
from itertools import groupby, product
from statistics import fmean, mode

from django.db import connection

from geodata.categories import TOWNS
from geodata.osm.candidates import Candidate
from geodata.osm.copy_writer import BATCH_SIZE, CopyWriter
from geodata.text import remove_separators, split_words

# In Mercator units, which are meters at the equator and half a meter at 60 degrees.
MERGE_DISTANCES = {
    "place": 40,
    "address": 200,
    "stop": 300,
    "street": 600,
    "postcode": 10_000,
    "town": 15_000,
}
# One candidate per cell is enough to trace a street or a postcode, and bounds a group's size.
CELLS_PER_MERGE_DISTANCE = 20

CREATE_TABLE_SQL = """
    CREATE TEMPORARY TABLE gazetteer_candidate (
        merge_key text COLLATE "C", cell_x integer, cell_y integer,
        kind text, name text, x float8, y float8, is_inferred boolean, aliases text,
        category text, street text, house_number text, postcode text, town text
    )
"""
SELECT_SQL = """
    SELECT DISTINCT ON (merge_key, cell_x, cell_y, is_inferred)
        merge_key,
        kind, name, x, y, is_inferred, aliases, category, street, house_number, postcode, town
    FROM gazetteer_candidate
    ORDER BY merge_key, cell_x, cell_y, is_inferred, postcode = '', town = ''
"""


class CandidateMerger:
    def __init__(self) -> None:
        with connection.cursor() as cursor:
            cursor.execute(CREATE_TABLE_SQL)
        self._writer = CopyWriter("gazetteer_candidate")

    def add_candidate(self, candidate: Candidate) -> None:
        cell_size = MERGE_DISTANCES[get_merge_class(candidate)] / CELLS_PER_MERGE_DISTANCE
        cell_x, cell_y = get_cell(candidate, cell_size)
        sort_columns = {"merge_key": get_merge_key(candidate), "cell_x": cell_x, "cell_y": cell_y}
        self._writer.write_row(sort_columns | candidate._asdict())

    def merge_candidates(self) -> Iterator[Candidate]:
        self._writer.flush()
        for _, rows in groupby(read_sorted_candidates(), key=lambda row: row[0]):
            for cluster in find_clusters([candidate for _, candidate in rows]):
                yield merge_cluster(cluster)
        with connection.cursor() as cursor:
            cursor.execute("DROP TABLE gazetteer_candidate")


def read_sorted_candidates() -> Iterator[tuple[str, Candidate]]:
    with connection.chunked_cursor() as cursor:
        cursor.execute(SELECT_SQL)
        while rows := cursor.fetchmany(BATCH_SIZE):
            for merge_key, *values in rows:
                yield merge_key, Candidate(*values)


def get_merge_class(candidate: Candidate) -> str:
    if candidate.category in TOWNS:
        return "town"
    return "stop" if candidate.category in {"bus_stop", "tram_stop"} else candidate.kind


def get_merge_key(candidate: Candidate) -> str:
    merge_class = get_merge_class(candidate)
    # Separators matter in a house number: 1-3 is not 13.
    if merge_class == "address":
        return f"address {' '.join(split_words(candidate.name))}"
    return f"{merge_class} {remove_separators(candidate.name)}"


def get_cell(candidate: Candidate, cell_size: float) -> tuple[int, int]:
    return math.floor(candidate.x / cell_size), math.floor(candidate.y / cell_size)


def find_clusters(candidates: list[Candidate]) -> Iterator[list[Candidate]]:
    """Groups `candidates` by flood fill over grid cells as wide as their merge distance."""
    cell_size = MERGE_DISTANCES[get_merge_class(candidates[0])]
    unvisited_cells = defaultdict(list)
    for candidate in candidates:
        unvisited_cells[get_cell(candidate, cell_size)].append(candidate)

    while unvisited_cells:
        first_cell, cluster = unvisited_cells.popitem()
        stack = [first_cell]
        while stack and unvisited_cells:
            x, y = stack.pop()
            for neighbor in product((x - 1, x, x + 1), (y - 1, y, y + 1)):
                if neighbor in unvisited_cells:
                    cluster.extend(unvisited_cells.pop(neighbor))
                    stack.append(neighbor)
        yield cluster


def merge_cluster(cluster: list[Candidate]) -> Candidate:
    """Returns the most central candidate, completed with what the others know."""
    if len(cluster) == 1:
        return cluster[0]
    sources = [candidate for candidate in cluster if not candidate.is_inferred] or cluster
    center = (fmean(source.x for source in sources), fmean(source.y for source in sources))
    central = min(sources, key=lambda source: math.dist((source.x, source.y), center))
    addressed = next((source for source in sources if source.street), central)
    return central._replace(
        name=get_most_common(source.name for source in sources),
        aliases=";".join(sorted({source.aliases for source in sources})),
        street=addressed.street,
        house_number=addressed.house_number,
        postcode=get_most_common(candidate.postcode for candidate in cluster),
        town=get_most_common(candidate.town for candidate in cluster),
    )


def get_most_common(values: Iterable[str]) -> str:
    return mode([value for value in values if value] or [""])
