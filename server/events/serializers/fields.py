from functools import cache
from typing import Any
from zoneinfo import available_timezones

from rest_framework import serializers

from common.fields import FiniteFloatField, TextField
from events.limits import MAX_AREA_KM2, MAX_SIDE_KM
from geodata.geometry import MAX_MERCATOR_LAT, Bbox

get_time_zone_names = cache(available_timezones)


class TimeZoneField(TextField):
    def to_internal_value(self, data: Any) -> str:
        name = super().to_internal_value(data)
        if name not in get_time_zone_names():
            raise serializers.ValidationError("Must be a time zone such as Europe/Helsinki.")
        return name


class AreaField(serializers.ListField):
    child = FiniteFloatField()

    def __init__(self, **kwargs: Any) -> None:
        help_text = "[minLon, minLat, maxLon, maxLat]"
        super().__init__(min_length=4, max_length=4, help_text=help_text, **kwargs)

    def run_validation(self, *args: Any) -> Any:
        values = super().run_validation(*args)
        validate_area(Bbox(*values))
        return values


def validate_area(area: Bbox) -> None:
    if not (
        -180 <= area.min_lon < area.max_lon <= 180
        and -MAX_MERCATOR_LAT <= area.min_lat < area.max_lat <= MAX_MERCATOR_LAT
    ):
        raise serializers.ValidationError("Must be [minLon, minLat, maxLon, maxLat].")
    if area.width_m * area.height_m > MAX_AREA_KM2 * 1_000_000:
        raise serializers.ValidationError(f"An event can cover up to {MAX_AREA_KM2} km².")
    if max(area.width_m, area.height_m) > MAX_SIDE_KM * 1_000:
        raise serializers.ValidationError(f"An event can be up to {MAX_SIDE_KM} km across.")
