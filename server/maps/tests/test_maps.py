from uuid import uuid4

import pytest

from maps.models import (
    Membership,
)
from maps.tests.factories import (
    MapFactory,
)
from maps.tests.helpers import (
    EARLIER,
    LATER,
    build_map_body,
    fetch_maps,
    get_error,
    get_values,
    insert_maps,
)


def test_new_account_has_no_maps(user_client):
    assert fetch_maps(user_client) == []


def test_created_map_is_personal_and_has_no_link(user_client, user):
    body = build_map_body(title="  Coffee ", updatedAt=EARLIER)

    response = user_client.post("/api/maps", body)

    assert response.status_code == 201
    assert response.json() == {
        "id": body["id"],
        "ownerId": str(user.id),
        "title": "Coffee",
        "colour": "amber",
        "kind": "personal",
        "role": "owner",
        "sortIndex": 0,
        "isDefault": False,
        "shareSlug": None,
        "introduction": "",
        "listed": False,
        "placeCount": 0,
        "memberCount": 1,
        "revision": str(Membership.objects.get().revision),
        "createdAt": EARLIER,
        "updatedAt": EARLIER,
    }


def test_new_map_is_listed_last(user_client, personal_map):
    user_client.post("/api/maps", build_map_body(title="Coffee"))

    assert get_values(fetch_maps(user_client), "title") == ["Errands", "Coffee"]


def test_retried_creation_keeps_one_map(user_client):
    body = build_map_body()
    user_client.post("/api/maps", body)

    response = user_client.post("/api/maps", body)

    assert response.status_code == 200
    assert get_values(fetch_maps(user_client), "id") == [body["id"]]


def test_second_default_map_merges_into_the_first(user_client):
    first_body = build_map_body(isDefault=True)
    user_client.post("/api/maps", first_body)

    response = user_client.post("/api/maps", build_map_body(isDefault=True))

    assert (response.status_code, response.json()["id"]) == (200, first_body["id"])
    assert len(fetch_maps(user_client)) == 1


def test_id_of_another_users_map_is_refused(user_client):
    response = user_client.post("/api/maps", build_map_body(id=MapFactory().id))

    assert get_error(response) == (409, "id_conflict")


def test_older_rename_loses_to_newer_rename(user_client, personal_map):
    url = f"/api/maps/{personal_map.id}"
    user_client.patch(url, {"title": "Newer", "updatedAt": LATER})

    response = user_client.patch(url, {"title": "Older", "updatedAt": EARLIER})

    assert response.json()["title"] == "Newer"


def test_older_recolour_survives_newer_rename(user_client, personal_map):
    url = f"/api/maps/{personal_map.id}"
    user_client.patch(url, {"title": "Newer", "updatedAt": LATER})

    body = user_client.patch(url, {"colour": "pink", "updatedAt": EARLIER}).json()

    assert (body["title"], body["colour"], body["updatedAt"]) == ("Newer", "pink", LATER)


def test_reorder_ignores_unknown_ids_and_appends_unlisted_maps(user_client, user):
    maps = {title: MapFactory(owner=user, title=title) for title in "ABCD"}

    user_client.put("/api/maps/order", {"mapIds": [maps["D"].id, uuid4(), maps["B"].id]})

    assert get_values(fetch_maps(user_client), "title") == ["D", "B", "A", "C"]


def test_order_is_per_member(user_client, member_client, member, shared_map, personal_map):
    MapFactory(owner=member, title="Own")

    user_client.put("/api/maps/order", {"mapIds": [personal_map.id, shared_map.id]})

    assert get_values(fetch_maps(member_client), "sortIndex") == [0, 1]
    assert get_values(fetch_maps(user_client), "title") == ["Errands", "Festival crew"]


@pytest.mark.parametrize("map_count", [1, 200])
def test_listing_maps_takes_one_query(anonymous_client, user, django_assert_num_queries, map_count):
    insert_maps(user, count=map_count)
    anonymous_client.force_authenticate(user)

    with django_assert_num_queries(1):
        maps = fetch_maps(anonymous_client)

    assert len(maps) == map_count
