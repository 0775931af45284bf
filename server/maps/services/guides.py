from collections.abc import Sequence
from uuid import UUID

from django.db import transaction
from django.db.models import F, Func, IntegerField, Value
from django.utils import timezone

from accounts.models import User
from maps.errors import GuideNotFoundError
from maps.models import GuideReport, Map, MapKind, Place, Visibility
from maps.selectors.guides import get_public_map
from maps.services.locks import lock_maps, lock_owned_map, lock_user
from maps.services.maps import check_no_other_members
from maps.services.revisions import record_place_change, renew_revisions
from maps.services.visibility import change_map_kind
from maps.tokens import generate_link_token


@transaction.atomic
def create_share_link(*, user: User, map_id: UUID) -> None:
    if lock_owned_map(user=user, map_id=map_id).share_slug is None:
        reset_share_link(user=user, map_id=map_id)


@transaction.atomic
def reset_share_link(*, user: User, map_id: UUID) -> None:
    owned_map = lock_owned_map(user=user, map_id=map_id)
    owned_map.share_slug = generate_link_token()
    owned_map.save(update_fields=["share_slug"])
    renew_revisions(map_id)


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


@transaction.atomic
def report_guide(*, user: User, slug: str, reason: str, details: str = "") -> None:
    """Files a report for the operator. It replaces the user's earlier report of that guide."""
    lock_user(user)
    lock_maps(Map.objects.filter(share_slug=slug).values_list("id", flat=True))
    guide = get_public_map(slug)
    if not guide.is_guide:
        raise GuideNotFoundError
    GuideReport.objects.update_or_create(
        map=guide.map,
        reporter=user,
        defaults={
            "reason": reason,
            "details": details,
            "is_reviewed": False,
            "reported_at": timezone.now(),
        },
    )


@transaction.atomic
def set_listing_blocked(*, map_id: UUID, is_blocked: bool) -> None:
    """Keeps a guide out of the directory, whatever its owner chooses, or allows it back in."""
    Map.objects.filter(id=map_id).update(is_listing_blocked=is_blocked)
    renew_revisions(map_id)
