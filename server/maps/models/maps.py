from django.conf import settings
from django.db import models
from django.db.models import Case, Q, When

from maps.limits import MAX_INTRODUCTION_LENGTH, MAX_TITLE_LENGTH
from maps.models.synced import SyncedModel
from maps.tokens import LINK_TOKEN_LENGTH


class MapColour(models.TextChoices):
    RED = "red"
    ORANGE = "orange"
    AMBER = "amber"
    LIME = "lime"
    GREEN = "green"
    TEAL = "teal"
    BLUE = "blue"
    VIOLET = "violet"
    PINK = "pink"
    SLATE = "slate"


class MapKind(models.TextChoices):
    PERSONAL = "personal"
    SHARED = "shared"
    PUBLIC_GUIDE = "publicGuide"
    # The app lists a downloaded event under this kind. No row has it.
    EVENT = "event"


class Map(SyncedModel):
    owner = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="owned_maps")
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    colour = models.CharField(max_length=16, choices=MapColour)
    kind = models.CharField(max_length=16, choices=MapKind, default=MapKind.PERSONAL)
    is_default = models.BooleanField(default=False)
    share_slug = models.CharField(max_length=LINK_TOKEN_LENGTH, null=True, blank=True, unique=True)
    introduction = models.CharField(max_length=MAX_INTRODUCTION_LENGTH, blank=True)
    # The owner sets the first flag and an operator the second, so neither can undo the other.
    is_listing_requested = models.BooleanField(default=False)
    is_listing_blocked = models.BooleanField(default=False)
    is_listed = models.GeneratedField(
        expression=Case(When(is_listing_blocked=True, then=False), default="is_listing_requested"),
        output_field=models.BooleanField(),
        db_persist=True,
    )

    class Meta:
        constraints = (
            models.CheckConstraint(name="map_title_not_empty", condition=~Q(title="")),
            models.CheckConstraint(
                name="map_colour_valid", condition=Q(colour__in=MapColour.values)
            ),
            models.CheckConstraint(
                name="map_kind_valid",
                condition=Q(kind__in=[MapKind.PERSONAL, MapKind.SHARED, MapKind.PUBLIC_GUIDE]),
            ),
            models.UniqueConstraint(
                name="map_one_default_per_owner", fields=["owner"], condition=Q(is_default=True)
            ),
            models.CheckConstraint(
                name="map_default_is_personal",
                condition=Q(is_default=False) | Q(kind=MapKind.PERSONAL),
            ),
            models.CheckConstraint(
                name="map_guide_has_slug",
                condition=~Q(kind=MapKind.PUBLIC_GUIDE) | Q(share_slug__isnull=False),
            ),
            models.CheckConstraint(
                name="map_listed_is_guide",
                condition=Q(is_listing_requested=False) | Q(kind=MapKind.PUBLIC_GUIDE),
            ),
        )

    def __str__(self) -> str:
        # Admin pages and logs print this, so it omits the title, which may be private.
        return str(self.id)
