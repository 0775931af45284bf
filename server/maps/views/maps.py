from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.models import User
from common.serializers import validate_data
from maps.renderers import OrjsonRenderer
from maps.selectors.maps import get_map_content, get_membership, get_memberships
from maps.serializers import maps as serializers
from maps.services import maps as services


def build_map_response(user: User, map_id: UUID, status_code: int = 200) -> Response:
    membership = get_membership(user=user, map_id=map_id)
    return Response(serializers.MapSerializer(membership).data, status=status_code)


class MapListView(APIView):
    @extend_schema(operation_id="listMaps", responses=serializers.MapListSerializer)
    def get(self, request: Request) -> Response:
        memberships = get_memberships(get_request_user(request))
        return Response(serializers.MapListSerializer({"maps": memberships}).data)

    @extend_schema(
        operation_id="createMap",
        request=serializers.MapCreateSerializer,
        responses={200: serializers.MapSerializer, 201: serializers.MapSerializer},
    )
    def post(self, request: Request) -> Response:
        """Responds with 200 and the existing map to a retry, or to a second default map."""
        user = get_request_user(request)
        data = validate_data(serializers.MapCreateSerializer, request.data)
        map_id, is_created = services.create_map(user=user, **data)
        status_code = 201 if is_created else 200
        return build_map_response(user, map_id, status_code)


class MapOrderView(APIView):
    @extend_schema(
        operation_id="reorderMaps", request=serializers.MapOrderSerializer, responses={204: None}
    )
    def put(self, request: Request) -> Response:
        data = validate_data(serializers.MapOrderSerializer, request.data)
        services.reorder_maps(user=get_request_user(request), **data)
        return Response(status=204)


class MapDetailView(APIView):
    @extend_schema(
        operation_id="updateMap",
        request=serializers.MapUpdateSerializer,
        responses=serializers.MapSerializer,
    )
    def patch(self, request: Request, map_id: UUID) -> Response:
        user = get_request_user(request)
        data = validate_data(serializers.MapUpdateSerializer, request.data)
        services.update_map(user=user, map_id=map_id, **data)
        return build_map_response(user, map_id)

    @extend_schema(
        operation_id="deleteMap", request=serializers.MapDeleteSerializer, responses={204: None}
    )
    def delete(self, request: Request, map_id: UUID) -> Response:
        """A shared map's places return to their owners. Any other map's places are deleted."""
        data = validate_data(serializers.MapDeleteSerializer, request.data)
        services.delete_map(user=get_request_user(request), map_id=map_id, **data)
        return Response(status=204)


class MapContentView(APIView):
    renderer_classes = [OrjsonRenderer]

    @extend_schema(operation_id="getMapContent", responses=serializers.MapContentSerializer)
    def get(self, request: Request, map_id: UUID) -> Response:
        content = get_map_content(user=get_request_user(request), map_id=map_id)
        return Response(serializers.MapContentSerializer(content).data)
