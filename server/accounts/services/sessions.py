from dataclasses import dataclass

from django.db import transaction
from knox.models import AuthToken

from accounts.errors import AccountSuspendedError
from accounts.models import DeviceToken, User
from common.errors import NotAuthenticatedError


@dataclass(frozen=True)
class NewSession:
    token: str
    user: User


def create_session(user: User) -> NewSession:
    if not user.is_active:
        raise AccountSuspendedError
    _, token = AuthToken.objects.create(user)
    return NewSession(token=token, user=user)


@transaction.atomic
def delete_session(session: AuthToken) -> None:
    _lock_session(session)
    session.delete()


@transaction.atomic
def set_device_token(*, session: AuthToken, token: str, platform: str) -> None:
    _lock_session(session)
    # A device that signed out while offline still has its token under the previous session.
    DeviceToken.objects.filter(token=token).exclude(session=session).delete()
    DeviceToken.objects.update_or_create(
        session=session, defaults={"user": session.user, "token": token, "platform": platform}
    )


def delete_device_token(session: AuthToken) -> None:
    DeviceToken.objects.filter(session=session).delete()


def _lock_session(session: AuthToken) -> None:
    if not AuthToken.objects.select_for_update().filter(pk=session.pk):
        raise NotAuthenticatedError
