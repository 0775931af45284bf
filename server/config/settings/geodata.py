from config.settings.environment import BASE_DIR, env

BASEMAP_PATH = env.str("BASEMAP_PATH", default="")

MEDIA_URL = "/media/"
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))
