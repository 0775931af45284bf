from datetime import timedelta

import pytest
from allauth.socialaccount.models import SocialAccount
from django.db import IntegrityError
from django.utils import timezone
from knox.models import AuthToken

from accounts.models import DeviceToken, SignInCode, UsedNonce
from accounts.tasks import purge_credentials
from accounts.tests.factories import UserFactory


def test_display_name_is_saved_trimmed(user_client):
    user_client.patch("/api/account", {"displayName": "  Aino  "})

    assert user_client.get("/api/account").json()["displayName"] == "Aino"


def test_display_name_length_counts_code_points(user_client):
    assert user_client.patch("/api/account", {"displayName": "🎪" * 40}).status_code == 200


@pytest.mark.parametrize("display_name", ["", "   ", "a" * 41, None])
def test_invalid_display_name_is_named(user_client, display_name):
    response = user_client.patch("/api/account", {"displayName": display_name})

    assert list(response.json()["fields"]) == ["displayName"]


def test_user_cannot_make_themselves_a_curator(user_client):
    response = user_client.patch("/api/account", {"displayName": "Aino", "isCurator": True})

    assert response.json()["isCurator"] is False


def test_database_refuses_an_email_that_differs_only_by_case(db):
    UserFactory(email="aino@example.com")

    with pytest.raises(IntegrityError):
        UserFactory(email="Aino@example.com")


@pytest.mark.parametrize("model", [AuthToken, DeviceToken, SignInCode, SocialAccount])
def test_deleting_a_user_deletes_their_credentials(user, user_client, model):
    user_client.put("/api/device-token", {"token": "phone", "platform": "android"})
    user_client.post("/api/auth/code", {"email": user.email})
    SocialAccount.objects.create(user=user, provider="apple", uid="1")
    assert model.objects.count() == 1

    user.delete()

    assert model.objects.count() == 0


@pytest.mark.parametrize("model", [AuthToken, SignInCode, UsedNonce])
@pytest.mark.parametrize(("age_hours", "row_count"), [(23, 1), (25, 0)])
def test_purge_deletes_only_expired_credentials(clock, user, model, age_hours, row_count):
    AuthToken.objects.create(user, expiry=timedelta(days=1))
    SignInCode.objects.create(email=user.email, code_hash="hash")
    UsedNonce.objects.create(nonce_hash="hash", expires_at=timezone.now() + timedelta(days=1))
    clock.shift(timedelta(hours=age_hours))

    purge_credentials()

    assert model.objects.count() == row_count
