from django.urls import include, path

from events.views import drafts, facilities, paths, visitor

curator_event_patterns = [
    path("cover", drafts.CoverView.as_view()),
    path("publish", drafts.PublishView.as_view()),
    path("withdraw", drafts.WithdrawView.as_view()),
    path("facilities", facilities.FacilityListView.as_view()),
    path("facilities/<uuid:facility_id>", facilities.FacilityView.as_view()),
    path("warnings", facilities.FacilityWarningListView.as_view()),
    path("paths", paths.DrawnPathListView.as_view()),
    path("paths/<uuid:path_id>", paths.DrawnPathView.as_view()),
    path("existing-paths", paths.ExistingPathListView.as_view()),
    path("existing-paths/<slug:path_id>", paths.ExistingPathView.as_view()),
]

urlpatterns = [
    path("events", visitor.EventMapListView.as_view()),
    path("events/<uuid:event_id>/pack", visitor.PackView.as_view()),
    path("curator/events", drafts.EventListView.as_view()),
    path("curator/events/<uuid:event_id>", drafts.EventView.as_view()),
    path("curator/events/<uuid:event_id>/", include(curator_event_patterns)),
]
