"""Streams an OpenStreetMap file as plain Python values."""

import os
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from itertools import groupby
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import NamedTuple

import osmium
from osmium.filter import KeyFilter, TagFilter
from osmium.osm import Area, Node, NodeRef, Way
from shapely import Polygon

from geodata.geometry import Position
from geodata.osm.tags import Tags

MIN_RING_NODE_COUNT = 4


class OsmImportError(Exception):
    pass


class WayNode(NamedTuple):
    id: int
    position: Position


@dataclass
class Feature:
    """A node, way or multipolygon. A way has several `lines` when the extract cuts it."""

    osm_id: int
    tags: Tags
    outline: list[Position]
    lines: list[list[WayNode]] = field(default_factory=list)

    def get_label_position(self) -> Position:
        """Returns a position inside a closed outline, or the middle node of an open one."""
        if len(self.outline) >= MIN_RING_NODE_COUNT and self.outline[0] == self.outline[-1]:
            return Position(*Polygon(self.outline).point_on_surface().coords[0])
        return self.outline[len(self.outline) // 2]


def read_place_nodes(path: Path) -> Iterator[Feature]:
    processor = osmium.FileProcessor(path, osmium.osm.NODE).with_filter(KeyFilter("place"))
    return convert_objects(processor)


def read_features(path: Path) -> Iterator[Feature]:
    # By default libosmium decodes 20 blocks ahead, which only costs memory with a Python consumer.
    os.environ.setdefault("OSMIUM_MAX_OSMDATA_QUEUE_SIZE", "2")
    # Node locations are indexed in a file, so that memory does not grow with the extract.
    with TemporaryDirectory() as index_directory:
        yield from convert_objects(
            osmium.FileProcessor(path)
            .with_locations(f"sparse_file_array,{index_directory}/locations")
            .with_areas(TagFilter(("type", "multipolygon")), KeyFilter("name", "addr:housenumber"))
            .with_filter(KeyFilter("name", "highway", "addr:housenumber", "addr:postcode"))
        )


def convert_objects(processor: osmium.FileProcessor) -> Iterator[Feature]:
    try:
        for osm_object in processor:
            if feature := convert_object(osm_object):
                yield feature
    except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
        raise OsmImportError(f"not a readable OpenStreetMap file ({error})") from error


def convert_object(osm_object: object) -> Feature | None:
    if isinstance(osm_object, Node) and osm_object.location.valid():
        position = Position(osm_object.lat, osm_object.lon)
        return Feature(osm_object.id, dict(osm_object.tags), [position])
    if isinstance(osm_object, Way) and (lines := split_at_missing_nodes(osm_object.nodes)):
        return Feature(osm_object.id, dict(osm_object.tags), get_longest_outline(lines), lines)
    if isinstance(osm_object, Area) and not osm_object.from_way():
        rings = [line for ring in osm_object.outer_rings() for line in split_at_missing_nodes(ring)]
        if rings:
            return Feature(osm_object.orig_id(), dict(osm_object.tags), get_longest_outline(rings))
    return None


def split_at_missing_nodes(nodes: Iterable[NodeRef]) -> list[list[WayNode]]:
    return [
        [WayNode(node.ref, Position(node.lat, node.lon)) for node in run]
        for is_present, run in groupby(nodes, key=lambda node: node.location.valid())
        if is_present
    ]


def get_longest_outline(lines: list[list[WayNode]]) -> list[Position]:
    return [node.position for node in max(lines, key=len)]
