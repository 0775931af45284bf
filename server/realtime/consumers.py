import asyncio
import json
import logging

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.db import OperationalError
from knox.models import AuthToken
from redis import RedisError
from rest_framework.exceptions import AuthenticationFailed, ValidationError
from starlette.types import Message, Receive, Scope, Send

from accounts.authentication import BearerAuthentication
from accounts.selectors import is_session_active
from common.serializers import validate_data
from realtime.publishing import get_session_group, get_user_group
from realtime.serializers import AuthenticateMessageSerializer

logger = logging.getLogger(__name__)

CLOSE_TRY_AGAIN_LATER = 1013
CLOSE_SESSION_INVALID = 4401
CLOSE_AUTHENTICATION_TIMEOUT = 4408


@database_sync_to_async
def find_session(message_text: str) -> AuthToken | None:
    try:
        message = validate_data(AuthenticateMessageSerializer, json.loads(message_text))
        _, session = BearerAuthentication().authenticate_credentials(message["token"].encode())
    except (AuthenticationFailed, RecursionError, ValidationError, ValueError):
        return None
    return session


class UpdatesConsumer(AsyncWebsocketConsumer):
    """Forwards a user's messages. The token comes in the first message, to keep it out of URLs."""

    def __init__(
        self, authentication_timeout_seconds: float = 10, session_check_seconds: float = 600
    ) -> None:
        super().__init__()
        self.authentication_timeout_seconds = authentication_timeout_seconds
        self.session_check_seconds = session_check_seconds
        self.watchdog: asyncio.Task[None] | None = None
        self.is_authenticated = False
        self.is_closed = False

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        # The base class sets this only after its first call to Redis.
        self.base_send = send
        try:
            await super().__call__(scope, receive, send)
        except (OperationalError, RedisError) as error:
            logger.warning("Closing a socket, because a dependency is unreachable: %r", error)
            await self.close_once(CLOSE_TRY_AGAIN_LATER)
        finally:
            self.cancel_watchdog()

    async def connect(self) -> None:
        await self.accept()
        self.watchdog = asyncio.create_task(self.close_after_timeout())

    async def websocket_disconnect(self, message: Message) -> None:
        self.is_closed = True
        await super().websocket_disconnect(message)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.is_authenticated or self.is_closed:
            return
        self.cancel_watchdog()
        session = await find_session(text_data or "")
        if session is None:
            await self.close_once(CLOSE_SESSION_INVALID)
            return

        self.is_authenticated = True
        # The base class leaves `self.groups` on disconnect.
        self.groups = [get_user_group(session.user_id), get_session_group(session.digest)]
        for group in self.groups:
            await self.channel_layer.group_add(group, self.channel_name)
        await self.send(json.dumps({"type": "ready"}))
        self.watchdog = asyncio.create_task(self.close_when_session_ends(session.digest))

    async def forward_message(self, event: dict[str, str]) -> None:
        if not self.is_closed:
            await self.send(event["text"])

    async def end_session(self, event: dict[str, str]) -> None:
        await self.close_once(CLOSE_SESSION_INVALID)

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(self.authentication_timeout_seconds)
        await self.close_once(CLOSE_AUTHENTICATION_TIMEOUT)

    async def close_when_session_ends(self, session_digest: str) -> None:
        """Covers expiry, suspension, and an `end.session` event lost while Redis was down."""
        try:
            while await database_sync_to_async(is_session_active)(session_digest):
                await asyncio.sleep(self.session_check_seconds)
        except OperationalError:
            await self.close_once(CLOSE_TRY_AGAIN_LATER)
        else:
            await self.close_once(CLOSE_SESSION_INVALID)

    async def close_once(self, code: int) -> None:
        if not self.is_closed:
            self.is_closed = True
            await self.close(code)

    def cancel_watchdog(self) -> None:
        if self.watchdog:
            self.watchdog.cancel()
