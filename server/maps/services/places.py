from datetime import datetime
from uuid import UUID

from maps.models import Place, Visibility
from maps.models.synced import clamp_to_server_clock, correct_to_server_clock
from maps.services.place_change_set import PlaceChangeSet
from maps.services.place_operations import CreatePlace, DeletePlace, UpdatePlace
from maps.services.visibility import is_shareable_as


def create_place(change_set: PlaceChangeSet, operation: CreatePlace) -> tuple[Place, bool]:
    """Returns the place and whether it is new. A retry leaves the stored place as it is."""
    if existing_place := change_set.find_own_place(operation.id):
        return existing_place, False
    change_set.check_id_unused(operation.id)

    created_at = clamp_to_server_clock(operation.updated_at)
    corrected_time = correct_to_server_clock(operation.updated_at, change_set.clock_skew)
    place = Place(
        id=operation.id,
        map_id=operation.map_id,
        owner_id=change_set.user.id,
        square_code=operation.square_code,
        lat=operation.lat,
        lon=operation.lon,
        name=operation.name,
        note=operation.note,
        street=operation.street,
        created_at=created_at,
        updated_at=created_at,
        visibility_written_at=corrected_time,
    )
    change_set.add_place(place)
    if is_shareable_as(operation.visibility, map_kind=change_set.get_map_kind(place.map_id)):
        _share_place(change_set, place, operation.visibility, client_time=operation.updated_at)
    return place, True


def update_place(change_set: PlaceChangeSet, operation: UpdatePlace) -> Place:
    place = change_set.get_own_place(operation.id)
    written_at = clamp_to_server_clock(operation.updated_at)
    # Only visibility uses this. It is off by the request's latency, which can drop a quick edit.
    corrected_time = correct_to_server_clock(operation.updated_at, change_set.clock_skew)

    # The move goes first: it is the only step that can fail, and a failure must change nothing.
    is_moved = _move_if_latest(change_set, place, operation.map_id, written_at)
    place.write_fields(_get_changed_values(place, operation, written_at), written_at)

    if operation.visibility and _is_sharing_current(change_set, place, operation, corrected_time):
        _share_place(change_set, place, operation.visibility, client_time=operation.updated_at)
        place.visibility_written_at = max(place.visibility_written_at, corrected_time)
    elif is_moved or operation.visibility == Visibility.PRIVATE:
        place.visibility = Visibility.PRIVATE
        place.guide_index = None
        place.visibility_written_at = max(place.visibility_written_at, corrected_time)

    place.updated_at = max(place.updated_at, place.visibility_written_at)
    change_set.mark_changed(place)
    return place


def delete_place(change_set: PlaceChangeSet, operation: DeletePlace) -> None:
    if not change_set.is_deleted(operation.id):
        change_set.remove_place(change_set.get_own_place(operation.id))


def _move_if_latest(
    change_set: PlaceChangeSet, place: Place, map_id: UUID | None, written_at: datetime
) -> bool:
    if map_id is None or not place.is_latest_write("map_id", written_at):
        return False
    is_moved = map_id != place.map_id
    if is_moved:
        change_set.move_place(place, map_id)
    place.write_fields({"map_id": map_id}, written_at)
    return is_moved


def _get_changed_values(
    place: Place, operation: UpdatePlace, written_at: datetime
) -> dict[str, object]:
    values = {
        "square_code": operation.square_code,
        "lat": operation.lat,
        "lon": operation.lon,
        "name": operation.name,
        "note": operation.note,
        "street": operation.street,
    }
    if operation.square_code and not place.is_latest_write("square_code", written_at):
        # This street describes a square that a later write has replaced.
        del values["street"]
    return {field_name: value for field_name, value in values.items() if value is not None}


def _is_sharing_current(
    change_set: PlaceChangeSet, place: Place, operation: UpdatePlace, written_at: datetime
) -> bool:
    """Whether operation is a change to crew or public that nothing has overtaken."""
    intended_map_id = operation.visibility_map_id or operation.map_id or place.map_id
    if intended_map_id != place.map_id:
        return False
    if not is_shareable_as(operation.visibility, map_kind=change_set.get_map_kind(place.map_id)):
        return False
    if operation.updated_at == place.shared_at_client_time:
        # A retry shares nothing new. It only reverts the retried operations before it.
        return change_set.is_stored_with_visibility(place, operation.visibility)
    return written_at > place.visibility_written_at


def _share_place(
    change_set: PlaceChangeSet, place: Place, visibility: str, *, client_time: datetime | None
) -> None:
    if visibility == Visibility.PUBLIC and place.guide_index is None:
        place.guide_index = change_set.allocate_guide_index(place.map_id)
    place.visibility = visibility
    place.shared_at_client_time = client_time
