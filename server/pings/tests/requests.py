from uuid import uuid4


def build_ping_body(shared_map, **overrides):
    return {
        "id": str(uuid4()),
        "mapId": str(shared_map.id),
        "squareCode": "river.lantern.27.XU093",
        "durationMinutes": 15,
        **overrides,
    }


def send_ping(client, shared_map, **overrides):
    return client.post("/api/pings", build_ping_body(shared_map, **overrides))


def get_pings(client, shared_map):
    return client.get("/api/pings", {"mapId": shared_map.id}).json()["pings"]


def get_revision(client):
    return client.get("/api/maps").json()["maps"][0]["revision"]
