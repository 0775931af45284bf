"""Tells devices that their copy of a map is stale. Call these with the map locked."""

import uuid
from uuid import UUID

from django.db.models import Count, OuterRef, QuerySet
from django.db.models.functions import Coalesce

from maps.models import Membership
from maps.selectors.places import get_visible_places
from realtime.publishing import notify_map_changed


def renew_revisions(map_id: UUID) -> None:
    """Records a change that every member can see and that leaves the places as they are."""
    _renew(map_id, Membership.objects.filter(map_id=map_id))


def record_place_change(map_id: UUID, *, only_for_user_id: UUID | None = None) -> None:
    """Recounts places and renews revisions. Pass only_for_user_id for a private change."""
    memberships = Membership.objects.filter(map_id=map_id)
    if only_for_user_id is not None:
        memberships = memberships.filter(user_id=only_for_user_id)

    place_count = (
        get_visible_places(viewer_id=OuterRef("user_id"))
        .filter(map_id=map_id)
        .values("map_id")
        .annotate(count=Count("*"))
        .values("count")
    )
    memberships.update(place_count=Coalesce(place_count, 0))
    _renew(map_id, memberships)


def _renew(map_id: UUID, memberships: QuerySet[Membership]) -> None:
    memberships.update(revision=uuid.uuid4())
    notify_map_changed(user_ids=list(memberships.values_list("user_id", flat=True)), map_id=map_id)
