from rest_framework import serializers

from common.fields import EnumField, LatitudeField, LongitudeField, TextField
from events.limits import MAX_FACILITY_NAME_LENGTH, MAX_TITLE_LENGTH
from events.models import BuildStatus, EventStatus, FacilityCategory
from events.serializers.fields import AreaField, TimeZoneField
from events.serializers.visitor import DrawnPathSerializer, EventSerializer, FacilitySerializer
from events.walking.reachability import UnreachableReason
from geodata.serializers import PositionSerializer


class PackBuildSerializer(serializers.Serializer):
    status = EnumField(BuildStatus)
    progress = serializers.FloatField(min_value=0, max_value=1)
    failureReason = serializers.CharField(
        source="failure_reason", help_text="Text for the curator. Empty unless the build failed."
    )


class CuratorEventSerializer(EventSerializer):
    coverUrl = serializers.FileField(source="cover", allow_null=True)
    status = EnumField(EventStatus)
    version = serializers.IntegerField(help_text="The last version published, or 0.")
    packSizeBytes = serializers.IntegerField(source="publication.pack_size_bytes", allow_null=True)
    hasUnpublishedChanges = serializers.BooleanField(source="has_unpublished_changes")
    facilityCount = serializers.IntegerField(source="facility_count")
    build = PackBuildSerializer(allow_null=True)


class CuratorEventListSerializer(serializers.Serializer):
    events = CuratorEventSerializer(many=True)


class EventChangesSerializer(serializers.Serializer):
    title = TextField(max_length=MAX_TITLE_LENGTH, required=False)
    startsAt = serializers.DateTimeField(source="starts_at", required=False)
    endsAt = serializers.DateTimeField(source="ends_at", required=False)
    timeZone = TimeZoneField(source="time_zone", required=False)
    bbox = AreaField(required=False)


class CoverSerializer(serializers.Serializer):
    file = serializers.FileField(help_text="A JPEG, PNG or WebP image.")


class FacilityListSerializer(serializers.Serializer):
    facilities = FacilitySerializer(many=True)


class FacilityChangesSerializer(serializers.Serializer):
    category = EnumField(FacilityCategory, required=False)
    name = TextField(max_length=MAX_FACILITY_NAME_LENGTH, required=False)
    lat = LatitudeField(required=False)
    lon = LongitudeField(required=False)


class FacilityWarningSerializer(serializers.Serializer):
    facility = FacilitySerializer()
    reason = EnumField(UnreachableReason)


class FacilityWarningListSerializer(serializers.Serializer):
    warnings = FacilityWarningSerializer(many=True)


class DrawnPathListSerializer(serializers.Serializer):
    paths = DrawnPathSerializer(many=True)


class ExistingPathChangesSerializer(serializers.Serializer):
    isClosed = serializers.BooleanField(source="is_closed")


class ExistingPathSerializer(ExistingPathChangesSerializer):
    """A piece of an OpenStreetMap way between two junctions."""

    id = serializers.CharField()
    name = serializers.CharField(help_text="Empty for a path with no name.")
    points = PositionSerializer(many=True)


class ExistingPathListSerializer(serializers.Serializer):
    paths = ExistingPathSerializer(many=True)
