from concurrent.futures import ThreadPoolExecutor
from functools import partial
from threading import Barrier

import pytest
from django.db import connection

from accounts.tests.factories import UserFactory
from maps.models import (
    Map,
    Place,
    Visibility,
)
from maps.tests.factories import (
    InviteFactory,
    MembershipFactory,
    PlaceFactory,
    SharedMapFactory,
)
from maps.tests.helpers import (
    build_map_body,
    build_place_body,
    fetch_maps,
    fetch_places,
    insert_maps,
    insert_places,
    patch_place,
)

pytestmark = pytest.mark.django_db(transaction=True)

THREAD_COUNT = 8
# Repeats a test, because each run sees only one interleaving of its requests.
REPEATED = pytest.mark.parametrize("attempt", range(4))


def send_concurrently(requests):
    """Starts the requests together, each on its own connection, and returns their statuses."""
    barrier = Barrier(len(requests))

    def send_request(request):
        try:
            connection.ensure_connection()
            barrier.wait(timeout=30)
            return request().status_code
        finally:
            connection.close()

    with ThreadPoolExecutor(len(requests)) as executor:
        return list(executor.map(send_request, requests))


@pytest.fixture
def prepare_post(create_client):
    return lambda user, url, body=None: partial(create_client(user).post, url, body)


def test_map_limit_holds(prepare_post, user):
    insert_maps(user, count=199)
    creations = [prepare_post(user, "/api/maps", build_map_body()) for _ in range(4)]
    joins = [prepare_post(user, f"/api/invites/{InviteFactory().token}/join") for _ in range(4)]

    statuses = send_concurrently(creations + joins)

    assert statuses.count(409) == 7
    assert user.memberships.count() == 200


def test_place_limit_holds(prepare_post, shared_map):
    insert_places(shared_map, count=1999)
    requests = [
        prepare_post(membership.user, "/api/places", build_place_body(shared_map.id))
        for membership in MembershipFactory.create_batch(THREAD_COUNT, map=shared_map)
    ]

    assert sorted(send_concurrently(requests)) == [201] + [409] * 7
    assert Place.objects.count() == 2000


def test_member_limit_holds(prepare_post, shared_map):
    MembershipFactory.create_batch(48, map=shared_map)
    url = f"/api/invites/{InviteFactory(map=shared_map).token}/join"
    requests = [prepare_post(user, url) for user in UserFactory.create_batch(THREAD_COUNT)]

    assert sorted(send_concurrently(requests)) == [200] + [409] * 7
    assert shared_map.memberships.count() == 50


def test_default_maps_merge(prepare_post, user):
    requests = [
        prepare_post(user, "/api/maps", build_map_body(isDefault=True)) for _ in range(THREAD_COUNT)
    ]

    assert sorted(send_concurrently(requests)) == [200] * 7 + [201]
    assert Map.objects.count() == 1


def test_overlapping_retries_create_one_place(prepare_post, user, personal_map):
    body = build_place_body(personal_map.id)
    requests = [prepare_post(user, "/api/places", body) for _ in range(THREAD_COUNT)]

    assert sorted(send_concurrently(requests)) == [200] * 7 + [201]
    assert Place.objects.count() == 1


def test_place_counts_include_every_concurrent_save(prepare_post, shared_map):
    requests = [
        prepare_post(
            membership.user, "/api/places", build_place_body(shared_map.id, visibility="crew")
        )
        for membership in MembershipFactory.create_batch(THREAD_COUNT, map=shared_map)
    ]

    send_concurrently(requests)

    assert set(shared_map.memberships.values_list("place_count", flat=True)) == {8}


@REPEATED
def test_ending_a_membership_during_saves_loses_nothing(
    end_membership, prepare_post, member_client, member, shared_map, attempt
):
    PlaceFactory(map=shared_map, owner=member)
    saves = [prepare_post(member, "/api/places", build_place_body(shared_map.id)) for _ in range(6)]

    *save_statuses, end_status = send_concurrently([*saves, end_membership])

    # The app saves a place to its default map after a 404, so only an accepted one can be lost.
    assert end_status == 204
    assert set(save_statuses) <= {201, 404}
    [returned_map] = fetch_maps(member_client)
    assert len(fetch_places(member_client, returned_map["id"])) == 1 + save_statuses.count(201)


@REPEATED
def test_opposite_moves_and_reorders_do_not_deadlock(create_client, attempt):
    maps = SharedMapFactory.create_batch(2)
    requests = []
    for source, target in [maps, maps[::-1]] * 2:
        user = MembershipFactory(map=source).user
        MembershipFactory(map=target, user=user)
        place = PlaceFactory(map=source, owner=user, visibility=Visibility.CREW)
        requests += [
            partial(patch_place, create_client(user), place, mapId=target.id, visibility="crew"),
            partial(create_client(user).put, "/api/maps/order", {"mapIds": [target.id]}),
        ]

    assert send_concurrently(requests) == [200, 204] * 4


@REPEATED
def test_simultaneous_account_deletions_leave_a_third_member_their_place(
    user_client, member_client, member, shared_map, attempt
):
    PlaceFactory(map=shared_map, owner=member)
    third_user = MembershipFactory(map=shared_map).user
    PlaceFactory(map=shared_map, owner=third_user)
    requests = [partial(client.delete, "/api/account") for client in (user_client, member_client)]

    assert send_concurrently(requests) == [204, 204]
    assert Map.objects.get().owner == third_user
    assert Place.objects.get().owner == third_user
