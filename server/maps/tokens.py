import secrets

LINK_TOKEN_LENGTH = 22


def generate_link_token() -> str:
    """Returns 128 random bits as LINK_TOKEN_LENGTH URL-safe characters."""
    return secrets.token_urlsafe(16)
