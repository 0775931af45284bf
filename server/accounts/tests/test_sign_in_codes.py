from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from django.core import mail
from django.db import connection
from rest_framework.test import APIClient

from accounts.models import SignInCode, User
from accounts.tests.factories import UserFactory

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("clock")]

EMAIL = "aino@example.com"


def post_email(email=EMAIL):
    return APIClient().post("/api/auth/code", {"email": email})


def request_code(email=EMAIL):
    post_email(email)
    return mail.outbox[-1].subject[:6]


def verify_code(code, email=EMAIL):
    return APIClient().post("/api/auth/verify", {"email": email, "code": code})


def get_other_code(code):
    return "000001" if code == "000000" else "000000"


def test_first_sign_in_creates_an_account_with_no_display_name():
    response = verify_code(request_code())

    assert response.json()["user"] == {
        "id": str(User.objects.get().id),
        "email": "aino@example.com",
        "displayName": "",
        "isCurator": False,
        "createdAt": "2027-06-01T12:00:00Z",
    }


def test_token_authenticates_requests():
    token = verify_code(request_code()).json()["token"]

    response = APIClient().get("/api/account", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == "aino@example.com"


def test_email_has_the_code_in_text_and_html():
    code = request_code()

    assert code in mail.outbox[0].body
    assert code in mail.outbox[0].alternatives[0].content


def test_email_case_and_padding_do_not_create_a_second_account():
    user = UserFactory(email="aino@example.com")

    response = verify_code(request_code(" Aino@Example.com "), email="AINO@example.com")

    assert response.json()["user"]["id"] == str(user.id)


def test_code_typed_in_groups_is_accepted():
    code = request_code()

    assert verify_code(f" {code[:3]} {code[3:]}\n").status_code == 200


@pytest.mark.parametrize("email", ["", "aino", "aino@example.com\nBcc: x@example.com", None, 7])
def test_invalid_email_is_named(email):
    assert list(post_email(email).json()["fields"]) == ["email"]


def test_email_whose_domain_cannot_be_encoded_is_named():
    assert list(post_email(f"aino@{'ä' * 62}.example").json()["fields"]) == ["email"]


def test_code_is_stored_as_a_keyed_hash(settings):
    code = request_code()
    settings.SECRET_KEY = "another-key"

    assert SignInCode.objects.get().code_hash != code
    assert verify_code(code).json()["code"] == "code_incorrect"


def test_wrong_code_is_incorrect():
    assert verify_code(get_other_code(request_code())).json()["code"] == "code_incorrect"


def test_code_does_not_work_for_another_email():
    assert verify_code(request_code(), email="eero@example.com").status_code == 400


def test_code_works_once():
    code = request_code()
    verify_code(code)

    assert verify_code(code).json()["code"] == "code_expired"


@pytest.mark.parametrize(("age_seconds", "status_code"), [(599, 200), (600, 400)])
def test_code_lasts_ten_minutes(clock, age_seconds, status_code):
    code = request_code()
    clock.shift(age_seconds)

    assert verify_code(code).status_code == status_code


@pytest.mark.parametrize(("failure_count", "status_code"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(failure_count, status_code):
    code = request_code()
    for _ in range(failure_count):
        verify_code(get_other_code(code))

    assert verify_code(code).status_code == status_code


@pytest.mark.django_db(transaction=True)
def test_concurrent_guesses_share_the_five_attempts():
    wrong_code = get_other_code(request_code())

    def guess_code(_):
        try:
            return verify_code(wrong_code).json()["code"]
        finally:
            connection.close()

    with ThreadPoolExecutor(8) as executor:
        error_codes = list(executor.map(guess_code, range(16)))

    assert error_codes.count("code_incorrect") == 5


def test_new_code_replaces_the_previous_one(clock, monkeypatch):
    random_values = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(random_values))
    request_code()
    clock.shift(30)
    request_code()

    assert verify_code("111111").json()["code"] == "code_incorrect"


def test_early_repeat_sends_nothing_and_reports_the_remaining_wait(clock):
    post_email()
    clock.shift(10)

    assert post_email().json() == {"resendAfterSeconds": 20}
    assert len(mail.outbox) == 1


def test_sixth_code_in_an_hour_is_throttled(clock):
    for _ in range(5):
        post_email()
        clock.shift(timedelta(minutes=1))

    response = post_email()

    assert (response.status_code, response["Retry-After"]) == (429, "3300")


def test_sixteenth_code_in_a_day_is_throttled(clock):
    for _ in range(15):
        post_email()
        clock.shift(timedelta(hours=1))

    assert post_email().status_code == 429


def test_crowd_behind_one_address_gets_its_codes():
    status_codes = {post_email(f"visitor{index}@example.com").status_code for index in range(200)}

    assert status_codes == {200}


def test_mail_outage_is_a_503_that_does_not_count_as_a_code(settings, closed_port):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST = "127.0.0.1"
    settings.EMAIL_PORT = closed_port

    assert post_email().status_code == 503
    assert not SignInCode.objects.exists()


def test_suspended_account_cannot_sign_in():
    UserFactory(email=EMAIL, is_active=False)

    assert verify_code(request_code()).status_code == 403
