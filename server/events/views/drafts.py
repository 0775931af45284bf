from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from common.serializers import validate_data
from events.limits import MAX_COVER_BYTES
from events.selectors import get_event, list_events
from events.serializers.curator import (
    CoverSerializer,
    CuratorEventListSerializer,
    CuratorEventSerializer,
    EventChangesSerializer,
)
from events.serializers.visitor import EventSerializer
from events.services.drafts import create_event, delete_event, remove_cover, set_cover, update_event
from events.services.publishing import fail_timed_out_builds, publish_event, withdraw_event
from events.views.base import CuratorAPIView


def build_event_response(request: Request, event_id: UUID, status: int = 200) -> Response:
    serializer = CuratorEventSerializer(get_event(event_id), context={"request": request})
    return Response(serializer.data, status=status)


class EventListView(CuratorAPIView):
    @extend_schema(operation_id="listCuratorEvents", responses=CuratorEventListSerializer)
    def get(self, request: Request) -> Response:
        fail_timed_out_builds()
        body = {"events": list_events()}
        return Response(CuratorEventListSerializer(body, context={"request": request}).data)

    @extend_schema(
        operation_id="createEvent",
        request=EventSerializer,
        responses={201: CuratorEventSerializer, 200: CuratorEventSerializer},
    )
    def post(self, request: Request) -> Response:
        """Responds with 200 and the existing event on a retry."""
        details = validate_data(EventSerializer, request.data)
        event_id = details.pop("pk")
        is_created = create_event(event_id=event_id, details=details)
        return build_event_response(request, event_id, status=201 if is_created else 200)


class EventView(CuratorAPIView):
    @extend_schema(operation_id="getCuratorEvent", responses=CuratorEventSerializer)
    def get(self, request: Request, event_id: UUID) -> Response:
        fail_timed_out_builds()
        return build_event_response(request, event_id)

    @extend_schema(
        operation_id="updateEvent", request=EventChangesSerializer, responses=CuratorEventSerializer
    )
    def patch(self, request: Request, event_id: UUID) -> Response:
        update_event(event_id=event_id, changes=validate_data(EventChangesSerializer, request.data))
        return build_event_response(request, event_id)

    @extend_schema(operation_id="deleteEvent", responses={204: None})
    def delete(self, request: Request, event_id: UUID) -> Response:
        """A published event must be withdrawn first."""
        delete_event(event_id=event_id)
        return Response(status=204)


class CoverView(CuratorAPIView):
    parser_classes = [MultiPartParser]
    max_body_bytes = MAX_COVER_BYTES

    @extend_schema(
        operation_id="setEventCover", request=CoverSerializer, responses=CuratorEventSerializer
    )
    def put(self, request: Request, event_id: UUID) -> Response:
        set_cover(event_id=event_id, upload=validate_data(CoverSerializer, request.data)["file"])
        return build_event_response(request, event_id)

    @extend_schema(operation_id="removeEventCover", responses={200: CuratorEventSerializer})
    def delete(self, request: Request, event_id: UUID) -> Response:
        remove_cover(event_id=event_id)
        return build_event_response(request, event_id)


class PublishView(CuratorAPIView):
    @extend_schema(operation_id="publishEvent", responses={202: CuratorEventSerializer})
    def post(self, request: Request, event_id: UUID) -> Response:
        """Starts a build. Poll the event until `build.status` is `succeeded` or `failed`."""
        publish_event(event_id=event_id)
        return build_event_response(request, event_id, status=202)


class WithdrawView(CuratorAPIView):
    @extend_schema(operation_id="withdrawEvent", responses=CuratorEventSerializer)
    def post(self, request: Request, event_id: UUID) -> Response:
        withdraw_event(event_id=event_id)
        return build_event_response(request, event_id)
