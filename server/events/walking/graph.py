import json
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import pairwise
from typing import NamedTuple

from shapely import clip_by_rect, get_coordinates, get_parts

from events.models import DrawnPath, Event, PathClosure
from events.walking.closures import list_existing_paths, project_line
from events.walking.junctions import Line, join_lines
from events.walking.pieces import AREA_MARGIN_M
from geodata.geometry import (
    Bbox,
    Position,
    get_distance_m,
    get_mercator_scale,
    project_position,
    unproject_point,
)

# How far a tap may miss the path that a drawn path should end on.
JOIN_TOLERANCE_M = 6


class Edge(NamedTuple):
    from_id: int
    to_id: int
    length_m: float


@dataclass(frozen=True)
class WalkGraph:
    """An undirected graph. The id of a node is its index in `nodes`."""

    nodes: list[Position]
    edges: list[Edge]

    def to_json(self) -> str:
        nodes = [(node_id, *position) for node_id, position in enumerate(self.nodes)]
        return json.dumps({"nodes": nodes, "edges": self.edges}, separators=(",", ":"))


def build_event_graph(event: Event) -> WalkGraph:
    return build_walk_graph(event.area, event.drawn_paths.all(), event.closures.all())


def build_walk_graph(
    area: Bbox, drawn_paths: Iterable[DrawnPath] = (), closures: Iterable[PathClosure] = ()
) -> WalkGraph:
    ground_lines: list[Line] = []
    bridges_and_tunnels: list[Line] = []
    for piece in list_existing_paths(area, closures):
        if not piece.is_closed:
            lines = ground_lines if piece.is_at_ground_level else bridges_and_tunnels
            lines.append([project_position(point) for point in piece.points])

    joined_lines = join_lines(
        drawn=[line for path in drawn_paths for line in clip_path(path, area)],
        existing=ground_lines,
        tolerance=JOIN_TOLERANCE_M * get_mercator_scale(area.center.lat),
    )
    return convert_lines(joined_lines + bridges_and_tunnels)


def clip_path(path: DrawnPath, area: Bbox) -> list[Line]:
    bbox = area.add_margin(AREA_MARGIN_M)
    clipped = clip_by_rect(
        project_line(path.points),
        *project_position(Position(bbox.min_lat, bbox.min_lon)),
        *project_position(Position(bbox.max_lat, bbox.max_lon)),
    )
    return [[(x, y) for x, y in get_coordinates(part).tolist()] for part in get_parts(clipped)]


def convert_lines(lines: list[Line]) -> WalkGraph:
    """Makes one node of the points at the same position, and one edge per pair of nodes."""
    node_ids: dict[Position, int] = {}
    edges: dict[frozenset[int], Edge] = {}
    for line in lines:
        for start, end in pairwise(unproject_point(point) for point in line):
            if start != end:
                from_id = node_ids.setdefault(start, len(node_ids))
                to_id = node_ids.setdefault(end, len(node_ids))
                length_m = round(get_distance_m(start, end), 3)
                edges[frozenset((from_id, to_id))] = Edge(from_id, to_id, length_m)
    return WalkGraph(nodes=list(node_ids), edges=list(edges.values()))
