"""The rules that change who can see a place."""

from django.db.models import QuerySet
from django.utils import timezone

from maps.models import Map, MapKind, Place, Visibility


def is_shareable_as(visibility: str | None, *, map_kind: str) -> bool:
    return (map_kind, visibility) in {
        (MapKind.SHARED, Visibility.CREW),
        (MapKind.PUBLIC_GUIDE, Visibility.PUBLIC),
    }


def make_places_private(places: QuerySet[Place]) -> None:
    """Also outdates every change to crew or public that a device still has queued."""
    now = timezone.now()
    places.update(
        visibility=Visibility.PRIVATE, guide_index=None, visibility_written_at=now, updated_at=now
    )


def change_map_kind(target_map: Map, kind: MapKind) -> None:
    """Saves target_map as kind, with all of its places private."""
    target_map.kind = kind
    target_map.is_default = False
    target_map.updated_at = timezone.now()
    target_map.save()
    make_places_private(Place.objects.filter(map=target_map))
