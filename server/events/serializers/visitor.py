from rest_framework import serializers

from common.fields import EnumField, LatitudeField, LongitudeField, TextField
from events.limits import MAX_FACILITY_NAME_LENGTH, MAX_PATH_POINT_COUNT, MAX_TITLE_LENGTH
from events.models import FacilityCategory
from events.serializers.fields import AreaField, TimeZoneField
from geodata.serializers import PositionSerializer, TilesetSerializer


class EventSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="pk")
    title = TextField(max_length=MAX_TITLE_LENGTH)
    startsAt = serializers.DateTimeField(source="starts_at")
    endsAt = serializers.DateTimeField(source="ends_at")
    timeZone = TimeZoneField(source="time_zone")
    bbox = AreaField()


class PackEventSerializer(EventSerializer):
    version = serializers.IntegerField()


class EventMapSerializer(PackEventSerializer):
    packSizeBytes = serializers.IntegerField(source="pack_size_bytes")
    coverUrl = serializers.FileField(source="cover", allow_null=True)


class EventMapListSerializer(serializers.Serializer):
    events = EventMapSerializer(many=True)


class FacilitySerializer(serializers.Serializer):
    id = serializers.UUIDField()
    category = EnumField(FacilityCategory)
    name = TextField(max_length=MAX_FACILITY_NAME_LENGTH)
    lat = LatitudeField()
    lon = LongitudeField()


class DrawnPathSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    points = serializers.ListField(
        child=PositionSerializer(), min_length=2, max_length=MAX_PATH_POINT_COUNT
    )


class PackSerializer(serializers.Serializer):
    url = serializers.FileField(source="pack", help_text="Needs no token and supports Range.")
    sha256 = serializers.CharField(source="pack_sha256")
    sizeBytes = serializers.IntegerField(source="pack_size_bytes")
    version = serializers.IntegerField()


class PackManifestSerializer(serializers.Serializer):
    """The manifest.json inside a pack."""

    formatVersion = serializers.IntegerField(source="format_version")
    event = PackEventSerializer()
    facilities = FacilitySerializer(many=True)
    drawnPaths = DrawnPathSerializer(source="drawn_paths", many=True)
    basemap = TilesetSerializer()
