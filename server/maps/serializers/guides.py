from rest_framework import serializers

from common.fields import EnumField, TextField
from geodata.serializers import MAX_SEARCH_TEXT_LENGTH, OptionalPositionSerializer
from maps import limits
from maps.models import MapColour, ReportReason
from maps.serializers.places import GuidePlaceSerializer


class GuideSummarySerializer(serializers.Serializer):
    slug = serializers.CharField(source="map.share_slug")
    title = serializers.CharField(source="map.title")
    colour = EnumField(MapColour, source="map.colour")
    introduction = serializers.CharField()
    authorName = serializers.CharField(source="author_name")
    placeCount = serializers.IntegerField(source="place_count")
    bbox = serializers.ListField(
        child=serializers.FloatField(),
        min_length=4,
        max_length=4,
        allow_null=True,
        help_text="[minLon, minLat, maxLon, maxLat] of the public places.",
    )


class GuideSerializer(GuideSummarySerializer):
    isGuide = serializers.BooleanField(
        source="is_guide", help_text="When false, the link shows only a title and a colour."
    )
    places = GuidePlaceSerializer(many=True)


class GuidePageSerializer(serializers.Serializer):
    guides = GuideSummarySerializer(many=True)
    nextPage = serializers.IntegerField(source="next_page", allow_null=True)


class GuideQuerySerializer(OptionalPositionSerializer):
    q = TextField(
        source="query", max_length=MAX_SEARCH_TEXT_LENGTH, allow_blank=True, required=False
    )
    page = serializers.IntegerField(min_value=1, max_value=limits.MAX_PAGE, required=False)


class GuidePublishSerializer(serializers.Serializer):
    placeIds = serializers.ListField(
        source="place_ids",
        child=serializers.UUIDField(),
        max_length=limits.MAX_PLACES_PER_MAP,
        help_text="The places to show, in order. All others become private.",
    )
    introduction = TextField(max_length=limits.MAX_INTRODUCTION_LENGTH, allow_blank=True)
    listed = serializers.BooleanField(source="is_listed")


class GuideReportSerializer(serializers.Serializer):
    reason = EnumField(ReportReason)
    details = TextField(
        max_length=limits.MAX_REPORT_DETAILS_LENGTH, allow_blank=True, required=False
    )
