from django.conf import settings
from django.db import models
from django.db.models import Q
from django.utils import timezone

from common.fields import SQUARE_CODE_MAX_LENGTH, SQUARE_CODE_PATTERN
from maps.limits import MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_STREET_LENGTH
from maps.models.maps import Map
from maps.models.synced import SyncedModel


class Visibility(models.TextChoices):
    PRIVATE = "private"
    CREW = "crew"
    PUBLIC = "public"


class Place(SyncedModel):
    # RESTRICT: deleting a map or its owner must never cascade to another member's places.
    map = models.ForeignKey(Map, models.RESTRICT, related_name="+")
    owner = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    square_code = models.CharField(max_length=SQUARE_CODE_MAX_LENGTH)
    lat = models.FloatField()
    lon = models.FloatField()
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    note = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True)
    street = models.CharField(max_length=MAX_STREET_LENGTH, blank=True)
    visibility = models.CharField(max_length=16, choices=Visibility, default=Visibility.PRIVATE)
    # A column, not a field_write_times entry, because whole maps are reset in one UPDATE.
    visibility_written_at = models.DateTimeField(default=timezone.now)
    # The unclamped client time of the last change to crew or public; it identifies a retry.
    shared_at_client_time = models.DateTimeField(null=True, blank=True)
    guide_index = models.PositiveIntegerField(null=True, blank=True)

    class Meta:
        indexes = (
            models.Index(
                name="place_public_position",
                fields=["map"],
                include=["lat", "lon"],
                condition=Q(visibility=Visibility.PUBLIC),
            ),
        )
        constraints = (
            models.CheckConstraint(name="place_name_not_empty", condition=~Q(name="")),
            models.CheckConstraint(
                name="place_square_code_valid",
                condition=Q(square_code__regex=f"^{SQUARE_CODE_PATTERN}$"),
            ),
            models.CheckConstraint(
                name="place_position_in_range",
                condition=Q(lat__range=(-90, 90), lon__range=(-180, 180)),
            ),
            models.CheckConstraint(
                name="place_visibility_valid", condition=Q(visibility__in=Visibility.values)
            ),
            models.CheckConstraint(
                name="place_guide_index_only_if_public",
                condition=Q(visibility=Visibility.PUBLIC, guide_index__isnull=False)
                | (~Q(visibility=Visibility.PUBLIC) & Q(guide_index__isnull=True)),
            ),
        )

    def __str__(self) -> str:
        # Admin pages and logs print this, so it omits the name, which may be private.
        return str(self.id)
