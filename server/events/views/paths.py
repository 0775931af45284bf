from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from common.serializers import validate_data
from events.selectors import get_event
from events.serializers.curator import (
    DrawnPathListSerializer,
    ExistingPathChangesSerializer,
    ExistingPathListSerializer,
)
from events.services.closures import set_piece_closed
from events.services.contents import add_paths, remove_path
from events.views.base import CuratorAPIView
from events.walking.closures import list_existing_paths


class DrawnPathListView(CuratorAPIView):
    @extend_schema(operation_id="listDrawnPaths", responses=DrawnPathListSerializer)
    def get(self, request: Request, event_id: UUID) -> Response:
        paths = get_event(event_id).drawn_paths.all()
        return Response(DrawnPathListSerializer({"paths": paths}).data)

    @extend_schema(
        operation_id="addDrawnPaths",
        request=DrawnPathListSerializer,
        responses=DrawnPathListSerializer,
    )
    def post(self, request: Request, event_id: UUID) -> Response:
        """Adds all or none, skips known ids, and responds with every drawn path of the event."""
        add_paths(event_id=event_id, **validate_data(DrawnPathListSerializer, request.data))
        return self.get(request, event_id)


class DrawnPathView(CuratorAPIView):
    @extend_schema(operation_id="removeDrawnPath", responses={204: None})
    def delete(self, request: Request, event_id: UUID, path_id: UUID) -> Response:
        remove_path(event_id=event_id, path_id=path_id)
        return Response(status=204)


class ExistingPathListView(CuratorAPIView):
    @extend_schema(operation_id="listExistingPaths", responses=ExistingPathListSerializer)
    def get(self, request: Request, event_id: UUID) -> Response:
        event = get_event(event_id)
        paths = list_existing_paths(event.area, event.closures.all())
        return Response(ExistingPathListSerializer({"paths": paths}).data)


class ExistingPathView(CuratorAPIView):
    @extend_schema(
        operation_id="updateExistingPath",
        request=ExistingPathChangesSerializer,
        responses={204: None},
    )
    def patch(self, request: Request, event_id: UUID, path_id: str) -> Response:
        changes = validate_data(ExistingPathChangesSerializer, request.data)
        set_piece_closed(event_id=event_id, piece_id=path_id, is_closed=changes["is_closed"])
        return Response(status=204)
