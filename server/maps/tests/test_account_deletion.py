import pytest
from django.db import connection

from maps.models import (
    GuideReport,
    Map,
    Visibility,
)
from maps.tests.factories import (
    GuideFactory,
    InviteFactory,
    MapFactory,
    MembershipFactory,
    PlaceFactory,
)
from maps.tests.helpers import (
    fetch_map,
    fetch_maps,
    fetch_places,
    get_error,
    get_values,
)


def delete_account(client, *transfers):
    body = {
        "transfers": [{"mapId": map_id, "newOwnerId": user_id} for map_id, user_id in transfers]
    }
    return client.delete("/api/account", body)


def find_tables_containing(text):
    matching_tables = []
    with connection.cursor() as cursor:
        for table in connection.introspection.table_names():
            cursor.execute(f'SELECT 1 FROM "{table}" t WHERE strpos(t::text, %s) > 0', [text])
            if cursor.fetchone():
                matching_tables.append(table)
    return matching_tables


@pytest.mark.parametrize("is_transferred", [True, False])
def test_no_table_keeps_anything_of_the_user(user_client, user, member, shared_map, is_transferred):
    joined_map = MembershipFactory(user=user).map
    guide = GuideFactory(owner=user, title="Marker")
    deleted_map = MapFactory(owner=user)
    for target_map in (shared_map, joined_map, guide, deleted_map):
        PlaceFactory(map=target_map, owner=user, name="Marker")
    Map.objects.filter(owner=user).update(introduction="Marker")
    report = {"reason": "spam", "details": "Marker"}
    GuideReport.objects.create(map=guide, reporter=member, **report)
    GuideReport.objects.create(map=GuideFactory(), reporter=user, **report)
    user_client.delete(f"/api/maps/{deleted_map.id}")
    assert "maps_placetombstone" in find_tables_containing(str(user.id))

    transfers = [(shared_map.id, member.id)] if is_transferred else []
    response = delete_account(user_client, *transfers)

    assert response.status_code == 204
    for text in (str(user.id), user.email, str(deleted_map.id), "Marker"):
        assert find_tables_containing(text) == []


def test_map_that_is_not_transferred_returns_members_places(
    user_client, member_client, member, shared_map
):
    PlaceFactory(map=shared_map, owner=member, name="Tent", visibility=Visibility.CREW)

    delete_account(user_client)

    [returned_map] = fetch_maps(member_client)
    assert (returned_map["title"], returned_map["kind"]) == ("Festival crew", "personal")
    assert get_values(fetch_places(member_client, returned_map["id"]), "name") == ["Tent"]


def test_transfer_makes_the_member_the_owner(user_client, member_client, member, shared_map):
    delete_account(user_client, (shared_map.id, member.id))

    transferred_map = fetch_map(member_client, shared_map.id)
    assert (transferred_map["ownerId"], transferred_map["role"]) == (str(member.id), "owner")


def test_transferred_map_keeps_only_other_members_places(
    user_client, member_client, member, shared_map
):
    third_user = MembershipFactory(map=shared_map).user
    PlaceFactory(map=shared_map, owner=third_user, name="Tent", visibility=Visibility.CREW)
    PlaceFactory(map=shared_map, name="Van", visibility=Visibility.CREW)

    delete_account(user_client, (shared_map.id, member.id))

    assert get_values(fetch_places(member_client, shared_map.id), "name") == ["Tent"]
    assert fetch_map(member_client, shared_map.id)["placeCount"] == 1


def test_transfer_invalidates_the_previous_owners_links(
    user_client, anonymous_client, member, shared_map
):
    slug = user_client.post(f"/api/maps/{shared_map.id}/share-link").json()["shareSlug"]
    invite = InviteFactory(map=shared_map)

    delete_account(user_client, (shared_map.id, member.id))

    assert anonymous_client.get(f"/api/guides/{slug}").status_code == 404
    assert anonymous_client.get(f"/api/invites/{invite.token}").status_code == 404


def test_deleting_a_members_account_changes_the_owners_revision(
    user_client, member_client, shared_map
):
    old_revision = fetch_map(user_client, shared_map.id)["revision"]

    delete_account(member_client)

    assert fetch_map(user_client, shared_map.id)["revision"] != old_revision


def test_transfer_to_a_non_member_changes_nothing(user_client, user, member, shared_map, guide):
    response = delete_account(user_client, (shared_map.id, member.id), (guide.id, member.id))

    assert list(response.json()["fields"]) == ["transfers.1.newOwnerId"]
    assert get_values(fetch_maps(user_client), "role") == ["owner", "owner"]


def test_member_cannot_transfer_the_map(member_client, member, shared_map):
    response = delete_account(member_client, (shared_map.id, member.id))

    assert list(response.json()["fields"]) == ["transfers.0.mapId"]


def test_deletion_signs_out_every_device(user_client, create_client, user):
    other_device = create_client(user)

    user_client.delete("/api/account")

    assert get_error(other_device.get("/api/maps")) == (401, "not_authenticated")
