from typing import Any

from django.contrib.admin.models import LogEntry
from django.db.models.signals import post_delete
from django.dispatch import receiver

from accounts.models import SignInCode, User


@receiver(post_delete, sender=User)
def delete_rows_with_email(instance: User, **kwargs: Any) -> None:
    """Deletes the rows that hold the user's email and have no foreign key to cascade."""
    SignInCode.objects.filter(email=instance.email).delete()
    LogEntry.objects.filter(object_id=str(instance.id)).delete()
