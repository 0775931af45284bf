from uuid import uuid4

import pytest

from events.models import Event

EVENT = {
    "id": "5b1f0c1e-6a0e-4d0b-9d55-0f6f3f1f7a11",
    "title": "Park Festival",
    "startsAt": "2027-06-01T10:00:00Z",
    "endsAt": "2027-06-03T20:00:00Z",
    "timeZone": "Europe/Helsinki",
    "bbox": [24.99, 59.995, 25.01, 60.005],
}


def test_new_event_is_a_draft(curator_client):
    response = curator_client.post("/api/curator/events", EVENT)

    assert response.status_code == 201
    assert response.json() == {
        **EVENT,
        "coverUrl": None,
        "status": "draft",
        "version": 0,
        "packSizeBytes": None,
        "hasUnpublishedChanges": True,
        "facilityCount": 0,
        "build": None,
    }


def test_retried_creation_adds_no_second_event(curator_client):
    curator_client.post("/api/curator/events", EVENT)

    assert curator_client.post("/api/curator/events", EVENT).status_code == 200
    assert len(curator_client.get("/api/curator/events").json()["events"]) == 1


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", "  "),
        ("title", "x" * 61),
        ("endsAt", "2027-06-01T10:00:00Z"),
        ("timeZone", "Helsinki"),
        ("bbox", [25.01, 59.995, 24.99, 60.005]),
        ("bbox", [24.99, 59.995, 25.01]),
        ("bbox", [20, 60, 30, 60.0001]),
        ("bbox", None),
    ],
)
def test_invalid_event_names_its_field(curator_client, field, value):
    response = curator_client.post("/api/curator/events", {**EVENT, field: value})

    assert list(response.json()["fields"]) == [field]


def test_area_over_25_km2_is_refused_with_the_limit(curator_client, event_url):
    response = curator_client.patch(event_url, {"bbox": [25, 60, 25.1, 60.05]})

    assert response.json()["fields"] == {"bbox": ["An event can cover up to 25 km²."]}


def test_edit_changes_only_the_fields_sent(curator_client, event_url):
    body = curator_client.patch(event_url, {"title": "Harbour Festival"}).json()

    assert (body["title"], body["timeZone"]) == ("Harbour Festival", "Europe/Helsinki")


def test_start_cannot_move_past_the_stored_end(curator_client, event_url):
    response = curator_client.patch(event_url, {"startsAt": "2999-01-01T00:00:00Z"})

    assert list(response.json()["fields"]) == ["endsAt"]


def test_deleting_a_draft_succeeds_on_a_retry_too(curator_client, event_url):
    status_codes = [curator_client.delete(event_url).status_code for _ in range(2)]

    assert status_codes == [204, 204]
    assert not Event.objects.exists()


def test_published_event_cannot_be_deleted(curator_client, event_url):
    curator_client.post(f"{event_url}/publish")

    assert curator_client.delete(event_url).json()["code"] == "event_is_published"


def test_unknown_event_is_not_found(curator_client):
    assert curator_client.get(f"/api/curator/events/{uuid4()}").status_code == 404


@pytest.mark.parametrize(
    "route",
    [
        *("GET ", "POST ", "GET /{id}", "PATCH /{id}", "DELETE /{id}"),
        *("PUT /{id}/cover", "DELETE /{id}/cover", "POST /{id}/publish", "POST /{id}/withdraw"),
        *("GET /{id}/facilities", "POST /{id}/facilities", "GET /{id}/warnings"),
        *("PATCH /{id}/facilities/{id}", "DELETE /{id}/facilities/{id}"),
        *("GET /{id}/paths", "POST /{id}/paths", "DELETE /{id}/paths/{id}"),
        *("GET /{id}/existing-paths", "PATCH /{id}/existing-paths/1_2"),
    ],
)
def test_only_curators_can_use_the_route(user_client, anonymous_client, event, route):
    method, path = route.format(id=event.id).split(" ")

    assert user_client.generic(method, f"/api/curator/events{path}").status_code == 403
    assert anonymous_client.generic(method, f"/api/curator/events{path}").status_code == 401
