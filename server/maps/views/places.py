from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from common.errors import ApiError
from common.serializers import validate_data
from maps.serializers.batch import PlaceBatchResultSerializer, PlaceBatchSerializer
from maps.serializers.places import PlaceCreateSerializer, PlaceSerializer, PlaceUpdateSerializer
from maps.services.place_change_set import PlaceChangeSet, open_change_set
from maps.services.place_operations import CreatePlace, DeletePlace, PlaceOperation, UpdatePlace
from maps.services.places import create_place, delete_place, update_place


class PlaceListView(APIView):
    @extend_schema(
        operation_id="createPlace",
        request=PlaceCreateSerializer,
        responses={200: PlaceSerializer, 201: PlaceSerializer},
    )
    def post(self, request: Request) -> Response:
        """Responds with 200 and the stored place to a retry."""
        operation = CreatePlace(**validate_data(PlaceCreateSerializer, request.data))
        with open_change_set(get_request_user(request), [operation]) as change_set:
            place, is_created = create_place(change_set, operation)
        status_code = 201 if is_created else 200
        return Response(PlaceSerializer(place).data, status=status_code)


class PlaceDetailView(APIView):
    @extend_schema(
        operation_id="updatePlace", request=PlaceUpdateSerializer, responses=PlaceSerializer
    )
    def patch(self, request: Request, place_id: UUID) -> Response:
        """The last write wins, field by field. A change to `private` always applies."""
        operation = UpdatePlace(id=place_id, **validate_data(PlaceUpdateSerializer, request.data))
        with open_change_set(get_request_user(request), [operation]) as change_set:
            place = update_place(change_set, operation)
        return Response(PlaceSerializer(place).data)

    @extend_schema(operation_id="deletePlace", responses={204: None})
    def delete(self, request: Request, place_id: UUID) -> Response:
        operation = DeletePlace(id=place_id)
        with open_change_set(get_request_user(request), [operation]) as change_set:
            delete_place(change_set, operation)
        return Response(status=204)


class PlaceBatchView(APIView):
    @extend_schema(
        operation_id="applyPlaceBatch",
        request=PlaceBatchSerializer,
        responses=PlaceBatchResultSerializer,
    )
    def post(self, request: Request) -> Response:
        """Applies the operations in order. Each succeeds or fails alone."""
        data = validate_data(PlaceBatchSerializer, request.data)
        entries, sent_at = data["operations"], data.get("sent_at")
        operations = [entry for entry in entries if not isinstance(entry, ApiError)]
        with open_change_set(get_request_user(request), operations, sent_at=sent_at) as change_set:
            results = [_apply_batch_entry(change_set, entry) for entry in entries]
        return Response({"results": results})


def _apply_batch_entry(
    change_set: PlaceChangeSet, entry: PlaceOperation | ApiError
) -> dict[str, Any]:
    try:
        match entry:
            case CreatePlace():
                _, is_created = create_place(change_set, entry)
                status_code = 201 if is_created else 200
            case UpdatePlace():
                update_place(change_set, entry)
                status_code = 200
            case DeletePlace():
                delete_place(change_set, entry)
                status_code = 204
            case ApiError():
                raise entry
    except ApiError as error:
        return {"status": error.status_code, "error": error.to_dict()}
    return {"status": status_code, "error": None}
