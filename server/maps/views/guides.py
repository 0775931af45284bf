from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from common.serializers import validate_data
from common.views import PublicAPIView
from maps.renderers import OrjsonRenderer
from maps.selectors.guides import get_directory_page, get_public_map
from maps.serializers import guides as serializers
from maps.serializers.maps import MapSerializer
from maps.services.guides import publish_guide, unpublish_guide
from maps.services.moderation import report_guide
from maps.services.share_links import create_share_link, reset_share_link
from maps.views.maps import build_map_response


class ShareLinkView(APIView):
    @extend_schema(operation_id="createShareLink", responses=MapSerializer)
    def post(self, request: Request, map_id: UUID) -> Response:
        """Keeps the map's `shareSlug` if it has one."""
        user = get_request_user(request)
        create_share_link(user=user, map_id=map_id)
        return build_map_response(user, map_id)


class ShareLinkResetView(APIView):
    @extend_schema(operation_id="resetShareLink", responses=MapSerializer)
    def post(self, request: Request, map_id: UUID) -> Response:
        user = get_request_user(request)
        reset_share_link(user=user, map_id=map_id)
        return build_map_response(user, map_id)


class PublishView(APIView):
    @extend_schema(
        operation_id="publishGuide",
        request=serializers.GuidePublishSerializer,
        responses=MapSerializer,
    )
    def post(self, request: Request, map_id: UUID) -> Response:
        """Also updates a published guide."""
        user = get_request_user(request)
        data = validate_data(serializers.GuidePublishSerializer, request.data)
        publish_guide(user=user, map_id=map_id, **data)
        return build_map_response(user, map_id)


class UnpublishView(APIView):
    @extend_schema(operation_id="unpublishGuide", responses=MapSerializer)
    def post(self, request: Request, map_id: UUID) -> Response:
        user = get_request_user(request)
        unpublish_guide(user=user, map_id=map_id)
        return build_map_response(user, map_id)


class GuideListView(APIView):
    throttle_scope = "search"

    @extend_schema(
        operation_id="listGuides",
        parameters=[serializers.GuideQuerySerializer],
        responses=serializers.GuidePageSerializer,
    )
    def get(self, request: Request) -> Response:
        """Lists the directory, nearest first, or newest first without `lat` and `lon`."""
        query = validate_data(serializers.GuideQuerySerializer, request.query_params)
        return Response(serializers.GuidePageSerializer(get_directory_page(**query)).data)


class GuideDetailView(PublicAPIView):
    renderer_classes = [OrjsonRenderer]
    throttle_scope = "links"

    @extend_schema(operation_id="getGuide", responses=serializers.GuideSerializer)
    def get(self, request: Request, slug: str) -> Response:
        return Response(serializers.GuideSerializer(get_public_map(slug)).data)


class GuideReportView(APIView):
    throttle_scope = "reports"

    @extend_schema(
        operation_id="reportGuide", request=serializers.GuideReportSerializer, responses={204: None}
    )
    def post(self, request: Request, slug: str) -> Response:
        data = validate_data(serializers.GuideReportSerializer, request.data)
        report_guide(user=get_request_user(request), slug=slug, **data)
        return Response(status=204)
