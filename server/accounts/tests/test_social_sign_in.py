import hashlib
from threading import Thread

import pytest
from allauth.socialaccount.providers.apple.views import AppleOAuth2Adapter
from knox.models import AuthToken
from rest_framework.test import APIClient

from accounts.models import User
from accounts.tests.factories import UserFactory
from accounts.tests.local_issuer import LocalIssuer, generate_key

pytestmark = pytest.mark.django_db

APPLE_ISSUER = "https://appleid.apple.com"
HASHED_NONCE = hashlib.sha256(b"nonce-1").hexdigest()


def build_provider_settings(provider_id, issuer_url):
    app = {
        "provider_id": provider_id,
        "name": provider_id.title(),
        "client_id": "squarely-app",
        "settings": {"server_url": issuer_url},
    }
    return {"APPS": [app]}


@pytest.fixture(scope="module")
def issuer():
    with LocalIssuer() as server:
        Thread(target=server.serve_forever).start()
        yield server
        server.shutdown()


@pytest.fixture(autouse=True)
def _configure_providers(settings, monkeypatch, issuer):
    settings.SOCIALACCOUNT_PROVIDERS = {
        "apple": build_provider_settings("apple", APPLE_ISSUER),
        "openid_connect": build_provider_settings("local", issuer.url),
    }
    monkeypatch.setattr(AppleOAuth2Adapter, "public_key_url", f"{issuer.url}/keys")


@pytest.fixture
def existing_user():
    return UserFactory(email="aino@example.com")


def sign_in(id_token, provider_id="local", nonce="nonce-1"):
    body = {"providerId": provider_id, "idToken": id_token, "nonce": nonce}
    return APIClient().post("/api/auth/social", body)


def test_lists_the_configured_providers(anonymous_client, settings, issuer):
    settings.SOCIALACCOUNT_PROVIDERS["apple"] = {"APPS": []}

    assert anonymous_client.get("/api/auth/providers").json()["providers"] == [
        {
            "id": "local",
            "name": "Local",
            "kind": "oidc",
            "issuer": issuer.url,
            "clientId": "squarely-app",
        }
    ]


def test_new_account_records_the_identity_that_created_it(issuer):
    sign_in(issuer.sign_token())

    assert User.objects.get().auth_subject == "local:subject-1"


def test_new_account_takes_no_display_name_from_the_provider(issuer):
    assert sign_in(issuer.sign_token(name="Aino Aalto")).json()["user"]["displayName"] == ""


def test_verified_email_signs_in_to_the_existing_account(issuer, existing_user):
    response = sign_in(issuer.sign_token(email="Aino@Example.com"))

    assert response.json()["user"]["id"] == str(existing_user.id)


def test_linked_identity_keeps_its_account_when_its_email_changes(issuer, existing_user):
    sign_in(issuer.sign_token())

    response = sign_in(issuer.sign_token(email="new@example.com", nonce="2"), nonce="2")

    assert response.json()["user"]["id"] == str(existing_user.id)


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"aud": "another-app"}, id="wrong audience"),
        pytest.param({"iss": "https://another.example"}, id="wrong issuer"),
        pytest.param({"nonce": "another-nonce"}, id="wrong nonce"),
        pytest.param({"nonce": None}, id="no nonce"),
        pytest.param({"exp": 1}, id="expired"),
        pytest.param({"exp": None}, id="no expiry"),
        pytest.param({"key": generate_key()}, id="wrong signature"),
        pytest.param({"key_id": "key-2"}, id="unknown key"),
        pytest.param({"key": "", "algorithm": "none"}, id="unsigned"),
        pytest.param({"key": "k" * 32, "algorithm": "HS256"}, id="wrong algorithm"),
    ],
)
def test_invalid_token_signs_nobody_in(issuer, existing_user, overrides):
    response = sign_in(issuer.sign_token(**overrides))

    assert response.json()["code"] == "social_token_invalid"
    assert not AuthToken.objects.exists()


def test_text_that_is_not_a_token_is_refused():
    assert sign_in("not a token").json()["code"] == "social_token_invalid"


@pytest.mark.parametrize("email_verified", [False, "false", None])
def test_unverified_email_signs_nobody_in(issuer, existing_user, email_verified):
    response = sign_in(issuer.sign_token(email_verified=email_verified))

    assert response.json()["code"] == "email_unverified"
    assert not AuthToken.objects.exists()


def test_token_cannot_be_replayed(issuer):
    id_token = issuer.sign_token()
    sign_in(id_token)

    assert sign_in(id_token).json()["code"] == "social_token_invalid"


def test_unknown_provider_is_named(issuer):
    response = sign_in(issuer.sign_token(), provider_id="another")

    assert list(response.json()["fields"]) == ["providerId"]


def test_unreachable_provider_is_a_503(issuer, settings, closed_port):
    settings.SOCIALACCOUNT_PROVIDERS["openid_connect"] = build_provider_settings(
        "local", f"http://127.0.0.1:{closed_port}"
    )

    assert sign_in(issuer.sign_token()).status_code == 503


def test_apple_token_holds_the_hash_of_the_nonce(issuer):
    id_token = issuer.sign_token(iss=APPLE_ISSUER, nonce=HASHED_NONCE, email_verified="true")

    assert sign_in(id_token, provider_id="apple").status_code == 200


def test_apple_token_is_useless_without_the_raw_nonce(issuer):
    id_token = issuer.sign_token(iss=APPLE_ISSUER, nonce=HASHED_NONCE)

    response = sign_in(id_token, provider_id="apple", nonce=HASHED_NONCE)

    assert response.json()["code"] == "social_token_invalid"
