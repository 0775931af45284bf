"""Matches stored closures to the pieces of the OpenStreetMap data as it is now."""

from collections.abc import Iterable
from dataclasses import replace
from functools import cached_property

from shapely import LineString, STRtree

from events.models import PathClosure
from events.walking.pieces import PathPiece, list_node_pairs, load_pieces
from geodata.geometry import Bbox, Position, get_mercator_scale, project_position

REDRAWN_PATH_TOLERANCE_M = 3
MIN_OVERLAP_RATIO = 0.8


class PieceIndex:
    def __init__(self, area: Bbox) -> None:
        self.pieces = load_pieces(area)
        self._piece_ids_by_pair = {
            pair: piece.id for piece in self.pieces for pair in list_node_pairs(piece.node_ids)
        }

    def find_closed_piece_ids(self, closure: PathClosure) -> set[str]:
        """Matches `closure` by node ids, and also by shape if mappers have since edited its way."""
        matches = [self._piece_ids_by_pair.get(pair) for pair in list_node_pairs(closure.node_ids)]
        piece_ids = {piece_id for piece_id in matches if piece_id is not None}
        if None in matches:
            piece_ids |= self._find_overlapping_piece_ids(closure.points)
        return piece_ids

    def _find_overlapping_piece_ids(self, points: list[Position]) -> set[str]:
        closed_line = project_line(points)
        tolerance = REDRAWN_PATH_TOLERANCE_M * get_mercator_scale(points[0].lat)
        corridor = closed_line.buffer(tolerance, cap_style="flat")
        piece_ids = set()
        for index in self._tree.query(corridor):
            line = self._tree.geometries[index]
            required_length = MIN_OVERLAP_RATIO * min(line.length, closed_line.length)
            if line.intersection(corridor).length >= required_length:
                piece_ids.add(self.pieces[index].id)
        return piece_ids

    @cached_property
    def _tree(self) -> STRtree:
        return STRtree([project_line(piece.points) for piece in self.pieces])


def project_line(points: list[Position]) -> LineString:
    return LineString([project_position(point) for point in points])


def list_existing_paths(area: Bbox, closures: Iterable[PathClosure]) -> list[PathPiece]:
    """Returns the pieces in `area`, with `is_closed` set on those that `closures` cover."""
    index = PieceIndex(area)
    closed_ids = {
        piece_id for closure in closures for piece_id in index.find_closed_piece_ids(closure)
    }
    return [
        replace(piece, is_closed=True) if piece.id in closed_ids else piece
        for piece in index.pieces
    ]
