from uuid import UUID

from django.db import transaction
from django.utils import timezone
from kombu.exceptions import OperationalError

from events.errors import BuildInProgressError
from events.models import Event, PackBuild
from events.services.builds import delete_publication, fail_builds, list_active_builds
from events.services.drafts import lock_event
from events.tasks import build_pack


def publish_event(*, event_id: UUID) -> None:
    """Queues a build. Visitors keep the current version until it succeeds."""
    with transaction.atomic():
        event = lock_event(event_id)
        discard_finished_build(event)
        build = PackBuild.objects.create(event=event)
    try:
        build_pack.delay(build.pk)
    except OperationalError:
        fail_builds("Publishing is unavailable just now. Try again in a moment.", pk=build.pk)


@transaction.atomic
def withdraw_event(*, event_id: UUID) -> None:
    event = lock_event(event_id)
    discard_finished_build(event)
    delete_publication(event)


def fail_timed_out_builds() -> None:
    """Requests call this, because the worker that should report the failure may be down."""
    fail_builds("Publishing took too long. Try again.", deadline__lt=timezone.now())


def discard_finished_build(event: Event) -> None:
    if list_active_builds().filter(event=event, deadline__gte=timezone.now()).exists():
        raise BuildInProgressError
    PackBuild.objects.filter(event=event).delete()
