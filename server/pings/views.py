from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from common.serializers import validate_data
from common.throttling import ScopedWriteThrottle
from pings import selectors, serializers, services


class PingListView(APIView):
    throttle_classes = [ScopedWriteThrottle]
    throttle_scope = "pings"

    @extend_schema(
        operation_id="listPings",
        parameters=[serializers.PingQuerySerializer],
        responses=serializers.PingListSerializer,
    )
    def get(self, request: Request) -> Response:
        """The map's active pings, newest first."""
        query = validate_data(serializers.PingQuerySerializer, request.query_params)
        pings = selectors.get_active_pings(user=get_request_user(request), **query)
        return Response(serializers.PingListSerializer({"pings": pings}).data)

    @extend_schema(
        operation_id="sendPing",
        request=serializers.NewPingSerializer,
        responses={200: serializers.PingSerializer, 201: serializers.PingSerializer},
    )
    def post(self, request: Request) -> Response:
        """Replaces the sender's ping in the map. A retry responds with 200 and changes nothing."""
        data = validate_data(serializers.NewPingSerializer, request.data)
        ping, is_new = services.send_ping(user=get_request_user(request), **data)
        return Response(serializers.PingSerializer(ping).data, status=201 if is_new else 200)


class PingDetailView(APIView):
    @extend_schema(operation_id="cancelPing", responses={204: None})
    def delete(self, request: Request, ping_id: UUID) -> Response:
        services.cancel_ping(user=get_request_user(request), ping_id=ping_id)
        return Response(status=204)
