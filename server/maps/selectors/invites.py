from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet, TextChoices
from django.utils import timezone

from accounts.models import User
from maps.errors import InviteNotFoundError, NotMapOwnerError
from maps.limits import MAX_MEMBERS_PER_MAP
from maps.models import Invite, Role
from maps.selectors.maps import get_membership


class InviteStatus(TextChoices):
    OPEN = "open"
    EXPIRED = "expired"
    REVOKED = "revoked"
    FULL = "full"
    JOINED = "joined"


@dataclass(frozen=True)
class InvitePreview:
    status: InviteStatus
    map_title: str
    colour: str
    inviter_name: str
    member_count: int
    map_id: UUID | None


def get_invite(token: str) -> Invite:
    invite = Invite.objects.select_related("map__owner").filter(token=token).first()
    if invite is None:
        raise InviteNotFoundError
    return invite


def get_open_invites(*, user: User, map_id: UUID) -> QuerySet[Invite]:
    if get_membership(user=user, map_id=map_id).role != Role.OWNER:
        raise NotMapOwnerError
    return Invite.objects.filter(
        map_id=map_id, is_revoked=False, expires_at__gt=timezone.now()
    ).order_by("-expires_at")


def get_invite_preview(*, token: str, viewer_id: UUID | None) -> InvitePreview:
    invite = get_invite(token)
    member_ids = set(invite.map.memberships.values_list("user_id", flat=True))

    if viewer_id in member_ids:
        status = InviteStatus.JOINED
    elif invite.is_revoked:
        status = InviteStatus.REVOKED
    elif invite.expires_at <= timezone.now():
        status = InviteStatus.EXPIRED
    elif len(member_ids) >= MAX_MEMBERS_PER_MAP:
        status = InviteStatus.FULL
    else:
        status = InviteStatus.OPEN

    # A removed member keeps the link, which must not keep reporting on the map.
    is_closed = status in (InviteStatus.REVOKED, InviteStatus.EXPIRED)
    return InvitePreview(
        status=status,
        map_title="" if is_closed else invite.map.title,
        colour=invite.map.colour,
        inviter_name=invite.map.owner.display_name,
        member_count=0 if is_closed else len(member_ids),
        map_id=invite.map_id if status == InviteStatus.JOINED else None,
    )
