from django.db import models

from common.fields import SQUARE_CODE_MAX_LENGTH
from maps.models import Membership

MESSAGE_MAX_LENGTH = 60


class Ping(models.Model):
    """One square shown to a map's members. It is deleted with its sender's membership."""

    id = models.UUIDField(primary_key=True)
    membership = models.ForeignKey(Membership, on_delete=models.CASCADE, related_name="pings")
    square_code = models.CharField(max_length=SQUARE_CODE_MAX_LENGTH)
    message = models.CharField(max_length=MESSAGE_MAX_LENGTH, blank=True)
    sent_at = models.DateTimeField()
    expires_at = models.DateTimeField(db_index=True)
    # A cancelled or replaced ping is kept, so that a late retry cannot send it again.
    is_cancelled = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="ping_one_current_per_membership",
                fields=["membership"],
                condition=models.Q(is_cancelled=False),
            ),
            models.CheckConstraint(
                name="ping_expires_after_sending",
                condition=models.Q(expires_at__gt=models.F("sent_at")),
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)
