from uuid import uuid4

import pytest

from accounts.tests.factories import UserFactory
from maps.models import Visibility
from maps.tests.factories import (
    GuideFactory,
    InviteFactory,
    MapFactory,
    MembershipFactory,
    PlaceFactory,
    SharedMapFactory,
)
from viewer.tests.parsing import get_texts

ROLES = ["anonymous", "stranger", "staff", "owner"]

# (map factory, place visibility, role, whether the map and place pages show the place)
MATRIX = [
    *[(MapFactory, Visibility.PRIVATE, role, False) for role in ROLES],
    *[(SharedMapFactory, Visibility.PRIVATE, role, False) for role in [*ROLES, "member"]],
    *[(SharedMapFactory, Visibility.CREW, role, False) for role in [*ROLES, "member"]],
    *[(GuideFactory, Visibility.PRIVATE, role, False) for role in ROLES],
    *[(GuideFactory, Visibility.PUBLIC, role, True) for role in ROLES],
]


@pytest.fixture
def create_role_client(anonymous_client, create_client):
    """Signs in with both a bearer token and a session cookie."""

    def create(role, linked_map):
        if role == "anonymous":
            return anonymous_client
        user = linked_map.owner if role == "owner" else UserFactory(is_staff=role == "staff")
        if role == "member":
            MembershipFactory(map=linked_map, user=user)
        client = create_client(user)
        client.force_login(user)
        return client

    return create


@pytest.mark.parametrize(("map_factory", "visibility", "role", "is_shown"), MATRIX)
def test_only_a_public_place_is_shown_whoever_asks(
    create_role_client, map_factory, visibility, role, is_shown
):
    linked_map = map_factory(share_slug="link")
    place = PlaceFactory(map=linked_map, visibility=visibility, name="Yard door")
    client = create_role_client(role, linked_map)
    paths = {
        "home": "/",
        "square": f"/s/{place.square_code}",
        "invite": f"/i/{InviteFactory(map=linked_map).token}",
        "map": "/m/link",
        "place": f"/m/link/{place.id}",
    }

    shown = {page: "Yard door" in client.get(path).text for page, path in paths.items()}

    assert shown == {
        "home": False,
        "square": False,
        "invite": False,
        "map": is_shown,
        "place": is_shown,
    }


@pytest.mark.parametrize("path", ["/m/quiet", "/m/quiet/{place_id}", "/api/guides/quiet"])
def test_private_place_changes_no_byte_of_a_public_response(client, guide, public_place, path):
    url = path.format(place_id=public_place.id)
    expected_content = client.get(url).content

    PlaceFactory(map=guide, visibility=Visibility.PRIVATE, lat=10, lon=10)
    response = client.get(url)

    assert response.status_code == 200
    assert response.content == expected_content


def test_private_place_is_indistinguishable_from_an_unknown_one(client, guide):
    place_id = uuid4()
    unknown_response = client.get(f"/m/quiet/{place_id}")

    PlaceFactory(id=place_id, map=guide, visibility=Visibility.PRIVATE)
    response = client.get(f"/m/quiet/{place_id}")

    assert response.status_code == unknown_response.status_code == 404
    assert response.content == unknown_response.content


def test_place_is_not_reachable_through_another_guide(client, public_place):
    GuideFactory(share_slug="other")

    assert client.get(f"/m/other/{public_place.id}").status_code == 404


def test_numbers_leave_no_gap_for_a_place_made_private(client, guide):
    PlaceFactory(map=guide, visibility=Visibility.PUBLIC, guide_index=0)
    PlaceFactory(map=guide, visibility=Visibility.PUBLIC, guide_index=2)

    assert get_texts(client.get("/m/quiet"), ".place .tile") == ["1", "2"]


@pytest.mark.parametrize("action", ["unpublish", "share-link/reset"])
@pytest.mark.parametrize("path", ["/m/quiet", "/m/quiet/{place_id}"])
def test_owner_can_revoke_a_link(client, create_client, guide, public_place, action, path):
    create_client(guide.owner).post(f"/api/maps/{guide.id}/{action}")

    response = client.get(path.format(place_id=public_place.id))

    assert response.status_code == 404
    assert get_texts(response, "h1") == ["This link no longer works"]
    assert "Quiet corners" not in response.text
