from typing import Any
from urllib.parse import urlsplit

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.template.loader import render_to_string
from django.utils.encoding import escape_uri_path


def build_content_security_policy() -> str:
    # A tile provider that the operator configures is the only other origin a page can reach.
    tile_url = urlsplit(settings.BASEMAP_TILE_URL)
    tile_origin = f" {tile_url.scheme}://{tile_url.netloc}" if tile_url.netloc else ""
    return "; ".join(
        [
            "default-src 'none'",
            "base-uri 'none'",
            f"connect-src 'self'{tile_origin}",
            "font-src 'self'",
            "form-action 'self'",
            "frame-ancestors 'none'",
            "img-src 'self' blob: data:",
            "script-src 'self'",
            "style-src 'self'",
            "worker-src 'self'",
        ]
    )


def render_page(
    request: HttpRequest,
    template_name: str,
    context: dict[str, Any] | None = None,
    *,
    status: int = 200,
    is_indexable: bool = False,
) -> HttpResponse:
    """Renders a viewer page. Templates get no request, so no page depends on who is asking."""
    path = escape_uri_path(request.path)
    site_context = {
        "public_url": settings.PUBLIC_URL,
        "page_url": settings.PUBLIC_URL + path,
        "app_url": f"{settings.APP_URL_SCHEME}://{path.removeprefix('/')}",
        "app_store_url": settings.APP_STORE_URL,
        "play_store_url": settings.PLAY_STORE_URL,
        "is_indexable": is_indexable,
    }
    return HttpResponse(
        render_to_string(template_name, site_context | (context or {})),
        status=status,
        headers={
            # A place that is made private must not outlive that in a cache.
            "Cache-Control": "no-store",
            "Content-Security-Policy": build_content_security_policy(),
            "Referrer-Policy": "no-referrer",
        },
    )
