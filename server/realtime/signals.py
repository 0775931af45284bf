from typing import Any

from django.db.models.signals import post_delete
from django.dispatch import receiver
from knox.models import AuthToken

from realtime.publishing import close_session_sockets


@receiver(post_delete, sender=AuthToken)
def close_sockets_of_deleted_session(instance: AuthToken, **kwargs: Any) -> None:
    close_session_sockets(instance.digest)
