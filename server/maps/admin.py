"""Moderation of published guides. It shows only what a guide's link shows."""

from typing import Any

from django.contrib import admin
from django.db.models import Count, Q, QuerySet
from django.http import HttpRequest
from django.urls import reverse
from django.utils.html import format_html, format_html_join

from maps.models import Guide, GuideReport, MapKind
from maps.selectors.guides import PublicMap
from maps.services.moderation import set_listing_blocked


@admin.register(Guide)
class GuideAdmin(admin.ModelAdmin):
    list_display = ["title", "owner", "is_listed", "is_listing_blocked", "get_open_report_count"]
    list_filter = ["is_listing_blocked"]
    search_fields = ["title", "=share_slug"]
    ordering = ["-updated_at"]
    readonly_fields = [
        "title",
        "owner",
        "introduction",
        "is_listed",
        "is_listing_blocked",
        "render_public_places",
    ]
    fields = [*readonly_fields]
    actions = ["block_listing", "allow_listing"]

    def get_queryset(self, request: HttpRequest) -> QuerySet:
        return Guide.objects.filter(kind=MapKind.PUBLIC_GUIDE).annotate(
            open_report_count=Count("reports", filter=Q(reports__is_reviewed=False))
        )

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Guide | None = None) -> bool:
        # Only through the actions: saving the form would write the map without its lock.
        return obj is None and super().has_change_permission(request)

    def has_delete_permission(self, request: HttpRequest, obj: Guide | None = None) -> bool:
        # A guide also holds private places, which the confirmation page would list.
        return False

    @admin.display(description="Open reports", ordering="open_report_count")
    def get_open_report_count(self, guide: Any) -> int:
        return int(guide.open_report_count)

    @admin.display(description="Public places")
    def render_public_places(self, guide: Guide) -> str:
        rows = PublicMap(guide).places.values_list("name", "square_code", "street", "note")
        return format_html_join("", "<p><strong>{}</strong> {} {}<br>{}</p>", rows)

    @admin.action(description="Unlist selected guides", permissions=["change"])
    def block_listing(self, request: HttpRequest, guides: QuerySet[Guide]) -> None:
        for guide in guides:
            set_listing_blocked(map_id=guide.id, is_blocked=True)
        self.message_user(request, "Unlisted. Their owners cannot list these guides again.")

    @admin.action(description="Allow selected guides to be listed", permissions=["change"])
    def allow_listing(self, request: HttpRequest, guides: QuerySet[Guide]) -> None:
        for guide in guides:
            set_listing_blocked(map_id=guide.id, is_blocked=False)
        self.message_user(request, "Their owners now choose whether these guides are listed.")


@admin.register(GuideReport)
class GuideReportAdmin(admin.ModelAdmin):
    list_display = ["reported_at", "render_guide_link", "reason", "details", "is_reviewed"]
    list_filter = ["is_reviewed", "reason"]
    ordering = ["is_reviewed", "-reported_at"]
    readonly_fields = ["render_guide_link", "reporter", "reason", "details", "reported_at"]
    fields = [*readonly_fields, "is_reviewed"]
    actions = ["block_listing", "mark_reviewed"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[GuideReport]:
        # An unpublished map is private again. Its reports reappear if it is republished.
        return GuideReport.objects.filter(map__kind=MapKind.PUBLIC_GUIDE).select_related("map")

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    @admin.display(description="Guide", ordering="map__title")
    def render_guide_link(self, report: GuideReport) -> str:
        url = reverse("admin:maps_guide_change", args=[report.map_id])
        return format_html('<a href="{}">{}</a>', url, report.map.title)

    @admin.action(description="Unlist the guides of selected reports", permissions=["change"])
    def block_listing(self, request: HttpRequest, reports: QuerySet[GuideReport]) -> None:
        for map_id in {report.map_id for report in reports}:
            set_listing_blocked(map_id=map_id, is_blocked=True)
        reports.update(is_reviewed=True)
        self.message_user(request, "The guides are unlisted and the reports marked as reviewed.")

    @admin.action(description="Mark selected reports as reviewed", permissions=["change"])
    def mark_reviewed(self, request: HttpRequest, reports: QuerySet[GuideReport]) -> None:
        reports.update(is_reviewed=True)
        self.message_user(request, "The reports are marked as reviewed.")
