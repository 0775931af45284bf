import pytest

from common.throttling import ScopedThrottle


@pytest.fixture(autouse=True)
def _allow_one_request_a_minute(monkeypatch, clock):
    monkeypatch.setitem(ScopedThrottle.THROTTLE_RATES, "sign_in_code", "1/minute")


def request_code(client, **environ):
    return client.post("/api/auth/code", {"email": "aino@example.com"}, **environ)


def test_throttled_response_says_when_to_retry(anonymous_client, clock):
    request_code(anonymous_client)
    clock.shift(15)

    response = request_code(anonymous_client)

    assert (response.json()["code"], response["Retry-After"]) == ("throttled", "45")


def test_limit_resets_with_the_next_window(anonymous_client, clock):
    request_code(anonymous_client)
    clock.shift(60)

    assert request_code(anonymous_client).status_code == 200


def test_each_client_address_has_its_own_limit(anonymous_client):
    request_code(anonymous_client, REMOTE_ADDR="192.0.2.1")

    assert request_code(anonymous_client, REMOTE_ADDR="192.0.2.2").status_code == 200


def test_client_cannot_reset_its_limit_with_a_forwarded_header(anonymous_client):
    request_code(anonymous_client)

    assert request_code(anonymous_client, HTTP_X_FORWARDED_FOR="192.0.2.2").status_code == 429


def test_limit_holds_while_redis_is_down(redis_outage, anonymous_client):
    status_codes = [request_code(anonymous_client).status_code for _ in range(2)]

    assert status_codes == [200, 429]
