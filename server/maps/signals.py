from typing import Any

from django.db.models.signals import post_save
from django.dispatch import receiver

from accounts.models import User
from maps.services.membership import record_member_rename


@receiver(post_save, sender=User)
def handle_user_saved(
    instance: User, created: bool, update_fields: frozenset[str] | None, **kwargs: Any
) -> None:
    if not created and (update_fields is None or "display_name" in update_fields):
        record_member_rename(instance)
