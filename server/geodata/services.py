from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass
from pathlib import Path
from typing import TypeVar

from django.db import connection, transaction

from geodata.categories import DISTRICTS, TOWNS
from geodata.models import Extract, Footpath, GazetteerEntry, StreetSegment
from geodata.osm.candidates import Candidate, list_candidates
from geodata.osm.copy_writer import CopyWriter
from geodata.osm.merging import CandidateMerger
from geodata.osm.reader import OsmImportError, read_features, read_place_nodes
from geodata.osm.rows import build_context, build_entry_row, build_footpath_rows, build_segment_rows
from geodata.osm.settlements import SettlementIndex

PROGRESS_INTERVAL = 50_000

INSERT_VOCABULARY_SQL = """
    INSERT INTO geodata_gazetteerword (extract_id, text, entry_count)
    SELECT extract_id, word, count(*)
    FROM geodata_gazetteerentry, unnest(tsvector_to_array(all_words)) AS word
    WHERE extract_id = %s
    GROUP BY extract_id, word
"""
ANALYZE_SQL = """
    ANALYZE geodata_gazetteerentry, geodata_gazetteerword, geodata_streetsegment, geodata_footpath
"""

Item = TypeVar("Item")
ProgressCallback = Callable[[str], None]


@dataclass(frozen=True)
class ImportSummary:
    entry_count: int
    footpath_count: int


@transaction.atomic
def import_extract(*, path: Path, name: str, report_progress: ProgressCallback) -> ImportSummary:
    """Replaces the extract `name` with the file at `path`. Readers see old rows until commit."""
    if not path.is_file():
        raise OsmImportError("no such file")
    if remove_extract(name=name):
        report_progress(f'Replacing the extract "{name}"')
    extract = Extract.objects.create(name=name)

    footpaths = CopyWriter(Footpath._meta.db_table, extract_id=extract.pk)
    segments = CopyWriter(StreetSegment._meta.db_table, extract_id=extract.pk)
    merger = CandidateMerger()
    for feature in track_progress(read_features(path), "features read", report_progress):
        for row in build_footpath_rows(feature):
            footpaths.write_row(row)
        for row in build_segment_rows(feature):
            segments.write_row(row)
        for candidate in list_candidates(feature):
            merger.add_candidate(candidate)
    footpaths.flush()
    segments.flush()

    entry_count = write_gazetteer(
        extract=extract,
        candidates=track_progress(merger.merge_candidates(), "entries indexed", report_progress),
        towns=SettlementIndex(read_place_nodes(path), TOWNS),
        districts=SettlementIndex(read_place_nodes(path), DISTRICTS),
    )
    if entry_count == 0 and footpaths.row_count == 0:
        raise OsmImportError("the file holds no streets, places, addresses or paths")
    with connection.cursor() as cursor:
        # Every search would scan the index's pending list until autovacuum merged it.
        cursor.execute("SELECT gin_clean_pending_list('gazetteer_entry_words')")
        cursor.execute(ANALYZE_SQL)
    return ImportSummary(entry_count=entry_count, footpath_count=footpaths.row_count)


def remove_extract(*, name: str) -> bool:
    """Deletes the extract `name` with its rows, and returns whether it existed."""
    deleted_count, _ = Extract.objects.filter(name=name).delete()
    return deleted_count > 0


def write_gazetteer(
    *,
    extract: Extract,
    candidates: Iterable[Candidate],
    towns: SettlementIndex,
    districts: SettlementIndex,
) -> int:
    """Writes one entry per candidate and the vocabulary, and returns the entry count."""
    entries = CopyWriter(GazetteerEntry._meta.db_table, extract_id=extract.pk)
    for candidate in candidates:
        if not is_variant_of_mapped_town(candidate, towns):
            context = build_context(candidate, towns, districts)
            entries.write_row(build_entry_row(candidate, context))
    entries.flush()
    with connection.cursor() as cursor:
        cursor.execute(INSERT_VOCABULARY_SQL, [extract.pk])
    return entries.row_count


def is_variant_of_mapped_town(candidate: Candidate, towns: SettlementIndex) -> bool:
    """Addresses spell their town in many ways, so they add a town only where none is mapped."""
    is_inferred_town = candidate.is_inferred and candidate.category in TOWNS
    return is_inferred_town and bool(towns.find_name(candidate.position))


def track_progress(
    items: Iterable[Item], label: str, report_progress: ProgressCallback
) -> Iterator[Item]:
    item_count = 0
    for item_count, item in enumerate(items, start=1):
        yield item
        if item_count % PROGRESS_INTERVAL == 0:
            report_progress(f"{item_count:,} {label}...")
    report_progress(f"{item_count:,} {label}")
