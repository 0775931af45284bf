import gzip
import random

import pytest

from geodata.checks import check_basemap_archive, check_default_view
from geodata.tests.builders import write_tile_archive
from geodata.tiles import TileArchive


@pytest.fixture(autouse=True)
def _use_small_basemap(settings, tmp_path):
    settings.BASEMAP_DEFAULT_VIEW = []
    settings.BASEMAP_PATH = write_tile_archive(
        tmp_path / "basemap.pmtiles",
        {(0, 0, 0): b"world", (2, 1, 3): b"region"},
        {"attribution": '<a href="#">&copy; OpenMapTiles</a> &copy; OpenStreetMap contributors'},
    )


def test_basemap_describes_the_archive(client):
    assert client.get("/api/basemap").json() == {
        "tileUrl": "/api/tiles/{z}/{x}/{y}",
        "minZoom": 0,
        "maxZoom": 2,
        "defaultView": {"lat": 60, "lon": 25, "zoom": 12},
        "attribution": [
            {"text": "© OpenMapTiles", "url": "https://openmaptiles.org/"},
            {
                "text": "© OpenStreetMap contributors",
                "url": "https://www.openstreetmap.org/copyright",
            },
        ],
    }


def test_default_view_setting_overrides_the_archive_center(client, settings):
    settings.BASEMAP_DEFAULT_VIEW = [53.8, -1.5, 15]

    default_view = client.get("/api/basemap").json()["defaultView"]

    assert default_view == {"lat": 53.8, "lon": -1.5, "zoom": 15}


def test_basemap_can_point_to_another_tile_provider(client, settings):
    settings.BASEMAP_PATH = ""
    settings.BASEMAP_TILE_URL = "https://tiles.test/{z}/{x}/{y}.pbf"

    assert client.get("/api/basemap").json()["tileUrl"] == "https://tiles.test/{z}/{x}/{y}.pbf"


def test_basemap_is_unavailable_without_a_tile_source(client, settings):
    settings.BASEMAP_PATH = ""

    assert client.get("/api/basemap").status_code == 503


def test_tile_is_served_gzipped_and_cacheable(client):
    response = client.get("/api/tiles/2/1/3")

    assert gzip.decompress(response.content) == b"region"
    assert response["Content-Encoding"] == "gzip"
    assert response["Cache-Control"] == "public, max-age=86400"


def test_unchanged_tile_is_not_sent_again(client):
    etag = client.get("/api/tiles/2/1/3")["ETag"]

    assert client.get("/api/tiles/2/1/3", headers={"If-None-Match": etag}).status_code == 304


@pytest.mark.parametrize("path", ["2/0/0", "2/4/0", "99/0/0"])
def test_missing_or_out_of_range_tile_is_not_found(client, path):
    assert client.get(f"/api/tiles/{path}").status_code == 404


def test_tiles_are_found_through_leaf_directories(tmp_path):
    generator = random.Random(1)
    keys = [(14, generator.randrange(2**14), generator.randrange(2**14)) for _ in range(12_000)]
    write_tile_archive(tmp_path / "large.pmtiles", {key: str(key).encode() for key in keys})

    archive = TileArchive(tmp_path / "large.pmtiles")

    assert archive.header["leaf_directory_length"] > 0
    assert all(gzip.decompress(archive.read_tile(*key)).decode() == str(key) for key in keys)


@pytest.mark.parametrize(
    ("path", "content_type"),
    [
        ("glyphs/Inter-Medium/0-255.pbf", "application/x-protobuf"),
        ("glyphs/Inter-SemiBold/65280-65535.pbf", "application/x-protobuf"),
        ("sprites/light.json", "application/json"),
        ("sprites/dark@2x.png", "image/png"),
    ],
)
def test_style_asset_is_served_with_its_content_type(client, path, content_type):
    response = client.get(f"/api/{path}")

    assert (response.status_code, response["Content-Type"]) == (200, content_type)


@pytest.mark.parametrize("path", ["glyphs/Arial/0-255.pbf", "sprites/sepia.png"])
def test_unknown_style_asset_is_not_found(client, path):
    assert client.get(f"/api/{path}").status_code == 404


@pytest.mark.parametrize("content", [b"", b"SQLite format 3" * 20])
def test_system_check_reports_a_basemap_in_another_format(settings, tmp_path, content):
    (tmp_path / "map.mbtiles").write_bytes(content)
    settings.BASEMAP_PATH = str(tmp_path / "map.mbtiles")

    [error] = check_basemap_archive()

    assert error.msg.startswith("BASEMAP_PATH is not a readable PMTiles archive")


def test_system_check_reports_a_default_view_without_a_zoom(settings):
    settings.BASEMAP_DEFAULT_VIEW = [60.0, 25.0]

    [error] = check_default_view()

    assert error.msg.startswith("BASEMAP_DEFAULT_VIEW must be lat,lon,zoom")
