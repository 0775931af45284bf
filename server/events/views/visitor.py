from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from events.selectors import get_publication, list_publications
from events.serializers.visitor import EventMapListSerializer, PackSerializer


class EventMapListView(APIView):
    @extend_schema(operation_id="listEvents", responses=EventMapListSerializer)
    def get(self, request: Request) -> Response:
        """Published events by start date, until a week after they end."""
        body = {"events": list_publications()}
        return Response(EventMapListSerializer(body, context={"request": request}).data)


class PackView(APIView):
    @extend_schema(operation_id="getPack", responses=PackSerializer)
    def get(self, request: Request, event_id: UUID) -> Response:
        publication = get_publication(event_id)
        return Response(PackSerializer(publication, context={"request": request}).data)
