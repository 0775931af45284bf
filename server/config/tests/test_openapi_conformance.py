"""Sends requests generated from openapi.yaml, and checks each response against it.

FUZZ_EXAMPLE_COUNT (per operation) and FUZZ_SEED select a longer or a different run.
"""

import os
from uuid import uuid4

import pytest
import schemathesis
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, connection, transaction
from hypothesis import HealthCheck, Phase, given, seed, settings, strategies
from knox.models import AuthToken
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi import checks

from accounts.tests.factories import UserFactory
from config.settings.environment import BASE_DIR
from events.services.publishing import publish_event
from events.tests.factories import EventFactory, FacilityFactory, draw_path
from geodata.style_assets import load_glyphs
from geodata.tests.builders import OsmFile
from maps.models import Visibility
from maps.tests import factories
from pings.services import send_ping

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 20))
SEED = int(os.environ.get("FUZZ_SEED", 1))
CHECKS = [
    not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]

schema = schemathesis.openapi.from_path(BASE_DIR / "openapi.yaml")
schema.app = get_wsgi_application()
OPERATIONS = [result.ok() for result in schema.get_all_operations()]


@pytest.fixture(autouse=True)
def _keep_connection_open():
    """A request closes the database connection, which holds the test's transaction."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


@pytest.fixture(autouse=True)
def _disable_throttles(monkeypatch):
    monkeypatch.setattr("common.throttling.enforce_rate_limit", lambda key, **limits: None)


def create_map_records(owner, operation):
    """Returns the records' identifiers by parameter or field name."""
    shared_map = factories.SharedMapFactory(owner=owner)
    guide = factories.GuideFactory(owner=owner)
    place = factories.PlaceFactory(map=shared_map, visibility=Visibility.CREW)
    invite = factories.InviteFactory(map=shared_map)
    member_id = factories.MembershipFactory(map=shared_map).user_id
    factories.PlaceFactory(map=guide, visibility=Visibility.PUBLIC)
    ping, _ = send_ping(
        user=owner,
        ping_id=uuid4(),
        map_id=shared_map.id,
        square_code=place.square_code,
        message="",
        duration_minutes=15,
    )
    joined_map = factories.MembershipFactory(user=owner).map
    maps_by_action = {"publish": guide, "unpublish": guide, "leave": joined_map}
    return {
        "map_id": str(maps_by_action.get(operation.path.split("/")[-1], shared_map).id),
        "mapId": str(shared_map.id),
        "place_id": str(place.id),
        "user_id": str(member_id),
        "newOwnerId": str(member_id),
        "invite_id": str(invite.id),
        "token": invite.token,
        "slug": guide.share_slug,
        "ping_id": str(ping.id),
    }


def create_event_records():
    """Returns identifiers, and the values whose rules OpenAPI cannot express, by name."""
    event = EventFactory()
    facility = FacilityFactory(event=event)
    drawn_path = draw_path(event, [(0, 0), (0, 50)])
    publish_event(event_id=event.id)
    return {
        "event_id": str(event.id),
        "facility_id": str(facility.id),
        "path_id": str(drawn_path.id),
        "bbox": event.bbox,
        "timeZone": event.time_zone,
    }


def replace_values(data, known_values):
    if isinstance(data, list):
        return [replace_values(item, known_values) for item in data]
    if isinstance(data, dict):
        return {
            name: known_values.get(name, replace_values(value, known_values))
            for name, value in data.items()
        }
    return data


@pytest.fixture
def curator(db):
    return UserFactory(is_curator=True)


@pytest.fixture
def known_values(curator, operation, small_basemap, tmp_path):
    osm_file = OsmFile(tmp_path / "park.osm.pbf")
    osm_file.add_street("Park Road")
    osm_file.import_file()
    is_event_route = "/events" in operation.path
    values = create_event_records() if is_event_route else create_map_records(curator, operation)
    values_by_path_segment = {
        "existing-paths": {"path_id": "1_2"},
        "glyphs": {"fontstack": min(load_glyphs()).split("/")[0], "start": 0, "end": 255},
        "sprites": {"name": "light.json"},
        "tiles": {"z": 0, "x": 0, "y": 0},
    }
    for segment in operation.path.split("/"):
        values |= values_by_path_segment.get(segment, {})
    return values


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_responses_conform_to_the_schema(operation, curator, known_values):
    _, token = AuthToken.objects.create(curator)
    # The in-process client does not decompress.
    headers = {"Authorization": f"Bearer {token}", "Accept-Encoding": "identity"}
    cases = strategies.one_of(*map(operation.as_strategy, schemathesis.GenerationMode))
    status_codes = set()

    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=HealthCheck,
    )
    @given(case=cases, uses_known_values=strategies.sampled_from([True, True, True, False]))
    def check_case(case, uses_known_values):
        if uses_known_values:
            case.path_parameters = replace_values(case.path_parameters, known_values)
            case.query = replace_values(case.query, known_values)
            case.body = replace_values(case.body, known_values)
        with transaction.atomic():
            response = case.call(headers=headers)
            case.validate_response(response, checks=CHECKS)
            connection.check_constraints()
            transaction.set_rollback(True)
        status_codes.add(response.status_code)

    check_case()

    assert status_codes - {401, 403, 404}, "No request reached a record."
