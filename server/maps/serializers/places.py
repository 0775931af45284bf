from typing import Any

from rest_framework import serializers

from common.fields import EnumField, LatitudeField, LongitudeField, SquareCodeField, TextField
from maps.limits import MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_STREET_LENGTH
from maps.models import Visibility
from maps.serializers.rows import RowListSerializer


class GuidePlaceSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    squareCode = serializers.CharField(source="square_code")
    lat = serializers.FloatField()
    lon = serializers.FloatField()
    name = serializers.CharField()
    note = serializers.CharField()
    street = serializers.CharField(help_text="Empty when unknown.")

    class Meta:
        list_serializer_class = RowListSerializer


class PlaceSerializer(GuidePlaceSerializer):
    mapId = serializers.UUIDField(source="map_id")
    ownerId = serializers.UUIDField(source="owner_id")
    visibility = EnumField(Visibility)
    guideIndex = serializers.IntegerField(
        source="guide_index",
        allow_null=True,
        help_text="Orders a guide's public places. It can have gaps.",
    )
    createdAt = serializers.DateTimeField(source="created_at")
    updatedAt = serializers.DateTimeField(source="updated_at")


class PlaceWriteSerializer(serializers.Serializer):
    note = TextField(max_length=MAX_NOTE_LENGTH, allow_blank=True, required=False)
    street = TextField(max_length=MAX_STREET_LENGTH, allow_blank=True, required=False)
    visibility = EnumField(Visibility, required=False)


class PlaceCreateSerializer(PlaceWriteSerializer):
    id = serializers.UUIDField()
    mapId = serializers.UUIDField(source="map_id")
    squareCode = SquareCodeField(source="square_code")
    lat = LatitudeField()
    lon = LongitudeField()
    name = TextField(max_length=MAX_NAME_LENGTH)
    updatedAt = serializers.DateTimeField(source="updated_at", required=False)


class PlaceUpdateSerializer(PlaceWriteSerializer):
    mapId = serializers.UUIDField(
        source="map_id", required=False, help_text="Moves the place, which makes it private."
    )
    squareCode = SquareCodeField(source="square_code", required=False)
    lat = LatitudeField(required=False)
    lon = LongitudeField(required=False)
    name = TextField(max_length=MAX_NAME_LENGTH, required=False)
    visibilityMapId = serializers.UUIDField(
        source="visibility_map_id",
        required=False,
        help_text="The map that `crew` or `public` was chosen for. In any other it is ignored.",
    )
    updatedAt = serializers.DateTimeField(source="updated_at")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        square_fields = ["squareCode", "lat", "lon"]
        missing_fields = [name for name in square_fields if self.fields[name].source not in attrs]
        if missing_fields and missing_fields != square_fields:
            raise serializers.ValidationError(
                dict.fromkeys(missing_fields, "squareCode, lat and lon must be sent together.")
            )
        return attrs
