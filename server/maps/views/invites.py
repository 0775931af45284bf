from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from common.throttling import ScopedWriteThrottle
from maps.selectors.invites import get_invite_preview, get_open_invites
from maps.serializers.invites import InviteListSerializer, InvitePreviewSerializer, InviteSerializer
from maps.serializers.maps import MapSerializer
from maps.services.invites import create_invite, join_map, revoke_invite
from maps.views.maps import build_map_response


class InviteListView(APIView):
    throttle_classes = [ScopedWriteThrottle]
    throttle_scope = "invites"

    @extend_schema(operation_id="listInvites", responses=InviteListSerializer)
    def get(self, request: Request, map_id: UUID) -> Response:
        """Lists the open invites, newest first."""
        invites = get_open_invites(user=get_request_user(request), map_id=map_id)
        return Response(InviteListSerializer({"invites": invites}).data)

    @extend_schema(operation_id="createInvite", responses={201: InviteSerializer})
    def post(self, request: Request, map_id: UUID) -> Response:
        """Makes a personal map shared."""
        invite = create_invite(user=get_request_user(request), map_id=map_id)
        return Response(InviteSerializer(invite).data, status=201)


class InviteDetailView(APIView):
    @extend_schema(operation_id="revokeInvite", responses={204: None})
    def delete(self, request: Request, map_id: UUID, invite_id: UUID) -> Response:
        revoke_invite(user=get_request_user(request), map_id=map_id, invite_id=invite_id)
        return Response(status=204)


class InvitePreviewView(APIView):
    permission_classes = [AllowAny]
    throttle_scope = "links"

    @extend_schema(operation_id="getInvitePreview", responses=InvitePreviewSerializer)
    def get(self, request: Request, token: str) -> Response:
        preview = get_invite_preview(token=token, viewer_id=request.user.pk)
        return Response(InvitePreviewSerializer(preview).data)


class JoinMapView(APIView):
    throttle_scope = "invites"

    @extend_schema(operation_id="joinMap", responses=MapSerializer)
    def post(self, request: Request, token: str) -> Response:
        user = get_request_user(request)
        return build_map_response(user, join_map(user=user, token=token))
