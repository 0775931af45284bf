"""Visibility changes that arrive late or twice. The server's clock reads 12:00."""

from uuid import uuid4

import pytest

from maps.models import Visibility
from maps.tests.factories import PlaceFactory
from maps.tests.helpers import build_place_body, fetch_places, get_values

pytestmark = pytest.mark.usefixtures("clock")


def format_timestamp(time_of_day):
    return f"2027-06-01T{time_of_day}:00Z"


def build_change(place_id, visibility, time_of_day):
    changes = {"visibility": visibility, "updatedAt": format_timestamp(time_of_day)}
    return {"type": "update", "id": place_id, "changes": changes}


def send_batch(client, operations, *, device_time="12:00"):
    body = {"operations": operations, "sentAt": format_timestamp(device_time)}
    client.post("/api/places/batch", body)


def fetch_visibilities(client, target_map):
    return get_values(fetch_places(client, target_map.id), "visibility")


@pytest.mark.parametrize(
    ("shared_at", "device_time", "expected"),
    [("15:00", "17:00", "private"), ("11:00", "13:00", "private"), ("16:00", "17:00", "crew")],
)
def test_fast_clock_reshares_only_after_the_change_to_private(
    user_client, shared_map, shared_at, device_time, expected
):
    place = PlaceFactory(map=shared_map)
    send_batch(user_client, [build_change(place.id, "private", "10:30")])

    send_batch(user_client, [build_change(place.id, "crew", shared_at)], device_time=device_time)

    assert fetch_visibilities(user_client, shared_map) == [expected]


def test_fast_clock_shares_a_place_that_it_created_offline(user_client, shared_map):
    place_id = uuid4()
    body = build_place_body(shared_map.id, id=place_id, updatedAt=format_timestamp("15:00"))
    operations = [{"type": "create", "place": body}, build_change(place_id, "crew", "15:01")]

    send_batch(user_client, operations, device_time="17:00")

    assert fetch_visibilities(user_client, shared_map) == ["crew"]


def test_clock_that_is_millennia_fast_can_still_save(user_client, shared_map):
    place = build_place_body(shared_map.id, updatedAt=format_timestamp("12:00"))
    body = {"operations": [{"type": "create", "place": place}], "sentAt": "9999-12-31T00:00:00Z"}

    assert user_client.post("/api/places/batch", body).json()["results"][0]["status"] == 201


@pytest.fixture
def sent_operations(user_client, shared_map):
    """A batch that made a crew place private and shared it again, and whose reply was lost."""
    place = PlaceFactory(map=shared_map, visibility=Visibility.CREW)
    operations = [
        build_change(place.id, "private", "10:00"),
        build_change(place.id, "crew", "10:01"),
    ]
    send_batch(user_client, operations)
    return operations


def test_retried_batch_keeps_its_last_visibility(user_client, shared_map, sent_operations):
    send_batch(user_client, sent_operations)

    assert fetch_visibilities(user_client, shared_map) == ["crew"]


def test_retried_batch_keeps_another_devices_change_to_private(
    user_client, shared_map, sent_operations
):
    send_batch(user_client, [build_change(sent_operations[0]["id"], "private", "09:00")])

    send_batch(user_client, sent_operations)

    assert fetch_visibilities(user_client, shared_map) == ["private"]
