"""The configured identity providers, and ID token verification through django-allauth."""

import hashlib
from dataclasses import dataclass
from datetime import UTC, datetime

import requests
from allauth.socialaccount.adapter import DefaultSocialAccountAdapter, get_adapter
from allauth.socialaccount.models import SocialLogin
from django.conf import settings
from django.core.exceptions import ValidationError
from django.http import HttpRequest
from rest_framework import exceptions

from accounts.errors import SocialTokenInvalidError
from common.database import release_connection
from common.errors import ServiceUnavailableError

KINDS_BY_ALLAUTH_PROVIDER = {"apple": "apple", "openid_connect": "oidc"}


@dataclass(frozen=True)
class SocialProvider:
    id: str
    name: str
    kind: str
    issuer: str
    client_id: str


@dataclass(frozen=True)
class SocialIdentity:
    provider_id: str
    subject: str
    verified_email: str | None
    nonce_hash: str
    expires_at: datetime


class SocialAccountAdapter(DefaultSocialAccountAdapter):
    def get_requests_session(self) -> requests.Session:
        release_connection()
        session: requests.Session = super().get_requests_session()
        return session


def get_providers() -> list[SocialProvider]:
    return [
        SocialProvider(
            id=app["provider_id"],
            name=app["name"],
            kind=kind,
            issuer=app["settings"]["server_url"],
            client_id=app["client_id"],
        )
        for allauth_provider, kind in KINDS_BY_ALLAUTH_PROVIDER.items()
        for app in settings.SOCIALACCOUNT_PROVIDERS[allauth_provider]["APPS"]
    ]


def verify_id_token(
    request: HttpRequest, *, provider_id: str, id_token: str, nonce: str
) -> SocialIdentity:
    provider = _get_provider(provider_id)
    login = _verify_with_allauth(request, provider, id_token)

    # allauth does not check the nonce. On iOS, the app's library hashes it for Apple.
    nonce_hash = hashlib.sha256(nonce.encode()).hexdigest()
    if provider.kind == "apple":
        claims, expected_nonce = login.account.extra_data, nonce_hash
    else:
        claims, expected_nonce = login.account.extra_data["id_token"], nonce
    if claims.get("nonce") != expected_nonce or "exp" not in claims:
        raise SocialTokenInvalidError

    return SocialIdentity(
        provider_id=provider.id,
        subject=login.account.uid,
        verified_email=_get_verified_email(login),
        nonce_hash=nonce_hash,
        expires_at=datetime.fromtimestamp(int(claims["exp"]), UTC),
    )


def _get_provider(provider_id: str) -> SocialProvider:
    for provider in get_providers():
        if provider.id == provider_id:
            return provider
    raise exceptions.ValidationError({"providerId": "No such provider is configured."})


def _verify_with_allauth(
    request: HttpRequest, provider: SocialProvider, id_token: str
) -> SocialLogin:
    """Checks the token's signature, issuer, audience and expiry."""
    allauth_provider = get_adapter().get_provider(request, provider.id)
    try:
        return allauth_provider.verify_token(request, {"id_token": id_token})
    # TypeError: the token's `alg` header does not fit the type of the provider's key.
    except (ValidationError, TypeError) as error:
        if isinstance(error.__cause__, requests.RequestException):
            raise ServiceUnavailableError(f"{provider.name} could not be reached.") from error
        raise SocialTokenInvalidError from error


def _get_verified_email(login: SocialLogin) -> str | None:
    for address in login.email_addresses:
        # Lowercasing maps some non-ASCII letters to ASCII, and so to another person's address.
        if address.verified and address.email.isascii():
            return str(address.email).lower()
    return None
