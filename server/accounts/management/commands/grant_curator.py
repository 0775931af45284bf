from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from rest_framework.exceptions import ValidationError

from accounts.models import User
from accounts.serializers import LowercaseEmailField
from accounts.services.users import get_or_create_user


class Command(BaseCommand):
    help = "Lets an account publish event maps. The account is created if it does not exist."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")
        parser.add_argument("--revoke", action="store_true", help="Remove the role instead.")

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            email = LowercaseEmailField().run_validation(options["email"])
        except ValidationError as error:
            raise CommandError(f"{options['email']!r} is not an email address.") from error

        is_curator = not options["revoke"]
        if is_curator:
            get_or_create_user(email=email, auth_subject=f"email:{email}")
        if not User.objects.filter(email=email).update(is_curator=is_curator):
            raise CommandError(f"No account has the email {email}.")
        self.stdout.write(f"{email} is {'now' if is_curator else 'no longer'} a curator.")
