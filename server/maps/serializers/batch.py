from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

from common.error_handlers import convert_validation_error
from common.errors import ApiError
from common.serializers import ApiErrorSerializer
from maps.limits import MAX_BATCH_OPERATIONS
from maps.serializers.places import PlaceCreateSerializer, PlaceUpdateSerializer
from maps.services.place_operations import CreatePlace, DeletePlace, PlaceOperation, UpdatePlace


class CreateOperationSerializer(serializers.Serializer):
    type = serializers.ChoiceField(["create"])
    place = PlaceCreateSerializer()

    def validate(self, attrs: dict[str, Any]) -> CreatePlace:
        return CreatePlace(**attrs["place"])


class UpdateOperationSerializer(serializers.Serializer):
    type = serializers.ChoiceField(["update"])
    id = serializers.UUIDField()
    changes = PlaceUpdateSerializer()

    def validate(self, attrs: dict[str, Any]) -> UpdatePlace:
        return UpdatePlace(id=attrs["id"], **attrs["changes"])


class DeleteOperationSerializer(serializers.Serializer):
    type = serializers.ChoiceField(["delete"])
    id = serializers.UUIDField()

    def validate(self, attrs: dict[str, Any]) -> DeletePlace:
        return DeletePlace(id=attrs["id"])


# Shared instances: building a serializer's fields costs more than validating with them.
OPERATION_SERIALIZERS: dict[str, Any] = {
    "create": CreateOperationSerializer(),
    "update": UpdateOperationSerializer(),
    "delete": DeleteOperationSerializer(),
}


class OperationTypeSerializer(serializers.Serializer):
    type = serializers.ChoiceField(list(OPERATION_SERIALIZERS))


@extend_schema_field(
    PolymorphicProxySerializer("PlaceOperation", OPERATION_SERIALIZERS, "type", many=False)
)
class PlaceOperationField(serializers.Field):
    """Yields an ApiError for an invalid operation, so that the rest of the batch still applies."""

    type_serializer = OperationTypeSerializer()

    def to_internal_value(self, data: Any) -> PlaceOperation | ApiError:
        try:
            operation_type = self.type_serializer.run_validation(data)["type"]
            operation: PlaceOperation = OPERATION_SERIALIZERS[operation_type].run_validation(data)
        except serializers.ValidationError as error:
            return convert_validation_error(error)
        return operation


class PlaceBatchSerializer(serializers.Serializer):
    operations = serializers.ListField(
        child=PlaceOperationField(), min_length=1, max_length=MAX_BATCH_OPERATIONS
    )
    sentAt = serializers.DateTimeField(
        source="sent_at",
        required=False,
        help_text="The device's clock now. If it is fast, visibility changes are backdated.",
    )


class OperationResultSerializer(serializers.Serializer):
    status = serializers.IntegerField(help_text="The HTTP status of the operation's own route.")
    error = ApiErrorSerializer(allow_null=True)


class PlaceBatchResultSerializer(serializers.Serializer):
    results = OperationResultSerializer(many=True)
