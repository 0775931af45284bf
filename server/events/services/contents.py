"""Edits to the facilities and the drawn paths of a draft."""

from typing import Any, TypeVar
from uuid import UUID

from django.db import IntegrityError, transaction
from django.db.models import QuerySet
from rest_framework.exceptions import ValidationError

from common.errors import IdConflictError, NotFoundError
from events.errors import FacilityLimitReachedError
from events.limits import MAX_FACILITY_COUNT, MAX_PATH_COUNT
from events.models import DrawnPath, Event, Facility
from events.services.drafts import lock_event, record_edit

Row = TypeVar("Row", Facility, DrawnPath)


@transaction.atomic
def add_facilities(*, event_id: UUID, facilities: list[dict[str, Any]]) -> None:
    """Adds all of `facilities` or none."""
    event = lock_event(event_id)
    rows = [Facility(event=event, **fields) for fields in facilities]
    insert_new_rows(event, event.facilities.all(), rows)
    if event.facilities.count() > MAX_FACILITY_COUNT:
        raise FacilityLimitReachedError


@transaction.atomic
def update_facility(*, event_id: UUID, facility_id: UUID, changes: dict[str, Any]) -> Facility:
    event = lock_event(event_id)
    matching_facilities = event.facilities.filter(pk=facility_id)
    if not matching_facilities.exists():
        raise NotFoundError("This facility has been removed.")
    if matching_facilities.exclude(**changes).update(**changes):
        record_edit(event)
    return matching_facilities.get()


@transaction.atomic
def remove_facility(*, event_id: UUID, facility_id: UUID) -> None:
    event = lock_event(event_id)
    delete_rows(event, event.facilities.filter(pk=facility_id))


@transaction.atomic
def add_paths(*, event_id: UUID, paths: list[dict[str, Any]]) -> None:
    """Adds all of `paths` or none."""
    event = lock_event(event_id)
    rows = [
        DrawnPath(
            event=event,
            id=path["id"],
            coordinates=[[point["lat"], point["lon"]] for point in path["points"]],
        )
        for path in paths
    ]
    insert_new_rows(event, event.drawn_paths.all(), rows)
    if event.drawn_paths.count() > MAX_PATH_COUNT:
        raise ValidationError({"paths": f"An event can have up to {MAX_PATH_COUNT:,} drawn paths."})


@transaction.atomic
def remove_path(*, event_id: UUID, path_id: UUID) -> None:
    event = lock_event(event_id)
    delete_rows(event, event.drawn_paths.filter(pk=path_id))


def insert_new_rows(event: Event, existing_rows: QuerySet[Row], rows: list[Row]) -> None:
    """Skips the ids that `existing_rows` has, so that a retried request changes nothing."""
    existing_ids = set(existing_rows.values_list("id", flat=True))
    new_rows = [row for row in rows if row.id not in existing_ids]
    try:
        existing_rows.bulk_create(new_rows)
    except IntegrityError as error:
        raise IdConflictError("An id is repeated, or belongs to another event.") from error
    if new_rows:
        record_edit(event)


def delete_rows(event: Event, rows: QuerySet[Row]) -> None:
    deleted_count, _ = rows.delete()
    if deleted_count:
        record_edit(event)
