"""Builds map data for tests. Points are (east, north) in meters from 60°N 25°E."""

import gzip
from io import StringIO

import osmium
from django.core.management import call_command
from osmium.osm.mutable import Node, Relation, Way
from pmtiles.tile import Compression, TileType, zxy_to_tileid
from pmtiles.writer import write

from geodata.geometry import METERS_PER_DEGREE


def get_lat_lon(east_m, north_m):
    return {
        "lat": round(60 + north_m / METERS_PER_DEGREE, 7),
        "lon": round(25 + 2 * east_m / METERS_PER_DEGREE, 7),
    }


def build_address(street, house_number, **parts):
    parts = {"street": street, "housenumber": house_number, **parts}
    return {f"addr:{key}": value for key, value in parts.items()}


class OsmFile:
    """Ways that share a point share its node."""

    def __init__(self, path, first_node_id=1):
        self.path = path
        self.nodes = {}
        self.ways = []
        self.relations = []
        self._first_node_id = first_node_id

    def add_node(self, point, **tags):
        position = get_lat_lon(*point)
        node = Node(
            id=self._first_node_id + len(self.nodes),
            location=(position["lon"], position["lat"]),
            tags=tags,
        )
        return self.nodes.setdefault(point, node).id

    def add_way(self, points, **tags):
        node_ids = [self.add_node(point) for point in points]
        self.ways.append(Way(id=len(self.ways) + 1, nodes=node_ids, tags=tags))
        return len(self.ways)

    def add_street(self, name, points=((0, 0), (100, 0)), **tags):
        self.add_way(points, highway="residential", name=name, **tags)

    def add_footway(self, points, **tags):
        self.add_way(points, highway="footway", **tags)

    def add_multipolygon(self, ring, **tags):
        members = [("w", self.add_way(ring), "outer")]
        tags = {"type": "multipolygon", **tags}
        self.relations.append(Relation(id=len(self.relations) + 1, members=members, tags=tags))

    def write_file(self):
        with osmium.SimpleWriter(self.path, overwrite=True) as writer:
            for osm_object in [*self.nodes.values(), *self.ways, *self.relations]:
                writer.add(osm_object)

    def import_file(self, *arguments):
        self.write_file()
        output = StringIO()
        call_command("import_osm", self.path, *arguments, stdout=output)
        return output.getvalue()


def write_tile_archive(path, tiles, metadata=None):
    """Writes `tiles`, a mapping from (zoom, x, y) to bytes, as a gzipped PMTiles archive."""
    header = {
        "tile_type": TileType.MVT,
        "tile_compression": Compression.GZIP,
        "center_lat_e7": 600_000_000,
        "center_lon_e7": 250_000_000,
        "center_zoom": 12,
    }
    with write(path) as writer:
        for tile_id, data in sorted((zxy_to_tileid(*key), data) for key, data in tiles.items()):
            writer.write_tile(tile_id, gzip.compress(data, mtime=0))
        writer.finalize(header, metadata or {})
    return str(path)
