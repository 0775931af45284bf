import pytest
from django.core.management import CommandError, call_command

from geodata.models import Footpath, GazetteerEntry
from geodata.osm.tags import is_walkable
from geodata.tests.builders import OsmFile


def list_entry_names():
    return sorted(GazetteerEntry.objects.values_list("name", flat=True))


def import_street(path, name):
    osm_file = OsmFile(path)
    osm_file.add_street(name)
    return osm_file.import_file()


@pytest.mark.parametrize("file_name", ["town.osm.pbf", "town.osm", "town.osm.gz"])
def test_import_reports_progress_and_totals(db, tmp_path, file_name):
    output = import_street(tmp_path / file_name, "High Street")

    assert output.splitlines() == [
        "1 features read",
        "1 entries indexed",
        'Imported "town": 1 gazetteer entries, 1 footpaths.',
    ]


def test_second_import_replaces_the_extract_of_the_same_name(db, tmp_path):
    import_street(tmp_path / "town.osm.pbf", "Old Street")
    import_street(tmp_path / "town.osm.pbf", "New Street")

    assert list_entry_names() == ["New Street"]
    assert Footpath.objects.count() == 1


def test_extracts_of_different_names_are_kept_side_by_side(db, tmp_path):
    import_street(tmp_path / "helsinki.osm.pbf", "Mikonkatu")
    import_street(tmp_path / "leeds.osm.pbf", "Woodhouse Lane")

    assert list_entry_names() == ["Mikonkatu", "Woodhouse Lane"]


def test_street_in_two_overlapping_extracts_is_one_result(search_names, tmp_path):
    import_street(tmp_path / "helsinki.osm.pbf", "Mikonkatu")
    import_street(tmp_path / "finland.osm.pbf", "Mikonkatu")

    assert search_names("mikonkatu") == ["Mikonkatu"]


def test_remove_osm_deletes_only_the_named_extract(db, tmp_path):
    import_street(tmp_path / "helsinki.osm.pbf", "Mikonkatu")
    import_street(tmp_path / "leeds.osm.pbf", "Woodhouse Lane")

    call_command("remove_osm", "leeds")

    assert list_entry_names() == ["Mikonkatu"]


@pytest.mark.parametrize(
    ("corrupt_file", "expected_error"),
    [
        (lambda path: path.write_bytes(path.read_bytes()[:-10]), "not a readable OpenStreetMap"),
        (lambda path: path.write_text("<html>Not found</html>"), "not a readable OpenStreetMap"),
        (lambda path: OsmFile(path).write_file(), "holds no streets"),
        (lambda path: path.unlink(), "no such file"),
    ],
    ids=["truncated", "another format", "no features", "missing"],
)
def test_bad_file_is_refused_and_keeps_the_earlier_import(osm, corrupt_file, expected_error):
    import_street(osm.path, "High Street")
    corrupt_file(osm.path)

    with pytest.raises(CommandError, match=expected_error):
        call_command("import_osm", osm.path)

    assert list_entry_names() == ["High Street"]


def test_import_writes_more_rows_than_one_batch(osm):
    for index in range(2_500):
        osm.add_node((index, 0), name=f"Stall {index}", shop="kiosk")

    osm.import_file()

    assert GazetteerEntry.objects.count() == 2_500


def test_name_with_copy_delimiters_is_stored_unchanged(osm):
    osm.add_node((0, 0), name='Tab\t"Quote" \\N', shop="kiosk")

    osm.import_file()

    assert list_entry_names() == ['Tab\t"Quote" \\N']


def test_multipolygon_is_a_place(osm):
    ring = [(0, 0), (100, 0), (100, 100), (0, 100), (0, 0)]
    osm.add_multipolygon(ring, name="Senaatintori", place="square")

    osm.import_file()

    assert list_entry_names() == ["Senaatintori"]


def test_two_branches_of_a_chain_stay_two_places(osm):
    osm.add_node((0, 0), name="R-kioski", shop="kiosk")
    osm.add_node((150, 0), name="R-kioski", shop="kiosk")

    osm.import_file()

    assert list_entry_names() == ["R-kioski", "R-kioski"]


def test_way_is_split_where_the_extract_lacks_a_node(osm):
    osm.add_footway([(0, 0), (10, 0), (20, 500), (30, 0), (40, 0)])
    del osm.nodes[20, 500]

    osm.import_file()

    assert sorted(Footpath.objects.values_list("node_ids", flat=True)) == [[1, 2], [4, 5]]


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"highway": "steps"}, True),
        ({"highway": "pedestrian", "area": "yes"}, True),
        ({"highway": "service", "access": "private", "foot": "yes"}, True),
        ({"highway": "service", "access": "private"}, False),
        ({"highway": "primary", "foot": "no"}, False),
        ({"highway": "trunk", "motorroad": "yes"}, False),
        ({"highway": "motorway"}, False),
        ({"highway": "construction", "foot": "yes"}, False),
        ({"railway": "rail"}, False),
    ],
)
def test_walkability_follows_highway_and_access_tags(tags, expected):
    assert is_walkable(tags) is expected
