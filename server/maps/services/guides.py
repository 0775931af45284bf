from collections.abc import Sequence
from uuid import UUID

from django.db import transaction
from django.db.models import F, Func, IntegerField, Value

from accounts.models import User
from maps.models import MapKind, Place, Visibility
from maps.services.locks import lock_owned_map
from maps.services.maps import check_no_other_members
from maps.services.revisions import record_place_change
from maps.services.visibility import change_map_kind
from maps.tokens import generate_link_token


@transaction.atomic
def publish_guide(
    *, user: User, map_id: UUID, place_ids: Sequence[UUID], introduction: str, is_listed: bool
) -> None:
    """Makes place_ids public, in that order, and every other place in the map private."""
    guide = lock_owned_map(user=user, map_id=map_id)
    check_no_other_members(guide)
    guide.invites.update(is_revoked=True)

    guide.introduction = introduction
    guide.is_listing_requested = is_listed
    guide.share_slug = guide.share_slug or generate_link_token()
    change_map_kind(guide, MapKind.PUBLIC_GUIDE)

    one_based_index = Func(
        Value(list(place_ids)), F("id"), function="array_position", output_field=IntegerField()
    )
    Place.objects.filter(map=guide, id__in=place_ids).update(
        visibility=Visibility.PUBLIC, guide_index=one_based_index - 1
    )
    record_place_change(map_id)


@transaction.atomic
def unpublish_guide(*, user: User, map_id: UUID) -> None:
    guide = lock_owned_map(user=user, map_id=map_id)
    if guide.kind != MapKind.PUBLIC_GUIDE:
        return
    guide.share_slug = None
    guide.is_listing_requested = False
    change_map_kind(guide, MapKind.PERSONAL)
    record_place_change(map_id)
