"""The three edits that a device can queue for a place."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from maps.models import Visibility


@dataclass(frozen=True, kw_only=True)
class CreatePlace:
    id: UUID
    map_id: UUID
    square_code: str
    lat: float
    lon: float
    name: str
    note: str = ""
    street: str = ""
    visibility: str = Visibility.PRIVATE
    updated_at: datetime | None = None


@dataclass(frozen=True, kw_only=True)
class UpdatePlace:
    """None leaves a field as it is."""

    id: UUID
    updated_at: datetime
    map_id: UUID | None = None
    square_code: str | None = None
    lat: float | None = None
    lon: float | None = None
    name: str | None = None
    note: str | None = None
    street: str | None = None
    visibility: str | None = None
    # The map that a change to crew or public was made for.
    visibility_map_id: UUID | None = None


@dataclass(frozen=True, kw_only=True)
class DeletePlace:
    id: UUID


PlaceOperation = CreatePlace | UpdatePlace | DeletePlace
