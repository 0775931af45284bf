from collections import Counter, defaultdict
from dataclasses import dataclass
from enum import StrEnum

from shapely import LineString, Point, STRtree

from events.models import Event, Facility
from events.walking.graph import WalkGraph, build_event_graph
from geodata.geometry import get_mercator_scale, project_position

# The app snaps the end of a route to a path within this distance.
SNAP_DISTANCE_M = 100


class UnreachableReason(StrEnum):
    OUTSIDE_AREA = "outsideArea"
    NO_PATH_NEARBY = "noPathNearby"
    DISCONNECTED = "disconnected"


@dataclass(frozen=True)
class FacilityWarning:
    facility: Facility
    reason: UnreachableReason


def list_facility_warnings(event: Event) -> list[FacilityWarning]:
    """Returns a warning for each facility that the event's main path network does not reach."""
    graph = build_event_graph(event)
    component_ids = label_components(graph)
    points = [project_position(node) for node in graph.nodes]
    tree = STRtree([LineString([points[edge.from_id], points[edge.to_id]]) for edge in graph.edges])
    snap_distance = SNAP_DISTANCE_M * get_mercator_scale(event.area.center.lat)

    warnings = []
    nearby_components: dict[Facility, set[int]] = {}
    for facility in event.facilities.all():
        point = Point(project_position(facility.position))
        edge_indexes = tree.query(point, predicate="dwithin", distance=snap_distance).tolist()
        if not event.area.contains(facility.position):
            warnings.append(FacilityWarning(facility, UnreachableReason.OUTSIDE_AREA))
        elif not edge_indexes:
            warnings.append(FacilityWarning(facility, UnreachableReason.NO_PATH_NEARBY))
        else:
            nearby_components[facility] = {
                component_ids[graph.edges[index].from_id] for index in edge_indexes
            }

    # The main network serves the most facilities. A nearby town may well have a larger one.
    facility_counts = Counter(id_ for ids in nearby_components.values() for id_ in ids)
    node_counts = Counter(component_ids.values())
    main_component_id = max(
        facility_counts, key=lambda id_: (facility_counts[id_], node_counts[id_]), default=None
    )
    return warnings + [
        FacilityWarning(facility, UnreachableReason.DISCONNECTED)
        for facility, ids in nearby_components.items()
        if main_component_id not in ids
    ]


def label_components(graph: WalkGraph) -> dict[int, int]:
    """Maps each node id to the lowest node id in its connected component."""
    neighbors = defaultdict(list)
    for edge in graph.edges:
        neighbors[edge.from_id].append(edge.to_id)
        neighbors[edge.to_id].append(edge.from_id)

    component_ids: dict[int, int] = {}
    for root_id in range(len(graph.nodes)):
        stack = [root_id]
        while stack:
            node_id = stack.pop()
            if node_id not in component_ids:
                component_ids[node_id] = root_id
                stack += neighbors[node_id]
    return component_ids
