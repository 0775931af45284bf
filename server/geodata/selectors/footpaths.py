from django.db.models import QuerySet

from geodata.expressions import Box, Overlaps, Point
from geodata.geometry import Bbox
from geodata.models import FOOTPATH_BOX, Footpath


def list_footpaths(bbox: Bbox) -> QuerySet[Footpath]:
    """Returns the footpaths whose bounding box overlaps `bbox`, newest extract first."""
    box = Box(Point(bbox.min_lon, bbox.min_lat), Point(bbox.max_lon, bbox.max_lat))
    return Footpath.objects.filter(Overlaps(FOOTPATH_BOX, box)).order_by("-extract_id", "pk")
