from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex, GistIndex
from django.contrib.postgres.search import SearchVectorField
from django.db import models

from geodata.expressions import Box, Point
from geodata.geometry import Position, unproject_point

# A query must repeat an indexed expression exactly to use its index.
ENTRY_POINT = Point("x", "y")
SEGMENT_ENDS = (Point("start_x", "start_y"), Point("end_x", "end_y"))
SEGMENT_BOX = Box(*SEGMENT_ENDS)
FOOTPATH_BOX = Box(Point("min_lon", "min_lat"), Point("max_lon", "max_lat"))


class Extract(models.Model):
    """One imported OpenStreetMap file. Importing its name again replaces its rows."""

    name = models.TextField(unique=True)
    imported_at = models.DateTimeField(auto_now=True)

    def __str__(self) -> str:
        return self.name


class SearchResultKind(models.TextChoices):
    STREET = "street"
    PLACE = "place"
    ADDRESS = "address"
    POSTCODE = "postcode"


class GazetteerEntry(models.Model):
    """One possible search result. `x` and `y` are Web Mercator coordinates."""

    extract = models.ForeignKey(Extract, on_delete=models.CASCADE)
    x = models.FloatField()
    y = models.FloatField()
    prominence = models.FloatField(help_text="Divides the distance when results are ranked.")
    kind = models.TextField(choices=SearchResultKind.choices)
    name = models.TextField()
    category = models.TextField(blank=True)
    context = models.TextField(blank=True)
    postcode = models.TextField(blank=True)
    name_keys = ArrayField(models.TextField(), help_text="The sorted words of each name.")
    name_words = SearchVectorField()
    all_words = SearchVectorField(help_text="The words of the names and of the context.")

    class Meta:
        indexes = (
            GinIndex(fields=["name_words", "all_words"], name="gazetteer_entry_words"),
            GistIndex(ENTRY_POINT, name="gazetteer_entry_point"),
        )

    def __str__(self) -> str:
        return self.name

    @property
    def position(self) -> Position:
        return unproject_point((self.x, self.y))


class GazetteerWord(models.Model):
    """The vocabulary that typo corrections are checked against."""

    extract = models.ForeignKey(Extract, on_delete=models.CASCADE)
    text = models.TextField(db_collation="C")
    entry_count = models.PositiveIntegerField()

    class Meta:
        indexes = (models.Index(fields=["text"], name="gazetteer_word_text"),)

    def __str__(self) -> str:
        return self.text


class StreetSegment(models.Model):
    """A straight part of a named street, in Web Mercator coordinates."""

    extract = models.ForeignKey(Extract, on_delete=models.CASCADE)
    name = models.TextField()
    start_x = models.FloatField()
    start_y = models.FloatField()
    end_x = models.FloatField()
    end_y = models.FloatField()

    class Meta:
        indexes = (GistIndex(SEGMENT_BOX, name="street_segment_box"),)

    def __str__(self) -> str:
        return self.name


class Footpath(models.Model):
    """A walkable OpenStreetMap way. `node_ids`, `lats` and `lons` are parallel arrays."""

    extract = models.ForeignKey(Extract, on_delete=models.CASCADE)
    way_id = models.BigIntegerField()
    name = models.TextField(blank=True)
    is_at_ground_level = models.BooleanField()
    node_ids = ArrayField(models.BigIntegerField())
    lats = ArrayField(models.FloatField())
    lons = ArrayField(models.FloatField())
    min_lon = models.FloatField()
    min_lat = models.FloatField()
    max_lon = models.FloatField()
    max_lat = models.FloatField()

    class Meta:
        indexes = (GistIndex(FOOTPATH_BOX, name="footpath_box"),)

    def __str__(self) -> str:
        return f"way {self.way_id}"
