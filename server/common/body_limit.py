from collections.abc import Callable
from typing import Any

from django.conf import settings
from django.core.exceptions import RequestDataTooBig
from django.http import HttpRequest, HttpResponse
from starlette.responses import JSONResponse
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from common.errors import RequestTooLargeError


def build_too_large_error(max_body_bytes: int) -> RequestTooLargeError:
    return RequestTooLargeError(f"The request body is over {max_body_bytes / 2**20:.0f} MB.")


class BodyLimitMiddleware:
    """Refuses a body over the view's `max_body_bytes`, or else DATA_UPLOAD_MAX_MEMORY_SIZE."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        return self.get_response(request)

    def process_view(self, request: HttpRequest, view: Any, *_: Any) -> HttpResponse | None:
        if "Transfer-Encoding" in request.headers:
            return _set_content_length(request)
        view_class = getattr(view, "view_class", None)
        max_body_bytes = getattr(view_class, "max_body_bytes", settings.DATA_UPLOAD_MAX_MEMORY_SIZE)
        if int(request.headers.get("Content-Length") or 0) > max_body_bytes:
            return build_too_large_error(max_body_bytes).to_response()
        return None


def _set_content_length(request: HttpRequest) -> HttpResponse | None:
    """DRF reads a chunked body as empty, which would drop the conditions of a deletion."""
    try:
        request.META["CONTENT_LENGTH"] = str(len(request.body))
    except RequestDataTooBig:
        return build_too_large_error(settings.DATA_UPLOAD_MAX_MEMORY_SIZE).to_response()
    return None


class UploadLimitMiddleware:
    """Stops reading at MAX_UPLOAD_BYTES. Django spools a whole body before its middleware runs."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > settings.MAX_UPLOAD_BYTES:
                raise build_too_large_error(settings.MAX_UPLOAD_BYTES)
            return message

        try:
            await self.app(scope, receive_within_limit, send)
        except RequestTooLargeError as error:
            await JSONResponse(error.to_dict(), error.status_code)(scope, receive, send)
