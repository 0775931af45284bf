import os

from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# Loads the apps, which the router's imports need.
django_application = get_asgi_application()

from config.routing import create_router  # noqa: E402

application = create_router(django_application)
