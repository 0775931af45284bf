"""Joins drawn paths to each other and to existing paths, on the Mercator plane."""

import math
from collections import defaultdict
from dataclasses import dataclass, field
from itertools import pairwise

from shapely import LineString, Point, STRtree, get_coordinates, shortest_line

from geodata.geometry import MercatorPoint

Line = list[MercatorPoint]


@dataclass
class Segment:
    line_index: int
    start: MercatorPoint
    end: MercatorPoint
    junctions: set[MercatorPoint] = field(default_factory=set)

    @property
    def shape(self) -> LineString:
        return LineString([self.start, self.end])

    def list_points(self) -> Line:
        junctions = sorted(self.junctions, key=lambda junction: math.dist(self.start, junction))
        return [self.start, *junctions, self.end]


def join_lines(*, drawn: list[Line], existing: list[Line], tolerance: float) -> list[Line]:
    """Returns lines that cover `drawn` and `existing` and share a point wherever they join.

    A drawn line joins every line that it crosses, or that passes within `tolerance` of one of
    its ends. Existing lines join each other only at the points that they already share.
    """
    if not drawn:
        return existing
    segments_by_line = [
        [Segment(line_index, start, end) for start, end in pairwise(line) if start != end]
        for line_index, line in enumerate([*drawn, *existing])
    ]
    segments = [segment for line_segments in segments_by_line for segment in line_segments]
    tree = STRtree([segment.shape for segment in segments])

    connectors = []
    for line_segments in filter(None, segments_by_line[: len(drawn)]):
        for segment in line_segments:
            for index in tree.query(segment.shape, predicate="intersects"):
                join_at_crossing(segment, segments[index])
        for end, own_segments in (
            (Point(line_segments[0].start), line_segments),
            (Point(line_segments[-1].end), line_segments[::-1]),
        ):
            indexes = tree.query(end, predicate="dwithin", distance=tolerance)
            leading_segments = list_leading_segments(end, own_segments, tolerance)
            nearby_segments = [
                segments[index] for index in indexes if segments[index] not in leading_segments
            ]
            connectors += connect_end(end, nearby_segments)
    return [segment.list_points() for segment in segments] + connectors


def join_at_crossing(segment: Segment, other: Segment) -> None:
    for x, y in get_coordinates(segment.shape.intersection(other.shape)).tolist():
        segment.junctions.add((x, y))
        other.junctions.add((x, y))


def list_leading_segments(end: Point, segments: list[Segment], tolerance: float) -> list[Segment]:
    """Returns the `segments` by which a line leaves `end`. A later one near it closes a loop."""
    for index, segment in enumerate(segments):
        if end.hausdorff_distance(segment.shape) > tolerance:
            return segments[: index + 1]
    return segments


def connect_end(end: Point, nearby_segments: list[Segment]) -> list[Line]:
    """Returns a connector from `end` to a new junction on each line in `nearby_segments`."""
    segments_by_line = defaultdict(list)
    for segment in nearby_segments:
        segments_by_line[segment.line_index].append(segment)

    connectors = []
    for segments in segments_by_line.values():
        nearest = min(segments, key=lambda segment: segment.shape.distance(end))
        x, y = shortest_line(nearest.shape, end).coords[0]
        nearest.junctions.add((x, y))
        connectors.append([(end.x, end.y), (x, y)])
    return connectors
