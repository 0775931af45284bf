from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from maps.errors import GuideNotFoundError
from maps.models import GuideReport, Map
from maps.selectors.guides import get_public_map
from maps.services.locks import lock_maps, lock_user
from maps.services.revisions import renew_revisions


@transaction.atomic
def report_guide(*, user: User, slug: str, reason: str, details: str = "") -> None:
    """Files a report for the operator. It replaces the user's earlier report of that guide."""
    lock_user(user)
    lock_maps(Map.objects.filter(share_slug=slug).values_list("id", flat=True))
    guide = get_public_map(slug)
    if not guide.is_guide:
        raise GuideNotFoundError
    GuideReport.objects.update_or_create(
        map=guide.map,
        reporter=user,
        defaults={
            "reason": reason,
            "details": details,
            "is_reviewed": False,
            "reported_at": timezone.now(),
        },
    )


@transaction.atomic
def set_listing_blocked(*, map_id: UUID, is_blocked: bool) -> None:
    """Keeps a guide out of the directory, whatever its owner chooses, or allows it back in."""
    Map.objects.filter(id=map_id).update(is_listing_blocked=is_blocked)
    renew_revisions(map_id)
