from collections.abc import Callable
from pathlib import Path
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from rest_framework.renderers import JSONRenderer

from events.errors import PackBuildError
from events.models import Event, Publication
from events.packs.tiles import cut_tiles
from events.serializers.visitor import PackManifestSerializer
from events.walking.graph import build_event_graph
from geodata.basemap import describe_archive
from geodata.style_assets import load_glyphs, load_sprites
from geodata.tiles import get_basemap_archive

PACK_FORMAT_VERSION = 1


def write_pack(
    *,
    event: Event,
    publication: Publication,
    output_directory: Path,
    report_progress: Callable[[float], None],
) -> Path:
    """Writes the zip of `event` into `output_directory` and returns its path."""
    archive = get_basemap_archive()
    if archive is None:
        raise PackBuildError("The server has no map to put in the pack. Ask its operator.")
    tiles_path = output_directory / "tiles.pmtiles"
    cut_tiles(archive, event.area, tiles_path)
    report_progress(0.25)

    graph = build_event_graph(event)
    report_progress(0.6)

    manifest = PackManifestSerializer(
        {
            "format_version": PACK_FORMAT_VERSION,
            "event": publication,
            "facilities": event.facilities.all(),
            "drawn_paths": event.drawn_paths.all(),
            "basemap": describe_archive(archive),
        }
    )
    pack_path = output_directory / "pack.zip"
    with ZipFile(pack_path, "w", ZIP_DEFLATED) as pack:
        pack.writestr("manifest.json", JSONRenderer().render(manifest.data))
        pack.writestr("walk-graph.json", graph.to_json())
        # Tiles and PNG files are compressed already, and inflating is slow on a phone.
        pack.write(tiles_path, tiles_path.name, ZIP_STORED)
        for name, data in load_sprites().items():
            pack.writestr(f"sprites/{name}", data, ZIP_STORED if name.endswith(".png") else None)
        for name, data in load_glyphs().items():
            pack.writestr(f"glyphs/{name}", data)
    report_progress(0.85)
    return pack_path
