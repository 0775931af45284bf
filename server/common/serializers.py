from typing import Any

from rest_framework import serializers

from common.errors import ErrorCode
from common.fields import EnumField


def validate_data(serializer_class: type[serializers.Serializer], data: Any) -> dict[str, Any]:
    """Returns the validated request body or query, or raises a ValidationError."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


class ApiErrorSerializer(serializers.Serializer):
    code = EnumField(ErrorCode)
    message = serializers.CharField()

    def get_fields(self) -> dict[str, serializers.Field]:
        # A class attribute named `fields` would shadow Serializer.fields.
        messages = serializers.ListField(child=serializers.CharField())
        return {
            **super().get_fields(),
            "fields": serializers.DictField(child=messages, required=False),
        }
