from uuid import uuid4

import pytest

from maps.models import (
    Map,
    MapTombstone,
    Place,
    PlaceTombstone,
)
from maps.tests.factories import (
    GuideFactory,
    MapFactory,
    PlaceFactory,
)
from maps.tests.helpers import (
    FUTURE,
    build_map_body,
    build_place_body,
    fetch_map,
    fetch_maps,
    fetch_places,
    get_error,
    patch_place,
)


def test_deleted_place_leaves_its_map(user_client, personal_map):
    place = PlaceFactory(map=personal_map)

    response = user_client.delete(f"/api/places/{place.id}")

    assert response.status_code == 204
    assert fetch_places(user_client, personal_map.id) == []
    assert fetch_map(user_client, personal_map.id)["placeCount"] == 0


def test_deleted_place_keeps_only_id_owner_and_time(user_client, personal_map):
    user_client.delete(f"/api/places/{PlaceFactory(map=personal_map).id}")

    assert not Place.objects.exists()
    assert set(PlaceTombstone.objects.values().get()) == {"id", "owner_id", "deleted_at"}


def test_retried_place_deletion_succeeds(user_client, personal_map):
    url = f"/api/places/{PlaceFactory(map=personal_map).id}"
    user_client.delete(url)

    assert user_client.delete(url).status_code == 204


def test_late_creation_retry_does_not_restore_deleted_place(user_client, personal_map):
    body = build_place_body(personal_map.id)
    user_client.post("/api/places", body)
    user_client.delete(f"/api/places/{body['id']}")

    assert get_error(user_client.post("/api/places", body)) == (410, "place_deleted")


def test_newer_edit_does_not_restore_deleted_place(user_client, personal_map):
    place = PlaceFactory(map=personal_map)
    user_client.delete(f"/api/places/{place.id}")

    response = patch_place(user_client, place, name="Back", updatedAt=FUTURE)

    assert get_error(response) == (410, "place_deleted")


@pytest.mark.parametrize("map_factory", [MapFactory, GuideFactory])
def test_deleting_personal_map_or_guide_deletes_its_places(user_client, user, map_factory):
    place = PlaceFactory(map=map_factory(owner=user))

    response = user_client.delete(f"/api/maps/{place.map_id}")

    assert response.status_code == 204
    assert fetch_maps(user_client) == []
    assert not Place.objects.exists()


def test_deleted_map_keeps_only_id_owner_and_time(user_client, personal_map):
    user_client.delete(f"/api/maps/{personal_map.id}")

    assert not Map.objects.exists()
    assert set(MapTombstone.objects.values().get()) == {"id", "owner_id", "deleted_at"}


def test_retried_map_deletion_succeeds(user_client, personal_map):
    user_client.delete(f"/api/maps/{personal_map.id}")

    assert user_client.delete(f"/api/maps/{personal_map.id}").status_code == 204


def test_late_creation_retry_does_not_restore_deleted_map(user_client, personal_map):
    user_client.delete(f"/api/maps/{personal_map.id}")

    response = user_client.post("/api/maps", build_map_body(id=personal_map.id))

    assert get_error(response) == (410, "map_deleted")


def test_newer_rename_does_not_restore_deleted_map(user_client, personal_map):
    url = f"/api/maps/{personal_map.id}"
    user_client.delete(url)

    response = user_client.patch(url, {"title": "Back", "updatedAt": FUTURE})

    assert get_error(response) == (404, "map_not_found")


def test_place_deleted_with_its_map_cannot_be_saved_to_another(user_client, personal_map, guide):
    place = PlaceFactory(map=personal_map)
    user_client.delete(f"/api/maps/{personal_map.id}")

    response = user_client.post("/api/places", build_place_body(guide.id, id=place.id))

    assert get_error(response) == (410, "place_deleted")


def test_queued_map_deletion_applies_when_every_place_is_known(user_client, personal_map):
    body = {"knownPlaceIds": [PlaceFactory(map=personal_map).id, uuid4()]}

    assert user_client.delete(f"/api/maps/{personal_map.id}", body).status_code == 204


def test_queued_map_deletion_is_refused_after_a_place_was_added(user_client, personal_map):
    PlaceFactory(map=personal_map, name="From another device")

    response = user_client.delete(f"/api/maps/{personal_map.id}", {"knownPlaceIds": []})

    assert get_error(response) == (409, "map_has_new_places")
    assert Place.objects.get().name == "From another device"


def test_queued_map_deletion_is_refused_after_a_member_joined(user_client, shared_map, member):
    PlaceFactory(map=shared_map, owner=member)

    response = user_client.delete(f"/api/maps/{shared_map.id}", {"knownPlaceIds": []})

    assert get_error(response) == (409, "map_has_members")
