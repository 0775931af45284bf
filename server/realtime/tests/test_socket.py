import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from knox.models import AuthToken
from rest_framework.test import APIClient

from accounts.models import User
from accounts.tests.factories import UserFactory
from realtime.consumers import UpdatesConsumer
from realtime.publishing import notify_users

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10

notify = database_sync_to_async(notify_users)


@database_sync_to_async
def create_token(user):
    return AuthToken.objects.create(user)[1]


@database_sync_to_async
def sign_out(token):
    APIClient().post("/api/auth/sign-out", headers={"Authorization": f"Bearer {token}"})


async def receive_close_code(socket):
    return (await socket.receive_output(TIMEOUT_SECONDS))["code"]


@pytest.fixture
async def open_socket():
    sockets = []

    async def connect(**consumer_options):
        socket = WebsocketCommunicator(UpdatesConsumer.as_asgi(**consumer_options), "/api/socket")
        sockets.append(socket)
        await socket.connect(TIMEOUT_SECONDS)
        return socket

    yield connect
    for socket in sockets:
        await socket.disconnect(timeout=TIMEOUT_SECONDS)


@pytest.fixture
def open_authenticated_socket(open_socket):
    async def connect(token, **consumer_options):
        socket = await open_socket(**consumer_options)
        await socket.send_json_to({"type": "authenticate", "token": token})
        assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "ready"}
        return socket

    return connect


async def test_message_reaches_every_device_of_the_user(open_authenticated_socket, user):
    phone = await open_authenticated_socket(await create_token(user))
    tablet = await open_authenticated_socket(await create_token(user))

    await notify([user.id], {"type": "first"})

    assert await phone.receive_json_from(TIMEOUT_SECONDS) == {"type": "first"}
    assert await tablet.receive_json_from(TIMEOUT_SECONDS) == {"type": "first"}


async def test_message_for_another_user_is_not_delivered(open_authenticated_socket, user):
    other_user = await database_sync_to_async(UserFactory.create)()
    socket = await open_authenticated_socket(await create_token(user))

    await notify([other_user.id], {"type": "first"})
    await notify([user.id], {"type": "second"})

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "second"}


@pytest.mark.parametrize(
    "frame",
    [
        {"text_data": '{"type": "authenticate", "token": "unknown"}'},
        {"text_data": '{"type": "authenticate", "token": 7}'},
        {"text_data": "null"},
        {"text_data": "not JSON"},
        {"text_data": "[" * 5000},
        {"bytes_data": b"\xff"},
    ],
)
async def test_invalid_first_message_closes_the_socket(open_socket, frame):
    socket = await open_socket()

    await socket.send_to(**frame)

    assert await receive_close_code(socket) == 4401


async def test_socket_that_never_authenticates_times_out(open_socket):
    socket = await open_socket(authentication_timeout_seconds=0)

    assert await receive_close_code(socket) == 4408


async def test_sign_out_closes_the_socket(open_authenticated_socket, user):
    token = await create_token(user)
    socket = await open_authenticated_socket(token)

    await sign_out(token)

    assert await receive_close_code(socket) == 4401


async def test_sign_out_leaves_the_socket_of_another_device_open(open_authenticated_socket, user):
    tablet = await open_authenticated_socket(await create_token(user))

    await sign_out(await create_token(user))
    await notify([user.id], {"type": "first"})

    assert await tablet.receive_json_from(TIMEOUT_SECONDS) == {"type": "first"}


async def test_deleting_the_user_closes_the_socket(open_authenticated_socket, user):
    socket = await open_authenticated_socket(await create_token(user))

    await database_sync_to_async(user.delete)()

    assert await receive_close_code(socket) == 4401


async def test_suspension_closes_the_socket_at_the_next_check(open_authenticated_socket, user):
    socket = await open_authenticated_socket(await create_token(user), session_check_seconds=0)

    await database_sync_to_async(User.objects.update)(is_active=False)

    assert await receive_close_code(socket) == 4401


async def test_socket_is_refused_while_redis_is_down(redis_outage):
    socket = WebsocketCommunicator(UpdatesConsumer.as_asgi(), "/api/socket")

    assert await socket.connect(TIMEOUT_SECONDS) == (False, 1013)
