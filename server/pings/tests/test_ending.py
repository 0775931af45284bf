from datetime import timedelta

import pytest

from pings.models import Ping
from pings.tasks import purge_pings
from pings.tests.requests import get_pings, get_revision, send_ping

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def ping_url(shared_map, sender_client):
    """The URL of a 15-minute ping that `sender` has just sent."""
    return f"/api/pings/{send_ping(sender_client, shared_map).json()['id']}"


@pytest.mark.parametrize(("age_seconds", "ping_count"), [(899, 1), (900, 0)])
def test_ping_expires_after_its_duration(
    ping_url, shared_map, owner_client, clock, age_seconds, ping_count
):
    clock.shift(age_seconds)

    assert len(get_pings(owner_client, shared_map)) == ping_count


@pytest.mark.parametrize(
    ("sent_at", "expires_at"),
    [
        ("2027-06-01T11:59:00Z", "2027-06-01T12:14:00Z"),
        ("2027-06-01T11:00:00Z", "2027-06-01T12:13:00Z"),
        ("2027-06-01T13:00:00Z", "2027-06-01T12:15:00Z"),
    ],
)
def test_expiry_counts_from_a_tap_within_the_last_two_minutes(
    shared_map, sender_client, sent_at, expires_at
):
    assert send_ping(sender_client, shared_map, sentAt=sent_at).json()["expiresAt"] == expires_at


def test_sender_cancels_a_ping(ping_url, shared_map, sender_client, owner_client):
    sender_client.delete(ping_url)

    assert get_pings(owner_client, shared_map) == []


def test_cancelling_can_be_retried(ping_url, sender_client):
    sender_client.delete(ping_url)

    assert sender_client.delete(ping_url).status_code == 204


def test_cancelling_changes_the_revision_of_other_members(ping_url, sender_client, owner_client):
    previous_revision = get_revision(owner_client)

    sender_client.delete(ping_url)

    assert get_revision(owner_client) != previous_revision


def test_another_member_cannot_cancel_a_ping(ping_url, owner_client):
    assert owner_client.delete(ping_url).status_code == 403


def test_non_member_cannot_cancel_a_ping(ping_url, shared_map, user_client, owner_client):
    user_client.delete(ping_url)

    assert len(get_pings(owner_client, shared_map)) == 1


def test_leaving_the_map_ends_the_ping(ping_url, shared_map, sender_client, owner_client):
    sender_client.post(f"/api/maps/{shared_map.id}/leave")

    assert get_pings(owner_client, shared_map) == []


def test_deleting_the_account_deletes_the_ping(ping_url, sender_client):
    sender_client.delete("/api/account")

    assert not Ping.objects.exists()


@pytest.mark.parametrize(("extra_minutes", "row_count"), [(14, 1), (15, 0)])
def test_ping_is_purged_a_day_after_it_expires(ping_url, clock, extra_minutes, row_count):
    clock.shift(timedelta(hours=24, minutes=extra_minutes))

    purge_pings()

    assert Ping.objects.count() == row_count
