from config.settings.environment import env, require_variable

SECRET_KEY = require_variable("SECRET_KEY")
ALLOWED_HOSTS = [host.strip() for host in require_variable("ALLOWED_HOSTS").split(",")]

# The origin of shared links and of files served by this server.
PUBLIC_URL: str = env.str("PUBLIC_URL", default=f"https://{ALLOWED_HOSTS[0]}").rstrip("/")

CSRF_COOKIE_SECURE = True
CSRF_TRUSTED_ORIGINS = [PUBLIC_URL]
SESSION_COOKIE_SECURE = True

SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_SSL_REDIRECT = True
# A load balancer probes each process over plain HTTP.
SECURE_REDIRECT_EXEMPT = [r"^api/health$"]
