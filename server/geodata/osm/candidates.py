"""Derives gazetteer candidates from features.

One feature gives several: a cafe also names its address, street, postcode and town.
`geodata.osm.merging` then reduces the candidates for the same thing to one.
"""

from collections.abc import Iterator
from typing import NamedTuple

from shapely import LineString

from geodata.geometry import Position, project_position, unproject_point
from geodata.models import SearchResultKind
from geodata.osm.reader import Feature
from geodata.osm.tags import get_aliases, get_category, is_street

# In Mercator units. Below the merge distance of streets, so that a long way stays one street.
STREET_SAMPLE_SPACING = 300


class Candidate(NamedTuple):
    kind: str
    name: str
    x: float
    y: float
    # True when the name comes only from the address of another feature.
    is_inferred: bool = False
    # Separated by semicolons, as in OpenStreetMap.
    aliases: str = ""
    category: str = ""
    street: str = ""
    house_number: str = ""
    postcode: str = ""
    town: str = ""

    @property
    def position(self) -> Position:
        return unproject_point((self.x, self.y))


def list_candidates(feature: Feature) -> Iterator[Candidate]:
    if is_street(feature.tags):
        return list_street_candidates(feature)
    return list_point_candidates(feature)


def list_street_candidates(feature: Feature) -> Iterator[Candidate]:
    points = [project_position(position) for position in feature.outline]
    if len(points) > 1:
        points = [(x, y) for x, y in LineString(points).segmentize(STREET_SAMPLE_SPACING).coords]
    aliases = ";".join(get_aliases(feature.tags))
    for x, y in points:
        yield Candidate(SearchResultKind.STREET.value, feature.tags["name"], x, y, aliases=aliases)


def list_point_candidates(feature: Feature) -> Iterator[Candidate]:
    tags = feature.tags
    x, y = project_position(feature.get_label_position())
    street = tags.get("addr:street", tags.get("addr:place", ""))
    house_number = tags.get("addr:housenumber", "")
    postcode = tags.get("addr:postcode", "")
    town = tags.get("addr:city", "")
    address = Candidate(
        kind=SearchResultKind.ADDRESS.value,
        name=f"{street} {house_number}",
        x=x,
        y=y,
        street=street,
        house_number=house_number,
        postcode=postcode,
        town=town,
    )

    if "name" in tags and (category := get_category(tags)):
        yield address._replace(
            kind=SearchResultKind.PLACE.value,
            name=tags["name"],
            aliases=";".join(get_aliases(tags)),
            category=category,
        )
    if street and house_number:
        yield address
    if "addr:street" in tags:
        yield Candidate(
            SearchResultKind.STREET.value,
            street,
            x,
            y,
            is_inferred=True,
            postcode=postcode,
            town=town,
        )
    if postcode:
        yield Candidate(
            SearchResultKind.POSTCODE.value, postcode, x, y, postcode=postcode, town=town
        )
    if town:
        yield Candidate(SearchResultKind.PLACE.value, town, x, y, is_inferred=True, category="town")
