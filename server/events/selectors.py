from datetime import timedelta
from uuid import UUID

from django.db.models import Count, QuerySet
from django.utils import timezone

from events.errors import EventNotFoundError
from events.models import Event, Publication

# Visitors still need the map while they pack up and leave.
LISTING_PERIOD_AFTER_END = timedelta(days=7)


def list_publications() -> QuerySet[Publication]:
    return Publication.objects.filter(
        ends_at__gt=timezone.now() - LISTING_PERIOD_AFTER_END
    ).order_by("starts_at", "title")


def get_publication(event_id: UUID) -> Publication:
    publication = Publication.objects.filter(pk=event_id).first()
    if publication is None:
        raise EventNotFoundError
    return publication


def list_events() -> QuerySet[Event]:
    return (
        Event.objects.select_related("publication", "build")
        .annotate(facility_count=Count("facilities"))
        .order_by("-starts_at", "title")
    )


def get_event(event_id: UUID) -> Event:
    event = list_events().filter(pk=event_id).first()
    if event is None:
        raise EventNotFoundError
    return event
