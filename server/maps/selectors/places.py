from uuid import UUID

from django.db.models import OuterRef, Q, QuerySet

from maps.models import MapKind, Place, Visibility


def get_visible_places(*, viewer_id: UUID | OuterRef | None) -> QuerySet[Place]:
    """Returns the places that viewer_id may see, across all maps. None is a link holder.

    Every response, count and bounding box must start from this queryset.
    """
    if viewer_id is None:
        return Place.objects.filter(visibility=Visibility.PUBLIC, map__kind=MapKind.PUBLIC_GUIDE)
    is_member = Q(map__memberships__user_id=viewer_id)
    return Place.objects.filter(is_member, Q(owner_id=viewer_id) | Q(visibility=Visibility.CREW))
