from typing import Any

from rest_framework import serializers

from common.fields import EnumField, LatitudeField, LongitudeField, TextField
from geodata.models import SearchResultKind

MAX_SEARCH_TEXT_LENGTH = 200


class PositionSerializer(serializers.Serializer):
    lat = LatitudeField()
    lon = LongitudeField()


class AttributionSerializer(serializers.Serializer):
    text = serializers.CharField()
    url = serializers.CharField()


class DefaultViewSerializer(PositionSerializer):
    zoom = serializers.FloatField()


class TilesetSerializer(serializers.Serializer):
    minZoom = serializers.IntegerField(source="min_zoom")
    maxZoom = serializers.IntegerField(source="max_zoom")
    attribution = AttributionSerializer(many=True)


class BasemapSerializer(TilesetSerializer):
    tileUrl = serializers.CharField(
        source="tile_url", help_text="A {z}/{x}/{y} template: absolute, or a path on this server."
    )
    defaultView = DefaultViewSerializer(source="default_view")


class OptionalPositionSerializer(serializers.Serializer):
    lat = LatitudeField(required=False)
    lon = LongitudeField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("lat" in attrs) != ("lon" in attrs):
            missing_field = "lon" if "lat" in attrs else "lat"
            raise serializers.ValidationError({missing_field: "lat and lon must be sent together."})
        return attrs


class SearchQuerySerializer(OptionalPositionSerializer):
    q = TextField(max_length=MAX_SEARCH_TEXT_LENGTH, allow_blank=True)


class SearchResultSerializer(serializers.Serializer):
    id = serializers.CharField()
    kind = EnumField(SearchResultKind)
    name = serializers.CharField()
    category = serializers.CharField(help_text="An OpenStreetMap value such as `cafe`, or empty.")
    lat = serializers.FloatField(source="position.lat")
    lon = serializers.FloatField(source="position.lon")

    def get_fields(self) -> dict[str, serializers.Field]:
        # A class attribute named `context` would shadow Serializer.context.
        return {**super().get_fields(), "context": serializers.CharField()}


class SearchResultListSerializer(serializers.Serializer):
    results = SearchResultSerializer(many=True)


class ReverseResultSerializer(serializers.Serializer):
    street = serializers.CharField(allow_null=True)
    postcode = serializers.CharField(allow_null=True)
    placeName = serializers.CharField(source="place_name", allow_null=True)
