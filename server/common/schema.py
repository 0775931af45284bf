"""drf-spectacular customizations behind openapi.yaml."""

from typing import Any

from django.conf import settings
from django.utils.module_loading import import_string
from drf_spectacular import openapi
from drf_spectacular.extensions import OpenApiSerializerFieldExtension
from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.plumbing import build_choice_field
from drf_spectacular.utils import Direction, OpenApiResponse
from rest_framework.views import APIView

from common.fields import EnumField
from common.serializers import ApiErrorSerializer

ERROR_RESPONSES = {
    "4XX": OpenApiResponse(ApiErrorSerializer, "The request was refused."),
    "5XX": OpenApiResponse(ApiErrorSerializer, "The server failed. The request can be retried."),
}


class AutoSchema(openapi.AutoSchema):
    """Adds DELETE request bodies, and the error responses that every operation shares."""

    def _get_request_body(self, direction: Direction = "request") -> Any:
        if self.method != "DELETE":
            return super()._get_request_body(direction)
        # The base class documents a body for POST, PUT and PATCH only.
        self.method = "POST"
        try:
            return super()._get_request_body(direction)
        finally:
            self.method = "DELETE"

    def get_request_serializer(self) -> Any:
        """An operation has no body unless @extend_schema names one."""
        return None

    def _get_response_bodies(self, direction: Direction = "response") -> dict[str, Any]:
        responses = super()._get_response_bodies(direction)
        for status, response in ERROR_RESPONSES.items():
            responses[status] = self._get_response_for_code(response, status, ["application/json"])
        return responses


class EnumFieldExtension(OpenApiSerializerFieldExtension):
    target_class = EnumField

    def get_name(self) -> str:
        return str(self.target.enum.__name__)

    def map_serializer_field(
        self, auto_schema: openapi.AutoSchema, direction: Direction
    ) -> dict[str, Any]:
        # A new field, so that one use's allow_null does not reach the shared component.
        return build_choice_field(EnumField(self.target.enum))


def add_extra_components(
    result: dict[str, Any], generator: SchemaGenerator, **kwargs: Any
) -> dict[str, Any]:
    """Adds the serializers in OPENAPI_EXTRA_COMPONENTS, which no operation refers to."""
    schema = AutoSchema()
    schema.registry = generator.registry
    schema.view = APIView(request=None)
    for dotted_path in settings.OPENAPI_EXTRA_COMPONENTS:
        schema.resolve_serializer(import_string(dotted_path), "response")
    result["components"] = generator.registry.build({})
    return result
