import pytest

from maps.tests.factories import MapFactory, MembershipFactory
from pings.tests.requests import get_pings, get_revision, send_ping

pytestmark = pytest.mark.usefixtures("clock")

PING_ID = "7b0e5f0c-3a52-4d0b-9d53-6f1f4f6a2c11"


def get_messages(client, shared_map):
    return sorted(ping["message"] for ping in get_pings(client, shared_map))


def test_other_members_see_a_ping(shared_map, sender, sender_client, owner_client):
    response = send_ping(sender_client, shared_map, id=PING_ID, message="By the oak")

    assert response.status_code == 201
    assert get_pings(owner_client, shared_map) == [
        {
            "id": PING_ID,
            "mapId": str(shared_map.id),
            "senderId": str(sender.id),
            "senderName": "Aino",
            "squareCode": "river.lantern.27.XU093",
            "message": "By the oak",
            "sentAt": "2027-06-01T12:00:00Z",
            "expiresAt": "2027-06-01T12:15:00Z",
            "cancelled": False,
        }
    ]


def test_non_member_cannot_send(shared_map, user_client):
    assert send_ping(user_client, shared_map).json()["code"] == "map_not_found"


def test_non_member_cannot_read(shared_map, user_client):
    response = user_client.get("/api/pings", {"mapId": shared_map.id})

    assert response.json()["code"] == "map_not_found"


def test_personal_map_takes_no_pings(user, user_client):
    assert send_ping(user_client, MapFactory(owner=user)).json()["code"] == "map_kind_conflict"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("durationMinutes", 45),
        ("message", "a" * 61),
        ("squareCode", "river.lantern.27"),
        ("sentAt", "yesterday"),
    ],
)
def test_invalid_field_is_named(shared_map, sender_client, field, value):
    response = send_ping(sender_client, shared_map, **{field: value})

    assert list(response.json()["fields"]) == [field]


def test_new_ping_replaces_only_the_senders_previous_one(shared_map, sender_client, owner_client):
    send_ping(owner_client, shared_map, message="From the owner")
    send_ping(sender_client, shared_map, message="Old")

    send_ping(sender_client, shared_map, message="New")

    assert get_messages(owner_client, shared_map) == ["From the owner", "New"]


def test_ping_in_another_map_is_not_replaced(shared_map, sender, sender_client):
    send_ping(sender_client, shared_map, message="First map")

    send_ping(sender_client, MembershipFactory(user=sender).map, message="Second map")

    assert get_messages(sender_client, shared_map) == ["First map"]


def test_retry_returns_the_original_ping(shared_map, sender_client, clock):
    original = send_ping(sender_client, shared_map, id=PING_ID)
    clock.shift(20)

    retry = send_ping(sender_client, shared_map, id=PING_ID)

    assert (retry.status_code, retry.json()) == (200, original.json())


def test_late_retry_does_not_restore_a_replaced_ping(shared_map, sender_client):
    send_ping(sender_client, shared_map, id=PING_ID, message="Old")
    send_ping(sender_client, shared_map, message="New")

    send_ping(sender_client, shared_map, id=PING_ID, message="Old")

    assert get_messages(sender_client, shared_map) == ["New"]


def test_id_of_another_members_ping_is_a_conflict(shared_map, sender_client, owner_client):
    send_ping(owner_client, shared_map, id=PING_ID)

    assert send_ping(sender_client, shared_map, id=PING_ID).json()["code"] == "id_conflict"


def test_ping_changes_the_revision_of_other_members(shared_map, sender_client, owner_client):
    previous_revision = get_revision(owner_client)

    send_ping(sender_client, shared_map)

    assert get_revision(owner_client) != previous_revision


def test_thirteenth_ping_in_a_minute_is_throttled(shared_map, sender_client):
    status_codes = [send_ping(sender_client, shared_map).status_code for _ in range(13)]

    assert status_codes == [201] * 12 + [429]


def test_reading_pings_does_not_count_towards_the_throttle(shared_map, sender_client):
    for _ in range(12):
        get_pings(sender_client, shared_map)

    assert send_ping(sender_client, shared_map).status_code == 201
