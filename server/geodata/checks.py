from typing import Any

from django.conf import settings
from django.core.checks import Error
from pmtiles.tile import Compression, MagicNumberNotFound, SpecVersionUnsupported, TileType

from geodata.tiles import get_basemap_archive


def check_basemap_archive(**kwargs: Any) -> list[Error]:
    try:
        archive = get_basemap_archive()
    except (OSError, ValueError, EOFError, MagicNumberNotFound, SpecVersionUnsupported) as error:
        return [Error(f"BASEMAP_PATH is not a readable PMTiles archive: {error!r}")]
    if archive is None:
        return []
    if archive.header["tile_type"] != TileType.MVT:
        return [Error("BASEMAP_PATH must hold vector (MVT) tiles.")]
    if archive.header["tile_compression"] not in {Compression.GZIP, Compression.NONE}:
        return [Error("The tiles in BASEMAP_PATH must be gzipped or uncompressed.")]
    return []


def check_default_view(**kwargs: Any) -> list[Error]:
    match settings.BASEMAP_DEFAULT_VIEW:
        case []:
            return []
        case [lat, lon, zoom] if abs(lat) <= 90 and abs(lon) <= 180 and 0 <= zoom <= 22:
            return []
        case _:
            return [Error("BASEMAP_DEFAULT_VIEW must be lat,lon,zoom, such as 60.17,24.94,15.")]
