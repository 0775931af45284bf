from pathlib import Path

import mercantile
from pmtiles.tile import zxy_to_tileid
from pmtiles.writer import write

from events.errors import PackBuildError
from geodata.geometry import Bbox
from geodata.tiles import TileArchive

# The margin at the highest zoom. It doubles with each zoom below, to keep the screen filled.
TILE_MARGIN_M = 500
MAX_TILE_MARGIN_M = 4_000


def cut_tiles(archive: TileArchive, area: Bbox, output_path: Path) -> None:
    """Writes the tiles of `archive` that cover `area` and its margin as a PMTiles file."""
    max_zoom = archive.header["max_zoom"]
    detailed_tiles = mercantile.tiles(*area, max_zoom)
    if not any(archive.read_tile(tile.z, tile.x, tile.y) for tile in detailed_tiles):
        raise PackBuildError("The server's map does not cover this area.")

    tiles = {}
    for zoom in range(archive.header["min_zoom"], max_zoom + 1):
        margin_m = min(TILE_MARGIN_M * 2 ** (max_zoom - zoom), MAX_TILE_MARGIN_M)
        for tile in mercantile.tiles(*area.add_margin(margin_m), zoom):
            if data := archive.read_tile(zoom, tile.x, tile.y):
                tiles[zxy_to_tileid(zoom, tile.x, tile.y)] = data

    bounds = area.add_margin(MAX_TILE_MARGIN_M)
    header = {
        **archive.header,
        "min_lon_e7": round(bounds.min_lon * 1e7),
        "min_lat_e7": round(bounds.min_lat * 1e7),
        "max_lon_e7": round(bounds.max_lon * 1e7),
        "max_lat_e7": round(bounds.max_lat * 1e7),
        "center_lon_e7": round(area.center.lon * 1e7),
        "center_lat_e7": round(area.center.lat * 1e7),
        "center_zoom": max_zoom,
    }
    # MapLibre would request the online URLs in `tiles` instead of reading the file.
    metadata = {key: value for key, value in archive.metadata.items() if key != "tiles"}
    with write(output_path) as writer:
        for tile_id in sorted(tiles):
            writer.write_tile(tile_id, tiles[tile_id])
        writer.finalize(header, metadata)
