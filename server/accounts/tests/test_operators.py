import pytest
from django.contrib.admin.models import LogEntry
from django.core.management import CommandError, call_command

from accounts.models import User
from accounts.tests.factories import UserFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def operator():
    return User.objects.create_superuser("operator@example.com", "correct-password")


def sign_in_to_admin(client, password="correct-password"):
    client.post("/admin/login/", {"username": "Operator@example.com", "password": password})


def test_grant_curator_gives_an_account_the_role(user, user_client):
    call_command("grant_curator", user.email.upper())

    assert user_client.get("/api/account").json()["isCurator"] is True


def test_grant_curator_creates_a_missing_account():
    call_command("grant_curator", "new@example.com")

    assert User.objects.get(email="new@example.com").is_curator


def test_grant_curator_revokes_the_role():
    curator = UserFactory(is_curator=True)

    call_command("grant_curator", curator.email, "--revoke")

    assert not User.objects.get().is_curator


def test_grant_curator_refuses_an_invalid_email():
    with pytest.raises(CommandError, match="'aino' is not an email address"):
        call_command("grant_curator", "aino")


def test_operator_signs_in_to_the_admin_site_with_a_password(client, operator):
    sign_in_to_admin(client)

    assert client.get("/admin/accounts/user/").status_code == 200


def test_admin_sign_in_is_throttled_after_ten_attempts(client, operator, clock):
    for _ in range(10):
        sign_in_to_admin(client, "wrong-password")

    sign_in_to_admin(client)

    assert client.get("/admin/").status_code == 302


def test_curator_has_no_access_to_the_admin_site(client):
    client.force_login(UserFactory(is_curator=True))

    assert client.get("/admin/").status_code == 302


def test_operator_cannot_delete_a_user(client, operator, user):
    client.force_login(operator)

    assert client.get(f"/admin/accounts/user/{user.id}/delete/").status_code == 403


def test_admin_history_of_a_user_is_deleted_with_them(client, operator, user):
    client.force_login(operator)
    client.post(f"/admin/accounts/user/{user.id}/change/", {"is_curator": "on"})
    assert LogEntry.objects.count() == 1

    user.delete()

    assert LogEntry.objects.count() == 0
