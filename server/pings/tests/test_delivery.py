import json

import httpx
import pytest
from django.conf import settings
from knox.models import AuthToken
from websockets.sync.client import connect

from common.tests.server_process import run_server_process
from pings.tests.requests import build_ping_body, get_pings, send_ping


def test_member_receives_the_ping_and_then_the_change(socket_recorder, shared_map, sender_client):
    ping = send_ping(sender_client, shared_map).json()

    assert socket_recorder.get_messages(shared_map.owner) == [
        {"type": "pingSent", "ping": ping},
        {"type": "mapChanged", "mapId": str(shared_map.id)},
    ]


def test_former_member_receives_nothing(
    socket_recorder, shared_map, sender, sender_client, owner_client
):
    sender_client.post(f"/api/maps/{shared_map.id}/leave")
    socket_recorder.clear()

    assert send_ping(owner_client, shared_map).status_code == 201
    assert socket_recorder.get_messages(sender) == []


def test_ping_arrives_by_pull_while_redis_is_down(
    redis_outage, shared_map, sender_client, owner_client
):
    ping = send_ping(sender_client, shared_map).json()

    assert get_pings(owner_client, shared_map) == [ping]


@pytest.mark.skipif(not settings.REDIS_URL.startswith("redis"), reason="REDIS_URL is not set.")
@pytest.mark.django_db(transaction=True)
def test_ping_crosses_two_server_processes_through_redis(shared_map, sender):
    _, sender_token = AuthToken.objects.create(sender)
    _, owner_token = AuthToken.objects.create(shared_map.owner)
    with (
        run_server_process() as first_server,
        run_server_process() as second_server,
        connect(f"ws://{second_server.address}/api/socket", open_timeout=60) as socket,
    ):
        socket.send(json.dumps({"type": "authenticate", "token": owner_token}))
        assert json.loads(socket.recv(timeout=60)) == {"type": "ready"}

        ping = httpx.post(
            f"http://{first_server.address}/api/pings",
            json=build_ping_body(shared_map),
            headers={"Authorization": f"Bearer {sender_token}"},
            timeout=60,
        ).json()

        assert json.loads(socket.recv(timeout=60)) == {"type": "pingSent", "ping": ping}
