from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import get_request_user
from accounts.views import AccountView
from common.serializers import validate_data
from maps.serializers.account import AccountDeleteSerializer
from maps.services.account_deletion import delete_account


# Deletion lives in this app because it hands over maps, which accounts cannot import.
class DeletableAccountView(AccountView):
    @extend_schema(
        operation_id="deleteAccount", request=AccountDeleteSerializer, responses={204: None}
    )
    def delete(self, request: Request) -> Response:
        """Deletes every owned map that is not transferred. Other members keep their places."""
        data = validate_data(AccountDeleteSerializer, request.data)
        delete_account(user=get_request_user(request), **data)
        return Response(status=204)
