import json
import math

import pytest
from django.core.management import call_command

from events.tests.factories import FacilityFactory, draw_path
from events.walking.graph import build_event_graph
from geodata.geometry import Position
from geodata.tests.builders import get_lat_lon


def measure_walk(event, start, end):
    """Returns the meters between two nodes of the event's graph (Bellman-Ford), or None."""
    graph = build_event_graph(event)
    distances = [math.inf] * len(graph.nodes)
    distances[graph.nodes.index(Position(**get_lat_lon(*start)))] = 0
    for from_id, to_id, length_m in graph.edges * len(graph.nodes):
        distances[to_id] = min(distances[to_id], distances[from_id] + length_m)
        distances[from_id] = min(distances[from_id], distances[to_id] + length_m)
    distance = distances[graph.nodes.index(Position(**get_lat_lon(*end)))]
    return round(distance) if distance < math.inf else None


def test_existing_ways_join_at_a_shared_node(osm, event):
    osm.add_footway([(0, 0), (50, 0), (100, 0)])
    osm.add_footway([(50, 0), (50, 30)])
    osm.import_file()

    assert measure_walk(event, (0, 0), (50, 30)) == 80


def test_existing_ways_do_not_join_where_they_only_cross(osm, event):
    osm.add_footway([(0, 0), (100, 0)])
    osm.add_footway([(50, -30), (50, 30)])
    osm.import_file()

    assert measure_walk(event, (0, 0), (50, 30)) is None


def test_way_with_no_node_inside_the_area_is_kept(osm, event):
    osm.add_footway([(-5_000, 0), (-1_000, 0), (1_000, 0), (5_000, 0)])
    osm.import_file()

    assert [round(edge.length_m) for edge in build_event_graph(event).edges] == [2_000]


def test_drawn_paths_join_where_they_cross(event):
    draw_path(event, [(0, 0), (80, 60)])
    draw_path(event, [(0, 60), (80, 0)])

    assert measure_walk(event, (0, 0), (80, 0)) == 100


def test_drawn_path_joins_itself_where_it_crosses(event):
    draw_path(event, [(0, 0), (100, 0), (100, 50), (50, 50), (50, -30)])

    assert measure_walk(event, (0, 0), (50, -30)) == 80


@pytest.mark.parametrize(
    ("tags", "expected_m"), [({}, 80), ({"tunnel": "yes"}, None), ({"bridge": "yes"}, None)]
)
def test_drawn_path_joins_a_crossed_way_at_ground_level_only(osm, event, tags, expected_m):
    osm.add_footway([(0, 0), (100, 0)], **tags)
    osm.import_file()
    draw_path(event, [(50, -30), (50, 30)])

    assert measure_walk(event, (0, 0), (50, 30)) == expected_m


@pytest.mark.parametrize(("gap_m", "expected_m"), [(0, 80), (5, 80), (7, None)])
def test_drawn_path_joins_a_way_within_6_m_of_its_end(osm, event, gap_m, expected_m):
    osm.add_footway([(0, 0), (100, 0)])
    osm.import_file()
    draw_path(event, [(50, 30), (50, gap_m)])

    assert measure_walk(event, (0, 0), (50, 30)) == expected_m


def test_drawn_loop_closes_when_its_ends_are_near(event):
    draw_path(event, [(0, 0), (100, 0), (100, 100), (0, 100), (0, 4)])

    assert measure_walk(event, (0, 0), (0, 100)) == 100


@pytest.mark.parametrize(
    "points", [[(0, 0), (0, 0)], [(9_000, 0), (9_100, 0)]], ids=["no length", "outside the area"]
)
def test_unusable_drawn_path_adds_no_edge(event, points):
    draw_path(event, points)

    assert build_event_graph(event).edges == []


def test_export_walk_graph_writes_nodes_and_edges(osm, tmp_path):
    osm.add_footway([(0, 0), (0, 100)])
    osm.import_file()

    call_command("export_walk_graph", 24.9, 59.9, 25.1, 60.1, tmp_path / "graph.json")

    assert json.loads((tmp_path / "graph.json").read_text()) == {
        "nodes": [[0, 60, 25], [1, 60.0008993, 25]],
        "edges": [[0, 1, 99.998]],
    }


@pytest.mark.parametrize(
    ("point", "expected_reasons"),
    [
        ((50, 95), []),
        ((50, 105), ["noPathNearby"]),
        ((50, 400), ["disconnected"]),
        ((50, 600), ["outsideArea"]),
    ],
)
def test_facility_that_no_path_reaches_gets_a_warning(
    curator_client, event, event_url, point, expected_reasons
):
    draw_path(event, [(0, 0), (100, 0)])
    draw_path(event, [(-300, 400), (0, 410), (300, 400)])
    FacilityFactory.create_batch(2, event=event, **get_lat_lon(0, 0))
    FacilityFactory(event=event, **get_lat_lon(*point))

    warnings = curator_client.get(f"{event_url}/warnings").json()["warnings"]

    assert [warning["reason"] for warning in warnings] == expected_reasons
