"""The production settings with local defaults, plain HTTP and optional Redis."""

import os
from pathlib import Path

PROJECT_DIR = Path(__file__).resolve().parents[2]
# Stands in for an unset REDIS_URL, which the production settings refuse.
IN_PROCESS_URL = "memory://"

ENVIRONMENT_DEFAULTS = {
    # A phone or an emulator reaches this computer under an address that is not known here.
    "ALLOWED_HOSTS": "*",
    "BASEMAP_DEFAULT_VIEW": "60.1738,24.9455,15",
    "BASEMAP_PATH": str(PROJECT_DIR / "dev/sample-data/basemap.pmtiles"),
    "DATABASE_URL": "postgresql:///squarely",
    "EMAIL_FROM": "Squarely <hello@squarely.test>",
    "LOG_LEVEL": "WARNING",
    "MEDIA_ROOT": str(PROJECT_DIR / "dev/.data/squarely/media"),
    "PUBLIC_URL": "http://127.0.0.1:8000",
    "REDIS_URL": IN_PROCESS_URL,
    "SECRET_KEY": "development-only",
    "SMTP_HOST": "127.0.0.1",
    "SMTP_PORT": "8300",
    "SMTP_STARTTLS": "false",
}
for name, value in ENVIRONMENT_DEFAULTS.items():
    os.environ[name] = os.environ.get(name) or value

from config.settings import *

CSRF_COOKIE_SECURE = False
SESSION_COOKIE_SECURE = False
SECURE_HSTS_SECONDS = 0
SECURE_SSL_REDIRECT = False

if REDIS_URL == IN_PROCESS_URL:
    CACHES["shared"] = CACHES["default"]
    CHANNEL_LAYERS["default"] = {"BACKEND": "channels.layers.InMemoryChannelLayer"}
    CELERY_BROKER_URL = "memory://localhost"
    CELERY_TASK_ALWAYS_EAGER = True
