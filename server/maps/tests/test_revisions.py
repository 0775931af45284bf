import pytest

from maps.models import (
    Visibility,
)
from maps.tests.factories import (
    InviteFactory,
    MapFactory,
    PlaceFactory,
)
from maps.tests.helpers import (
    LATER,
    build_place_body,
    fetch_map,
    fetch_maps,
    patch_place,
)

PLACE_EDITS = {
    "create": lambda client, place: client.post(
        "/api/places", build_place_body(place.map_id, visibility=place.visibility)
    ),
    "rename": lambda client, place: patch_place(client, place, name="Renamed"),
    "make_private": lambda client, place: patch_place(client, place, visibility="private"),
    "move": lambda client, place: patch_place(
        client, place, mapId=MapFactory(owner=place.owner).id
    ),
    "delete": lambda client, place: client.delete(f"/api/places/{place.id}"),
}
EVERY_PLACE_EDIT = pytest.mark.parametrize("edit_place", PLACE_EDITS.values(), ids=PLACE_EDITS)


def build_signal(changed_map):
    return {"type": "mapChanged", "mapId": str(changed_map.id)}


@EVERY_PLACE_EDIT
def test_private_edit_is_undetectable_by_other_members(
    socket_recorder, user_client, member_client, member, shared_map, edit_place
):
    place = PlaceFactory(map=shared_map)
    expected_maps = fetch_maps(member_client)
    socket_recorder.clear()

    response = edit_place(user_client, place)

    assert response.status_code < 300
    assert fetch_maps(member_client) == expected_maps
    assert socket_recorder.get_messages(member) == []


@EVERY_PLACE_EDIT
def test_private_edit_reaches_the_editors_devices(
    socket_recorder, user_client, user, shared_map, edit_place
):
    place = PlaceFactory(map=shared_map)
    old_revision = fetch_map(user_client, shared_map.id)["revision"]
    socket_recorder.clear()

    edit_place(user_client, place)

    assert fetch_map(user_client, shared_map.id)["revision"] != old_revision
    assert build_signal(shared_map) in socket_recorder.get_messages(user)


@EVERY_PLACE_EDIT
def test_crew_edit_reaches_other_members(
    socket_recorder, user_client, member_client, member, shared_map, edit_place
):
    place = PlaceFactory(map=shared_map, visibility=Visibility.CREW)
    old_revision = fetch_map(member_client, shared_map.id)["revision"]
    socket_recorder.clear()

    edit_place(user_client, place)

    assert fetch_map(member_client, shared_map.id)["revision"] != old_revision
    assert socket_recorder.get_messages(member) == [build_signal(shared_map)]


def test_map_rename_signals_members(socket_recorder, user_client, member, shared_map):
    user_client.patch(f"/api/maps/{shared_map.id}", {"title": "Renamed", "updatedAt": LATER})

    assert socket_recorder.get_messages(member) == [build_signal(shared_map)]


def test_map_deletion_signals_members(socket_recorder, user_client, member, shared_map):
    user_client.delete(f"/api/maps/{shared_map.id}")

    assert socket_recorder.get_messages(member) == [build_signal(shared_map)]


def test_removed_member_gets_one_last_signal(socket_recorder, user_client, member, shared_map):
    user_client.delete(f"/api/maps/{shared_map.id}/members/{member.id}")
    user_client.post("/api/places", build_place_body(shared_map.id, visibility="crew"))

    assert socket_recorder.get_messages(member) == [build_signal(shared_map)]


def test_content_carries_the_listed_revision(user_client, personal_map):
    content = user_client.get(f"/api/maps/{personal_map.id}/places").json()

    assert content["revision"] == fetch_map(user_client, personal_map.id)["revision"]


def test_revision_does_not_repeat_after_leaving_and_rejoining(user_client):
    invite = InviteFactory()
    revisions = set()

    for _ in range(3):
        revisions.add(user_client.post(f"/api/invites/{invite.token}/join").json()["revision"])
        user_client.post(f"/api/maps/{invite.map_id}/leave")

    assert len(revisions) == 3


def test_new_display_name_changes_other_members_revision(user_client, member_client, shared_map):
    old_revision = fetch_map(member_client, shared_map.id)["revision"]

    user_client.patch("/api/account", {"displayName": "Aino"})

    assert fetch_map(member_client, shared_map.id)["revision"] != old_revision
