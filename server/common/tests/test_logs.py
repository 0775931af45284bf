import pytest
from django.urls import path

from common.logs import RedactUrlFilter

urlpatterns = [path("links/<str:token>", lambda request, token: 1 / 0)]


@pytest.mark.urls(__name__)
def test_error_log_names_the_route_and_not_the_url(client, caplog):
    caplog.handler.addFilter(RedactUrlFilter())
    client.raise_request_exception = False

    client.get("/links/secret?q=secret")

    assert "GET /links/<str:token> failed." in caplog.text
    assert "secret" not in caplog.text
