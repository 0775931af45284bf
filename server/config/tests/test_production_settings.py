import json
import secrets
import subprocess
import sys

import pytest
from django.conf import settings

from config import celery_app

REQUIRED_VARIABLES = {
    "ALLOWED_HOSTS": "squarely.example",
    "DATABASE_URL": "postgresql:///unused",
    "EMAIL_FROM": "hello@squarely.example",
    "REDIS_URL": "redis://redis.example",
    "SECRET_KEY": secrets.token_urlsafe(50),
    "SMTP_HOST": "smtp.example",
}


def run_manage(*args, **overrides):
    environment = {"BASEMAP_PATH": str(settings.BASEMAP_PATH), **REQUIRED_VARIABLES, **overrides}
    command = [sys.executable, settings.BASE_DIR / "manage.py", *args]
    return subprocess.run(command, env=environment, capture_output=True, text=True)


def test_deployment_check_is_clean():
    result = run_manage("check", "--deploy", "--fail-level=WARNING")

    assert (result.returncode, result.stderr) == (0, "")


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_server_refuses_to_start_without_a_required_variable(name):
    result = run_manage("check", **{name: ""})

    assert result.returncode == 1
    assert f"Set the {name} environment variable." in result.stderr


def test_social_providers_come_from_the_environment():
    provider = {"id": "work", "name": "Work", "issuer": "https://id.example", "clientId": "app"}
    script = (
        "from accounts.social_providers import get_providers;"
        "print(*[provider.id for provider in get_providers()])"
    )

    result = run_manage(
        *["shell", "--no-imports", "--command", script],
        APPLE_CLIENT_ID="app.squarely",
        OIDC_PROVIDERS=json.dumps([provider]),
    )

    assert result.stdout == "apple work\n"


@pytest.mark.parametrize("name", settings.CELERY_BEAT_SCHEDULE)
def test_scheduled_task_is_registered(name):
    celery_app.autodiscover_tasks(force=True)

    assert settings.CELERY_BEAT_SCHEDULE[name]["task"] in celery_app.tasks
