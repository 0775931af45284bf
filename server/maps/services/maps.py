from collections.abc import Collection, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from django.db import transaction

from accounts.models import User
from common.errors import IdConflictError
from maps.errors import MapDeletedError, MapHasMembersError, MapHasNewPlacesError
from maps.limits import MAX_PLACES_PER_MAP, MAX_TITLE_LENGTH
from maps.models import Map, MapKind, MapTombstone, Membership, Place, PlaceTombstone, Role
from maps.models.synced import clamp_to_server_clock
from maps.services.locks import lock_all_maps, lock_owned_map, lock_user
from maps.services.membership import add_member, check_map_limit, end_membership
from maps.services.revisions import renew_revisions
from realtime.publishing import notify_map_changed


class CreateMapResult(NamedTuple):
    map_id: UUID
    is_created: bool


@transaction.atomic
def create_map(
    *,
    user: User,
    map_id: UUID,
    title: str,
    colour: str,
    is_default: bool = False,
    updated_at: datetime | None = None,
) -> CreateMapResult:
    """Creates a personal map. A retry, or a second default map, resolves to the existing one.

    A full default map is succeeded by a new one, so that a refused place always has a map.
    """
    lock_user(user)

    if existing_map := Map.objects.filter(id=map_id).first():
        if existing_map.owner_id != user.id:
            raise IdConflictError
        return CreateMapResult(map_id, is_created=False)
    if MapTombstone.objects.filter(id=map_id).exists():
        raise MapDeletedError

    if not is_default:
        check_map_limit(user)
    elif default_map := Map.objects.filter(owner=user, is_default=True).first():
        if Place.objects.filter(map=default_map).count() < MAX_PLACES_PER_MAP:
            return CreateMapResult(default_map.id, is_created=False)
        _clear_default_flag(default_map)
        title = _append_title_number(user, title)

    created_at = clamp_to_server_clock(updated_at)
    Map.objects.create(
        id=map_id,
        owner=user,
        title=title,
        colour=colour,
        is_default=is_default,
        created_at=created_at,
        updated_at=created_at,
    )
    add_member(map_id=map_id, user_id=user.id, role=Role.OWNER)
    return CreateMapResult(map_id, is_created=True)


def _clear_default_flag(default_map: Map) -> None:
    default_map.is_default = False
    default_map.save(update_fields=["is_default"])
    renew_revisions(default_map.id)


def _append_title_number(user: User, title: str) -> str:
    similar_count = Map.objects.filter(owner=user, title__startswith=title).count()
    suffix = f" {similar_count + 1}" if similar_count else ""
    return title[: MAX_TITLE_LENGTH - len(suffix)] + suffix


@transaction.atomic
def update_map(*, user: User, map_id: UUID, updated_at: datetime, **values: object) -> None:
    owned_map = lock_owned_map(user=user, map_id=map_id)
    owned_map.write_fields(values, clamp_to_server_clock(updated_at))
    owned_map.save()
    renew_revisions(map_id)


@transaction.atomic
def reorder_maps(*, user: User, map_ids: Sequence[UUID]) -> None:
    """Puts map_ids first, ignoring unknown ids. The user's other maps follow in their order."""
    lock_all_maps(user)
    requested_indexes = {map_id: index for index, map_id in enumerate(map_ids)}
    memberships = sorted(
        Membership.objects.filter(user=user).order_by("sort_index", "id"),
        key=lambda membership: requested_indexes.get(membership.map_id, len(map_ids)),
    )
    for index, membership in enumerate(memberships):
        membership.sort_index = index
    Membership.objects.bulk_update(memberships, ["sort_index"])
    if memberships:
        # Any one signal makes the user's other devices pull the whole list.
        notify_map_changed(user_ids=[user.id], map_id=memberships[0].map_id)


@transaction.atomic
def delete_map(
    *, user: User, map_id: UUID, known_place_ids: Collection[UUID] | None = None
) -> None:
    """Deletes a map. A queued deletion passes known_place_ids, the places that its user saw."""
    lock_user(user)
    if MapTombstone.objects.filter(id=map_id, owner=user).exists():
        return
    owned_map = lock_owned_map(user=user, map_id=map_id)
    places = Place.objects.filter(map=owned_map)

    if known_place_ids is not None:
        check_no_other_members(owned_map)
        if places.exclude(id__in=known_place_ids).exists():
            raise MapHasNewPlacesError

    if owned_map.kind != MapKind.SHARED:
        PlaceTombstone.objects.bulk_create(
            PlaceTombstone(id=place_id, owner=user)
            for place_id in places.values_list("id", flat=True)
        )
        places.delete()

    for membership in owned_map.memberships.all():
        end_membership(membership)
    MapTombstone.objects.create(id=map_id, owner=user)
    owned_map.delete()


def check_no_other_members(owned_map: Map) -> None:
    if owned_map.memberships.filter(role=Role.MEMBER).exists():
        raise MapHasMembersError
