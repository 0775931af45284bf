from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from common.serializers import validate_data
from events.selectors import get_event
from events.serializers.curator import (
    FacilityChangesSerializer,
    FacilityListSerializer,
    FacilityWarningListSerializer,
)
from events.serializers.visitor import FacilitySerializer
from events.services.contents import add_facilities, remove_facility, update_facility
from events.views.base import CuratorAPIView
from events.walking.reachability import list_facility_warnings


class FacilityListView(CuratorAPIView):
    @extend_schema(operation_id="listFacilities", responses=FacilityListSerializer)
    def get(self, request: Request, event_id: UUID) -> Response:
        return Response(FacilityListSerializer(get_event(event_id)).data)

    @extend_schema(
        operation_id="addFacilities",
        request=FacilityListSerializer,
        responses=FacilityListSerializer,
    )
    def post(self, request: Request, event_id: UUID) -> Response:
        """Adds all or none, skips known ids, and responds with every facility of the event."""
        add_facilities(event_id=event_id, **validate_data(FacilityListSerializer, request.data))
        return self.get(request, event_id)


class FacilityView(CuratorAPIView):
    @extend_schema(
        operation_id="updateFacility",
        request=FacilityChangesSerializer,
        responses=FacilitySerializer,
    )
    def patch(self, request: Request, event_id: UUID, facility_id: UUID) -> Response:
        changes = validate_data(FacilityChangesSerializer, request.data)
        facility = update_facility(event_id=event_id, facility_id=facility_id, changes=changes)
        return Response(FacilitySerializer(facility).data)

    @extend_schema(operation_id="removeFacility", responses={204: None})
    def delete(self, request: Request, event_id: UUID, facility_id: UUID) -> Response:
        remove_facility(event_id=event_id, facility_id=facility_id)
        return Response(status=204)


class FacilityWarningListView(CuratorAPIView):
    @extend_schema(operation_id="listFacilityWarnings", responses=FacilityWarningListSerializer)
    def get(self, request: Request, event_id: UUID) -> Response:
        """The facilities of the draft that no walking route reaches."""
        warnings = list_facility_warnings(get_event(event_id))
        return Response(FacilityWarningListSerializer({"warnings": warnings}).data)
