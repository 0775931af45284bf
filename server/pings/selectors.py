from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import User
from maps.selectors.maps import get_membership
from pings.models import Ping


def get_active_pings(*, user: User, map_id: UUID) -> QuerySet[Ping]:
    viewer_membership = get_membership(user=user, map_id=map_id)
    return (
        Ping.objects.filter(membership__map_id=viewer_membership.map_id)
        .filter(is_cancelled=False, expires_at__gt=timezone.now())
        .select_related("membership__user")
        .order_by("-sent_at")
    )
