"""The basemap, and the storage of event packs and covers. See docs/map-data.md."""

from typing import Any

from config.settings.environment import BASE_DIR, env

BASEMAP_PATH = env.str("BASEMAP_PATH", default="")
# lat,lon,zoom. Without it the app opens on the center that the archive declares.
BASEMAP_DEFAULT_VIEW = env.list("BASEMAP_DEFAULT_VIEW", cast=float, default=[])
# Another provider for the online view. Packs are always cut from BASEMAP_PATH.
BASEMAP_TILE_URL = env.str("BASEMAP_TILE_URL", default="")
BASEMAP_ATTRIBUTION = env.str(
    "BASEMAP_ATTRIBUTION", default="© OpenMapTiles © OpenStreetMap contributors"
)

MEDIA_URL = "/media/"
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))

STORAGES: dict[str, dict[str, Any]] = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
if _bucket_name := env.str("S3_BUCKET", default=""):
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": _bucket_name,
            "endpoint_url": env.str("S3_ENDPOINT_URL", default="") or None,
            "region_name": env.str("S3_REGION", default="") or None,
            "signature_version": "s3v4",
            # A signed URL must outlast a download on a crowded network.
            "querystring_expire": 24 * 60 * 60,
        },
    }
