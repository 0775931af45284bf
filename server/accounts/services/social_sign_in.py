from allauth.socialaccount.models import SocialAccount
from django.db import transaction

from accounts.errors import EmailUnverifiedError, SocialTokenInvalidError
from accounts.models import UsedNonce, User
from accounts.services.sessions import NewSession, create_session
from accounts.services.users import get_or_create_user
from accounts.social_providers import SocialIdentity


@transaction.atomic
def sign_in_with_identity(identity: SocialIdentity) -> NewSession:
    _, is_first_use = UsedNonce.objects.get_or_create(
        nonce_hash=identity.nonce_hash, defaults={"expires_at": identity.expires_at}
    )
    if not is_first_use:
        raise SocialTokenInvalidError
    link = SocialAccount.objects.filter(provider=identity.provider_id, uid=identity.subject).first()
    return create_session(link.user if link else _link_by_email(identity))


def _link_by_email(identity: SocialIdentity) -> User:
    if identity.verified_email is None:
        raise EmailUnverifiedError
    user = get_or_create_user(
        email=identity.verified_email, auth_subject=f"{identity.provider_id}:{identity.subject}"
    )
    SocialAccount.objects.get_or_create(
        provider=identity.provider_id, uid=identity.subject, defaults={"user": user}
    )
    return user
