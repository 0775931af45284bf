from collections.abc import Awaitable, Callable

from channels.routing import ProtocolTypeRouter, URLRouter
from channels.security.websocket import WebsocketDenier
from django.conf import settings
from django.urls import path, re_path
from starlette.middleware.exceptions import ExceptionMiddleware
from starlette.middleware.gzip import GZipMiddleware
from starlette.routing import Mount, Router

from common.body_limit import UploadLimitMiddleware
from common.content_type import ContentTypeMiddleware
from common.file_server import FileServer
from realtime.consumers import UpdatesConsumer


def create_router(django_application: Callable[..., Awaitable[None]]) -> ProtocolTypeRouter:
    http_router = Router(
        routes=[
            Mount("/static", GZipMiddleware(FileServer(settings.STATIC_ROOT), compresslevel=5)),
            Mount("/media", FileServer(settings.MEDIA_ROOT)),
        ],
        redirect_slashes=False,
        default=ContentTypeMiddleware(UploadLimitMiddleware(django_application)),
    )
    socket_router = URLRouter(
        [
            path("api/socket", UpdatesConsumer.as_asgi()),
            re_path("", WebsocketDenier.as_asgi()),
        ]
    )
    return ProtocolTypeRouter(
        {"http": ExceptionMiddleware(http_router), "websocket": socket_router}
    )
