import pytest

from accounts.tests.factories import UserFactory
from maps.tests.factories import MembershipFactory, SharedMapFactory


@pytest.fixture
def shared_map(db):
    return SharedMapFactory()


@pytest.fixture
def sender(shared_map):
    return MembershipFactory(map=shared_map, user=UserFactory(display_name="Aino")).user


@pytest.fixture
def sender_client(create_client, sender):
    return create_client(sender)


@pytest.fixture
def owner_client(create_client, shared_map):
    return create_client(shared_map.owner)
