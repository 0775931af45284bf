import pytest

from maps.models import Visibility
from maps.tests.factories import GuideFactory, InviteFactory, MapFactory, PlaceFactory
from viewer.tests.parsing import get_attributes, get_preview_tag, get_texts

MARKUP = '"></title></script><b>'


@pytest.fixture(
    params=[
        "/",
        "/s/river.lantern.27.XU093",
        "/m/quiet",
        "/m/quiet/{place_id}",
        "/m/quiet/unknown",
        "/m/unknown",
        "/i/abc",
        "/nowhere",
    ]
)
def page_response(request, client, public_place):
    InviteFactory(token="abc")
    return client.get(request.param.format(place_id=public_place.id))


def test_page_has_a_strict_content_security_policy(page_response):
    assert page_response["Content-Security-Policy"] == (
        "default-src 'none'; base-uri 'none'; connect-src 'self'; font-src 'self'; "
        "form-action 'self'; frame-ancestors 'none'; img-src 'self' blob: data:; "
        "script-src 'self'; style-src 'self'; worker-src 'self'"
    )


def test_page_sets_no_cookie(page_response):
    assert not page_response.cookies


def test_page_sends_no_referrer(page_response):
    assert page_response["Referrer-Policy"] == "no-referrer"


def test_page_is_not_cached(page_response):
    assert page_response["Cache-Control"] == "no-store"


def test_page_loads_only_its_own_static_files(page_response):
    urls = get_attributes(page_response, "[src]", "src") + get_attributes(
        page_response, "link", "href"
    )

    assert {url.rpartition("/")[0] for url in urls} == {"/static/viewer"}


def test_policy_allows_the_configured_tile_provider(client, settings):
    settings.BASEMAP_TILE_URL = "https://tiles.test/{z}/{x}/{y}.pbf?key=1"

    assert "connect-src 'self' https://tiles.test;" in client.get("/")["Content-Security-Policy"]


@pytest.mark.django_db
@pytest.mark.parametrize("path", ["/m/guide", "/m/guide/{place_id}", "/m/empty", "/i/abc"])
def test_markup_in_user_text_stays_text(client, path):
    guide = GuideFactory(
        share_slug="guide", title=MARKUP, introduction=MARKUP, owner__display_name=MARKUP
    )
    place, _ = PlaceFactory.create_batch(
        2, map=guide, visibility=Visibility.PUBLIC, name=MARKUP, note=MARKUP, street=MARKUP
    )
    MapFactory(share_slug="empty", title=MARKUP)
    InviteFactory(token="abc", map__title=MARKUP, map__owner=guide.owner)

    response = client.get(path.format(place_id=place.id))

    assert "<b>" not in response.text
    assert get_texts(response, "h1") == [MARKUP]
    assert get_preview_tag(response, "title") == MARKUP


@pytest.mark.django_db
@pytest.mark.parametrize("path", ["/m/guide", "/m/guide/{place_id}"])
@pytest.mark.parametrize(
    ("fields", "expected_rules"),
    [
        ({}, []),
        ({"is_listing_requested": False}, ["noindex"]),
        ({"is_listing_blocked": True}, ["noindex"]),
    ],
)
def test_only_a_listed_guide_can_be_indexed(client, path, fields, expected_rules):
    guide = GuideFactory(share_slug="guide", **fields)
    place = PlaceFactory(map=guide, visibility=Visibility.PUBLIC)

    response = client.get(path.format(place_id=place.id))

    assert get_attributes(response, "meta[name=robots]", "content") == expected_rules


@pytest.mark.django_db
@pytest.mark.parametrize("path", ["/s/river.lantern.27.XU093", "/i/abc", "/m/crew"])
def test_other_links_cannot_be_indexed(client, path):
    InviteFactory(token="abc", map__share_slug="crew")

    assert get_attributes(client.get(path), "meta[name=robots]", "content") == ["noindex"]
