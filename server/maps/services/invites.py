from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from maps.errors import (
    GuideTakesNoInvitesError,
    InviteExpiredError,
    InviteNotFoundError,
    InviteRevokedError,
    MemberLimitReachedError,
)
from maps.limits import INVITE_LIFETIME
from maps.models import Invite, MapKind, Role
from maps.selectors.invites import InviteStatus, get_invite, get_invite_preview
from maps.services.locks import lock_maps, lock_owned_map, lock_user
from maps.services.membership import add_member, check_map_limit
from maps.services.revisions import record_place_change
from maps.services.visibility import change_map_kind


@transaction.atomic
def create_invite(*, user: User, map_id: UUID) -> Invite:
    owned_map = lock_owned_map(user=user, map_id=map_id)
    if owned_map.kind == MapKind.PUBLIC_GUIDE:
        raise GuideTakesNoInvitesError
    if owned_map.kind == MapKind.PERSONAL:
        change_map_kind(owned_map, MapKind.SHARED)
        record_place_change(map_id)
    return Invite.objects.create(map=owned_map, expires_at=timezone.now() + INVITE_LIFETIME)


@transaction.atomic
def revoke_invite(*, user: User, map_id: UUID, invite_id: UUID) -> None:
    owned_map = lock_owned_map(user=user, map_id=map_id)
    if owned_map.invites.filter(id=invite_id).update(is_revoked=True) == 0:
        raise InviteNotFoundError


@transaction.atomic
def join_map(*, user: User, token: str) -> UUID:
    """Adds the user to the invite's map, unless already a member, and returns the map's id."""
    map_id = get_invite(token).map_id
    lock_user(user)
    lock_maps([map_id])

    match get_invite_preview(token=token, viewer_id=user.id).status:
        case InviteStatus.REVOKED:
            raise InviteRevokedError
        case InviteStatus.EXPIRED:
            raise InviteExpiredError
        case InviteStatus.FULL:
            raise MemberLimitReachedError
        case InviteStatus.OPEN:
            check_map_limit(user)
            add_member(map_id=map_id, user_id=user.id, role=Role.MEMBER)
    return map_id
