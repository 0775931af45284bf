from typing import Any, cast

from drf_spectacular.contrib.knox_auth_token import KnoxTokenScheme
from knox.auth import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from accounts.models import User


class BearerAuthentication(TokenAuthentication):
    def authenticate_credentials(self, token: bytes) -> Any:
        # knox raises an unhandled exception for a token with invalid UTF-8 or a NUL.
        if not token.isalnum():
            raise AuthenticationFailed
        return super().authenticate_credentials(token)


class BearerAuthenticationScheme(KnoxTokenScheme):
    target_class = "accounts.authentication.BearerAuthentication"
    name = "sessionToken"


def get_request_user(request: Request) -> User:
    """Returns the user of a view that requires authentication."""
    return cast(User, request.user)
