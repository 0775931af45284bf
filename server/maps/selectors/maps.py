from dataclasses import dataclass
from uuid import UUID

from django.db.models import Count, OuterRef, QuerySet

from accounts.models import User
from maps.errors import MapNotFoundError
from maps.models import Membership, Place
from maps.selectors.places import get_visible_places


@dataclass(frozen=True)
class MapContent:
    revision: UUID
    places: QuerySet[Place]
    members: QuerySet[Membership]


def get_memberships(user: User) -> QuerySet[Membership]:
    """Returns the user's maps in their order, each annotated with member_count."""
    member_count = (
        Membership.objects.filter(map_id=OuterRef("map_id"))
        .values("map_id")
        .annotate(count=Count("*"))
        .values("count")
    )
    return (
        Membership.objects.filter(user=user)
        .select_related("map")
        .annotate(member_count=member_count)
        .order_by("sort_index", "id")
    )


def get_membership(*, user: User, map_id: UUID) -> Membership:
    membership = get_memberships(user).filter(map_id=map_id).first()
    if membership is None:
        raise MapNotFoundError
    return membership


def get_map_content(*, user: User, map_id: UUID) -> MapContent:
    # The revision is read first. A write in between then causes a refetch, not a missed change.
    revision = get_membership(user=user, map_id=map_id).revision
    places = get_visible_places(viewer_id=user.id).filter(map_id=map_id)
    members = Membership.objects.filter(map_id=map_id).select_related("user")
    return MapContent(revision, places.order_by("created_at", "id"), members.order_by("id"))
