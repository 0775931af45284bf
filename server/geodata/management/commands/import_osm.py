from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from geodata.osm.reader import OsmImportError
from geodata.services import import_extract


class Command(BaseCommand):
    help = "Import an OpenStreetMap extract into the gazetteer and the footpath table."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", type=Path, help="an .osm.pbf, .osm, .osm.gz or .osm.bz2 file")
        parser.add_argument(
            "--name",
            help="the extract to create or replace (default: the file name without extensions)",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        path = options["file"]
        name = options["name"] or path.stem.removesuffix(".osm")
        try:
            summary = import_extract(path=path, name=name, report_progress=self.stdout.write)
        except OsmImportError as error:
            raise CommandError(f"Cannot import {path}: {error}. Nothing was changed.") from error
        self.stdout.write(
            self.style.SUCCESS(
                f'Imported "{name}": {summary.entry_count:,} gazetteer entries, '
                f"{summary.footpath_count:,} footpaths."
            )
        )
