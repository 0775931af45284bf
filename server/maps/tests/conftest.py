import pytest

from maps.tests.factories import GuideFactory, MapFactory, MembershipFactory, SharedMapFactory


@pytest.fixture
def personal_map(user):
    return MapFactory(owner=user, title="Errands")


@pytest.fixture
def guide(user):
    return GuideFactory(owner=user, title="Best benches")


@pytest.fixture
def shared_map(user):
    return SharedMapFactory(owner=user, title="Festival crew")


@pytest.fixture
def member(shared_map):
    return MembershipFactory(map=shared_map).user


@pytest.fixture
def member_client(create_client, member):
    return create_client(member)


@pytest.fixture(params=["leave", "removal", "map_deletion"])
def end_membership(request, user_client, member_client, member, shared_map):
    """Returns a function that takes the member out of the shared map, in each possible way."""
    return {
        "leave": lambda: member_client.post(f"/api/maps/{shared_map.id}/leave"),
        "removal": lambda: user_client.delete(f"/api/maps/{shared_map.id}/members/{member.id}"),
        "map_deletion": lambda: user_client.delete(f"/api/maps/{shared_map.id}"),
    }[request.param]
