import hashlib
import json
from io import BytesIO
from zipfile import ZIP_STORED, ZipFile

import pytest
from django.core.files.storage import default_storage
from pmtiles.reader import MemorySource, Reader, all_tiles

from events.tests.factories import FacilityFactory, draw_path


@pytest.fixture
def pack_response(curator_client, user_client, event, event_url):
    FacilityFactory(event=event, name="North toilets")
    draw_path(event, [(0, 0), (0, 100)])
    curator_client.post(f"{event_url}/publish")
    return user_client.get(f"/api/events/{event.id}/pack").json()


@pytest.fixture
def pack_bytes(pack_response):
    with default_storage.open(
        pack_response["url"].removeprefix("http://testserver/media/")
    ) as file:
        return file.read()


@pytest.fixture
def pack(pack_bytes):
    return ZipFile(BytesIO(pack_bytes))


def test_size_and_hash_describe_the_stored_file(pack_response, pack_bytes):
    assert pack_response["sizeBytes"] == len(pack_bytes)
    assert pack_response["sha256"] == hashlib.sha256(pack_bytes).hexdigest()


def test_manifest_holds_the_event_and_its_facilities(pack):
    manifest = json.loads(pack.read("manifest.json"))

    assert manifest["formatVersion"] == 1
    assert (manifest["event"]["title"], manifest["event"]["version"]) == ("Park Festival", 1)
    assert [facility["name"] for facility in manifest["facilities"]] == ["North toilets"]
    assert (manifest["basemap"]["minZoom"], manifest["basemap"]["maxZoom"]) == (0, 14)


def test_manifest_holds_the_drawn_path(pack):
    manifest = json.loads(pack.read("manifest.json"))

    assert [len(path["points"]) for path in manifest["drawnPaths"]] == [2]


def test_walk_graph_holds_the_drawn_path(pack):
    assert json.loads(pack.read("walk-graph.json"))["edges"] == [[0, 1, 99.998]]


def test_only_the_tiles_of_the_area_are_included(pack):
    tiles = all_tiles(MemorySource(pack.read("tiles.pmtiles")))

    assert [key for key, _ in tiles] == [(0, 0, 0), (14, 9329, 4757)]


def test_tiles_are_stored_without_deflating(pack):
    assert pack.getinfo("tiles.pmtiles").compress_type == ZIP_STORED


def test_tile_metadata_names_no_online_url(pack):
    assert Reader(MemorySource(pack.read("tiles.pmtiles"))).metadata() == {"name": "Test map"}


@pytest.mark.parametrize("font", ["Inter-Medium", "Inter-SemiBold"])
def test_every_glyph_range_is_included(pack, font):
    expected_names = {f"glyphs/{font}/{start}-{start + 255}.pbf" for start in range(0, 65_536, 256)}

    assert expected_names <= set(pack.namelist())


@pytest.mark.parametrize("theme", ["light", "dark"])
def test_sprites_are_included_at_both_densities(pack, theme):
    suffixes = [".json", ".png", "@2x.json", "@2x.png"]

    assert {f"sprites/{theme}{suffix}" for suffix in suffixes} <= set(pack.namelist())
