from typing import NamedTuple


class Settlement(NamedTuple):
    # How far from its center an entry is still described as lying in it.
    radius_m: float
    prominence: float


TOWNS = {
    "city": Settlement(radius_m=12_000, prominence=30),
    "town": Settlement(radius_m=4_000, prominence=15),
    "village": Settlement(radius_m=1_500, prominence=3),
    "hamlet": Settlement(radius_m=500, prominence=1.5),
}
DISTRICTS = {
    "borough": Settlement(radius_m=2_500, prominence=3),
    "suburb": Settlement(radius_m=1_500, prominence=2.5),
    "quarter": Settlement(radius_m=700, prominence=2),
    "neighbourhood": Settlement(radius_m=400, prominence=1.5),
}
SETTLEMENTS = TOWNS | DISTRICTS
