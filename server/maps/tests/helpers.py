from uuid import uuid4

from maps.models import Map, Membership, Place, Role
from maps.services.revisions import record_place_change

EARLIER = "2021-06-01T12:00:00Z"
LATER = "2021-06-01T13:00:00Z"
FUTURE = "2999-01-01T00:00:00Z"

SQUARE = {"squareCode": "river.lantern.27.XU093", "lat": 60.17495659, "lon": 24.94611818}
OTHER_SQUARE = {"squareCode": "lantern.river.94.XE103", "lat": 51.50070808, "lon": -0.12463043}


def build_map_body(**overrides):
    return {"id": str(uuid4()), "title": "Coffee", "colour": "amber", **overrides}


def build_place_body(map_id, **overrides):
    return {"id": str(uuid4()), "mapId": str(map_id), "name": "Side door", **SQUARE, **overrides}


def fetch_maps(client):
    return client.get("/api/maps").json()["maps"]


def fetch_map(client, map_id):
    return next(entry for entry in fetch_maps(client) if entry["id"] == str(map_id))


def fetch_places(client, map_id):
    return client.get(f"/api/maps/{map_id}/places").json()["places"]


def patch_place(client, place, **changes):
    return client.patch(f"/api/places/{place.id}", {"updatedAt": LATER, **changes})


def publish_map(client, target_map, places=(), **overrides):
    body = {"placeIds": [place.id for place in places], "introduction": "", "listed": True}
    return client.post(f"/api/maps/{target_map.id}/publish", {**body, **overrides})


def get_values(records, key):
    return [record[key] for record in records]


def get_error(response):
    return response.status_code, response.json()["code"]


def insert_places(target_map, *, count):
    Place.objects.bulk_create(
        Place(
            map=target_map,
            owner=target_map.owner,
            name=f"Place {index}",
            square_code=SQUARE["squareCode"],
            lat=SQUARE["lat"],
            lon=SQUARE["lon"],
        )
        for index in range(count)
    )
    record_place_change(target_map.id)


def insert_maps(owner, *, count):
    maps = Map.objects.bulk_create(
        Map(owner=owner, title=f"Map {index}", colour="teal") for index in range(count)
    )
    Membership.objects.bulk_create(
        Membership(map=owned_map, user=owner, role=Role.OWNER, sort_index=index)
        for index, owned_map in enumerate(maps)
    )
