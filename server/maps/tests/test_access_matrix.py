from types import SimpleNamespace

import pytest
from django.urls import resolve

from accounts.tests.factories import UserFactory
from maps.services.membership import leave_map
from maps.tests.factories import (
    GuideFactory,
    InviteFactory,
    MembershipFactory,
    PlaceFactory,
    SharedMapFactory,
)
from maps.tests.helpers import (
    LATER,
    build_map_body,
    build_place_body,
    fetch_maps,
    get_values,
)
from maps.urls import urlpatterns

ROLES = ["owner", "author", "member", "former_member", "outsider", "anonymous"]

# The owner owns both maps and the guide's places. The author owns the shared map's places.
# fmt: off
EXPECTED_STATUSES = {
    #                                        owner author member former outsider anonymous
    "GET maps":                                 (200, 200, 200, 200, 200, 401),
    "POST maps":                                (201, 201, 201, 201, 201, 401),
    "PUT maps/order":                           (204, 204, 204, 204, 204, 401),
    "PATCH maps/{shared}":                      (200, 403, 403, 404, 404, 401),
    "DELETE maps/{shared}":                     (204, 403, 403, 404, 404, 401),
    "GET maps/{shared}/places":                 (200, 200, 200, 404, 404, 401),
    "POST maps/{shared}/leave":                 (403, 204, 204, 404, 404, 401),
    "DELETE maps/{shared}/members/{author}":    (204, 403, 403, 404, 404, 401),
    "GET maps/{shared}/invites":                (200, 403, 403, 404, 404, 401),
    "POST maps/{shared}/invites":               (201, 403, 403, 404, 404, 401),
    "DELETE maps/{shared}/invites/{invite}":    (204, 403, 403, 404, 404, 401),
    "POST maps/{shared}/share-link":            (200, 403, 403, 404, 404, 401),
    "POST maps/{shared}/share-link/reset":      (200, 403, 403, 404, 404, 401),
    "POST maps/{shared}/publish":               (409, 403, 403, 404, 404, 401),
    "POST maps/{shared}/unpublish":             (200, 403, 403, 404, 404, 401),
    "PATCH maps/{guide}":                       (200, 404, 404, 404, 404, 401),
    "DELETE maps/{guide}":                      (204, 404, 404, 404, 404, 401),
    "GET maps/{guide}/places":                  (200, 404, 404, 404, 404, 401),
    "POST maps/{guide}/publish":                (200, 404, 404, 404, 404, 401),
    "POST maps/{guide}/unpublish":              (200, 404, 404, 404, 404, 401),
    "POST places":                              (201, 201, 201, 404, 404, 401),
    "POST places/batch":                        (200, 200, 200, 200, 200, 401),
    "PATCH places/{shared_private}":            (404, 200, 404, 404, 404, 401),
    "PATCH places/{shared_crew}":               (403, 200, 403, 404, 404, 401),
    "PATCH places/{guide_private}":             (200, 404, 404, 404, 404, 401),
    "PATCH places/{guide_public}":              (200, 404, 404, 404, 404, 401),
    "DELETE places/{shared_private}":           (404, 204, 404, 404, 404, 401),
    "DELETE places/{shared_crew}":              (403, 204, 403, 404, 404, 401),
    "DELETE places/{guide_private}":            (204, 404, 404, 404, 404, 401),
    "DELETE places/{guide_public}":             (204, 404, 404, 404, 404, 401),
    "GET invites/{token}":                      (200, 200, 200, 200, 200, 200),
    "POST invites/{token}/join":                (200, 200, 200, 200, 200, 401),
    "GET guides":                               (200, 200, 200, 200, 200, 401),
    "GET guides/guide-slug":                    (200, 200, 200, 200, 200, 200),
    "GET guides/shared-slug":                   (200, 200, 200, 200, 200, 200),
    "POST guides/guide-slug/reports":           (204, 204, 204, 204, 204, 401),
    "POST guides/shared-slug/reports":          (404, 404, 404, 404, 404, 401),
    "GET account":                              (200, 200, 200, 200, 200, 401),
    "PATCH account":                            (200, 200, 200, 200, 200, 401),
    "DELETE account":                           (204, 204, 204, 204, 204, 401),
}
# fmt: on

