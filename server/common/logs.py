"""Logs name a request by its route pattern: a URL can hold a position, a link or a token."""

import logging
import time
from collections.abc import Callable

from django.http import HttpRequest, HttpResponse

access_logger = logging.getLogger("access")


def describe_request(request: HttpRequest) -> str:
    route = f"/{request.resolver_match.route}" if request.resolver_match else "(no route)"
    return f"{request.method} {route}"


class AccessLogMiddleware:
    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        start_time = time.perf_counter()
        response = self.get_response(request)
        duration_ms = (time.perf_counter() - start_time) * 1000
        access_logger.info(
            "%s %d %.0fms", describe_request(request), response.status_code, duration_ms
        )
        return response


class RedactUrlFilter(logging.Filter):
    """Replaces the messages in which Django quotes a request's path."""

    def filter(self, record: logging.LogRecord) -> bool:
        request = getattr(record, "request", None)
        if isinstance(request, HttpRequest):
            record.msg = "%s failed."
            record.args = (describe_request(request),)
        return True
