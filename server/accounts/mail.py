from datetime import timedelta
from smtplib import SMTPRecipientsRefused

from django.core.mail import send_mail
from django.template.loader import render_to_string
from rest_framework.exceptions import ValidationError

from common.errors import ServiceUnavailableError


def send_code_email(*, email: str, code: str, lifetime: timedelta) -> None:
    context = {"code": code, "lifetime_minutes": lifetime // timedelta(minutes=1)}
    try:
        send_mail(
            subject=f"{code} is your Squarely code",
            message=render_to_string("accounts/sign_in_code.txt", context),
            html_message=render_to_string("accounts/sign_in_code.html", context),
            from_email=None,
            recipient_list=[email],
        )
    # ValueError: the address passes validation, but has no encoding as a mail header.
    except (SMTPRecipientsRefused, ValueError) as error:
        raise ValidationError({"email": "Mail cannot be delivered to this address."}) from error
    except OSError as error:
        raise ServiceUnavailableError("The email could not be sent. Try again.") from error
