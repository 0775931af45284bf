from maps.models.guides import Guide, GuideReport, ReportReason
from maps.models.maps import Map, MapColour, MapKind
from maps.models.memberships import Invite, Membership, Role
from maps.models.places import Place, Visibility
from maps.models.tombstones import MapTombstone, PlaceTombstone

__all__ = [
    "Guide",
    "GuideReport",
    "Invite",
    "Map",
    "MapColour",
    "MapKind",
    "MapTombstone",
    "Membership",
    "Place",
    "PlaceTombstone",
    "ReportReason",
    "Role",
    "Visibility",
]
