from django.contrib.auth.hashers import make_password
from django.db import transaction

from accounts.models import User
from common.errors import NotAuthenticatedError


def get_or_create_user(*, email: str, auth_subject: str) -> User:
    user, _ = User.objects.get_or_create(
        email=email, defaults={"auth_subject": auth_subject, "password": make_password(None)}
    )
    return user


@transaction.atomic
def set_display_name(*, user: User, display_name: str) -> User:
    locked_user = User.objects.select_for_update(no_key=True).filter(id=user.id).first()
    if locked_user is None:
        raise NotAuthenticatedError
    locked_user.display_name = display_name
    locked_user.save(update_fields=["display_name"])
    return locked_user