VISIBLE_PLACES = {
    "owner": {"shared_crew", "guide_private", "guide_public"},
    "author": {"shared_private", "shared_crew", "guide_public"},
    "member": {"shared_crew", "guide_public"},
    "former_member": {"guide_public"},
    "outsider": {"guide_public"},
    "anonymous": {"guide_public"},
}


@pytest.fixture
def scenario(create_client, anonymous_client):
    users = {role: UserFactory() for role in ROLES if role != "anonymous"}
    shared_map = SharedMapFactory(owner=users["owner"], share_slug="shared-slug")
    guide = GuideFactory(owner=users["owner"], share_slug="guide-slug")
    invite = InviteFactory(map=shared_map)
    for role in ("author", "member", "former_member"):
        MembershipFactory(map=shared_map, user=users[role])
    places = [
        PlaceFactory(name="shared_private", map=shared_map, owner=users["author"]),
        PlaceFactory(name="shared_crew", map=shared_map, owner=users["author"], visibility="crew"),
        PlaceFactory(name="guide_private", map=guide),
        PlaceFactory(name="guide_public", map=guide, visibility="public"),
    ]
    leave_map(user=users["former_member"], map_id=shared_map.id)

    return SimpleNamespace(
        create_client=lambda role: (
            create_client(users[role]) if role in users else anonymous_client
        ),
        places=places,
        ids={
            "shared": shared_map.id,
            "guide": guide.id,
            "author": users["author"].id,
            "invite": invite.id,
            "token": invite.token,
            **{place.name: place.id for place in places},
        },
    )


def send_request(scenario, role, route):
    method, path = route.format(**scenario.ids).split()
    # Valid for every route, because each ignores the fields that it does not declare.
    body = {
        **build_map_body(),
        **build_place_body(scenario.ids["shared"], updatedAt=LATER),
        "mapIds": [scenario.ids["shared"]],
        "placeIds": [],
        "introduction": "",
        "listed": True,
        "reason": "spam",
        "displayName": "Aino",
        "operations": [{"type": "delete", "id": place.id} for place in scenario.places],
    }
    send = getattr(scenario.create_client(role), method.lower())
    return send(f"/api/{path}", None if method == "GET" else body)


def find_places(scenario, response):
    text = response.content.decode()
    return {place.name for place in scenario.places if place.name in text or str(place.id) in text}


@pytest.mark.parametrize("role", ROLES)
@pytest.mark.parametrize("route", EXPECTED_STATUSES)
def test_route_gives_a_role_only_its_access(scenario, route, role):
    response = send_request(scenario, role, route)

    assert response.status_code == EXPECTED_STATUSES[route][ROLES.index(role)]
    assert find_places(scenario, response) <= VISIBLE_PLACES[role]


@pytest.mark.parametrize("role", ROLES)
def test_role_can_read_each_place_visible_to_it(scenario, role):
    found_places = set()
    for route in EXPECTED_STATUSES:
        if route.startswith("GET"):
            found_places |= find_places(scenario, send_request(scenario, role, route))

    assert found_places == VISIBLE_PLACES[role]


@pytest.mark.parametrize(
    ("role", "expected"), [("owner", [1, 2]), ("author", [2]), ("member", [1]), ("outsider", [])]
)
def test_place_counts_include_only_visible_places(scenario, role, expected):
    assert get_values(fetch_maps(scenario.create_client(role)), "placeCount") == expected


@pytest.mark.parametrize("role", ROLES[:-1])
def test_batch_has_the_access_of_the_single_routes(scenario, role):
    results = send_request(scenario, role, "POST places/batch").json()["results"]

    assert get_values(results, "status") == [
        EXPECTED_STATUSES[f"DELETE places/{{{place.name}}}"][ROLES.index(role)]
        for place in scenario.places
    ]


def test_matrix_covers_every_route(scenario):
    requests = [route.format(**scenario.ids).split() for route in EXPECTED_STATUSES]

    assert {(method.lower(), resolve(f"/api/{path}").func) for method, path in requests} == {
        (method, pattern.callback)
        for pattern in urlpatterns
        for method in ("get", "post", "put", "patch", "delete")
        if hasattr(pattern.callback.view_class, method)
    }
