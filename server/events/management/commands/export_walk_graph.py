from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from events.walking.graph import build_walk_graph
from geodata.geometry import Bbox


class Command(BaseCommand):
    help = "Write the walk graph of the imported footpaths in a bounding box, in the pack format."

    def add_arguments(self, parser: CommandParser) -> None:
        for name in Bbox._fields:
            parser.add_argument(name, type=float)
        parser.add_argument("output_path", type=Path)

    def handle(self, *args: Any, **options: Any) -> None:
        graph = build_walk_graph(Bbox(*(options[name] for name in Bbox._fields)))
        if not graph.edges:
            raise CommandError("The bounding box holds no footpath. Check it, or run import_osm.")
        options["output_path"].write_text(graph.to_json())
        self.stdout.write(f"Wrote {len(graph.nodes):,} nodes and {len(graph.edges):,} edges.")
