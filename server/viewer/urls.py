from django.urls import path, re_path

from viewer import app_links, views

urlpatterns = [
    path("", views.show_home),
    path("s/<str:square_code>", views.show_square),
    path("m/<slug:slug>", views.show_map),
    path("m/<slug:slug>/<slug:place_id>", views.show_place),
    path("i/<slug:token>", views.show_invite),
    path(".well-known/apple-app-site-association", app_links.get_apple_association),
    path(".well-known/assetlinks.json", app_links.get_android_asset_links),
    re_path(r"^[smi]/.+/$", views.remove_trailing_slash),
    re_path(r"^(?!api/|admin\b)", views.show_not_found),
]
