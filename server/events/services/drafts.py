from typing import IO, Any
from uuid import UUID, uuid4

from django.core.files.base import ContentFile
from django.db import transaction
from django.db.models.fields.files import FieldFile
from rest_framework.exceptions import ValidationError

from events.covers import convert_cover
from events.errors import EventIsPublishedError, EventNotFoundError
from events.models import Event, EventStatus


def lock_event(event_id: UUID) -> Event:
    """Every write to an event or its contents takes this lock first."""
    event = Event.objects.select_for_update(no_key=True).filter(pk=event_id).first()
    if event is None:
        raise EventNotFoundError
    return event


def record_edit(event: Event) -> None:
    event.revision += 1
    event.save()


def delete_file_on_commit(file: FieldFile) -> None:
    """Deletes the stored file once no committed row refers to it."""
    if name := file.name:
        transaction.on_commit(lambda: file.storage.delete(name), robust=True)


def validate_dates(event: Event) -> None:
    if event.ends_at <= event.starts_at:
        raise ValidationError({"endsAt": "The event must end after it starts."})


def create_event(*, event_id: UUID, details: dict[str, Any]) -> bool:
    """Returns False when `event_id` exists already, as it does on a retry."""
    validate_dates(Event(**details))
    _, is_created = Event.objects.get_or_create(pk=event_id, defaults=details)
    return is_created


@transaction.atomic
def update_event(*, event_id: UUID, changes: dict[str, Any]) -> None:
    event = lock_event(event_id)
    if all(getattr(event, name) == value for name, value in changes.items()):
        return
    for name, value in changes.items():
        setattr(event, name, value)
    validate_dates(event)
    record_edit(event)


@transaction.atomic
def delete_event(*, event_id: UUID) -> None:
    try:
        event = lock_event(event_id)
    except EventNotFoundError:
        return
    if event.status == EventStatus.PUBLISHED:
        raise EventIsPublishedError
    delete_file_on_commit(event.cover)
    event.delete()


def set_cover(*, event_id: UUID, upload: IO[bytes]) -> None:
    cover = ContentFile(convert_cover(upload), name=f"covers/{uuid4()}.jpg")
    with transaction.atomic():
        event = lock_event(event_id)
        delete_file_on_commit(event.cover)
        event.cover = cover
        record_edit(event)


@transaction.atomic
def remove_cover(*, event_id: UUID) -> None:
    event = lock_event(event_id)
    if event.cover:
        delete_file_on_commit(event.cover)
        event.cover = ""
        record_edit(event)
