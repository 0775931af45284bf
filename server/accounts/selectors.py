from django.utils import timezone
from knox.models import AuthToken


def is_session_active(session_digest: str) -> bool:
    sessions = AuthToken.objects.filter(expiry__gt=timezone.now(), user__is_active=True)
    return bool(sessions.filter(digest=session_digest).exists())
