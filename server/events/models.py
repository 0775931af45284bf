from datetime import datetime
from uuid import uuid4

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from events.limits import BUILD_TIMEOUT, MAX_FACILITY_NAME_LENGTH, MAX_TITLE_LENGTH
from geodata.geometry import Bbox, Position


class EventStatus(models.TextChoices):
    DRAFT = "draft"
    PUBLISHED = "published"
    WITHDRAWN = "withdrawn"


class FacilityCategory(models.TextChoices):
    SOUND_SYSTEM = "soundSystem"
    STAGE = "stage"
    TOILET = "toilet"
    FIRST_AID = "firstAid"
    WATER = "water"
    EXIT = "exit"


class BuildStatus(models.TextChoices):
    QUEUED = "queued"
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


ACTIVE_BUILD_STATUSES = (BuildStatus.QUEUED, BuildStatus.RUNNING)


class EventDetails(models.Model):
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    starts_at = models.DateTimeField()
    ends_at = models.DateTimeField()
    time_zone = models.TextField()
    bbox = ArrayField(models.FloatField(), size=4)
    cover = models.FileField(blank=True)
    version = models.PositiveIntegerField(default=0, help_text="The last version published.")
    revision = models.PositiveIntegerField(default=0, help_text="Counts the edits to the draft.")

    class Meta:
        abstract = True
        constraints = [
            models.CheckConstraint(
                condition=models.Q(ends_at__gt=models.F("starts_at")),
                name="%(class)s_ends_after_start",
            )
        ]

    @property
    def area(self) -> Bbox:
        return Bbox(*self.bbox)


class Event(EventDetails):
    """The draft that curators edit. Visitors see only its Publication."""

    id = models.UUIDField(primary_key=True, default=uuid4)

    def __str__(self) -> str:
        return self.title

    @property
    def status(self) -> EventStatus:
        if hasattr(self, "publication"):
            return EventStatus.PUBLISHED
        return EventStatus.WITHDRAWN if self.version else EventStatus.DRAFT

    @property
    def has_unpublished_changes(self) -> bool:
        return self.status != EventStatus.PUBLISHED or self.publication.revision != self.revision


class Publication(EventDetails):
    """An event as it was when its pack was built."""

    event = models.OneToOneField(Event, primary_key=True, on_delete=models.PROTECT)
    pack = models.FileField()
    pack_sha256 = models.CharField(max_length=64)
    pack_size_bytes = models.PositiveBigIntegerField()

    def __str__(self) -> str:
        return f"{self.title}, version {self.version}"


def get_build_deadline() -> datetime:
    return timezone.now() + BUILD_TIMEOUT


class PackBuild(models.Model):
    """The latest attempt to publish an event."""

    event = models.OneToOneField(Event, on_delete=models.CASCADE, related_name="build")
    status = models.TextField(choices=BuildStatus.choices, default=BuildStatus.QUEUED)
    progress = models.FloatField(default=0)
    failure_reason = models.TextField(blank=True)
    deadline = models.DateTimeField(default=get_build_deadline)
    heartbeat_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"{self.event}: {self.status}"


class Facility(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4)
    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="facilities")
    category = models.TextField(choices=FacilityCategory.choices)
    name = models.CharField(max_length=MAX_FACILITY_NAME_LENGTH)
    lat = models.FloatField()
    lon = models.FloatField()

    class Meta:
        ordering = ["name", "id"]

    def __str__(self) -> str:
        return self.name

    @property
    def position(self) -> Position:
        return Position(self.lat, self.lon)


class Polyline(models.Model):
    coordinates = ArrayField(ArrayField(models.FloatField(), size=2), help_text="[lat, lon] pairs.")

    class Meta:
        abstract = True
        ordering = ["id"]

    @property
    def points(self) -> list[Position]:
        return [Position(lat, lon) for lat, lon in self.coordinates]


class DrawnPath(Polyline):
    id = models.UUIDField(primary_key=True, default=uuid4)
    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="drawn_paths")

    def __str__(self) -> str:
        return f"path {self.pk}"


class PathClosure(Polyline):
    """A closed piece of an OpenStreetMap way. It is a copy, so that it outlives a re-import."""

    event = models.ForeignKey(Event, on_delete=models.CASCADE, related_name="closures")
    node_ids = ArrayField(models.BigIntegerField())

    def __str__(self) -> str:
        return f"closure {self.pk}"
