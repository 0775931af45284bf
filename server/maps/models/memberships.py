import uuid

from django.conf import settings
from django.db import models
from django.db.models import Q
from django.utils import timezone

from maps.models.maps import Map
from maps.tokens import LINK_TOKEN_LENGTH, generate_link_token


class Role(models.TextChoices):
    OWNER = "owner"
    MEMBER = "member"


class Membership(models.Model):
    """One user's view of one map. The owner has a membership too."""

    map = models.ForeignKey(Map, models.CASCADE, related_name="memberships")
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="memberships")
    role = models.CharField(max_length=16, choices=Role)
    sort_index = models.PositiveIntegerField()
    # Random, not a counter, so that leaving and rejoining cannot repeat a cached value.
    revision = models.UUIDField(default=uuid.uuid4)
    # The places visible to this member. Stored so that listing maps reads no place row.
    place_count = models.PositiveIntegerField(default=0)
    joined_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (
            models.UniqueConstraint(name="membership_one_per_user", fields=["map", "user"]),
            models.UniqueConstraint(
                name="membership_one_owner_per_map", fields=["map"], condition=Q(role=Role.OWNER)
            ),
            models.CheckConstraint(name="membership_role_valid", condition=Q(role__in=Role.values)),
        )

    def __str__(self) -> str:
        return f"user {self.user_id} in map {self.map_id}"


class Invite(models.Model):
    """A link that the map's current owner created. Any number of users may join through it."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    map = models.ForeignKey(Map, models.CASCADE, related_name="invites")
    token = models.CharField(max_length=LINK_TOKEN_LENGTH, unique=True, default=generate_link_token)
    expires_at = models.DateTimeField()
    is_revoked = models.BooleanField(default=False)

    def __str__(self) -> str:
        return str(self.id)
