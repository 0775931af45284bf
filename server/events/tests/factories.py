from datetime import timedelta

import factory
from django.utils import timezone

from events.models import DrawnPath, Event, Facility, FacilityCategory
from geodata.tests.builders import get_lat_lon


class EventFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Event

    title = "Park Festival"
    starts_at = factory.LazyFunction(timezone.now)
    ends_at = factory.LazyAttribute(lambda event: event.starts_at + timedelta(days=2))
    time_zone = "Europe/Helsinki"
    # About 555 m in each direction from the origin of the test coordinates.
    bbox = [24.99, 59.995, 25.01, 60.005]


class FacilityFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Facility

    event = factory.SubFactory(EventFactory)
    category = FacilityCategory.TOILET
    name = "Toilets"
    lat = 60
    lon = 25


def draw_path(event, points):
    coordinates = [list(get_lat_lon(*point).values()) for point in points]
    return DrawnPath.objects.create(event=event, coordinates=coordinates)
