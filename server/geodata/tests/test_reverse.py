import pytest

from geodata.tests.builders import build_address, get_lat_lon


@pytest.fixture
def describe_point(user_client):
    return lambda *point: user_client.get("/api/reverse", get_lat_lon(*point)).json()


def test_result_has_the_nearest_street_postcode_and_place(osm, describe_point):
    osm.add_street("Mikonkatu")
    osm.add_node((50, 20), name="Ekberg", amenity="cafe")
    osm.add_node((50, 30), name="Fazer", amenity="cafe")
    osm.add_node((60, 20), **build_address("Mikonkatu", "8", postcode="00100"))
    osm.add_node((90, 20), **build_address("Mikonkatu", "10", postcode="00170"))
    osm.import_file()

    expected = {"street": "Mikonkatu", "postcode": "00100", "placeName": "Ekberg"}
    assert describe_point(50, 10) == expected


def test_distance_is_measured_to_the_street_not_to_its_nodes(osm, describe_point):
    osm.add_street("Long Road", [(-1_000, 10), (1_000, 10)])
    osm.add_street("Short Lane", [(0, -12), (0, -50)])
    osm.import_file()

    assert describe_point(0, 0)["street"] == "Long Road"


def test_distance_is_measured_in_meters_not_degrees(osm, describe_point):
    osm.add_street("East Street", [(20, -10), (20, 10)])
    osm.add_street("North Street", [(-10, 30), (10, 30)])
    osm.import_file()

    assert describe_point(0, 0)["street"] == "East Street"


def test_tunnel_is_not_the_nearest_street(osm, describe_point):
    osm.add_street("Service Tunnel", tunnel="yes")
    osm.add_street("Park Road", [(0, 40), (100, 40)])
    osm.import_file()

    assert describe_point(50, 0)["street"] == "Park Road"


@pytest.mark.parametrize(("east_m", "expected_name"), [(24, "Ekberg"), (26, None)])
def test_place_is_named_only_within_25_m(osm, describe_point, east_m, expected_name):
    osm.add_node((0, 0), name="Ekberg", amenity="cafe")
    osm.import_file()

    assert describe_point(east_m, 0)["placeName"] == expected_name


def test_center_of_a_town_is_not_a_nearby_place(osm, describe_point):
    osm.add_node((0, 0), name="Helsinki", place="city")
    osm.import_file()

    assert describe_point(0, 0)["placeName"] is None


def test_position_far_from_any_data_has_no_names(user_client):
    response = user_client.get("/api/reverse?lat=90&lon=180")

    assert response.json() == {"street": None, "postcode": None, "placeName": None}
