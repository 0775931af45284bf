from celery import shared_task
from django.utils import timezone
from knox.models import AuthToken

from accounts.models import SignInCode, UsedNonce
from accounts.services.sign_in_codes import MAX_CODES_BY_WINDOW


@shared_task
def purge_credentials() -> None:
    now = timezone.now()
    SignInCode.objects.filter(created_at__lt=now - max(MAX_CODES_BY_WINDOW)).delete()
    UsedNonce.objects.filter(expires_at__lt=now).delete()
    AuthToken.objects.filter(expiry__lt=now).delete()
