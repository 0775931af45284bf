"""The glyphs and sprites that the app's map style refers to."""

from functools import cache
from pathlib import Path
from zipfile import ZipFile

ASSETS_DIRECTORY = Path(__file__).parent / "assets"


@cache
def load_glyphs() -> dict[str, bytes]:
    """Returns every glyph range, keyed by `<font>/<start>-<end>.pbf`."""
    with ZipFile(ASSETS_DIRECTORY / "glyphs.zip") as archive:
        return {name: archive.read(name) for name in archive.namelist() if name.endswith(".pbf")}


@cache
def load_sprites() -> dict[str, bytes]:
    """Returns every sprite sheet and index, keyed by file name."""
    paths = sorted((ASSETS_DIRECTORY / "sprites").iterdir())
    return {path.name: path.read_bytes() for path in paths if path.suffix in {".json", ".png"}}
