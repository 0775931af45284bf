from django.core.cache import caches
from django.db import connection
from drf_spectacular.utils import extend_schema
from redis import RedisError
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from common.views import PublicAPIView


class HealthSerializer(serializers.Serializer):
    status = serializers.ChoiceField(
        ["ok", "degraded"], help_text="`degraded` while Redis is unreachable."
    )


class HealthView(PublicAPIView):
    @extend_schema(operation_id="getHealth", responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        """Responds with 503 when the database is unreachable."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        try:
            caches["shared"].get("health")
        except RedisError:
            return Response({"status": "degraded"})
        return Response({"status": "ok"})
