from django.urls import path

from maps.views import account, guides, invites, maps, membership, places

urlpatterns = [
    path("account", account.DeletableAccountView.as_view()),
    path("maps", maps.MapListView.as_view()),
    path("maps/order", maps.MapOrderView.as_view()),
    path("maps/<uuid:map_id>", maps.MapDetailView.as_view()),
    path("maps/<uuid:map_id>/places", maps.MapContentView.as_view()),
    path("maps/<uuid:map_id>/leave", membership.LeaveMapView.as_view()),
    path("maps/<uuid:map_id>/members/<uuid:user_id>", membership.MemberDetailView.as_view()),
    path("maps/<uuid:map_id>/invites", invites.InviteListView.as_view()),
    path("maps/<uuid:map_id>/invites/<uuid:invite_id>", invites.InviteDetailView.as_view()),
    path("maps/<uuid:map_id>/share-link", guides.ShareLinkView.as_view()),
    path("maps/<uuid:map_id>/share-link/reset", guides.ShareLinkResetView.as_view()),
    path("maps/<uuid:map_id>/publish", guides.PublishView.as_view()),
    path("maps/<uuid:map_id>/unpublish", guides.UnpublishView.as_view()),
    path("places", places.PlaceListView.as_view()),
    path("places/batch", places.PlaceBatchView.as_view()),
    path("places/<uuid:place_id>", places.PlaceDetailView.as_view()),
    path("invites/<slug:token>", invites.InvitePreviewView.as_view()),
    path("invites/<slug:token>/join", invites.JoinMapView.as_view()),
    path("guides", guides.GuideListView.as_view()),
    path("guides/<slug:slug>", guides.GuideDetailView.as_view()),
    path("guides/<slug:slug>/reports", guides.GuideReportView.as_view()),
]
