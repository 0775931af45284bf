import pytest

from accounts.tests.factories import UserFactory
from maps.models import (
    Invite,
    Place,
    Visibility,
)
from maps.tests.factories import (
    InviteFactory,
    MapFactory,
    MembershipFactory,
    PlaceFactory,
)
from maps.tests.helpers import (
    EARLIER,
    LATER,
    fetch_map,
    fetch_maps,
    get_error,
    get_values,
)


def join_map(client, invite):
    return client.post(f"/api/invites/{invite.token}/join")


def fetch_preview(client, invite):
    return client.get(f"/api/invites/{invite.token}").json()


def test_invite_has_a_22_character_token_and_lasts_7_days(user_client, shared_map, time_machine):
    time_machine.move_to("2021-06-01T12:00:00Z", tick=False)

    invite = user_client.post(f"/api/maps/{shared_map.id}/invites").json()

    assert (len(invite["token"]), invite["expiresAt"]) == (22, "2021-06-08T12:00:00Z")


def test_first_invite_turns_the_default_map_into_a_shared_map(user_client, user):
    default_map = MapFactory(owner=user, is_default=True)

    user_client.post(f"/api/maps/{default_map.id}/invites")

    [shared_map] = fetch_maps(user_client)
    assert (shared_map["kind"], shared_map["isDefault"]) == ("shared", False)


def test_invite_creates_no_share_link(user_client, personal_map):
    user_client.post(f"/api/maps/{personal_map.id}/invites")

    assert fetch_map(user_client, personal_map.id)["shareSlug"] is None


def test_second_invite_keeps_crew_places_shared(user_client, shared_map):
    PlaceFactory(map=shared_map, visibility=Visibility.CREW)

    user_client.post(f"/api/maps/{shared_map.id}/invites")

    assert Place.objects.get().visibility == "crew"


def test_guide_takes_no_invites(user_client, guide):
    response = user_client.post(f"/api/maps/{guide.id}/invites")

    assert get_error(response) == (409, "map_kind_conflict")


def test_only_open_invites_are_listed(user_client, shared_map):
    open_invite = InviteFactory(map=shared_map)
    InviteFactory(map=shared_map, is_revoked=True)
    InviteFactory(map=shared_map, expires_at=EARLIER)

    invites = user_client.get(f"/api/maps/{shared_map.id}/invites").json()["invites"]

    assert get_values(invites, "token") == [open_invite.token]


def test_joining_adds_a_member(user_client):
    joined_map = join_map(user_client, InviteFactory()).json()

    assert (joined_map["role"], joined_map["memberCount"]) == ("member", 2)


def test_new_member_counts_only_crew_places(user_client):
    invite = InviteFactory()
    PlaceFactory(map=invite.map, visibility=Visibility.CREW)
    PlaceFactory(map=invite.map, visibility=Visibility.PRIVATE)

    assert join_map(user_client, invite).json()["placeCount"] == 1


def test_retried_join_succeeds_after_the_invite_is_revoked(user_client):
    invite = InviteFactory()
    first_response = join_map(user_client, invite)
    Invite.objects.update(is_revoked=True)

    assert join_map(user_client, invite).json() == first_response.json()


def test_owner_who_opens_own_invite_stays_owner(user_client, shared_map):
    assert join_map(user_client, InviteFactory(map=shared_map)).json()["role"] == "owner"


def test_expired_invite_is_refused(user_client):
    response = join_map(user_client, InviteFactory(expires_at=EARLIER))

    assert get_error(response) == (410, "invite_expired")


def test_revoked_invite_is_refused(user_client, create_client, shared_map):
    invite = InviteFactory(map=shared_map)
    user_client.delete(f"/api/maps/{shared_map.id}/invites/{invite.id}")

    response = join_map(create_client(UserFactory()), invite)

    assert get_error(response) == (410, "invite_revoked")


def test_invite_cannot_be_revoked_through_another_map(user_client, shared_map):
    response = user_client.delete(f"/api/maps/{shared_map.id}/invites/{InviteFactory().id}")

    assert get_error(response) == (404, "not_found")


def test_unknown_token_is_not_found(anonymous_client):
    assert get_error(anonymous_client.get("/api/invites/unknown")) == (404, "not_found")


def test_preview_needs_no_account(anonymous_client):
    invite = InviteFactory(map__title="Festival crew", map__owner__display_name="Aino")

    assert fetch_preview(anonymous_client, invite) == {
        "status": "open",
        "mapTitle": "Festival crew",
        "colour": "teal",
        "inviterName": "Aino",
        "memberCount": 1,
        "mapId": None,
    }


@pytest.mark.parametrize(
    ("fields", "expected"),
    [({"is_revoked": True}, "revoked"), ({"expires_at": EARLIER}, "expired")],
)
def test_preview_of_a_closed_invite_hides_the_map(anonymous_client, fields, expected):
    preview = fetch_preview(anonymous_client, InviteFactory(**fields))

    assert (preview["status"], preview["mapTitle"], preview["memberCount"]) == (expected, "", 0)


def test_preview_reports_a_full_map(anonymous_client):
    invite = InviteFactory()
    MembershipFactory.create_batch(49, map=invite.map)

    assert fetch_preview(anonymous_client, invite)["status"] == "full"


def test_preview_gives_a_member_the_map_id(member_client, shared_map):
    preview = fetch_preview(member_client, InviteFactory(map=shared_map))

    assert (preview["status"], preview["mapId"]) == ("joined", str(shared_map.id))


def test_61st_invite_in_an_hour_is_throttled(user_client, shared_map, time_machine):
    time_machine.move_to(LATER, tick=False)

    statuses = [
        user_client.post(f"/api/maps/{shared_map.id}/invites").status_code for _ in range(61)
    ]

    assert statuses == [201] * 60 + [429]
