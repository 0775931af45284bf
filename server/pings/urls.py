from django.urls import path

from pings import views

urlpatterns = [
    path("pings", views.PingListView.as_view()),
    path("pings/<uuid:ping_id>", views.PingDetailView.as_view()),
]
