"""What a share link and the guide directory show. Neither depends on who is asking."""

import math
from collections.abc import Sequence
from dataclasses import dataclass, replace

from django.db.models import Count, Exists, F, Max, Min, OuterRef, Q, QuerySet, Subquery
from django.db.models.functions import Abs, Least

from maps.errors import GuideNotFoundError
from maps.models import Map, MapKind, Place
from maps.selectors.places import get_visible_places

DIRECTORY_PAGE_SIZE = 20


@dataclass(frozen=True)
class PublicMap:
    """A map as a link holder sees it. Unless it is a guide, that is its title and colour only."""

    map: Map
    place_count: int = 0
    # (min_lon, min_lat, max_lon, max_lat), or None when the map has no public place.
    bbox: tuple[float, float, float, float] | None = None

    @property
    def is_guide(self) -> bool:
        return self.map.kind == MapKind.PUBLIC_GUIDE

    @property
    def introduction(self) -> str:
        return self.map.introduction if self.is_guide else ""

    @property
    def author_name(self) -> str:
        return self.map.owner.display_name if self.is_guide else ""

    @property
    def places(self) -> QuerySet[Place]:
        return get_visible_places(viewer_id=None).filter(map=self.map).order_by("guide_index")


@dataclass(frozen=True)
class DirectoryPage:
    guides: list[PublicMap]
    next_page: int | None


def get_public_map(slug: str) -> PublicMap:
    linked_map = Map.objects.select_related("owner").filter(share_slug=slug).first()
    if linked_map is None:
        raise GuideNotFoundError
    return _summarize_maps([linked_map])[0]


def get_directory_page(
    *, query: str = "", page: int = 1, lat: float | None = None, lon: float | None = None
) -> DirectoryPage:
    """Lists guides by their nearest public place, or newest first without lat and lon."""
    places = get_visible_places(viewer_id=None).filter(map_id=OuterRef("id"))
    guides = Map.objects.filter(Exists(places), is_listed=True).select_related("owner")

    for word in query.split():
        guides = guides.filter(
            Q(title__unaccent__icontains=word)
            | Q(introduction__unaccent__icontains=word)
            | Q(owner__display_name__unaccent__icontains=word)
        )

    if lat is None or lon is None:
        guides = guides.order_by("-updated_at", "id")
    else:
        distance = _select_nearest_squared_distance(places, lat=lat, lon=lon)
        guides = guides.alias(distance=distance).order_by("distance", "id")

    offset = (page - 1) * DIRECTORY_PAGE_SIZE
    # One extra row shows whether another page follows, without a count query.
    matches = list(guides[offset : offset + DIRECTORY_PAGE_SIZE + 1])
    return DirectoryPage(
        guides=_summarize_maps(matches[:DIRECTORY_PAGE_SIZE]),
        next_page=page + 1 if len(matches) > DIRECTORY_PAGE_SIZE else None,
    )


def _select_nearest_squared_distance(
    places: QuerySet[Place], *, lat: float, lon: float
) -> Subquery:
    lon_difference = Abs(F("lon") - lon)
    east = Least(lon_difference, 360.0 - lon_difference) * math.cos(math.radians(lat))
    north = F("lat") - lat
    nearest = places.values("map_id").annotate(distance=Min(east * east + north * north))
    return Subquery(nearest.values("distance"))


def _summarize_maps(maps: Sequence[Map]) -> list[PublicMap]:
    rows = (
        get_visible_places(viewer_id=None)
        .filter(map__in=maps)
        .values_list("map_id")
        .annotate(Count("map_id"), Min("lon"), Min("lat"), Max("lon"), Max("lat"))
    )
    public_maps = {linked_map.id: PublicMap(linked_map) for linked_map in maps}
    for map_id, place_count, west, south, east, north in rows:
        public_maps[map_id] = replace(
            public_maps[map_id], place_count=place_count, bbox=(west, south, east, north)
        )
    return list(public_maps.values())
