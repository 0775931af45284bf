import pytest
from django.db import connection
from rest_framework.exceptions import ValidationError

from common.error_handlers import convert_validation_error
from common.health import HealthView


def get_error(response):
    return response.status_code, response.json()["code"]


def post_body(client, body, content_type="application/json"):
    return client.post("/api/auth/code", body, content_type=content_type)


def test_invalid_field_is_named_in_the_message_and_in_fields(anonymous_client):
    assert post_body(anonymous_client, "{}").json() == {
        "code": "invalid_request",
        "message": "email: This field is required.",
        "fields": {"email": ["This field is required."]},
    }


def test_nested_field_is_named_by_its_path():
    error = ValidationError({"transfers": [{}, {"mapId": ["Must be a valid UUID."]}]})

    assert convert_validation_error(error).fields == {
        "transfers.1.mapId": ["Must be a valid UUID."]
    }


@pytest.mark.parametrize(
    "body",
    ["{", "[]", "null", '"text"', b"\xff", '{"email": NaN}', pytest.param("[" * 99_999, id="deep")],
)
def test_body_that_is_not_a_json_object_is_a_400(anonymous_client, body):
    assert get_error(post_body(anonymous_client, body)) == (400, "invalid_request")


def test_unknown_host_is_a_400(anonymous_client, settings):
    settings.ALLOWED_HOSTS = ["squarely.example"]

    assert get_error(anonymous_client.get("/api/health")) == (400, "invalid_request")


def test_unknown_route_is_a_404(anonymous_client):
    assert get_error(anonymous_client.get("/api/unknown")) == (404, "not_found")


def test_wrong_method_is_a_405(anonymous_client):
    assert get_error(anonymous_client.get("/api/auth/code")) == (405, "method_not_allowed")


def test_body_over_one_megabyte_is_a_413_that_names_the_limit(anonymous_client):
    response = post_body(anonymous_client, " " * (1024 * 1024 + 1))

    assert get_error(response) == (413, "request_too_large")
    assert response.json()["message"] == "The request body is over 1 MB."


def test_wrong_content_type_is_a_415(anonymous_client):
    response = post_body(anonymous_client, "text", content_type="text/plain")

    assert get_error(response) == (415, "unsupported_media_type")


def test_programming_error_is_a_500_with_no_detail(anonymous_client, monkeypatch):
    monkeypatch.setattr(HealthView, "get", lambda *_: 1 / 0)
    anonymous_client.raise_request_exception = False

    assert anonymous_client.get("/api/health").json() == {
        "code": "server_error",
        "message": "Something went wrong on our side. Try again.",
    }


@pytest.mark.django_db(transaction=True)
def test_lost_database_connection_is_a_503(user_client):
    connection.connection.close()

    response = user_client.get("/api/account")
    connection.close()

    assert get_error(response) == (503, "service_unavailable")
