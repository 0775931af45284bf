from maps.models import (
    Map,
    Place,
)
from maps.tests.factories import (
    InviteFactory,
    MapFactory,
    MembershipFactory,
    PlaceFactory,
)
from maps.tests.helpers import (
    build_map_body,
    build_place_body,
    get_error,
    insert_maps,
    insert_places,
    patch_place,
)


def test_201st_map_is_refused(user_client, user):
    insert_maps(user, count=200)

    response = user_client.post("/api/maps", build_map_body())

    assert get_error(response) == (409, "map_limit_reached")
    assert "200 maps" in response.json()["message"]


def test_joining_a_201st_map_is_refused(user_client, user):
    insert_maps(user, count=200)

    response = user_client.post(f"/api/invites/{InviteFactory().token}/join")

    assert get_error(response) == (409, "map_limit_reached")


def test_default_map_is_exempt_from_the_map_limit(user_client, user):
    insert_maps(user, count=200)

    assert user_client.post("/api/maps", build_map_body(isDefault=True)).status_code == 201


def test_retry_of_the_200th_map_succeeds(user_client, user):
    insert_maps(user, count=200)

    response = user_client.post("/api/maps", build_map_body(id=Map.objects.last().id))

    assert response.status_code == 200


def test_2001st_place_is_refused(user_client, personal_map):
    insert_places(personal_map, count=2000)

    response = user_client.post("/api/places", build_place_body(personal_map.id))

    assert get_error(response) == (409, "place_limit_reached")
    assert "2,000 places" in response.json()["message"]


def test_move_into_a_full_map_is_refused(user_client, personal_map, guide):
    insert_places(personal_map, count=2000)

    response = patch_place(user_client, PlaceFactory(map=guide), mapId=personal_map.id)

    assert get_error(response) == (409, "place_limit_reached")


def test_retry_of_the_2000th_place_succeeds(user_client, personal_map):
    insert_places(personal_map, count=2000)
    body = build_place_body(personal_map.id, id=Place.objects.last().id)

    assert user_client.post("/api/places", body).status_code == 200


def test_51st_member_is_refused(user_client):
    invite = InviteFactory()
    MembershipFactory.create_batch(49, map=invite.map)

    response = user_client.post(f"/api/invites/{invite.token}/join")

    assert get_error(response) == (409, "member_limit_reached")
    assert "50 members" in response.json()["message"]


def test_full_default_map_gets_a_numbered_successor(user_client, user):
    insert_places(MapFactory(owner=user, title="My places", is_default=True), count=2000)

    body = user_client.post("/api/maps", build_map_body(title="My places", isDefault=True)).json()

    assert (body["title"], body["isDefault"], body["placeCount"]) == ("My places 2", True, 0)
