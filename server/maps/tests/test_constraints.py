import pytest
from django.db import IntegrityError
from django.db.models import RestrictedError

from maps.models import (
    MapKind,
    Role,
)
from maps.tests.factories import (
    MapFactory,
    MembershipFactory,
    PlaceFactory,
)


@pytest.mark.parametrize(
    ("fields", "constraint"),
    [
        ({"title": ""}, "map_title_not_empty"),
        ({"colour": "beige"}, "map_colour_valid"),
        ({"kind": MapKind.EVENT}, "map_kind_valid"),
        ({"kind": MapKind.SHARED, "is_default": True}, "map_default_is_personal"),
        ({"kind": MapKind.PUBLIC_GUIDE}, "map_guide_has_slug"),
        ({"is_listing_requested": True}, "map_listed_is_guide"),
    ],
)
def test_database_refuses_an_invalid_map(db, fields, constraint):
    with pytest.raises(IntegrityError, match=constraint):
        MapFactory(**fields)


@pytest.mark.parametrize(
    ("fields", "constraint"),
    [
        ({"name": ""}, "place_name_not_empty"),
        ({"square_code": "river"}, "place_square_code_valid"),
        ({"lat": float("nan")}, "place_position_in_range"),
        ({"visibility": "everyone"}, "place_visibility_valid"),
        ({"guide_index": 0}, "place_guide_index_only_if_public"),
    ],
)
def test_database_refuses_an_invalid_place(db, fields, constraint):
    with pytest.raises(IntegrityError, match=constraint):
        PlaceFactory(**fields)


def test_database_refuses_a_second_default_map(user):
    with pytest.raises(IntegrityError, match="map_one_default_per_owner"):
        MapFactory.create_batch(2, owner=user, is_default=True)


def test_database_refuses_a_second_owner(shared_map):
    with pytest.raises(IntegrityError, match="membership_one_owner_per_map"):
        MembershipFactory(map=shared_map, role=Role.OWNER)


def test_deleting_a_user_row_cannot_cascade_to_another_members_place(user, member, shared_map):
    PlaceFactory(map=shared_map, owner=member)

    with pytest.raises(RestrictedError):
        user.delete()
