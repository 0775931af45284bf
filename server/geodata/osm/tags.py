"""What OpenStreetMap tags mean for walking and for search."""

Tags = dict[str, str]

WALKABLE_HIGHWAYS = {
    *("footway", "path", "pedestrian", "steps", "corridor", "platform", "elevator"),
    *("cycleway", "bridleway", "track", "service", "living_street", "residential"),
    *("unclassified", "road", "tertiary", "secondary", "primary", "trunk"),
    *("tertiary_link", "secondary_link", "primary_link", "trunk_link"),
}
UNBUILT_HIGHWAYS = {"proposed", "construction", "abandoned", "razed"}
STREET_HIGHWAYS = (WALKABLE_HIGHWAYS | {"motorway"}) - {"corridor", "platform", "elevator"}
ALLOWED_ACCESS = {"yes", "designated", "official", "permissive", "destination"}
DENIED_ACCESS = {"no", "private", "military", "restricted", "emergency"}

CATEGORY_KEYS = (
    *("place", "amenity", "shop", "tourism", "leisure", "historic", "healthcare", "craft"),
    *("office", "aeroway", "natural", "man_made", "building", "landuse"),
)
STOP_TAGS = (
    ("railway", "station"),
    ("railway", "halt"),
    ("railway", "tram_stop"),
    ("railway", "subway_entrance"),
    ("highway", "bus_stop"),
)
ALIAS_KEYS = {"alt_name", "short_name", "loc_name", "official_name", "int_name"}


def is_walkable(tags: Tags) -> bool:
    highway = tags.get("highway")
    if highway is None or highway in UNBUILT_HIGHWAYS:
        return False
    if tags.get("foot") in ALLOWED_ACCESS:
        return True
    if tags.get("foot", tags.get("access")) in DENIED_ACCESS or tags.get("motorroad") == "yes":
        return False
    return highway in WALKABLE_HIGHWAYS


def is_tunnel(tags: Tags) -> bool:
    return tags.get("tunnel", "no") not in {"no", "building_passage"}


def is_at_ground_level(tags: Tags) -> bool:
    return not is_tunnel(tags) and tags.get("bridge", "no") == "no"


def is_street(tags: Tags) -> bool:
    return "name" in tags and tags.get("highway") in STREET_HIGHWAYS


def get_category(tags: Tags) -> str | None:
    """Returns a value such as "cafe", or None when `tags` do not describe a place."""
    for key, value in STOP_TAGS:
        if tags.get(key) == value:
            return value
    for key in CATEGORY_KEYS:
        value = tags.get(key, "no")
        if value != "no":
            return key if value == "yes" else value.split(";")[0]
    return None


def get_aliases(tags: Tags) -> list[str]:
    """Returns the alternative names and the translations (`name:sv`)."""
    return [
        alias
        for key, value in tags.items()
        if key in ALIAS_KEYS or (key.startswith("name:") and len(key) <= len("name:xxx"))
        for alias in value.split(";")
    ]
