from datetime import UTC, datetime, timedelta

import factory
from django.utils import timezone

from accounts.tests.factories import UserFactory
from maps.models import Invite, Map, MapKind, Membership, Place, Role, Visibility
from maps.services.revisions import record_place_change
from maps.tokens import generate_link_token

# Earlier than any `updatedAt` that a test sends.
CREATED_AT = datetime(2020, 1, 1, tzinfo=UTC)


class MembershipFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Membership
        skip_postgeneration_save = True

    map = factory.SubFactory("maps.tests.factories.SharedMapFactory")
    user = factory.SubFactory(UserFactory)
    role = Role.MEMBER
    sort_index = factory.LazyAttribute(lambda membership: membership.user.memberships.count())


class MapFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Map
        skip_postgeneration_save = True

    owner = factory.SubFactory(UserFactory)
    title = factory.Sequence(lambda index: f"Map {index}")
    colour = "teal"
    created_at = updated_at = CREATED_AT
    owner_membership = factory.RelatedFactory(
        MembershipFactory, "map", user=factory.SelfAttribute("map.owner"), role=Role.OWNER
    )


class SharedMapFactory(MapFactory):
    kind = MapKind.SHARED


class GuideFactory(MapFactory):
    kind = MapKind.PUBLIC_GUIDE
    share_slug = factory.LazyFunction(generate_link_token)
    is_listing_requested = True


class PlaceFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Place
        skip_postgeneration_save = True

    map = factory.SubFactory(MapFactory)
    owner = factory.SelfAttribute("map.owner")
    square_code = "river.lantern.27.XU093"
    lat = 60.17495659
    lon = 24.94611818
    name = factory.Sequence(lambda index: f"Place {index}")
    visibility = Visibility.PRIVATE
    guide_index = factory.LazyAttributeSequence(
        lambda place, index: index if place.visibility == Visibility.PUBLIC else None
    )
    created_at = updated_at = visibility_written_at = CREATED_AT

    @factory.post_generation
    def update_place_counts(self, create, extracted):
        if create:
            record_place_change(self.map_id)


class InviteFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Invite

    map = factory.SubFactory(SharedMapFactory)
    expires_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=7))
