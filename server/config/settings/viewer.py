"""What the web viewer needs to know about the published app."""

from config.settings.environment import env

APP_BUNDLE_ID = "app.squarely"
APP_URL_SCHEME = "squarely"

# Until these are set, links open in the browser, whose pages have an "Open in app" button.
APPLE_TEAM_ID: str = env.str("APPLE_TEAM_ID", default="")
ANDROID_CERTIFICATE_FINGERPRINTS = [
    fingerprint.strip().upper()
    for fingerprint in env.list("ANDROID_CERTIFICATE_FINGERPRINTS", default=[])
]

APP_STORE_URL: str = env.str("APP_STORE_URL", default="")
PLAY_STORE_URL: str = env.str("PLAY_STORE_URL", default="")
