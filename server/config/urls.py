from django.contrib import admin
from django.urls import include, path

from common.health import HealthView

admin.site.site_header = "Squarely administration"
admin.site.site_title = "Squarely"

urlpatterns = [
    path("admin/", admin.site.urls),
    path("api/health", HealthView.as_view()),
    path("api/", include("accounts.urls")),
    path("api/", include("geodata.urls")),
    path("api/", include("maps.urls")),
    path("api/", include("pings.urls")),
    path("api/", include("events.urls")),
    path("", include("viewer.urls")),
]

handler400 = "common.error_handlers.handle_bad_request"
handler404 = "common.error_handlers.handle_not_found"
handler500 = "common.error_handlers.handle_server_error"
