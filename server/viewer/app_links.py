"""The files through which iOS and Android verify that the app may open this site's links."""

from django.conf import settings
from django.http import HttpRequest, JsonResponse
from django.views.decorators.http import require_safe

LINK_PATH_PATTERNS = ["/s/*", "/m/*", "/i/*"]


@require_safe
def get_apple_association(request: HttpRequest) -> JsonResponse:
    app_details = {
        "appIDs": [f"{settings.APPLE_TEAM_ID}.{settings.APP_BUNDLE_ID}"],
        "components": [{"/": pattern} for pattern in LINK_PATH_PATTERNS],
    }
    return JsonResponse({"applinks": {"details": [app_details] if settings.APPLE_TEAM_ID else []}})


@require_safe
def get_android_asset_links(request: HttpRequest) -> JsonResponse:
    fingerprints = settings.ANDROID_CERTIFICATE_FINGERPRINTS
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": settings.APP_BUNDLE_ID,
            "sha256_cert_fingerprints": fingerprints,
        },
    }
    return JsonResponse([statement] if fingerprints else [], safe=False)
