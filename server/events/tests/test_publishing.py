from datetime import timedelta
from pathlib import Path
from unittest.mock import Mock

import pytest
from django import db
from django.core.files.storage import default_storage
from kombu.exceptions import OperationalError

from events.services import builds
from events.tasks import build_pack, requeue_stalled_builds
from events.tests.factories import FacilityFactory


@pytest.fixture
def publish_event(curator_client, event_url):
    return lambda: curator_client.post(f"{event_url}/publish").json()


@pytest.fixture
def list_catalog(user_client):
    def list_titles_and_versions():
        events = user_client.get("/api/events").json()["events"]
        return [(event["title"], event["version"]) for event in events]

    return list_titles_and_versions


@pytest.fixture
def task_queue(monkeypatch):
    """Records queued builds instead of running them."""
    delay = Mock()
    monkeypatch.setattr(build_pack, "delay", delay)
    return delay


def test_draft_is_hidden_from_visitors(event, list_catalog, user_client):
    assert list_catalog() == []
    assert user_client.get(f"/api/events/{event.id}/pack").status_code == 404


def test_published_event_is_listed_as_version_1(publish_event, list_catalog):
    publish_event()

    assert list_catalog() == [("Park Festival", 1)]


def test_successful_build_leaves_no_unpublished_changes(publish_event):
    body = publish_event()

    assert body["build"] == {"status": "succeeded", "progress": 1, "failureReason": ""}
    assert (body["status"], body["hasUnpublishedChanges"]) == ("published", False)


def test_visitors_do_not_see_draft_edits(publish_event, curator_client, user_client, event_url):
    publish_event()
    catalog_before = user_client.get("/api/events").json()

    curator_client.patch(event_url, {"title": "Secret", "endsAt": "2999-01-01T00:00:00Z"})

    assert user_client.get("/api/events").json() == catalog_before


@pytest.mark.parametrize(("name", "expected"), [("Showers", True), ("Toilets", False)])
def test_only_a_changed_value_is_an_unpublished_change(
    publish_event, curator_client, event, event_url, name, expected
):
    facility = FacilityFactory(event=event, name="Toilets")
    publish_event()

    curator_client.patch(f"{event_url}/facilities/{facility.id}", {"name": name})

    assert curator_client.get(event_url).json()["hasUnpublishedChanges"] is expected


def test_update_raises_the_version(publish_event, curator_client, event_url, list_catalog):
    publish_event()
    curator_client.patch(event_url, {"title": "Harbour Festival"})

    publish_event()

    assert list_catalog() == [("Harbour Festival", 2)]


def test_update_deletes_the_previous_pack(publish_event, django_capture_on_commit_callbacks):
    publish_event()

    with django_capture_on_commit_callbacks(execute=True):
        publish_event()

    _, file_names = default_storage.listdir("packs")
    assert len(file_names) == 1


def test_edit_during_a_build_stays_unpublished(
    publish_event, curator_client, event_url, list_catalog, monkeypatch
):
    write_pack = builds.write_pack

    def edit_and_write_pack(**arguments):
        curator_client.patch(event_url, {"title": "Secret"})
        return write_pack(**arguments)

    monkeypatch.setattr(builds, "write_pack", edit_and_write_pack)

    assert publish_event()["hasUnpublishedChanges"] is True
    assert list_catalog() == [("Park Festival", 1)]


def test_withdrawn_event_is_hidden(publish_event, curator_client, event_url, list_catalog):
    publish_event()

    assert curator_client.post(f"{event_url}/withdraw").json()["status"] == "withdrawn"
    assert list_catalog() == []


def test_version_keeps_rising_after_a_withdrawal(publish_event, curator_client, event_url):
    publish_event()
    curator_client.post(f"{event_url}/withdraw")

    assert publish_event()["version"] == 2


@pytest.mark.parametrize(("day_count", "expected_count"), [(6, 1), (8, 0)])
def test_event_is_listed_until_a_week_after_it_ends(
    publish_event, event, list_catalog, time_machine, day_count, expected_count
):
    publish_event()

    time_machine.move_to(event.ends_at + timedelta(days=day_count))

    assert len(list_catalog()) == expected_count


def test_failed_update_gives_its_reason_and_keeps_the_published_version(
    publish_event, curator_client, event_url, list_catalog
):
    publish_event()
    curator_client.patch(event_url, {"bbox": [10, 10, 10.01, 10.01]})

    assert publish_event()["build"]["failureReason"] == "The server's map does not cover this area."
    assert list_catalog() == [("Park Festival", 1)]


def test_storage_failure_keeps_the_published_version(publish_event, settings, list_catalog):
    publish_event()
    settings.MEDIA_ROOT = str(Path(settings.BASEMAP_PATH) / "not-a-directory")

    assert publish_event()["build"]["status"] == "failed"
    assert list_catalog() == [("Park Festival", 1)]


def test_unreachable_broker_fails_the_build(publish_event, task_queue):
    task_queue.side_effect = OperationalError

    assert publish_event()["build"]["status"] == "failed"


@pytest.mark.parametrize("action", ["publish", "withdraw"])
def test_active_build_blocks_the_action(
    task_queue, publish_event, curator_client, event_url, action
):
    publish_event()

    assert curator_client.post(f"{event_url}/{action}").json()["code"] == "build_in_progress"


def test_build_that_no_worker_finishes_fails_after_ten_minutes(
    task_queue, publish_event, curator_client, event, event_url, time_machine
):
    publish_event()

    time_machine.move_to(event.starts_at + timedelta(minutes=11))

    assert curator_client.get(event_url).json()["build"]["status"] == "failed"


def test_task_delivered_twice_publishes_once(task_queue, publish_event, list_catalog):
    publish_event()

    build_pack(*task_queue.call_args.args)
    build_pack(*task_queue.call_args.args)

    assert list_catalog() == [("Park Festival", 1)]


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(29, 1), (31, 2), (601, 1)])
def test_stalled_build_is_queued_again_until_its_deadline(
    clock, task_queue, publish_event, elapsed_seconds, expected_count
):
    publish_event()
    clock.shift(elapsed_seconds)

    requeue_stalled_builds()

    assert task_queue.call_count == expected_count


def test_build_stays_active_after_a_lost_database_connection(publish_event, monkeypatch):
    monkeypatch.setattr(builds, "write_pack", Mock(side_effect=db.OperationalError))

    assert publish_event()["build"]["status"] == "running"
