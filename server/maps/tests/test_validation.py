import pytest

from maps.tests.factories import (
    PlaceFactory,
)
from maps.tests.helpers import (
    build_map_body,
    build_place_body,
    get_error,
    patch_place,
    publish_map,
)


def get_invalid_fields(response):
    assert get_error(response) == (400, "invalid_request")
    return list(response.json()["fields"])


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("id", "1"),
        ("mapId", None),
        ("squareCode", "river.lantern.27"),
        ("squareCode", "river.lantern.0.XU093"),
        ("lat", 90.1),
        ("lat", "NaN"),
        ("lon", -180.1),
        ("name", "   "),
        ("name", "x" * 81),
        ("name", "a\x00b"),
        ("name", 5),
        ("note", "x" * 501),
        ("street", "x" * 256),
        ("visibility", "everyone"),
        ("updatedAt", "yesterday"),
        ("updatedAt", "0001-01-01T00:00:00+14:00"),
    ],
)
def test_invalid_place_field_is_named(user_client, personal_map, field, value):
    response = user_client.post("/api/places", build_place_body(personal_map.id, **{field: value}))

    assert get_invalid_fields(response) == [field]


@pytest.mark.parametrize(
    ("field", "value"),
    [("id", "1"), ("title", ""), ("title", "x" * 61), ("colour", "#f00"), ("isDefault", "maybe")],
)
def test_invalid_map_field_is_named(user_client, field, value):
    response = user_client.post("/api/maps", build_map_body(**{field: value}))

    assert get_invalid_fields(response) == [field]


@pytest.mark.parametrize(
    ("field", "value"), [("placeIds", "all"), ("introduction", "x" * 281), ("listed", None)]
)
def test_invalid_publish_field_is_named(user_client, personal_map, field, value):
    response = publish_map(user_client, personal_map, **{field: value})

    assert get_invalid_fields(response) == [field]


@pytest.mark.parametrize(
    ("query", "field"),
    [
        ({"q": "x" * 201}, "q"),
        ({"page": 0}, "page"),
        ({"page": 10**30}, "page"),
        ({"lat": 60}, "lon"),
    ],
)
def test_invalid_directory_parameter_is_named(user_client, query, field):
    assert get_invalid_fields(user_client.get("/api/guides", query)) == [field]


def test_square_code_without_its_position_is_refused(user_client, personal_map):
    place = PlaceFactory(map=personal_map)

    response = patch_place(user_client, place, squareCode="lantern.river.94.XE103")

    assert get_invalid_fields(response) == ["lat", "lon"]


def test_update_requires_updated_at(user_client, personal_map):
    response = user_client.patch(f"/api/places/{PlaceFactory(map=personal_map).id}", {"name": "A"})

    assert get_invalid_fields(response) == ["updatedAt"]


def test_name_length_counts_code_points_after_trimming(user_client, personal_map):
    body = build_place_body(personal_map.id, name=f" {'🌲' * 80}\n")

    assert user_client.post("/api/places", body).json()["name"] == "🌲" * 80
