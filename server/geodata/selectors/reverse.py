from dataclasses import dataclass

from django.db.models import QuerySet

from geodata.categories import SETTLEMENTS
from geodata.expressions import Box, Distance, IsInside, LineSegment, Overlaps, Point
from geodata.geometry import Position, get_mercator_scale, project_position
from geodata.models import (
    ENTRY_POINT,
    SEGMENT_BOX,
    SEGMENT_ENDS,
    GazetteerEntry,
    SearchResultKind,
    StreetSegment,
)

STREET_RADIUS_M = 250
POSTCODE_RADIUS_M = 250
PLACE_RADIUS_M = 25


@dataclass(frozen=True)
class ReverseResult:
    street: str | None
    postcode: str | None
    place_name: str | None


def describe_position(position: Position) -> ReverseResult:
    # A street's entry has the postcode of most of its houses, which may not apply at its center.
    with_postcode = GazetteerEntry.objects.exclude(postcode="").exclude(
        kind=SearchResultKind.STREET
    )
    places = GazetteerEntry.objects.filter(kind=SearchResultKind.PLACE).exclude(
        category__in=SETTLEMENTS
    )
    nearby_postcodes = order_by_distance(with_postcode, position, POSTCODE_RADIUS_M)
    nearby_places = order_by_distance(places, position, PLACE_RADIUS_M)
    return ReverseResult(
        street=find_nearest_street(position),
        postcode=nearby_postcodes.values_list("postcode", flat=True).first(),
        place_name=nearby_places.values_list("name", flat=True).first(),
    )


def find_nearest_street(position: Position) -> str | None:
    center, box, radius = project_circle(position, STREET_RADIUS_M)
    return (
        StreetSegment.objects.alias(distance=Distance(center, LineSegment(*SEGMENT_ENDS)))
        .filter(Overlaps(SEGMENT_BOX, box), distance__lte=radius)
        .order_by("distance", "name")
        .values_list("name", flat=True)
        .first()
    )


def order_by_distance(
    entries: QuerySet[GazetteerEntry], position: Position, radius_m: float
) -> QuerySet[GazetteerEntry]:
    """Returns the `entries` within `radius_m` of `position`, nearest first."""
    center, box, radius = project_circle(position, radius_m)
    return (
        entries.alias(distance=Distance(ENTRY_POINT, center))
        .filter(IsInside(ENTRY_POINT, box), distance__lte=radius)
        .order_by("distance")
    )


def project_circle(position: Position, radius_m: float) -> tuple[Point, Box, float]:
    """Returns the center, bounding box and radius of the circle on the Mercator plane."""
    x, y = project_position(position)
    radius = radius_m * get_mercator_scale(position.lat)
    return Point(x, y), Box(Point(x - radius, y - radius), Point(x + radius, y + radius)), radius
