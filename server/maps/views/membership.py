from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from maps.services.membership import leave_map, remove_member


class LeaveMapView(APIView):
    @extend_schema(operation_id="leaveMap", responses={204: None})
    def post(self, request: Request, map_id: UUID) -> Response:
        """Moves the user's places, if any, to a new personal map named after this one."""
        leave_map(user=get_request_user(request), map_id=map_id)
        return Response(status=204)


class MemberDetailView(APIView):
    @extend_schema(operation_id="removeMember", responses={204: None})
    def delete(self, request: Request, map_id: UUID, user_id: UUID) -> Response:
        """Returns the member's places to them, and revokes the map's invites."""
        remove_member(user=get_request_user(request), map_id=map_id, member_id=user_id)
        return Response(status=204)
