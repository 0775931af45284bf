import pytest

from geodata.tests.builders import OsmFile


@pytest.fixture
def osm(db, tmp_path):
    return OsmFile(tmp_path / "town.osm.pbf")


@pytest.fixture
def search(user_client):
    """Returns a function that searches from the origin of the test coordinates."""

    def request_search(text):
        return user_client.get("/api/search", {"q": text, "lat": 60, "lon": 25}).json()["results"]

    return request_search


@pytest.fixture
def search_names(search):
    return lambda text: [result["name"] for result in search(text)]
