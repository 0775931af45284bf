from typing import Any

from starlette.responses import Response
from starlette.staticfiles import StaticFiles


class FileServer(StaticFiles):
    """Streams a directory's files, with the Range support that Django's FileResponse lacks."""

    def __init__(self, directory: str) -> None:
        super().__init__(directory=directory, check_dir=False)

    async def check_config(self) -> None:
        """Allows a missing directory: MEDIA_ROOT is created with its first file."""

    def file_response(self, *args: Any, **kwargs: Any) -> Response:
        response = super().file_response(*args, **kwargs)
        response.headers["Cache-Control"] = "no-cache"
        response.headers["X-Content-Type-Options"] = "nosniff"
        return response
