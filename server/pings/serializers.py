from rest_framework import serializers

from common.fields import SquareCodeField, TextField
from pings.models import MESSAGE_MAX_LENGTH


class PingSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    mapId = serializers.UUIDField(source="membership.map_id")
    senderId = serializers.UUIDField(source="membership.user_id")
    senderName = serializers.CharField(source="membership.user.display_name")
    squareCode = serializers.CharField(source="square_code")
    message = serializers.CharField()
    sentAt = serializers.DateTimeField(source="sent_at")
    expiresAt = serializers.DateTimeField(source="expires_at")
    cancelled = serializers.BooleanField(source="is_cancelled")


class PingListSerializer(serializers.Serializer):
    pings = PingSerializer(many=True)


class PingQuerySerializer(serializers.Serializer):
    mapId = serializers.UUIDField(source="map_id")


class NewPingSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="ping_id")
    mapId = serializers.UUIDField(source="map_id")
    squareCode = SquareCodeField(source="square_code")
    message = TextField(max_length=MESSAGE_MAX_LENGTH, allow_blank=True, default="")
    durationMinutes = serializers.ChoiceField([15, 30, 60], source="duration_minutes")
    sentAt = serializers.DateTimeField(
        source="sent_at",
        required=False,
        help_text="When the user tapped Send. Clamped to the last two minutes.",
    )


class PingSentMessageSerializer(serializers.Serializer):
    type = serializers.ChoiceField(["pingSent"])
    ping = PingSerializer()
