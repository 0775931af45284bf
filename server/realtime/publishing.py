"""Sends messages to open sockets. Delivery is best effort: the app also pulls every change."""

import asyncio
import json
import logging
from collections.abc import Iterable, Mapping
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.core.serializers.json import DjangoJSONEncoder
from django.db import transaction
from redis import RedisError

logger = logging.getLogger(__name__)

MAX_REQUEST_DELAY_SECONDS = 0.25
SEND_TIMEOUT_SECONDS = 5

# The event loop holds only weak references to tasks.
_pending_tasks: set[asyncio.Task[None]] = set()


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def get_session_group(session_digest: str) -> str:
    return f"session.{session_digest[:32]}"


def notify_users(user_ids: Iterable[UUID], message: Mapping[str, Any]) -> None:
    """Sends `message` to every socket of each user, once the current transaction commits."""
    groups = [get_user_group(user_id) for user_id in user_ids]
    text = json.dumps(message, cls=DjangoJSONEncoder)
    _publish_on_commit(groups, {"type": "forward.message", "text": text})


def notify_map_changed(user_ids: Iterable[UUID], map_id: UUID) -> None:
    notify_users(user_ids, {"type": "mapChanged", "mapId": map_id})


def close_session_sockets(session_digest: str) -> None:
    _publish_on_commit([get_session_group(session_digest)], {"type": "end.session"})


def _publish_on_commit(groups: list[str], event: dict[str, str]) -> None:
    transaction.on_commit(lambda: async_to_sync(_publish_event)(groups, event), robust=True)


async def _publish_event(groups: list[str], event: dict[str, str]) -> None:
    """Waits briefly for the send. A slower one continues on the server's event loop."""
    task = asyncio.create_task(_send_to_groups(groups, event))
    _pending_tasks.add(task)
    task.add_done_callback(_pending_tasks.discard)
    await asyncio.wait([task], timeout=MAX_REQUEST_DELAY_SECONDS)


async def _send_to_groups(groups: list[str], event: dict[str, str]) -> None:
    channel_layer = get_channel_layer()
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            for group in groups:
                await channel_layer.group_send(group, event)
    except (RedisError, TimeoutError) as error:
        logger.warning("Redis is unreachable; a socket message was dropped: %r", error)
