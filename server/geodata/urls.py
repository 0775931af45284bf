from django.urls import path

from geodata import views

urlpatterns = [
    path("basemap", views.BasemapView.as_view()),
    path("tiles/<int:z>/<int:x>/<int:y>", views.TileView.as_view()),
    path("glyphs/<str:fontstack>/<int:start>-<int:end>.pbf", views.GlyphsView.as_view()),
    path("sprites/<str:name>", views.SpriteView.as_view()),
    path("search", views.SearchView.as_view()),
    path("reverse", views.ReverseView.as_view()),
]
