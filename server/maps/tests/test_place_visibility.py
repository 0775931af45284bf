import pytest

from maps.models import (
    Visibility,
)
from maps.tests.factories import (
    GuideFactory,
    MapFactory,
    PlaceFactory,
    SharedMapFactory,
)
from maps.tests.helpers import (
    EARLIER,
    FUTURE,
    LATER,
    build_place_body,
    patch_place,
    publish_map,
)

VISIBILITY_BY_MAP_KIND = pytest.mark.parametrize(
    ("map_factory", "requested", "expected"),
    [
        (MapFactory, "crew", "private"),
        (MapFactory, "public", "private"),
        (SharedMapFactory, "crew", "crew"),
        (SharedMapFactory, "public", "private"),
        (GuideFactory, "crew", "private"),
        (GuideFactory, "public", "public"),
    ],
)


@VISIBILITY_BY_MAP_KIND
def test_new_place_takes_only_a_visibility_of_its_map(
    user_client, user, map_factory, requested, expected
):
    body = build_place_body(map_factory(owner=user).id, visibility=requested)

    assert user_client.post("/api/places", body).json()["visibility"] == expected


@VISIBILITY_BY_MAP_KIND
def test_update_takes_only_a_visibility_of_the_map(
    user_client, user, map_factory, requested, expected
):
    place = PlaceFactory(map=map_factory(owner=user))

    assert patch_place(user_client, place, visibility=requested).json()["visibility"] == expected


def test_new_place_in_a_guide_is_private(user_client, guide):
    response = user_client.post("/api/places", build_place_body(guide.id))

    assert response.json()["visibility"] == "private"


def test_older_change_to_private_applies(user_client, shared_map):
    place = PlaceFactory(map=shared_map)
    patch_place(user_client, place, visibility="crew", updatedAt=LATER)

    response = patch_place(user_client, place, visibility="private", updatedAt=EARLIER)

    assert response.json()["visibility"] == "private"


def test_older_rename_does_not_reshare(user_client, shared_map):
    place = PlaceFactory(map=shared_map, visibility=Visibility.CREW)
    patch_place(user_client, place, visibility="private", updatedAt=LATER)

    body = patch_place(user_client, place, name="Tent", updatedAt=EARLIER).json()

    assert (body["name"], body["visibility"]) == ("Tent", "private")


@pytest.mark.parametrize("updated_at", [EARLIER, LATER])
def test_change_to_crew_that_is_not_newer_does_not_reshare(user_client, shared_map, updated_at):
    place = PlaceFactory(map=shared_map, visibility=Visibility.CREW)
    patch_place(user_client, place, visibility="private", updatedAt=LATER)

    response = patch_place(user_client, place, visibility="crew", updatedAt=updated_at)

    assert response.json()["visibility"] == "private"


@pytest.mark.parametrize("updated_at", [LATER, FUTURE])
def test_retried_change_to_crew_does_not_reshare(user_client, shared_map, updated_at):
    place = PlaceFactory(map=shared_map)
    patch_place(user_client, place, visibility="crew", updatedAt=updated_at)
    patch_place(user_client, place, visibility="private", updatedAt=EARLIER)

    response = patch_place(user_client, place, visibility="crew", updatedAt=updated_at)

    assert response.json()["visibility"] == "private"


def test_newer_change_to_crew_reshares(user_client, shared_map):
    place = PlaceFactory(map=shared_map, visibility=Visibility.CREW)
    patch_place(user_client, place, visibility="private", updatedAt=EARLIER)

    response = patch_place(user_client, place, visibility="crew", updatedAt=LATER)

    assert response.json()["visibility"] == "crew"


def test_moved_place_becomes_private(user_client, user, shared_map):
    place = PlaceFactory(map=shared_map, visibility=Visibility.CREW)

    response = patch_place(user_client, place, mapId=SharedMapFactory(owner=user).id)

    assert response.json()["visibility"] == "private"


def test_place_can_be_moved_and_shared_in_one_update(user_client, personal_map, shared_map):
    place = PlaceFactory(map=personal_map)

    response = patch_place(user_client, place, mapId=shared_map.id, visibility="crew")

    assert response.json()["visibility"] == "crew"


def test_change_to_crew_made_for_another_map_is_ignored(user_client, user, shared_map):
    place = PlaceFactory(map=shared_map)
    patch_place(user_client, place, mapId=SharedMapFactory(owner=user).id, updatedAt=EARLIER)

    response = patch_place(user_client, place, visibility="crew", visibilityMapId=shared_map.id)

    assert response.json()["visibility"] == "private"


def test_change_to_public_queued_before_a_publish_review_is_ignored(user_client, guide):
    place = PlaceFactory(map=guide)
    publish_map(user_client, guide, places=[])

    response = patch_place(user_client, place, visibility="public", updatedAt=EARLIER)

    assert response.json()["visibility"] == "private"
