from django.conf import settings
from django.db import models
from django.utils import timezone

from maps.limits import MAX_REPORT_DETAILS_LENGTH
from maps.models.maps import Map


class Guide(Map):
    """A published map, as the admin presents it."""

    class Meta:
        proxy = True


class ReportReason(models.TextChoices):
    SPAM = "spam"
    OFFENSIVE = "offensive"
    PRIVACY = "privacy"
    OTHER = "other"


class GuideReport(models.Model):
    map = models.ForeignKey(Map, models.CASCADE, related_name="reports")
    reporter = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    reason = models.CharField(max_length=16, choices=ReportReason)
    details = models.CharField(max_length=MAX_REPORT_DETAILS_LENGTH, blank=True)
    is_reviewed = models.BooleanField(default=False)
    reported_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (
            models.UniqueConstraint(name="report_one_per_reporter", fields=["map", "reporter"]),
        )

    def __str__(self) -> str:
        return f"Report {self.pk}"
