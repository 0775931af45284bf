from datetime import timedelta
from typing import Any

from config.settings.environment import env, require_variable

AUTH_USER_MODEL = "accounts.User"

# Only operators have a password, for the admin site.
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 12},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]

KNOX_TOKEN_MODEL = "knox.AuthToken"
REST_KNOX = {
    "AUTH_HEADER_PREFIX": "Bearer",
    "AUTO_REFRESH": True,
    "MIN_REFRESH_INTERVAL": 24 * 60 * 60,
    "TOKEN_TTL": timedelta(days=180),
}

EMAIL_HOST = require_variable("SMTP_HOST")
EMAIL_PORT = env.int("SMTP_PORT", default=587)
EMAIL_HOST_USER = env.str("SMTP_USER", default="")
EMAIL_HOST_PASSWORD = env.str("SMTP_PASSWORD", default="")
# Port 465 speaks TLS from the first byte; every other port upgrades with STARTTLS.
EMAIL_USE_SSL = EMAIL_PORT == 465
EMAIL_USE_TLS = env.bool("SMTP_STARTTLS", default=not EMAIL_USE_SSL)
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = require_variable("EMAIL_FROM")

ACCOUNT_LOGIN_METHODS = {"email"}
ACCOUNT_SIGNUP_FIELDS = ["email*"]
ACCOUNT_USER_MODEL_USERNAME_FIELD = None


def _build_social_app(provider: dict[str, str]) -> dict[str, Any]:
    return {
        "provider_id": provider["id"],
        "name": provider["name"],
        "client_id": provider["clientId"],
        "settings": {"server_url": provider["issuer"].rstrip("/")},
    }


_apple_provider = {
    "id": "apple",
    "name": "Apple",
    "issuer": "https://appleid.apple.com",
    "clientId": env.str("APPLE_CLIENT_ID", default=""),
}
_oidc_providers = env.json("OIDC_PROVIDERS", default=[])

SOCIALACCOUNT_ADAPTER = "accounts.social_providers.SocialAccountAdapter"
SOCIALACCOUNT_PROVIDERS: dict[str, dict[str, Any]] = {
    "apple": {"APPS": [_build_social_app(_apple_provider)] if _apple_provider["clientId"] else []},
    "openid_connect": {"APPS": [_build_social_app(provider) for provider in _oidc_providers]},
}
