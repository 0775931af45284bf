from rest_framework import serializers

from common.fields import TextField


class AuthenticateMessageSerializer(serializers.Serializer):
    """The first and only message that a client sends on /api/socket."""

    type = serializers.ChoiceField(["authenticate"])
    token = TextField()


class ReadyMessageSerializer(serializers.Serializer):
    """The socket is authenticated. The client pulls to catch up on earlier changes."""

    type = serializers.ChoiceField(["ready"])


class MapChangedMessageSerializer(serializers.Serializer):
    type = serializers.ChoiceField(["mapChanged"])
    mapId = serializers.UUIDField()
