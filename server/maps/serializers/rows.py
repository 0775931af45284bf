from typing import Any, cast

from django.db.models import F, QuerySet, TextField
from django.db.models.functions import Cast
from rest_framework import serializers


class RowListSerializer(serializers.ListSerializer):
    """Serializes a queryset straight from its rows, without a model instance for each.

    Every field of the child serializer must be a plain column.
    """

    def to_representation(self, data: Any) -> list[dict[str, Any]]:
        fields = cast(serializers.Serializer, self.child).fields
        field_names = list(fields)
        rows = cast(QuerySet, data).values_list(*map(_select_column, fields.values()))
        return [dict(zip(field_names, row, strict=True)) for row in rows]


def _select_column(field: serializers.Field) -> Cast | F:
    column = F(str(field.source))
    # Parsing a UUID only to format it again costs more than the rest of the row.
    return Cast(column, TextField()) if isinstance(field, serializers.UUIDField) else column
