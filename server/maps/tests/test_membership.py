from maps.models import (
    Place,
    Visibility,
)
from maps.tests.factories import (
    InviteFactory,
    MembershipFactory,
    PlaceFactory,
)
from maps.tests.helpers import (
    LATER,
    fetch_map,
    fetch_maps,
    fetch_places,
    get_error,
    get_values,
    insert_maps,
    patch_place,
)


def test_former_member_gets_a_personal_map_with_their_places(
    end_membership, member_client, member, shared_map
):
    PlaceFactory.create_batch(3, map=shared_map, owner=member)
    PlaceFactory(map=shared_map, visibility=Visibility.CREW)

    assert end_membership().status_code == 204

    [returned_map] = fetch_maps(member_client)
    assert (returned_map["title"], returned_map["kind"]) == ("Festival crew", "personal")
    assert (returned_map["role"], returned_map["placeCount"]) == ("owner", 3)


def test_returned_places_are_private(end_membership, member, shared_map):
    PlaceFactory(map=shared_map, owner=member, visibility=Visibility.CREW)

    end_membership()

    assert Place.objects.get().visibility == "private"


def test_former_member_without_places_gets_no_map(end_membership, member_client):
    end_membership()

    assert fetch_maps(member_client) == []


def test_places_are_returned_beyond_the_map_limit(
    end_membership, member_client, member, shared_map
):
    insert_maps(member, count=200)
    PlaceFactory(map=shared_map, owner=member)

    end_membership()

    assert get_values(fetch_maps(member_client), "kind") == ["personal"] * 201


def test_retry_returns_places_once(end_membership, member_client, member, shared_map):
    PlaceFactory(map=shared_map, owner=member)

    end_membership()
    end_membership()

    assert get_values(fetch_maps(member_client), "kind") == ["personal"]


def test_deleting_shared_map_returns_the_owners_places_too(user_client, shared_map, member):
    PlaceFactory(map=shared_map)

    user_client.delete(f"/api/maps/{shared_map.id}")

    [returned_map] = fetch_maps(user_client)
    assert (returned_map["kind"], returned_map["placeCount"]) == ("personal", 1)


def test_crew_loses_sight_of_a_leaving_member(user_client, member_client, member, shared_map):
    PlaceFactory(map=shared_map, owner=member, visibility=Visibility.CREW)

    member_client.post(f"/api/maps/{shared_map.id}/leave")

    remaining_map = fetch_map(user_client, shared_map.id)
    assert (remaining_map["placeCount"], remaining_map["memberCount"]) == (0, 1)
    assert fetch_places(user_client, shared_map.id) == []


def test_edit_queued_before_removal_applies_to_the_returned_place(
    user_client, member_client, member, shared_map
):
    place = PlaceFactory(map=shared_map, owner=member)
    user_client.delete(f"/api/maps/{shared_map.id}/members/{member.id}")

    body = patch_place(member_client, place, name="Tent", visibility="crew").json()

    assert (body["name"], body["visibility"]) == ("Tent", "private")


def test_owner_cannot_leave(user_client, shared_map):
    response = user_client.post(f"/api/maps/{shared_map.id}/leave")

    assert get_error(response) == (403, "owner_cannot_leave")


def test_owner_cannot_remove_themselves(user_client, user, shared_map):
    response = user_client.delete(f"/api/maps/{shared_map.id}/members/{user.id}")

    assert get_error(response) == (403, "owner_cannot_leave")


def test_removed_member_cannot_rejoin_with_an_old_invite(
    user_client, member_client, member, shared_map
):
    invite = InviteFactory(map=shared_map)
    user_client.delete(f"/api/maps/{shared_map.id}/members/{member.id}")

    response = member_client.post(f"/api/invites/{invite.token}/join")

    assert get_error(response) == (410, "invite_revoked")


def test_members_are_listed_without_email(user_client, shared_map):
    membership = MembershipFactory(map=shared_map, user__display_name="Aino", joined_at=LATER)

    members = user_client.get(f"/api/maps/{shared_map.id}/places").json()["members"]

    assert members[1:] == [
        {
            "userId": str(membership.user_id),
            "displayName": "Aino",
            "role": "member",
            "joinedAt": LATER,
        }
    ]
