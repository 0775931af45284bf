import pytest

from accounts.tests.factories import UserFactory
from events.tests.factories import EventFactory
from geodata.tests.builders import OsmFile


@pytest.fixture(autouse=True)
def _use_small_basemap(small_basemap):
    """Applies the fixture to every test of this app."""


@pytest.fixture
def curator_client(create_client):
    return create_client(UserFactory(is_curator=True))


@pytest.fixture
def event(db):
    return EventFactory()


@pytest.fixture
def event_url(event):
    return f"/api/curator/events/{event.id}"


@pytest.fixture
def osm(db, tmp_path):
    return OsmFile(tmp_path / "park.osm.pbf")
