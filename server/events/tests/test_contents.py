from uuid import uuid4

from events.models import Facility
from events.tests.factories import FacilityFactory, draw_path


def build_facility(**fields):
    return {"id": str(uuid4()), "category": "water", "name": "Tap", "lat": 60, "lon": 25, **fields}


def build_path(**fields):
    points = [{"lat": 60, "lon": 25}, {"lat": 60.001, "lon": 25}]
    return {"id": str(uuid4()), "points": points, **fields}


def test_facility_is_added_once_when_the_request_is_retried(curator_client, event_url):
    body = {"facilities": [build_facility()]}
    curator_client.post(f"{event_url}/facilities", body)

    assert curator_client.post(f"{event_url}/facilities", body).json() == body


def test_event_accepts_2000_facilities(curator_client, event_url):
    facilities = [build_facility() for _ in range(2_000)]

    curator_client.post(f"{event_url}/facilities", {"facilities": facilities})

    assert curator_client.get(event_url).json()["facilityCount"] == 2_000


def test_import_over_the_facility_limit_adds_nothing(curator_client, event, event_url):
    Facility.objects.bulk_create(FacilityFactory.build_batch(1_999, event=event))
    facilities = [build_facility(), build_facility()]

    response = curator_client.post(f"{event_url}/facilities", {"facilities": facilities})

    assert response.json()["code"] == "facility_limit_reached"
    assert event.facilities.count() == 1_999


def test_invalid_facility_is_named_by_its_index(curator_client, event_url):
    facilities = [build_facility(), build_facility(category="bar")]

    response = curator_client.post(f"{event_url}/facilities", {"facilities": facilities})

    assert list(response.json()["fields"]) == ["facilities.1.category"]


def test_facility_id_of_another_event_is_a_conflict(curator_client, event_url):
    facilities = [build_facility(id=str(FacilityFactory().id))]

    response = curator_client.post(f"{event_url}/facilities", {"facilities": facilities})

    assert response.json()["code"] == "id_conflict"


def test_moved_facility_keeps_its_name(curator_client, event, event_url):
    url = f"{event_url}/facilities/{FacilityFactory(event=event).id}"

    body = curator_client.patch(url, {"lat": 60.001, "lon": 25}).json()

    assert (body["name"], body["lat"], body["lon"]) == ("Toilets", 60.001, 25)


def test_facility_cannot_be_edited_through_another_event(curator_client, event_url):
    url = f"{event_url}/facilities/{FacilityFactory().id}"

    assert curator_client.patch(url, {"name": "Moved"}).status_code == 404


def test_removed_facility_is_no_longer_listed(curator_client, event, event_url):
    curator_client.delete(f"{event_url}/facilities/{FacilityFactory(event=event).id}")

    assert curator_client.get(f"{event_url}/facilities").json() == {"facilities": []}


def test_path_is_added_once_when_the_request_is_retried(curator_client, event_url):
    body = {"paths": [build_path()]}
    curator_client.post(f"{event_url}/paths", body)

    assert curator_client.post(f"{event_url}/paths", body).json() == body


def test_path_needs_two_points(curator_client, event_url):
    paths = [build_path(points=[{"lat": 60, "lon": 25}])]

    response = curator_client.post(f"{event_url}/paths", {"paths": paths})

    assert list(response.json()["fields"]) == ["paths.0.points"]


def test_removed_path_is_no_longer_listed(curator_client, event, event_url):
    path = draw_path(event, [(0, 0), (50, 0)])

    curator_client.delete(f"{event_url}/paths/{path.id}")

    assert curator_client.get(f"{event_url}/paths").json() == {"paths": []}
