from rest_framework import serializers

from common.fields import EnumField, TextField
from maps.limits import MAX_TITLE_LENGTH
from maps.models import MapColour, MapKind, Role
from maps.serializers.places import PlaceSerializer


class MapSerializer(serializers.Serializer):
    """A map as one of its members sees it."""

    id = serializers.UUIDField(source="map_id")
    ownerId = serializers.UUIDField(source="map.owner_id")
    title = serializers.CharField(source="map.title")
    colour = EnumField(MapColour, source="map.colour")
    kind = EnumField(MapKind, source="map.kind")
    role = EnumField(Role)
    sortIndex = serializers.IntegerField(source="sort_index")
    isDefault = serializers.BooleanField(source="map.is_default")
    shareSlug = serializers.CharField(source="map.share_slug", allow_null=True)
    introduction = serializers.CharField(source="map.introduction")
    listed = serializers.BooleanField(source="map.is_listed")
    placeCount = serializers.IntegerField(source="place_count")
    memberCount = serializers.IntegerField(source="member_count")
    revision = serializers.CharField(help_text="Opaque. Refetch the map's content when it differs.")
    createdAt = serializers.DateTimeField(source="map.created_at")
    updatedAt = serializers.DateTimeField(source="map.updated_at")


class MapListSerializer(serializers.Serializer):
    maps = MapSerializer(many=True)


class MemberSerializer(serializers.Serializer):
    userId = serializers.UUIDField(source="user_id")
    displayName = serializers.CharField(source="user.display_name")
    role = EnumField(Role)
    joinedAt = serializers.DateTimeField(source="joined_at")


class MapContentSerializer(serializers.Serializer):
    revision = serializers.CharField()
    places = PlaceSerializer(many=True)
    members = MemberSerializer(many=True)


class MapCreateSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="map_id")
    title = TextField(max_length=MAX_TITLE_LENGTH)
    colour = EnumField(MapColour)
    isDefault = serializers.BooleanField(source="is_default", required=False)
    updatedAt = serializers.DateTimeField(source="updated_at", required=False)


class MapUpdateSerializer(serializers.Serializer):
    title = TextField(max_length=MAX_TITLE_LENGTH, required=False)
    colour = EnumField(MapColour, required=False)
    updatedAt = serializers.DateTimeField(source="updated_at")


class MapOrderSerializer(serializers.Serializer):
    mapIds = serializers.ListField(source="map_ids", child=serializers.UUIDField())


class MapDeleteSerializer(serializers.Serializer):
    knownPlaceIds = serializers.ListField(
        source="known_place_ids",
        child=serializers.UUIDField(),
        required=False,
        help_text="When given, a map with any other place or member is not deleted.",
    )
