from datetime import UTC, datetime

import pytest
from django.views.defaults import server_error

from maps.models import Visibility
from maps.tests.factories import InviteFactory, MembershipFactory, PlaceFactory, SharedMapFactory
from viewer.tests.parsing import get_attributes, get_preview_tag, get_texts

pytestmark = pytest.mark.django_db


def test_guide_is_readable_without_a_script(client, public_place):
    response = client.get("/m/quiet")

    assert get_texts(response, "h1, .byline, .place h2, .place .address, .place .note") == [
        "Quiet corners",
        "Guide by Aino · 1 place",
        "Pond bench",
        "river · lantern · 27",
        "Sun until six",
    ]


@pytest.mark.parametrize("path", ["/m/quiet", "/m/quiet/{place_id}"])
def test_place_links_to_a_web_map(client, public_place, path):
    response = client.get(path.format(place_id=public_place.id))

    assert get_attributes(response, "[data-maps-link]", "href") == [
        "https://www.openstreetmap.org/?mlat=60.174957&mlon=24.946118#map=19/60.174957/24.946118"
    ]


def test_guide_lists_places_in_the_authors_order(client, guide):
    PlaceFactory(map=guide, visibility=Visibility.PUBLIC, name="Arch", guide_index=1)
    PlaceFactory(map=guide, visibility=Visibility.PUBLIC, name="Bridge", guide_index=0)

    assert get_texts(client.get("/m/quiet"), ".place h2") == ["Bridge", "Arch"]


def test_guide_query_count_is_constant(client, guide, django_assert_num_queries):
    PlaceFactory.create_batch(10, map=guide, visibility=Visibility.PUBLIC)

    with django_assert_num_queries(3):
        client.get("/m/quiet")


def test_place_page_links_to_its_guide_and_its_neighbors(client, guide):
    places = [PlaceFactory(map=guide, visibility=Visibility.PUBLIC, name=name) for name in "ABCD"]

    response = client.get(f"/m/quiet/{places[1].id}")

    assert get_texts(response, "nav a strong") == ["Quiet corners", "A", "C"]


def test_guide_has_chat_preview_tags(client, settings, public_place):
    settings.PUBLIC_URL = "https://squarely.test"

    response = client.get("/m/quiet?ref=chat")

    assert [get_preview_tag(response, tag) for tag in ("title", "description", "url", "image")] == [
        "Quiet corners",
        "Guide by Aino · 1 place",
        "https://squarely.test/m/quiet",
        "https://squarely.test/static/viewer/preview.png",
    ]


def test_map_without_public_places_shows_its_title_but_not_its_owner(client):
    SharedMapFactory(title="Festival crew", share_slug="crew", owner__display_name="Aino")

    response = client.get("/m/crew")

    assert get_texts(response, "h1") == ["Festival crew"]
    assert "This map has no public places." in response.text
    assert "Aino" not in response.text


@pytest.mark.parametrize(
    "path",
    ["/s/river.lantern.27.XU093", "/s/River.LANTERN.27.xu093", "/s/river.lantern.27.XU093/"],
)
def test_square_page_shows_the_address(client, path):
    assert get_texts(client.get(path, follow=True), "#square h1") == ["river · lantern · 27 XU093"]


def test_invite_names_the_inviter_and_opens_the_app(client):
    InviteFactory(token="abc", map__title="Festival crew", map__owner__display_name="Aino")

    response = client.get("/i/abc")

    assert get_texts(response, ".lead, h1") == ["Aino invited you to", "Festival crew"]
    assert get_attributes(response, ".button", "href") == ["squarely://i/abc"]


@pytest.mark.parametrize(
    ("fields", "expected_heading"),
    [
        ({"is_revoked": True}, "This invite was withdrawn"),
        ({"expires_at": datetime(2020, 1, 1, tzinfo=UTC)}, "This invite has expired"),
    ],
)
def test_closed_invite_gives_the_reason_and_hides_the_map(client, fields, expected_heading):
    InviteFactory(token="abc", map__title="Festival crew", **fields)

    response = client.get("/i/abc")

    assert response.status_code == 410
    assert get_texts(response, "h1") == [expected_heading]
    assert "Festival crew" not in response.text


def test_invite_to_a_full_map_says_so(client):
    MembershipFactory.create_batch(49, map=InviteFactory(token="abc").map)

    assert get_texts(client.get("/i/abc"), "h1") == ["This map is full"]


@pytest.mark.parametrize("path", ["/nowhere", "/s/river.lantern", "/s/", "/m/a%00b", "/i/a%20b"])
def test_unknown_path_gets_the_designed_page(client, path):
    response = client.get(path)

    assert response.status_code == 404
    assert get_texts(response, "h1") == ["There’s nothing at this link"]


def test_unknown_api_path_still_gets_a_json_error(client):
    assert client.get("/api/nowhere").json()["code"] == "not_found"


def test_server_error_gets_the_designed_page(rf):
    assert get_texts(server_error(rf.get("/")), "h1") == ["Something went wrong"]
