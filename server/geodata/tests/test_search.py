import pytest

from geodata.tests.builders import build_address, get_lat_lon


@pytest.mark.parametrize(
    ("name", "text"),
    [
        pytest.param("Woodhouse Lane", "woo", id="prefix"),
        pytest.param("Woodhouse Lane", "woodhouse l", id="prefix of the last word"),
        pytest.param("Woodhouse Lane", "wood lane", id="prefix of the first word"),
        pytest.param("Woodhouse Lane", "lane woodhouse", id="word order"),
        pytest.param("Woodhouse Lane", " WOODHOUSE,  lane ", id="case and spacing"),
        pytest.param("Woodhouse Lane", "woodhouse ln", id="abbreviation"),
        pytest.param("St John's Road", "saint johns road", id="abbreviation in the name"),
        pytest.param("Eteläesplanadi", "etelaesplanadi", id="accent omitted"),
        pytest.param("Eteläesplanadi", "Etela\u0308esplanadi", id="decomposed accent"),
        pytest.param("Große Bøgestraße", "grosse bogestrasse", id="letters without a base"),
        pytest.param("King's Road", "kings road", id="apostrophe omitted"),
        pytest.param("King's Road", "king’s road", id="curly apostrophe"),
        pytest.param("King's Road", "king's (road", id="query syntax"),
        pytest.param("Rue de l'Église", "eglise", id="word after an apostrophe"),
        pytest.param("Невский проспект", "невс", id="Cyrillic"),
        pytest.param("明治通り", "明治通", id="Japanese"),
        pytest.param("Woodhouse Lane", "woodhuose lane", id="transposed letters"),
        pytest.param("Woodhouse Lane", "wodhouse lane", id="missing letter"),
        pytest.param("Woodhouse Lane", "woodhouse laane", id="extra letter"),
        pytest.param("Woodhouse Lane", "qoodhouse lane", id="wrong first letter"),
        pytest.param("Woodhouse Lane", "woodhouselane", id="missing space"),
        pytest.param("Woodhouse Lane", "wood house lane", id="extra space"),
        pytest.param("Woodhouse Lane", "woofho", id="typo in a prefix"),
    ],
)
def test_street_is_found_however_it_is_typed(osm, search_names, name, text):
    osm.add_street(name)
    osm.add_street("Other Lane")
    osm.import_file()

    assert search_names(text) == [name]


@pytest.mark.parametrize("text", ["", "':*|!", "%_\\", "wuudhouse", "a " * 100])
def test_unmatched_text_gives_no_results(osm, search, text):
    osm.add_street("Woodhouse Lane")
    osm.import_file()

    assert search(text) == []


def test_typos_are_not_corrected_when_the_text_matches(osm, search_names):
    osm.add_street("Mill Road")
    osm.add_street("Hill Road")
    osm.import_file()

    assert search_names("mill road") == ["Mill Road"]


def test_translated_name_finds_the_street(osm, search_names):
    osm.add_street("Mikonkatu", **{"name:sv": "Mikaelsgatan"})
    osm.import_file()

    assert search_names("mikaelsgatan") == ["Mikonkatu"]


def test_place_result_has_its_category_address_and_position(osm, search):
    address = build_address("Mikonkatu", "8", postcode="00100", city="Helsinki")
    osm.add_node((0, 0), name="Ekberg", amenity="cafe", **address)
    osm.import_file()

    [result] = search("ekberg")

    assert result == {
        "id": result["id"],
        "kind": "place",
        "name": "Ekberg",
        "category": "cafe",
        "context": "Mikonkatu 8, 00100 Helsinki",
        "lat": 60,
        "lon": 25,
    }


