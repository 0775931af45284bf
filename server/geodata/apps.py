from django.apps import AppConfig
from django.core import checks

from geodata.checks import check_basemap_archive, check_default_view


class GeodataConfig(AppConfig):
    name = "geodata"

    def ready(self) -> None:
        checks.register(check_basemap_archive)
        checks.register(check_default_view)
