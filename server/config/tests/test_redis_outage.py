from uuid import uuid4

from django.core import mail

from maps.tests.factories import MapFactory


def test_place_is_saved_while_redis_is_down(redis_outage, user, user_client):
    place = {
        "id": uuid4(),
        "mapId": MapFactory(owner=user).id,
        "squareCode": "river.lantern.27.XU093",
        "lat": 60.17,
        "lon": 24.94,
        "name": "Side gate",
    }

    assert user_client.post("/api/places", place).status_code == 201


def test_user_signs_in_while_redis_is_down(redis_outage, anonymous_client):
    anonymous_client.post("/api/auth/code", {"email": "aino@example.com"})
    body = {"email": "aino@example.com", "code": mail.outbox[0].subject[:6]}

    assert anonymous_client.post("/api/auth/verify", body).status_code == 200
