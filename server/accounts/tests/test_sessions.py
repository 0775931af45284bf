from datetime import timedelta

import pytest

from accounts.models import DeviceToken
from accounts.tests.factories import UserFactory

pytestmark = pytest.mark.usefixtures("clock")


def register_device(client, token):
    return client.put("/api/device-token", {"token": token, "platform": "ios"})


def get_device_tokens():
    return list(DeviceToken.objects.values_list("token", flat=True))


def test_sign_out_ends_the_session(user_client):
    user_client.post("/api/auth/sign-out")

    assert user_client.get("/api/account").status_code == 401


def test_sign_out_leaves_other_devices_signed_in(create_client, user):
    phone, tablet = create_client(user), create_client(user)

    phone.post("/api/auth/sign-out")

    assert tablet.get("/api/account").status_code == 200


def test_unused_session_expires_after_180_days(user_client, clock):
    clock.shift(timedelta(days=181))

    assert user_client.get("/api/account").status_code == 401


def test_use_extends_a_session(user_client, clock):
    clock.shift(timedelta(days=179))
    user_client.get("/api/account")
    clock.shift(timedelta(days=179))

    assert user_client.get("/api/account").status_code == 200


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer abc", "Bearer \xff", "Bearer a\x00b"])
def test_invalid_authorization_header_is_a_401(anonymous_client, header):
    response = anonymous_client.get("/api/account", headers={"Authorization": header})

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")


def test_new_device_token_replaces_the_previous_one(user_client):
    register_device(user_client, "first")
    register_device(user_client, "second")

    assert get_device_tokens() == ["second"]


def test_device_token_moves_to_the_account_that_registered_it_last(user_client, create_client):
    next_user = UserFactory()
    register_device(user_client, "phone")

    register_device(create_client(next_user), "phone")

    assert DeviceToken.objects.get().user == next_user


@pytest.mark.parametrize(
    ("method", "path"), [("POST", "/api/auth/sign-out"), ("DELETE", "/api/device-token")]
)
def test_only_the_calling_device_loses_its_token(create_client, user, method, path):
    phone, tablet = create_client(user), create_client(user)
    register_device(phone, "phone")
    register_device(tablet, "tablet")

    phone.generic(method, path)

    assert get_device_tokens() == ["tablet"]
