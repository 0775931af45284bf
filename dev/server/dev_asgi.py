"""The server with CORS headers, because the browser preview runs on another port."""

from django.contrib.staticfiles.handlers import ASGIStaticFilesHandler
from starlette.middleware.cors import CORSMiddleware

from config.asgi import application as server_application

application = CORSMiddleware(
    # Serves static files from the apps' directories, so collectstatic is not needed.
    ASGIStaticFilesHandler(server_application),
    allow_origin_regex=r"http://(127\.0\.0\.1|localhost):\d+",
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["Content-Range", "ETag", "Retry-After"],
)
