import pytest

from maps.models import Visibility
from maps.tests.factories import GuideFactory, PlaceFactory


@pytest.fixture
def guide(db):
    return GuideFactory(title="Quiet corners", share_slug="quiet", owner__display_name="Aino")


@pytest.fixture
def public_place(guide):
    return PlaceFactory(
        map=guide, visibility=Visibility.PUBLIC, name="Pond bench", note="Sun until six"
    )
