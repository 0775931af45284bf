import mmap
from functools import cache, lru_cache
from pathlib import Path

from django.conf import settings
from pmtiles.reader import MemorySource, Reader
from pmtiles.tile import Entry, deserialize_directory, find_tile, zxy_to_tileid

DIRECTORY_CACHE_SIZE = 64


class TileArchive:
    """A PMTiles file. Unlike `pmtiles.Reader.get`, it parses a directory once, not per tile."""

    def __init__(self, path: Path) -> None:
        with path.open("rb") as file:
            self._data = mmap.mmap(file.fileno(), 0, access=mmap.ACCESS_READ)
        reader = Reader(MemorySource(self._data))
        self.header = reader.header()
        self.metadata = reader.metadata()
        self._get_directory = lru_cache(DIRECTORY_CACHE_SIZE)(self._read_directory)

    def read_tile(self, zoom: int, x: int, y: int) -> bytes | None:
        """Returns the tile as stored, still compressed, or None if the archive lacks it."""
        if zoom > self.header["max_zoom"] or max(x, y) >= 2**zoom:
            return None
        tile_id = zxy_to_tileid(zoom, x, y)
        directory = self._get_directory(self.header["root_offset"], self.header["root_length"])
        entry = find_tile(directory, tile_id)
        # A run length of zero marks a pointer to a leaf directory.
        while entry is not None and entry.run_length == 0:
            offset = self.header["leaf_directory_offset"] + entry.offset
            entry = find_tile(self._get_directory(offset, entry.length), tile_id)
        if entry is None:
            return None
        offset = self.header["tile_data_offset"] + entry.offset
        return self._data[offset : offset + entry.length]

    def _read_directory(self, offset: int, length: int) -> list[Entry]:
        return deserialize_directory(self._data[offset : offset + length])


@cache
def open_archive(path: str) -> TileArchive:
    return TileArchive(Path(path))


def get_basemap_archive() -> TileArchive | None:
    return open_archive(settings.BASEMAP_PATH) if settings.BASEMAP_PATH else None
