"""Behavior that needs uvicorn and the ASGI router, which Django's test client bypasses."""

import httpx
import pytest
from websockets.exceptions import InvalidStatus
from websockets.sync.client import connect

from common.tests.server_process import run_server_process


@pytest.fixture(scope="module")
def root_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("server")
    (directory / "media").mkdir()
    (directory / "media/pack.zip").write_bytes(b"0123456789")
    (directory / "static").mkdir()
    (directory / "static/script.js").write_text("// script\n" * 100)
    return directory


@pytest.fixture(scope="module")
def address(django_db_setup, root_directory):
    with (
        (root_directory / "server.log").open("w") as log_file,
        run_server_process(
            log_file=log_file,
            LOG_LEVEL="INFO",
            MEDIA_ROOT=str(root_directory / "media"),
            STATIC_ROOT=str(root_directory / "static"),
        ) as server,
    ):
        yield server.address


@pytest.fixture
def http_client(db, address):
    with httpx.Client(base_url=f"http://{address}", timeout=60) as client:
        yield client


def test_media_file_is_served_by_range(http_client):
    response = http_client.get("/media/pack.zip", headers={"Range": "bytes=2-4"})

    assert (response.status_code, response.content) == (206, b"234")


def test_file_outside_the_media_directory_is_not_served(http_client):
    assert http_client.get("/media/%2E%2E/server.log").status_code == 404


def test_static_file_is_served_compressed(http_client):
    assert http_client.get("/static/script.js").headers["Content-Encoding"] == "gzip"


def test_body_of_undeclared_length_is_cut_off_at_the_upload_limit(http_client):
    chunks = (b" " * 2**20 for _ in range(17))

    response = http_client.post("/api/auth/code", content=chunks)

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


def test_body_of_undeclared_length_is_read(http_client):
    response = http_client.post(
        "/api/auth/code",
        content=iter([b'{"email": "kaisa"}']),
        headers={"Content-Type": "application/json"},
    )

    assert response.json()["fields"] == {"email": ["Enter a valid email address."]}


@pytest.mark.parametrize("parameter", ["name*=unknown''%41", "charset=hex", "charset=zlib"])
def test_unusable_content_type_encoding_is_a_400(http_client, parameter):
    response = http_client.post(
        "/api/auth/code", content="{}", headers={"Content-Type": f"application/json; {parameter}"}
    )

    assert (response.status_code, response.json()["code"]) == (400, "invalid_request")


def test_path_with_a_line_break_gets_the_api_error_shape(http_client):
    assert http_client.get("/api/a%0Ab").json()["code"] == "not_found"


def test_socket_on_an_unknown_path_is_refused(db, address):
    with pytest.raises(InvalidStatus, match="403"), connect(f"ws://{address}/x", open_timeout=60):
        pass


@pytest.mark.parametrize(
    ("url", "private_text"),
    [
        ("/api/search?q=mikonkatu", "mikonkatu"),
        ("/api/tiles/14/9327/4741", "9327/4741"),
        ("/api/invites/secretInviteToken12345", "secretInviteToken"),
        ("/s/river.lantern.27.XU093", "lantern"),
        ("/unknown/secretPath", "secretPath"),
    ],
)
def test_log_holds_no_url(http_client, root_directory, url, private_text):
    http_client.get(url)

    log_text = (root_directory / "server.log").read_text()

    assert " access GET " in log_text
    assert private_text not in log_text
