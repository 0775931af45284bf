from uuid import UUID

from django.db import transaction

from accounts.models import User
from maps.services.locks import lock_owned_map
from maps.services.revisions import renew_revisions
from maps.tokens import generate_link_token


@transaction.atomic
def create_share_link(*, user: User, map_id: UUID) -> None:
    if lock_owned_map(user=user, map_id=map_id).share_slug is None:
        reset_share_link(user=user, map_id=map_id)


@transaction.atomic
def reset_share_link(*, user: User, map_id: UUID) -> None:
    owned_map = lock_owned_map(user=user, map_id=map_id)
    owned_map.share_slug = generate_link_token()
    owned_map.save(update_fields=["share_slug"])
    renew_revisions(map_id)
