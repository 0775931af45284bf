from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from pings.models import Ping

RETENTION_AFTER_EXPIRY = timedelta(hours=24)


@shared_task
def purge_pings() -> None:
    Ping.objects.filter(expires_at__lte=timezone.now() - RETENTION_AFTER_EXPIRY).delete()
