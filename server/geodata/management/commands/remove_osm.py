from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from geodata.models import Extract
from geodata.services import remove_extract


class Command(BaseCommand):
    help = "Remove an extract that import_osm added."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("name", help="the name of the extract")

    def handle(self, *args: Any, **options: Any) -> None:
        name = options["name"]
        if not remove_extract(name=name):
            names = ", ".join(Extract.objects.order_by("name").values_list("name", flat=True))
            raise CommandError(f'No extract is named "{name}". Imported: {names or "none"}.')
        self.stdout.write(self.style.SUCCESS(f'Removed "{name}".'))