@pytest.mark.parametrize("postcode", ["LS2 9JT", "LS29JT"])
@pytest.mark.parametrize("text", ["ls29jt", "LS2 9JT", "ls29", "ls29jy"])
def test_postcode_is_found_with_or_without_its_space(osm, search_names, postcode, text):
    osm.add_node((0, 0), **build_address("University Road", "34", postcode=postcode))
    osm.add_node((50, 0), **build_address("University Road", "36", postcode=postcode))
    osm.import_file()

    assert search_names(text) == [postcode]


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("mikonkatu 8", "Mikonkatu 8"),
        ("8 mikonkatu", "Mikonkatu 8"),
        ("mikonktau 8", "Mikonkatu 8"),
        ("mikonkatu 12b", "Mikonkatu 12 B"),
        pytest.param("mikonkatu", "Mikonkatu", id="no number gives only the street"),
        pytest.param("mikonkatu 88", "Mikonkatu", id="unmapped number gives the street"),
    ],
)
def test_house_number_selects_one_address(osm, search_names, text, expected_name):
    osm.add_street("Mikonkatu")
    osm.add_node((10, 5), **build_address("Mikonkatu", "8"))
    osm.add_node((15, 5), **build_address("Mikonkatu", "8"))
    osm.add_node((30, 5), **build_address("Mikonkatu", "12 B"))
    osm.add_node((90, 5), **build_address("Mikonkatu", "80"))
    osm.import_file()

    assert search_names(text) == [expected_name]


def test_street_of_several_ways_is_one_result(osm, search_names):
    osm.add_street("High Street", [(0, 0), (3_000, 0)])
    osm.add_street("High Street", [(3_000, 0), (6_000, 0)])
    osm.import_file()

    assert search_names("high street") == ["High Street"]


def test_streets_of_one_name_in_two_towns_are_listed_nearest_first(osm, search):
    osm.add_node((0, 40_500), place="town", name="Farley")
    osm.add_street("High Street", [(0, 40_000), (100, 40_000)])
    osm.add_node((0, 9_500), place="town", name="Nearby")
    osm.add_street("High Street", [(0, 9_000), (100, 9_000)])
    osm.import_file()

    assert [result["context"] for result in search("high street")] == ["Nearby", "Farley"]


def test_town_name_narrows_a_street_search(osm, search):
    osm.add_street("High Street")
    osm.add_node((0, 40_500), place="town", name="Farley")
    osm.add_street("High Street", [(0, 40_000), (100, 40_000)])
    osm.import_file()

    assert [result["context"] for result in search("high street farley")] == ["Farley"]


def test_distant_city_ranks_above_a_nearby_place_named_after_it(osm, search_names):
    osm.add_node((0, 0), amenity="pub", name="Leeds Arms")
    osm.add_node((-1_500_000, -700_000), place="city", name="Leeds")
    osm.import_file()

    assert search_names("leeds") == ["Leeds", "Leeds Arms"]


def test_town_is_found_when_only_addresses_name_it(osm, search):
    osm.add_node((0, 0), **build_address("University Road", "34", city="Leeds"))
    osm.import_file()

    [result] = search("leeds")

    assert (result["name"], result["category"]) == ("Leeds", "town")


def test_town_is_at_its_place_node_rather_than_its_addresses(osm, search):
    osm.add_node((0, 0), **build_address("University Road", "34", city="Leeds"))
    osm.add_node((0, 2_000), place="city", name="Leeds")
    osm.import_file()

    assert [result["lat"] for result in search("leeds")] == [get_lat_lon(0, 2_000)["lat"]]


def test_search_works_without_an_origin(osm, user_client):
    osm.add_street("Mikonkatu")
    osm.import_file()

    [result] = user_client.get("/api/search?q=mikon").json()["results"]

    assert result["name"] == "Mikonkatu"


@pytest.mark.parametrize(
    ("query", "field"),
    [
        ({"q": "a" * 201}, "q"),
        ({"q": "a\x00b"}, "q"),
        ({"q": "road", "lat": 60}, "lon"),
        ({"q": "road", "lat": "nan", "lon": 25}, "lat"),
    ],
)
def test_invalid_query_names_its_field(user_client, query, field):
    assert list(user_client.get("/api/search", query).json()["fields"]) == [field]


def test_search_needs_a_session(anonymous_client):
    assert anonymous_client.get("/api/search?q=road").status_code == 401
