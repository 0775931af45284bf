import pytest

from accounts.tests.factories import UserFactory
from events.tests.factories import EventFactory
from geodata.tests.builders import OsmFile, write_tile_archive


@pytest.fixture(autouse=True)
def _use_small_basemap(settings, tmp_path):
    settings.BASEMAP_PATH = write_tile_archive(
        tmp_path / "basemap.pmtiles",
        {(0, 0, 0): b"world", (14, 9329, 4757): b"event area", (14, 100, 100): b"elsewhere"},
        {"name": "Test map", "tiles": ["https://tiles.test/{z}/{x}/{y}"]},
    )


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
