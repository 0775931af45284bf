import math
import secrets
from datetime import timedelta

from django.db import connection, transaction
from django.db.models import QuerySet
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from accounts.errors import CodeExpiredError, CodeIncorrectError
from accounts.mail import send_code_email
from accounts.models import SignInCode
from accounts.services.sessions import NewSession, create_session
from accounts.services.users import get_or_create_user
from common.database import release_connection
from common.errors import ThrottledError

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5
RESEND_INTERVAL = timedelta(seconds=30)
# Counted in the database, so that the bound on guesses holds while Redis is down.
MAX_CODES_BY_WINDOW = {timedelta(days=1): 15, timedelta(hours=1): 5}


def request_code(*, email: str) -> int:
    """Emails a new code, unless one was just sent. Returns the seconds until the next one."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    with transaction.atomic():
        previous_codes = _lock_codes(email)
        ages = [timezone.now() - previous.created_at for previous in previous_codes]
        if ages and ages[0] < RESEND_INTERVAL:
            return _round_up_to_seconds(RESEND_INTERVAL - ages[0])
        _check_code_limits(ages)
        stored_code = SignInCode.objects.create(email=email, code_hash=_hash_code(email, code))

    release_connection()
    try:
        send_code_email(email=email, code=code, lifetime=CODE_LIFETIME)
    except Exception:
        stored_code.delete()
        raise
    return _round_up_to_seconds(RESEND_INTERVAL)


def sign_in_with_code(*, email: str, code: str) -> NewSession:
    with transaction.atomic():
        codes = _lock_codes(email)
        latest_code = codes.first()
        if latest_code is None or _is_expired(latest_code):
            raise CodeExpiredError
        if constant_time_compare(latest_code.code_hash, _hash_code(email, code)):
            codes.delete()
            return create_session(get_or_create_user(email=email, auth_subject=f"email:{email}"))
        latest_code.failed_attempt_count += 1
        latest_code.save(update_fields=["failed_attempt_count"])
    # Raised after the commit, because a rollback would forget the attempt.
    raise CodeIncorrectError


def _lock_codes(email: str) -> QuerySet[SignInCode]:
    """Returns the codes, newest first. The lock is advisory, as there may be no row to lock."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [email])
    return SignInCode.objects.filter(email=email).order_by("-created_at")


def _check_code_limits(ascending_ages: list[timedelta]) -> None:
    for window, max_count in MAX_CODES_BY_WINDOW.items():
        ages = [age for age in ascending_ages if age < window]
        if len(ages) >= max_count:
            raise ThrottledError(retry_after_seconds=_round_up_to_seconds(window - ages[-1]))


def _is_expired(code: SignInCode) -> bool:
    return (
        code.failed_attempt_count >= MAX_FAILED_ATTEMPTS
        or timezone.now() >= code.created_at + CODE_LIFETIME
    )


def _hash_code(email: str, code: str) -> str:
    # Keyed with SECRET_KEY, because a plain hash of six digits is reversed instantly.
    return salted_hmac("sign-in code", f"{email}:{code}", algorithm="sha256").hexdigest()


def _round_up_to_seconds(duration: timedelta) -> int:
    return math.ceil(duration.total_seconds())
