from collections.abc import Callable
from typing import Any

from django.conf import settings
from django.http import HttpRequest, HttpResponse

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
        view_class = getattr(view, "view_class", None)
        max_body_bytes = getattr(view_class, "max_body_bytes", settings.DATA_UPLOAD_MAX_MEMORY_SIZE)
        if int(request.headers.get("Content-Length") or 0) > max_body_bytes:
            return build_too_large_error(max_body_bytes).to_response()
        return None
