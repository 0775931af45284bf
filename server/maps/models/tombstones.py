from django.conf import settings
from django.db import models
from django.utils import timezone


class Tombstone(models.Model):
    """The id of a deleted record, kept so that a late retry cannot recreate it."""

    id = models.UUIDField(primary_key=True)
    owner = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    deleted_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return str(self.id)


class MapTombstone(Tombstone):
    pass


class PlaceTombstone(Tombstone):
    pass
