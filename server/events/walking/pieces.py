"""OpenStreetMap footpaths, split at their junctions into the pieces that a curator can close."""

from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass, replace
from itertools import groupby, pairwise

from geodata.geometry import Bbox, Position
from geodata.selectors.footpaths import list_footpaths

# A walk between two points near the edge of an event may briefly leave its area.
AREA_MARGIN_M = 100

NodePair = frozenset[int]


@dataclass(frozen=True)
class PathPiece:
    name: str
    is_at_ground_level: bool
    node_ids: list[int]
    points: list[Position]
    is_closed: bool = False

    @property
    def id(self) -> str:
        """The first two nodes, which no other piece joins."""
        return f"{self.node_ids[0]}_{self.node_ids[1]}"

    def slice_nodes(self, first_index: int, last_index: int) -> "PathPiece":
        nodes = slice(first_index, last_index + 1)
        return replace(self, node_ids=self.node_ids[nodes], points=self.points[nodes])


def list_node_pairs(node_ids: list[int]) -> list[NodePair]:
    return [frozenset(pair) for pair in pairwise(node_ids)]


def load_pieces(area: Bbox) -> list[PathPiece]:
    ways = list(load_clipped_ways(area.add_margin(AREA_MARGIN_M)))
    use_counts = Counter(node_id for way in ways for node_id in way.node_ids)
    pieces = []
    for way in ways:
        junctions = {index for index, node_id in enumerate(way.node_ids) if use_counts[node_id] > 1}
        boundaries = sorted({0, *junctions, len(way.node_ids) - 1})
        pieces += [way.slice_nodes(first, last) for first, last in pairwise(boundaries)]
    return pieces


def load_clipped_ways(bbox: Bbox) -> Iterator[PathPiece]:
    """Yields the parts of ways in `bbox`. An edge shared by two ways or extracts appears once."""
    seen_pairs: set[NodePair] = set()
    for footpath in list_footpaths(bbox):
        points = list(map(Position, footpath.lats, footpath.lons))
        way = PathPiece(footpath.name, footpath.is_at_ground_level, footpath.node_ids, points)
        pairs = list_node_pairs(way.node_ids)
        kept_indexes = set()
        for index, pair in enumerate(pairs):
            if pair not in seen_pairs and bbox.overlaps_span(points[index], points[index + 1]):
                kept_indexes.add(index)
                seen_pairs.add(pair)
        for is_kept, run in groupby(range(len(pairs)), key=kept_indexes.__contains__):
            if is_kept:
                edge_indexes = list(run)
                yield way.slice_nodes(edge_indexes[0], edge_indexes[-1] + 1)
