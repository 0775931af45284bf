from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts import serializers, social_providers
from accounts.authentication import get_request_user
from accounts.services import sessions, sign_in_codes, social_sign_in, users
from common.serializers import validate_data
from common.views import PublicAPIView


class SignInCodeView(PublicAPIView):
    throttle_scope = "sign_in_code"

    @extend_schema(
        operation_id="requestSignInCode",
        request=serializers.SignInCodeSerializer,
        responses=serializers.SignInCodeSentSerializer,
    )
    def post(self, request: Request) -> Response:
        """A repeat within `resendAfterSeconds` sends nothing, and the first code stays valid."""
        data = validate_data(serializers.SignInCodeSerializer, request.data)
        return Response({"resendAfterSeconds": sign_in_codes.request_code(**data)})


class CodeVerificationView(PublicAPIView):
    throttle_scope = "sign_in"

    @extend_schema(
        operation_id="verifySignInCode",
        request=serializers.CodeVerificationSerializer,
        responses=serializers.SessionSerializer,
    )
    def post(self, request: Request) -> Response:
        data = validate_data(serializers.CodeVerificationSerializer, request.data)
        session = sign_in_codes.sign_in_with_code(**data)
        return Response(serializers.SessionSerializer(session).data)


class SocialProviderListView(PublicAPIView):
    @extend_schema(
        operation_id="listSocialProviders", responses=serializers.SocialProviderListSerializer
    )
    def get(self, request: Request) -> Response:
        providers = social_providers.get_providers()
        return Response(serializers.SocialProviderListSerializer({"providers": providers}).data)


class SocialSignInView(PublicAPIView):
    throttle_scope = "sign_in"

    @extend_schema(
        operation_id="signInWithProvider",
        request=serializers.SocialSignInSerializer,
        responses=serializers.SessionSerializer,
    )
    def post(self, request: Request) -> Response:
        data = validate_data(serializers.SocialSignInSerializer, request.data)
        identity = social_providers.verify_id_token(request, **data)
        session = social_sign_in.sign_in_with_identity(identity)
        return Response(serializers.SessionSerializer(session).data)


class SignOutView(APIView):
    @extend_schema(operation_id="signOut", responses={204: None})
    def post(self, request: Request) -> Response:
        """Ends this device's session only."""
        sessions.delete_session(request.auth)
        return Response(status=204)


# The maps app routes a subclass that adds DELETE, because deletion has to hand over maps.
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
        data = validate_data(serializers.AccountUpdateSerializer, request.data)
        user = users.set_display_name(user=get_request_user(request), **data)
        return Response(serializers.AccountSerializer(user).data)


class DeviceTokenView(APIView):
    @extend_schema(
        operation_id="setDeviceToken",
        request=serializers.DeviceTokenSerializer,
        responses={204: None},
    )
    def put(self, request: Request) -> Response:
        data = validate_data(serializers.DeviceTokenSerializer, request.data)
        sessions.set_device_token(session=request.auth, **data)
        return Response(status=204)

    @extend_schema(operation_id="deleteDeviceToken", responses={204: None})
    def delete(self, request: Request) -> Response:
        sessions.delete_device_token(request.auth)
        return Response(status=204)
