# The limit of every request body, unless the view declares `max_body_bytes`.
DATA_UPLOAD_MAX_MEMORY_SIZE = 1024 * 1024
# The upper bound of any view's `max_body_bytes`. The server stops reading a body at this size.
MAX_UPLOAD_BYTES = 16 * 1024 * 1024

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["common.parsers.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "common.negotiation.FirstRendererNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "common.schema.AutoSchema",
    "EXCEPTION_HANDLER": "common.error_handlers.handle_api_exception",
    "DEFAULT_THROTTLE_CLASSES": ["common.throttling.ScopedThrottle"],
    # Counted per user, or per client address for anonymous requests. A festival crowd shares a
    # few addresses, so the anonymous scopes are wide.
    "DEFAULT_THROTTLE_RATES": {
        "sign_in_code": "5000/hour",
        "sign_in": "10000/hour",
        "invites": "60/hour",
        "links": "3000/minute",
        "pings": "12/minute",
        "reports": "20/hour",
        "search": "120/minute",
    },
    # uvicorn resolves X-Forwarded-For, and only for the proxies in FORWARDED_ALLOW_IPS.
    "NUM_PROXIES": 0,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Squarely API",
    "VERSION": "1.0.0",
    "SCHEMA_PATH_PREFIX": "/api",
    "COMPONENT_SPLIT_REQUEST": True,
    # PATCH serializers declare their own required fields.
    "COMPONENT_SPLIT_PATCH": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": ["common.schema.add_extra_components"],
}

# Serializers of data that the app receives outside an HTTP response.
OPENAPI_EXTRA_COMPONENTS: list[str] = [
    "config.socket_schema.SOCKET_MESSAGE",
    "realtime.serializers.AuthenticateMessageSerializer",
    "events.serializers.visitor.PackManifestSerializer",
]
