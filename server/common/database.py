from django.db import connection


def release_connection() -> None:
    """Returns the request's connection to the pool, ahead of a slow call to another service."""
    if not connection.in_atomic_block:
        connection.close()
