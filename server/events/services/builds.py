"""The worker's side of publishing."""

import hashlib
import logging
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any
from uuid import UUID, uuid4

from django.core.files.base import ContentFile, File
from django.db import OperationalError, transaction
from django.db.models import QuerySet, prefetch_related_objects
from django.utils import timezone

from events.errors import EventNotFoundError, PackBuildError
from events.limits import BUILD_HEARTBEAT_TIMEOUT
from events.models import ACTIVE_BUILD_STATUSES, BuildStatus, Event, PackBuild, Publication
from events.packs.builder import write_pack
from events.services.drafts import delete_file_on_commit, lock_event

logger = logging.getLogger(__name__)


def list_active_builds() -> QuerySet[PackBuild]:
    return PackBuild.objects.filter(status__in=ACTIVE_BUILD_STATUSES)


def fail_builds(reason: str, **filters: Any) -> None:
    list_active_builds().filter(**filters).update(status=BuildStatus.FAILED, failure_reason=reason)


def record_progress(build_id: int, progress: float) -> None:
    list_active_builds().filter(pk=build_id).update(
        status=BuildStatus.RUNNING, progress=progress, heartbeat_at=timezone.now()
    )


def claim_stalled_builds() -> list[int]:
    """Returns the ids of the builds that lost their worker or task, and resets their timers."""
    now = timezone.now()
    stalled_builds = list_active_builds().filter(
        heartbeat_at__lt=now - BUILD_HEARTBEAT_TIMEOUT, deadline__gte=now
    )
    build_ids = list(stalled_builds.values_list("pk", flat=True))
    PackBuild.objects.filter(pk__in=build_ids).update(heartbeat_at=now)
    return build_ids


def run_build(*, build_id: int) -> None:
    build = list_active_builds().filter(pk=build_id).first()
    if build is None:
        return
    record_progress(build_id, 0.05)
    try:
        event, publication = snapshot_draft(build.event_id)
        with TemporaryDirectory() as directory:
            pack_path = write_pack(
                event=event,
                publication=publication,
                output_directory=Path(directory),
                report_progress=partial(record_progress, build_id),
            )
            store_publication(build_id, publication, pack_path)
    except (PackBuildError, EventNotFoundError) as error:
        fail_builds(str(error), pk=build_id)
    except OperationalError:
        logger.exception("Pack build %d lost its database connection and stays active.", build_id)
    except Exception:
        logger.exception("Pack build %d failed.", build_id)
        fail_builds("The pack could not be built or stored. Try again.", pk=build_id)


@transaction.atomic
def snapshot_draft(event_id: UUID) -> tuple[Event, Publication]:
    """Reads the draft under its lock, so that an edit made during the build stays unpublished."""
    event = lock_event(event_id)
    prefetch_related_objects([event], "facilities", "drawn_paths", "closures")
    publication = Publication(
        event_id=event.pk,
        title=event.title,
        starts_at=event.starts_at,
        ends_at=event.ends_at,
        time_zone=event.time_zone,
        bbox=event.bbox,
        version=event.version + 1,
        revision=event.revision,
    )
    if event.cover:
        with event.cover.open() as cover:
            publication.cover = ContentFile(cover.read(), name=f"covers/{uuid4()}.jpg")
    return event, publication


@transaction.atomic
def store_publication(build_id: int, publication: Publication, pack_path: Path) -> None:
    event = lock_event(publication.event_id)
    # The build may have timed out, or a second delivery of its task may have finished first.
    active_build = list_active_builds().filter(pk=build_id)
    if not active_build.update(status=BuildStatus.SUCCEEDED, progress=1):
        return
    delete_publication(event)
    with pack_path.open("rb") as pack:
        publication.pack_sha256 = hashlib.file_digest(pack, "sha256").hexdigest()
        publication.pack_size_bytes = pack_path.stat().st_size
        publication.pack = File(pack, name=f"packs/{uuid4()}.zip")
        publication.save()
    event.version = publication.version
    event.save(update_fields=["version"])


def delete_publication(event: Event) -> None:
    if publication := Publication.objects.filter(event=event).first():
        delete_file_on_commit(publication.pack)
        delete_file_on_commit(publication.cover)
        publication.delete()
