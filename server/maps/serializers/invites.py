from rest_framework import serializers

from common.fields import EnumField
from maps.models import MapColour
from maps.selectors.invites import InviteStatus


class InviteSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    token = serializers.CharField()
    expiresAt = serializers.DateTimeField(source="expires_at")


class InviteListSerializer(serializers.Serializer):
    invites = InviteSerializer(many=True)


class InvitePreviewSerializer(serializers.Serializer):
    """An expired or revoked invite has an empty `mapTitle` and a `memberCount` of 0."""

    status = EnumField(InviteStatus)
    mapTitle = serializers.CharField(source="map_title")
    colour = EnumField(MapColour)
    inviterName = serializers.CharField(source="inviter_name")
    memberCount = serializers.IntegerField(source="member_count")
    mapId = serializers.UUIDField(source="map_id", allow_null=True, help_text="Null unless joined.")
