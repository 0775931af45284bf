from collections import Counter
from collections.abc import Collection, Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Count, Max
from django.utils import timezone

from accounts.models import User
from common.errors import IdConflictError
from maps.errors import (
    MapNotFoundError,
    NotPlaceOwnerError,
    PlaceDeletedError,
    PlaceLimitReachedError,
    PlaceNotFoundError,
)
from maps.limits import MAX_PLACES_PER_MAP
from maps.models import Membership, Place, PlaceTombstone, Visibility
from maps.selectors.places import get_visible_places
from maps.services.locks import lock_maps, lock_user
from maps.services.place_operations import DeletePlace, PlaceOperation
from maps.services.revisions import record_place_change


class PlaceChangeSet:
    """A unit of work over one user's places.

    It locks and reads once, collects changes in memory and writes them together, so an import
    costs the same number of queries as a single save.
    """

    def __init__(
        self,
        *,
        user: User,
        place_ids: Collection[UUID],
        target_map_ids: Collection[UUID],
        clock_skew: timedelta,
    ) -> None:
        self.user = user
        self.clock_skew = clock_skew
        places = Place.objects.filter(id__in=place_ids)
        lock_user(user)
        lock_maps({*target_map_ids, *places.values_list("map_id", flat=True)})

        # Read only now: while this waited for the locks, the user may have been removed from a map.
        self._places = {place.id: place for place in places}
        self._tombstone_owner_ids = dict(
            PlaceTombstone.objects.filter(id__in=place_ids).values_list("id", "owner_id")
        )
        self._load_maps({*target_map_ids, *(place.map_id for place in places)})

        self._stored_states = {place.id: (place.map_id, place.visibility) for place in places}
        self._changed_ids: set[UUID] = set()

    def _load_maps(self, map_ids: set[UUID]) -> None:
        memberships = Membership.objects.filter(user=self.user, map_id__in=map_ids)
        self._map_kinds = dict(memberships.values_list("map_id", "map__kind"))
        totals = (
            Place.objects.filter(map_id__in=self._map_kinds)
            .values_list("map_id")
            .annotate(count=Count("*"), next_index=Max("guide_index", default=-1) + 1)
        )
        self._place_counts = Counter({map_id: count for map_id, count, _ in totals})
        self._next_guide_indexes = Counter({map_id: index for map_id, _, index in totals})

    def is_deleted(self, place_id: UUID) -> bool:
        return self._tombstone_owner_ids.get(place_id) == self.user.id

    def find_own_place(self, place_id: UUID) -> Place | None:
        if self.is_deleted(place_id):
            raise PlaceDeletedError
        place = self._places.get(place_id)
        return place if place and place.owner_id == self.user.id else None

    def get_own_place(self, place_id: UUID) -> Place:
        if place := self.find_own_place(place_id):
            return place
        if get_visible_places(viewer_id=self.user.id).filter(id=place_id).exists():
            raise NotPlaceOwnerError
        raise PlaceNotFoundError

    def get_map_kind(self, map_id: UUID) -> str:
        return self._map_kinds[map_id]

    def is_stored_with_visibility(self, place: Place, visibility: str | None) -> bool:
        """Whether place had visibility, in its current map, when this change set opened."""
        return self._stored_states.get(place.id) == (place.map_id, visibility)

    def check_id_unused(self, place_id: UUID) -> None:
        if place_id in self._places or place_id in self._tombstone_owner_ids:
            raise IdConflictError

    def allocate_guide_index(self, map_id: UUID) -> int:
        guide_index = self._next_guide_indexes[map_id]
        self._next_guide_indexes[map_id] += 1
        return guide_index

    def add_place(self, place: Place) -> None:
        self._reserve_capacity(place.map_id)
        self._places[place.id] = place
        self.mark_changed(place)

    def move_place(self, place: Place, map_id: UUID) -> None:
        self._reserve_capacity(map_id)
        self._place_counts[place.map_id] -= 1
        place.map_id = map_id
        self.mark_changed(place)

    def remove_place(self, place: Place) -> None:
        self._place_counts[place.map_id] -= 1
        del self._places[place.id]
        self._tombstone_owner_ids[place.id] = self.user.id
        self.mark_changed(place)

    def mark_changed(self, place: Place) -> None:
        self._changed_ids.add(place.id)

    def _reserve_capacity(self, map_id: UUID) -> None:
        if map_id not in self._map_kinds:
            raise MapNotFoundError
        if self._place_counts[map_id] >= MAX_PLACES_PER_MAP:
            raise PlaceLimitReachedError
        self._place_counts[map_id] += 1

    def save_changes(self) -> None:
        saved_places = [place for place in self._places.values() if place.id in self._changed_ids]
        deleted_ids = self._changed_ids - self._places.keys()

        Place.objects.bulk_create(
            place for place in saved_places if place.id not in self._stored_states
        )
        for place in saved_places:
            if place.id in self._stored_states:
                place.save()
        Place.objects.filter(id__in=deleted_ids).delete()
        PlaceTombstone.objects.bulk_create(
            PlaceTombstone(id=place_id, owner=self.user) for place_id in deleted_ids
        )
        self._record_changes(saved_places)

    def _record_changes(self, saved_places: list[Place]) -> None:
        """Notifies a map's other members only if a changed place was or is visible to them."""
        states = {(place.map_id, place.visibility) for place in saved_places}
        for place_id in self._changed_ids & self._stored_states.keys():
            states.add(self._stored_states[place_id])

        for map_id in {map_id for map_id, _ in states}:
            is_crew_change = (map_id, Visibility.CREW) in states
            record_place_change(map_id, only_for_user_id=None if is_crew_change else self.user.id)


@contextmanager
def open_change_set(
    user: User, operations: Collection[PlaceOperation], *, sent_at: datetime | None = None
) -> Iterator[PlaceChangeSet]:
    """Opens a transaction over the rows that operations touch, and saves the changes on exit."""
    clock_skew = sent_at - timezone.now() if sent_at else timedelta(0)
    place_ids = {operation.id for operation in operations}
    target_map_ids = {
        operation.map_id
        for operation in operations
        if not isinstance(operation, DeletePlace) and operation.map_id
    }
    with transaction.atomic():
        change_set = PlaceChangeSet(
            user=user, place_ids=place_ids, target_map_ids=target_map_ids, clock_skew=clock_skew
        )
        yield change_set
        change_set.save_changes()
