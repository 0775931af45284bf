from datetime import timedelta

MAX_TITLE_LENGTH = 60
MAX_FACILITY_NAME_LENGTH = 80
MAX_AREA_KM2 = 25
# A long, thin area would pass the area limit and still cover hundreds of tiles.
MAX_SIDE_KM = 25
MAX_FACILITY_COUNT = 2_000
MAX_PATH_COUNT = 2_000
MAX_PATH_POINT_COUNT = 5_000
MAX_COVER_BYTES = 15 * 2**20
BUILD_TIMEOUT = timedelta(minutes=10)
BUILD_HEARTBEAT_TIMEOUT = timedelta(seconds=30)
