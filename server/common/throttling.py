import logging
import math
import time
from typing import TYPE_CHECKING

from django.core.cache import BaseCache, caches
from django.utils.crypto import salted_hmac
from redis import RedisError
from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.throttling import ScopedRateThrottle

from common.errors import ThrottledError

if TYPE_CHECKING:
    from rest_framework.views import APIView

logger = logging.getLogger(__name__)


def enforce_rate_limit(key: str, *, limit: int, window_seconds: int) -> None:
    """Counts one request for `key`, and raises ThrottledError above `limit` in a fixed window."""
    window_index, elapsed_seconds = divmod(time.time(), window_seconds)
    # Hashed, so that Redis holds no client address.
    counter_key = salted_hmac("throttle", f"{key}:{window_index}").hexdigest()
    try:
        request_count = _increment_counter(caches["shared"], counter_key, window_seconds)
    except RedisError as error:
        logger.warning("Redis is unreachable; throttling per process: %s", error)
        request_count = _increment_counter(caches["default"], counter_key, window_seconds)
    if request_count > limit:
        raise ThrottledError(retry_after_seconds=math.ceil(window_seconds - elapsed_seconds))


def _increment_counter(cache: BaseCache, key: str, window_seconds: int) -> int:
    # The counter outlives its window, so it cannot expire between add() and incr().
    if cache.add(key, 1, timeout=2 * window_seconds):
        return 1
    return cache.incr(key)


class ScopedThrottle(ScopedRateThrottle):
    """Applies the rate of the view's `throttle_scope`, per user or else per client address.

    The base class stores a timestamp per request, and loses updates between processes.
    """

    def allow_request(self, request: Request, view: "APIView") -> bool:
        self.scope = getattr(view, self.scope_attr, None)
        if self.scope is None:
            return True
        limit, window_seconds = self.parse_rate(self.get_rate())
        key = self.get_cache_key(request, view)
        if key and limit and window_seconds:
            enforce_rate_limit(key, limit=limit, window_seconds=window_seconds)
        return True


class ScopedWriteThrottle(ScopedThrottle):
    """A ScopedThrottle that does not count reads."""

    def allow_request(self, request: Request, view: "APIView") -> bool:
        return request.method in SAFE_METHODS or super().allow_request(request, view)
