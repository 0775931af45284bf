"""Builds the table rows that the importer copies into PostgreSQL."""

from collections.abc import Iterator
from itertools import pairwise

from geodata.categories import SETTLEMENTS, TOWNS
from geodata.geometry import project_position
from geodata.models import SearchResultKind
from geodata.osm.candidates import Candidate
from geodata.osm.reader import Feature
from geodata.osm.settlements import SettlementIndex
from geodata.osm.tags import is_at_ground_level, is_street, is_tunnel, is_walkable
from geodata.text import build_name_key, get_index_words, remove_separators, split_words

Row = dict[str, object]

LANDMARK_CATEGORIES = {"aerodrome", "station", "hospital", "university", "park", "square"}
HIGH_PROMINENCE = 2


def build_footpath_rows(feature: Feature) -> Iterator[Row]:
    if not is_walkable(feature.tags):
        return
    for line in feature.lines:
        if len(line) > 1:
            lats = [node.position.lat for node in line]
            lons = [node.position.lon for node in line]
            yield {
                "way_id": feature.osm_id,
                "name": feature.tags.get("name", ""),
                "is_at_ground_level": is_at_ground_level(feature.tags),
                "node_ids": [node.id for node in line],
                "lats": lats,
                "lons": lons,
                "min_lon": min(lons),
                "min_lat": min(lats),
                "max_lon": max(lons),
                "max_lat": max(lats),
            }


def build_segment_rows(feature: Feature) -> Iterator[Row]:
    # A street in a tunnel is never the nearest street of the ground above it.
    if not is_street(feature.tags) or is_tunnel(feature.tags):
        return
    for line in feature.lines:
        for start, end in pairwise(project_position(node.position) for node in line):
            yield {
                "name": feature.tags["name"],
                "start_x": start[0],
                "start_y": start[1],
                "end_x": end[0],
                "end_y": end[1],
            }


def build_context(candidate: Candidate, towns: SettlementIndex, districts: SettlementIndex) -> str:
    """Returns the line below a result's name, such as "Mikonkatu 8, 00100 Helsinki"."""
    if candidate.category in TOWNS:
        return ""
    town = candidate.town or towns.find_name(candidate.position)
    postal_town = f"{candidate.postcode} {town}"
    match candidate.kind:
        case SearchResultKind.PLACE if candidate.street:
            parts = [f"{candidate.street} {candidate.house_number}", postal_town]
        case SearchResultKind.PLACE | SearchResultKind.ADDRESS:
            parts = [postal_town]
        case SearchResultKind.STREET:
            parts = [districts.find_name(candidate.position), town]
        case _:
            parts = [town]
    return ", ".join(part.strip() for part in parts if part.strip())


def build_entry_row(candidate: Candidate, context: str) -> Row:
    names = [candidate.name, *filter(None, candidate.aliases.split(";"))]
    compact_postcode = remove_separators(candidate.postcode)
    if candidate.kind == SearchResultKind.POSTCODE:
        names.append(compact_postcode)
    if candidate.kind == SearchResultKind.ADDRESS:
        # Only the number names an address, so that a street's name does not list all its houses.
        compact_number = remove_separators(candidate.house_number)
        is_range = sum(word.isdigit() for word in split_words(candidate.house_number)) > 1
        name_words = get_index_words([candidate.house_number, "" if is_range else compact_number])
    else:
        name_words = get_index_words(names)
    context_words = get_index_words(
        [candidate.street, context, candidate.postcode, compact_postcode, candidate.category]
    )
    return {
        "x": candidate.x,
        "y": candidate.y,
        "prominence": get_prominence(candidate),
        "kind": candidate.kind,
        "name": candidate.name,
        "category": candidate.category,
        "context": context,
        "postcode": candidate.postcode,
        "name_keys": sorted({build_name_key(split_words(name)) for name in names}),
        "name_words": " ".join(name_words),
        "all_words": " ".join(name_words | context_words),
    }


def get_prominence(candidate: Candidate) -> float:
    if candidate.category in SETTLEMENTS:
        return SETTLEMENTS[candidate.category].prominence
    is_street_or_postcode = candidate.kind in {SearchResultKind.STREET, SearchResultKind.POSTCODE}
    is_prominent = is_street_or_postcode or candidate.category in LANDMARK_CATEGORIES
    return HIGH_PROMINENCE if is_prominent and not candidate.is_inferred else 1
