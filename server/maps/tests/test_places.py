from maps.models import (
    Place,
)
from maps.tests.factories import (
    MapFactory,
    PlaceFactory,
)
from maps.tests.helpers import (
    EARLIER,
    FUTURE,
    LATER,
    OTHER_SQUARE,
    SQUARE,
    build_place_body,
    fetch_maps,
    fetch_places,
    get_error,
    get_values,
    patch_place,
)


def test_created_place_is_private(user_client, user, shared_map):
    body = build_place_body(shared_map.id, note="Ring twice", updatedAt=EARLIER)

    response = user_client.post("/api/places", body)

    assert response.status_code == 201
    assert response.json() == {
        "id": body["id"],
        "mapId": str(shared_map.id),
        "ownerId": str(user.id),
        "squareCode": "river.lantern.27.XU093",
        "lat": 60.17495659,
        "lon": 24.94611818,
        "name": "Side door",
        "note": "Ring twice",
        "street": "",
        "visibility": "private",
        "guideIndex": None,
        "createdAt": EARLIER,
        "updatedAt": EARLIER,
    }


def test_listed_place_equals_created_place(user_client, guide):
    body = build_place_body(guide.id, name="Töölö </script><b> 🌲", visibility="public")

    created_place = user_client.post("/api/places", body).json()

    assert fetch_places(user_client, guide.id) == [created_place]
    assert created_place["name"] == "Töölö </script><b> 🌲"


def test_retried_creation_keeps_one_place_and_its_later_edits(user_client, personal_map):
    body = build_place_body(personal_map.id, updatedAt=EARLIER)
    user_client.post("/api/places", body)
    patch_place(user_client, Place.objects.get(), name="Renamed")

    response = user_client.post("/api/places", body)

    assert response.status_code == 200
    assert get_values(fetch_places(user_client, personal_map.id), "name") == ["Renamed"]


def test_two_places_with_one_name_and_square_stay_two(user_client, personal_map):
    user_client.post("/api/places", build_place_body(personal_map.id, name="Bench"))
    user_client.post("/api/places", build_place_body(personal_map.id, name="Bench"))

    assert get_values(fetch_places(user_client, personal_map.id), "name") == ["Bench", "Bench"]


def test_id_of_another_users_place_is_refused(user_client, personal_map):
    body = build_place_body(personal_map.id, id=PlaceFactory().id)

    assert get_error(user_client.post("/api/places", body)) == (409, "id_conflict")


def test_update_changes_only_the_sent_fields(user_client, personal_map):
    place = PlaceFactory(map=personal_map, name="Gate", note="Blue", street="Mikonkatu")

    patch_place(user_client, place, note="")

    assert Place.objects.values_list("name", "note", "street").get() == ("Gate", "", "Mikonkatu")


def test_retried_update_gives_the_same_place(user_client, guide):
    place = PlaceFactory(map=guide)
    first_response = patch_place(user_client, place, name="Gate", visibility="public")

    response = patch_place(user_client, place, name="Gate", visibility="public")

    assert (response.status_code, response.json()) == (200, first_response.json())


def test_older_rename_loses_to_newer_rename(user_client, personal_map):
    place = PlaceFactory(map=personal_map)
    patch_place(user_client, place, name="Newer", updatedAt=LATER)

    response = patch_place(user_client, place, name="Older", updatedAt=EARLIER)

    assert response.json()["name"] == "Newer"


def test_older_note_survives_newer_rename(user_client, personal_map):
    place = PlaceFactory(map=personal_map)
    patch_place(user_client, place, name="Newer", updatedAt=LATER)

    body = patch_place(user_client, place, note="Older", updatedAt=EARLIER).json()

    assert (body["name"], body["note"], body["updatedAt"]) == ("Newer", "Older", LATER)


def test_future_updated_at_is_clamped_to_the_server_clock(user_client, personal_map, time_machine):
    time_machine.move_to(LATER, tick=False)

    response = patch_place(user_client, PlaceFactory(map=personal_map), name="A", updatedAt=FUTURE)

    assert response.json()["updatedAt"] == LATER


def test_older_square_loses_together_with_its_street(user_client, personal_map):
    place = PlaceFactory(map=personal_map, street="Mikonkatu")
    patch_place(user_client, place, **SQUARE, updatedAt=LATER)

    patch_place(user_client, place, **OTHER_SQUARE, street="Bridge Street", updatedAt=EARLIER)

    assert Place.objects.values_list("lat", "street").get() == (60.17495659, "Mikonkatu")


def test_move_updates_both_place_counts(user_client, personal_map, guide):
    patch_place(user_client, PlaceFactory(map=personal_map), mapId=guide.id)

    assert get_values(fetch_maps(user_client), "placeCount") == [0, 1]


def test_older_move_loses_to_newer_move(user_client, personal_map, guide, shared_map):
    place = PlaceFactory(map=personal_map)
    patch_place(user_client, place, mapId=guide.id, updatedAt=LATER)

    response = patch_place(user_client, place, mapId=shared_map.id, updatedAt=EARLIER)

    assert response.json()["mapId"] == str(guide.id)


def test_move_to_another_users_map_is_refused(user_client, personal_map):
    response = patch_place(user_client, PlaceFactory(map=personal_map), mapId=MapFactory().id)

    assert get_error(response) == (404, "map_not_found")
