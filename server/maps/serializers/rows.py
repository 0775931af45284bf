from typing import Any, cast

from django.db.models import QuerySet
from rest_framework import serializers


class RowListSerializer(serializers.ListSerializer):
    """Serializes a queryset straight from its rows, without a model instance for each.

    Every field of the child serializer must be a plain column.
    """

    def to_representation(self, data: Any) -> list[dict[str, Any]]:
        fields = cast(serializers.Serializer, self.child).fields
        columns = {field_name: str(field.source) for field_name, field in fields.items()}
        rows = cast(QuerySet, data).values_list(*columns.values())
        return [dict(zip(columns, row, strict=True)) for row in rows]
