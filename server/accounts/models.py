import uuid
from typing import Any, ClassVar

from django.conf import settings
from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.hashers import make_password
from django.contrib.auth.models import PermissionsMixin
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone

DISPLAY_NAME_MAX_LENGTH = 40
DEVICE_TOKEN_MAX_LENGTH = 512


class UserManager(BaseUserManager["User"]):
    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email__iexact=username)

    def create_superuser(self, email: str, password: str | None, **fields: Any) -> "User":
        return self.create(
            email=email.lower(),
            auth_subject=f"email:{email.lower()}",
            password=make_password(password),
            is_staff=True,
            is_superuser=True,
            **fields,
        )


class User(AbstractBaseUser, PermissionsMixin):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField(unique=True)
    auth_subject = models.TextField(
        editable=False, help_text="The identity that created the account, as provider:subject."
    )
    display_name = models.CharField(max_length=DISPLAY_NAME_MAX_LENGTH, blank=True)
    is_active = models.BooleanField(default=True, help_text="Can sign in.")
    is_curator = models.BooleanField(default=False, help_text="Can publish event maps in the app.")
    is_staff = models.BooleanField(default=False, help_text="Can sign in to this admin site.")
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [
            # With unique=True, this makes an email unique regardless of case.
            models.CheckConstraint(
                name="user_email_is_lowercase", condition=models.Q(email=Lower("email"))
            ),
        ]


class SignInCode(models.Model):
    """One emailed code. It has no user, because the account may not exist yet."""

    email = models.EmailField()
    code_hash = models.CharField(max_length=64)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(fields=["email", "-created_at"])]

    def __str__(self) -> str:
        return f"Sign-in code {self.pk}"


class UsedNonce(models.Model):
    """The nonce of an accepted ID token, kept until the token expires to refuse a replay."""

    nonce_hash = models.CharField(max_length=64, primary_key=True)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.nonce_hash


class DevicePlatform(models.TextChoices):
    ANDROID = "android"
    IOS = "ios"


class DeviceToken(models.Model):
    """A device's push token. It is deleted with the session that registered it."""

    session = models.OneToOneField(
        settings.KNOX_TOKEN_MODEL, primary_key=True, on_delete=models.CASCADE, related_name="+"
    )
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="device_tokens")
    token = models.CharField(max_length=DEVICE_TOKEN_MAX_LENGTH, db_index=True)
    platform = models.CharField(max_length=16, choices=DevicePlatform.choices)
    updated_at = models.DateTimeField(auto_now=True)

    def __str__(self) -> str:
        return f"{self.platform} device of user {self.user_id}"
