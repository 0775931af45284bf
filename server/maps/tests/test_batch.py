from uuid import uuid4

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from maps.models import (
    Place,
    Visibility,
)
from maps.tests.factories import (
    PlaceFactory,
)
from maps.tests.helpers import (
    EARLIER,
    LATER,
    build_place_body,
    fetch_places,
    get_values,
    insert_places,
)


def send_batch(client, *operations):
    return client.post("/api/places/batch", {"operations": operations}).json()["results"]


def build_create(map_id, **overrides):
    return {"type": "create", "place": build_place_body(map_id, updatedAt=EARLIER, **overrides)}


def build_update(place_id, **changes):
    return {"type": "update", "id": place_id, "changes": {"updatedAt": LATER, **changes}}


def build_delete(place_id):
    return {"type": "delete", "id": place_id}


def test_operations_apply_in_order(user_client, personal_map):
    kept_id, deleted_id = uuid4(), uuid4()

    results = send_batch(
        user_client,
        build_create(personal_map.id, id=kept_id),
        build_update(kept_id, name="Renamed"),
        build_create(personal_map.id, id=deleted_id),
        build_delete(deleted_id),
        build_update(deleted_id, name="Too late"),
    )

    assert get_values(results, "status") == [201, 200, 201, 204, 410]
    assert get_values(fetch_places(user_client, personal_map.id), "name") == ["Renamed"]


def test_invalid_field_fails_only_its_operation(user_client, personal_map):
    results = send_batch(
        user_client, build_create(personal_map.id, name=""), build_create(personal_map.id)
    )

    assert get_values(results, "status") == [400, 201]
    assert list(results[0]["error"]["fields"]) == ["place.name"]


@pytest.mark.parametrize("operation", [{"type": "merge"}, {"type": []}, {}, "create", []])
def test_malformed_operation_fails_alone(user_client, personal_map, operation):
    results = send_batch(user_client, operation, build_create(personal_map.id))

    assert get_values(results, "status") == [400, 201]


def test_refused_move_changes_no_field(user_client, personal_map):
    place = PlaceFactory(map=personal_map, name="Gate")

    results = send_batch(
        user_client,
        build_update(place.id, name="Moved", mapId=uuid4()),
        build_update(place.id, note="Blue"),
    )

    assert get_values(results, "status") == [404, 200]
    assert Place.objects.values_list("name", "note").get() == ("Gate", "Blue")


def test_retried_batch_changes_nothing(user_client, personal_map):
    place_id = uuid4()
    operations = [
        build_create(personal_map.id, id=place_id),
        build_update(place_id, name="Renamed"),
        build_delete(PlaceFactory(map=personal_map).id),
    ]
    send_batch(user_client, *operations)
    expected_places = fetch_places(user_client, personal_map.id)

    results = send_batch(user_client, *operations)

    assert get_values(results, "status") == [200, 200, 204]
    assert fetch_places(user_client, personal_map.id) == expected_places


def test_place_limit_follows_earlier_operations(user_client, personal_map):
    insert_places(personal_map, count=1999)

    results = send_batch(
        user_client,
        build_create(personal_map.id),
        build_create(personal_map.id),
        build_delete(Place.objects.first().id),
        build_create(personal_map.id),
    )

    assert get_values(results, "status") == [201, 409, 204, 201]


def test_public_places_join_a_guide_in_order(user_client, guide):
    PlaceFactory(map=guide, name="A", visibility=Visibility.PUBLIC, guide_index=4)

    send_batch(
        user_client, *(build_create(guide.id, name=name, visibility="public") for name in "BC")
    )

    assert dict(Place.objects.values_list("name", "guide_index")) == {"A": 4, "B": 5, "C": 6}


def test_200_creations_take_as_many_queries_as_one(
    user_client, personal_map, django_assert_num_queries
):
    with CaptureQueriesContext(connection) as queries:
        send_batch(user_client, build_create(personal_map.id))

    with django_assert_num_queries(len(queries)):
        send_batch(user_client, *(build_create(personal_map.id) for _ in range(200)))

    assert Place.objects.count() == 201


@pytest.mark.parametrize("operation_count", [0, 201])
def test_batch_size_outside_1_to_200_is_refused(user_client, operation_count):
    body = {"operations": [build_delete(uuid4())] * operation_count}

    response = user_client.post("/api/places/batch", body)

    assert (response.status_code, list(response.json()["fields"])) == (400, ["operations"])
