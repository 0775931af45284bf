from collections.abc import Iterable

from shapely import Point, STRtree, box

from geodata.categories import Settlement
from geodata.geometry import Bbox, Position, get_distance_m
from geodata.osm.reader import Feature


class SettlementIndex:
    """Estimates the town or district of a position from the nearby `place` nodes."""

    def __init__(self, place_nodes: Iterable[Feature], categories: dict[str, Settlement]) -> None:
        self._settlements = [
            (node.tags["name"], node.get_label_position(), categories[node.tags["place"]].radius_m)
            for node in place_nodes
            if "name" in node.tags and node.tags["place"] in categories
        ]
        self._tree = STRtree(
            [
                box(*Bbox(center.lon, center.lat, center.lon, center.lat).add_margin(radius_m))
                for _, center, radius_m in self._settlements
            ]
        )

    def find_name(self, position: Position) -> str:
        """Returns the settlement that is nearest relative to its radius, or "" if none is near."""
        indexes = self._tree.query(Point(position.lon, position.lat))
        candidates = [
            (get_distance_m(position, center) / radius_m, name)
            for name, center, radius_m in (self._settlements[index] for index in indexes)
        ]
        return min(candidates)[1] if candidates else ""
