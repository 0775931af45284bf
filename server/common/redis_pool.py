from functools import cache
from typing import Any

from redis import ConnectionPool

_get_cached_pool = cache(ConnectionPool.from_url)


class ProcessConnectionPool:
    """One pool per process. Under ASGI, Django creates a cache, and so a pool, per request."""

    @staticmethod
    def from_url(url: str, **options: Any) -> ConnectionPool:
        return _get_cached_pool(url, **options)
