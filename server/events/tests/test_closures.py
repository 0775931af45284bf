import pytest

from events.tests.factories import EventFactory
from events.walking.graph import build_event_graph
from geodata.geometry import METERS_PER_DEGREE
from geodata.tests.builders import OsmFile


def get_ends(path):
    """Returns the first and last point of `path` in the meters of the test coordinates."""
    return [
        (
            round((point["lon"] - 25) * METERS_PER_DEGREE / 2),
            round((point["lat"] - 60) * METERS_PER_DEGREE),
        )
        for point in (path["points"][0], path["points"][-1])
    ]


class ExistingPathsClient:
    def __init__(self, client, event_url):
        self.client = client
        self.url = f"{event_url}/existing-paths"

    def list_paths(self):
        return self.client.get(self.url).json()["paths"]

    def list_closed_ends(self):
        return sorted(get_ends(path) for path in self.list_paths() if path["isClosed"])

    def set_closed(self, ends, is_closed):
        [path] = [path for path in self.list_paths() if get_ends(path) == ends]
        self.client.patch(f"{self.url}/{path['id']}", {"isClosed": is_closed})


@pytest.fixture
def paths(osm, curator_client, event_url):
    """A T junction whose western arm is closed."""
    osm.add_footway([(0, 0), (50, 0), (100, 0), (200, 0)])
    osm.add_footway([(100, 0), (100, 80)])
    osm.import_file()
    client = ExistingPathsClient(curator_client, event_url)
    client.set_closed([(0, 0), (100, 0)], True)
    return client


def test_ways_are_split_at_junctions_only(paths):
    assert sorted(get_ends(path) for path in paths.list_paths()) == [
        [(0, 0), (100, 0)],
        [(100, 0), (100, 80)],
        [(100, 0), (200, 0)],
    ]


def test_closed_piece_is_left_out_of_the_graph(paths, event):
    assert [round(edge.length_m) for edge in build_event_graph(event).edges] == [100, 80]


def test_closure_applies_to_its_own_event_only(paths):
    assert len(build_event_graph(EventFactory()).edges) == 4


def test_closed_piece_can_be_reopened(paths):
    paths.set_closed([(0, 0), (100, 0)], False)

    assert paths.list_closed_ends() == []


def test_closure_survives_a_reimport(paths, osm):
    osm.import_file()

    assert paths.list_closed_ends() == [[(0, 0), (100, 0)]]


def test_closure_follows_a_way_redrawn_with_new_nodes(paths, osm):
    redrawn = OsmFile(osm.path, first_node_id=100)
    redrawn.add_footway([(0, 1), (100, 1), (200, 1)])
    redrawn.add_footway([(100, 1), (100, 80)])
    redrawn.import_file()

    assert paths.list_closed_ends() == [[(0, 1), (100, 1)]]


def test_reopening_one_half_of_a_newly_split_piece_keeps_the_other_closed(paths, osm):
    osm.add_footway([(50, 0), (50, 80)])
    osm.import_file()

    paths.set_closed([(0, 0), (50, 0)], False)

    assert paths.list_closed_ends() == [[(50, 0), (100, 0)]]


def test_unknown_piece_is_not_found(curator_client, event_url):
    response = curator_client.patch(f"{event_url}/existing-paths/7_8", {"isClosed": True})

    assert response.status_code == 404
