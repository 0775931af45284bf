import pytest

from maps.models import (
    Visibility,
)
from maps.tests.factories import (
    GuideFactory,
    PlaceFactory,
)
from maps.tests.helpers import (
    EARLIER,
    LATER,
    get_values,
)


def create_guide(title, *positions, **fields):
    guide = GuideFactory(title=title, **fields)
    for lat, lon in positions or [(60.17, 24.94)]:
        PlaceFactory(map=guide, lat=lat, lon=lon, visibility=Visibility.PUBLIC)
    return guide


def fetch_titles(client, **query):
    return get_values(client.get("/api/guides", query).json()["guides"], "title")


def test_directory_has_only_listed_guides_with_public_places(user_client):
    create_guide("Listed")
    create_guide("Link only", is_listing_requested=False)
    create_guide("Blocked", is_listing_blocked=True)
    PlaceFactory(map=GuideFactory(title="All private"))

    assert fetch_titles(user_client) == ["Listed"]


def test_guides_are_ordered_by_their_nearest_place(user_client):
    create_guide("Tampere", (61.5, 23.76))
    create_guide("Espoo", (60.2, 24.66))
    create_guide("Helsinki and Tokyo", (60.17, 24.94), (35.68, 139.69))

    assert fetch_titles(user_client, lat=60.17, lon=24.95) == [
        "Helsinki and Tokyo",
        "Espoo",
        "Tampere",
    ]


def test_distance_allows_for_latitude(user_client):
    create_guide("111 km north", (61, 25))
    create_guide("83 km east", (60, 26.5))

    assert fetch_titles(user_client, lat=60, lon=25) == ["83 km east", "111 km north"]


def test_distance_crosses_the_antimeridian(user_client):
    create_guide("Same side", (-16.8, 178))
    create_guide("Other side", (-16.8, -179.9))

    assert fetch_titles(user_client, lat=-16.8, lon=179.9) == ["Other side", "Same side"]


def test_private_place_affects_no_order_count_or_bbox(user_client):
    create_guide("Espoo", (60.2, 24.66))
    PlaceFactory(map=create_guide("Tampere", (61.5, 23.76)), lat=60.17, lon=24.95)

    last_guide = user_client.get("/api/guides?lat=60.17&lon=24.95").json()["guides"][-1]

    assert (last_guide["title"], last_guide["placeCount"]) == ("Tampere", 1)
    assert last_guide["bbox"] == [23.76, 61.5, 23.76, 61.5]


def test_guides_are_newest_first_without_a_position(user_client):
    create_guide("Older", updated_at=EARLIER)
    create_guide("Newer", updated_at=LATER)

    assert fetch_titles(user_client) == ["Newer", "Older"]


@pytest.mark.parametrize(
    "query",
    ["TÖÖLÖ", "toolo", "to\u0308o\u0308lo\u0308", " cafes  töölö ", "cinnamon", "aino", "baker's"],
)
def test_search_matches_title_introduction_and_author(user_client, query):
    create_guide("Töölö cafés", introduction="A baker’s cinnamon buns", owner__display_name="Aino")
    create_guide("Kallio cafés")

    assert fetch_titles(user_client, q=query) == ["Töölö cafés"]


def test_search_treats_wildcards_as_text(user_client):
    create_guide("100% vegan")
    create_guide("Benches")

    assert fetch_titles(user_client, q="%") == ["100% vegan"]


def test_pages_cover_every_guide_once(user_client):
    for index in range(21):
        create_guide(f"Guide {index}")

    pages = [user_client.get(f"/api/guides?lat=60&lon=25&page={page}").json() for page in (1, 2)]

    assert [(len(page["guides"]), page["nextPage"]) for page in pages] == [(20, 2), (1, None)]
    assert len({guide["slug"] for page in pages for guide in page["guides"]}) == 21
