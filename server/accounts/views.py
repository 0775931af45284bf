from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts import serializers, services
from accounts.authentication import get_request_user
from common.serializers import validate_data


class AccountView(APIView):
    @extend_schema(operation_id="getAccount", responses=serializers.AccountSerializer)
    def get(self, request: Request) -> Response:
        return Response(serializers.AccountSerializer(request.user).data)

    @extend_schema(
        operation_id="updateAccount",
        request=serializers.AccountUpdateSerializer,
        responses=serializers.AccountSerializer,
    )
    def patch(self, request: Request) -> Response:
        user = get_request_user(request)
        data = validate_data(serializers.AccountUpdateSerializer, request.data)
        services.set_display_name(user=user, **data)
        return Response(serializers.AccountSerializer(user).data)
