from django.utils.http import parse_header_parameters
from starlette.datastructures import Headers
from starlette.responses import JSONResponse
from starlette.types import ASGIApp, Receive, Scope, Send

from common.errors import InvalidRequestError


class ContentTypeMiddleware:
    """Refuses a malformed Content-Type, which Django parses before any of its error handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        try:
            parse_header_parameters(",".join(Headers(scope=scope).getlist("Content-Type")))
        except ValueError:
            error = InvalidRequestError("The Content-Type header names an unknown encoding.")
            await JSONResponse(error.to_dict(), error.status_code)(scope, receive, send)
        else:
            await self.app(scope, receive, send)
