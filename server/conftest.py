import socket
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from channels.layers import get_channel_layer
from knox.models import AuthToken
from rest_framework.test import APIClient

from accounts.tests.factories import UserFactory
from geodata.tests.builders import write_tile_archive


@pytest.fixture(autouse=True)
def _isolate_state(settings, tmp_path):
    """Gives each test its own media directory and cache keys."""
    settings.MEDIA_ROOT = str(tmp_path / "media")
    settings.CACHES = {
        alias: {**cache, "KEY_PREFIX": f"test-{uuid4()}"}
        for alias, cache in settings.CACHES.items()
    }


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def create_client(db):
    """Returns a function that signs a user in on a new device."""

    def create(user):
        _, token = AuthToken.objects.create(user)
        return APIClient(headers={"Authorization": f"Bearer {token}"})

    return create


@pytest.fixture
def user_client(create_client, user):
    return create_client(user)


@pytest.fixture
def socket_recorder(transactional_db, settings):
    """Records socket messages. They are sent on commit, so the test uses real transactions."""
    settings.CHANNEL_LAYERS = {
        "default": {"BACKEND": "realtime.tests.recording.RecordingChannelLayer"}
    }
    return get_channel_layer()


@pytest.fixture
def closed_port():
    """A local port that refuses connections. It stays bound, so that nothing else takes it."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


@pytest.fixture
def redis_outage(transactional_db, settings, closed_port):
    redis_url = f"redis://127.0.0.1:{closed_port}"
    settings.CACHES = {
        **settings.CACHES,
        "shared": {"BACKEND": "django.core.cache.backends.redis.RedisCache", "LOCATION": redis_url},
    }
    settings.CHANNEL_LAYERS = {
        "default": {
            "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
            "CONFIG": {"hosts": [redis_url]},
        }
    }


@pytest.fixture
def clock(time_machine):
    """Stops the clock at 2027-06-01T12:00:00Z. `clock.shift()` advances it."""
    time_machine.move_to(datetime(2027, 6, 1, 12, tzinfo=UTC), tick=False)
    return time_machine


@pytest.fixture
def small_basemap(settings, tmp_path):
    """A basemap of three tiles, one of which covers the area of EventFactory."""
    settings.BASEMAP_PATH = write_tile_archive(
        tmp_path / "basemap.pmtiles",
        {(0, 0, 0): b"world", (14, 9329, 4757): b"event area", (14, 100, 100): b"elsewhere"},
        {"name": "Test map", "tiles": ["https://tiles.test/{z}/{x}/{y}"]},
    )
