"""Positions, bounding boxes and the Web Mercator plane.

Mercator keeps angles, so "nearest" has the same answer on the plane as on the ground.
"""

import math
from typing import NamedTuple

import mercantile

EARTH_RADIUS_M = 6_371_008.8
METERS_PER_DEGREE = math.radians(EARTH_RADIUS_M)
MAX_MERCATOR_LAT = 85.051128

MercatorPoint = tuple[float, float]


class Position(NamedTuple):
    lat: float
    lon: float


class Bbox(NamedTuple):
    min_lon: float
    min_lat: float
    max_lon: float
    max_lat: float

    @property
    def center(self) -> Position:
        return Position((self.min_lat + self.max_lat) / 2, (self.min_lon + self.max_lon) / 2)

    @property
    def width_m(self) -> float:
        equator_width_m = (self.max_lon - self.min_lon) * METERS_PER_DEGREE
        return equator_width_m / get_mercator_scale(self.center.lat)

    @property
    def height_m(self) -> float:
        return (self.max_lat - self.min_lat) * METERS_PER_DEGREE

    def contains(self, position: Position) -> bool:
        return (
            self.min_lat <= position.lat <= self.max_lat
            and self.min_lon <= position.lon <= self.max_lon
        )

    def overlaps_span(self, start: Position, end: Position) -> bool:
        """Returns whether this box overlaps the box with the corners `start` and `end`."""
        return (
            min(start.lat, end.lat) <= self.max_lat
            and max(start.lat, end.lat) >= self.min_lat
            and min(start.lon, end.lon) <= self.max_lon
            and max(start.lon, end.lon) >= self.min_lon
        )

    def add_margin(self, margin_m: float) -> "Bbox":
        lat_margin = margin_m / METERS_PER_DEGREE
        lon_margin = lat_margin * get_mercator_scale(self.center.lat)
        return Bbox(
            max(self.min_lon - lon_margin, -180),
            clamp_lat(self.min_lat - lat_margin),
            min(self.max_lon + lon_margin, 180),
            clamp_lat(self.max_lat + lat_margin),
        )


def clamp_lat(lat: float) -> float:
    return max(-MAX_MERCATOR_LAT, min(lat, MAX_MERCATOR_LAT))


def get_mercator_scale(lat: float) -> float:
    """Returns the Mercator units per meter of ground at `lat`."""
    return 1 / math.cos(math.radians(clamp_lat(lat)))


def project_position(position: Position) -> MercatorPoint:
    x, y = mercantile.xy(position.lon, clamp_lat(position.lat))
    return x, y


def unproject_point(point: MercatorPoint) -> Position:
    """Returns the position of `point`, rounded to OpenStreetMap's seven decimals."""
    lon, lat = mercantile.lnglat(*point)
    return Position(round(lat, 7), round(lon, 7))


def get_distance_m(start: Position, end: Position) -> float:
    """Returns the great-circle distance, by the haversine formula."""
    start_lat, end_lat = math.radians(start.lat), math.radians(end.lat)
    lat_term = math.sin((end_lat - start_lat) / 2) ** 2
    lon_term = math.sin(math.radians(end.lon - start.lon) / 2) ** 2
    haversine = lat_term + math.cos(start_lat) * math.cos(end_lat) * lon_term
    return 2 * EARTH_RADIUS_M * math.asin(min(1, math.sqrt(haversine)))
