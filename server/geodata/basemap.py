import html
from dataclasses import dataclass

from django.conf import settings
from django.utils.html import strip_tags

from common.errors import ServiceUnavailableError
from geodata.tiles import TileArchive, get_basemap_archive

TILE_PATH = "/api/tiles/{z}/{x}/{y}"
OPENMAPTILES_MAX_ZOOM = 14
OPENSTREETMAP_CREDIT_URL = "https://www.openstreetmap.org/copyright"
CREDIT_URLS = {
    "OpenMapTiles": "https://openmaptiles.org/",
    "GeoNames": "https://www.geonames.org/",
}


@dataclass(frozen=True)
class Credit:
    text: str
    url: str


@dataclass(frozen=True)
class DefaultView:
    lat: float
    lon: float
    zoom: float


@dataclass(frozen=True)
class Tileset:
    min_zoom: int
    max_zoom: int
    attribution: list[Credit]


@dataclass(frozen=True)
class Basemap(Tileset):
    tile_url: str
    default_view: DefaultView


def get_basemap() -> Basemap:
    archive = get_basemap_archive()
    if settings.BASEMAP_TILE_URL:
        tileset = Tileset(0, OPENMAPTILES_MAX_ZOOM, parse_attribution(settings.BASEMAP_ATTRIBUTION))
    elif archive is not None:
        tileset = describe_archive(archive)
    else:
        raise ServiceUnavailableError("This server has no map yet.")
    return Basemap(
        **vars(tileset),
        tile_url=settings.BASEMAP_TILE_URL or TILE_PATH,
        default_view=get_default_view(archive),
    )


def describe_archive(archive: TileArchive) -> Tileset:
    attribution = archive.metadata.get("attribution") or settings.BASEMAP_ATTRIBUTION
    return Tileset(
        min_zoom=archive.header["min_zoom"],
        max_zoom=archive.header["max_zoom"],
        attribution=parse_attribution(attribution),
    )


def get_default_view(archive: TileArchive | None) -> DefaultView:
    if settings.BASEMAP_DEFAULT_VIEW:
        return DefaultView(*settings.BASEMAP_DEFAULT_VIEW)
    if archive is None:
        return DefaultView(lat=0, lon=0, zoom=1)
    return DefaultView(
        lat=archive.header["center_lat_e7"] / 1e7,
        lon=archive.header["center_lon_e7"] / 1e7,
        zoom=archive.header["center_zoom"],
    )


def parse_attribution(attribution: str) -> list[Credit]:
    """Splits `attribution`, which is plain text or HTML, at each copyright sign."""
    names = (name.strip(" |,\n") for name in html.unescape(strip_tags(attribution)).split("©"))
    return [
        Credit(f"© {name}", CREDIT_URLS.get(name, OPENSTREETMAP_CREDIT_URL))
        for name in names
        if name
    ]
