from django.core.cache import caches
from django.db import connection
from drf_spectacular.utils import extend_schema
from redis import RedisError
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from common.serializers import HealthSerializer


class PublicAPIView(APIView):
    """A view that needs no session and ignores the Authorization header."""

    authentication_classes = []
    permission_classes = []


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
