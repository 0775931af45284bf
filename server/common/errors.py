from enum import StrEnum, auto
from typing import Any

from django.http import JsonResponse


class ErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    CODE_INCORRECT = auto()
    CODE_EXPIRED = auto()
    SOCIAL_TOKEN_INVALID = auto()
    EMAIL_UNVERIFIED = auto()
    NOT_AUTHENTICATED = auto()
    PERMISSION_DENIED = auto()
    OWNER_CANNOT_LEAVE = auto()
    NOT_FOUND = auto()
    MAP_NOT_FOUND = auto()
    PLACE_NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    MAP_LIMIT_REACHED = auto()
    PLACE_LIMIT_REACHED = auto()
    MEMBER_LIMIT_REACHED = auto()
    FACILITY_LIMIT_REACHED = auto()
    MAP_HAS_NEW_PLACES = auto()
    MAP_HAS_MEMBERS = auto()
    MAP_KIND_CONFLICT = auto()
    ID_CONFLICT = auto()
    BUILD_IN_PROGRESS = auto()
    EVENT_IS_PUBLISHED = auto()
    PLACE_DELETED = auto()
    MAP_DELETED = auto()
    INVITE_EXPIRED = auto()
    INVITE_REVOKED = auto()
    REQUEST_TOO_LARGE = auto()
    UNSUPPORTED_MEDIA_TYPE = auto()
    THROTTLED = auto()
    SERVER_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


class ApiError(Exception):
    """A failure that the client receives as `{code, message, fields?}`."""

    status_code: int
    code: ErrorCode
    message: str

    def __init__(
        self, message: str | None = None, *, fields: dict[str, list[str]] | None = None
    ) -> None:
        self.message = message or self.message
        self.fields = fields
        super().__init__(self.message)

    def to_dict(self) -> dict[str, Any]:
        body: dict[str, Any] = {"code": self.code, "message": self.message}
        if self.fields:
            body["fields"] = self.fields
        return body

    def to_response(self) -> JsonResponse:
        return JsonResponse(self.to_dict(), status=self.status_code)


class InvalidRequestError(ApiError):
    status_code = 400
    code = ErrorCode.INVALID_REQUEST
    message = "The request is not valid."


class NotAuthenticatedError(ApiError):
    status_code = 401
    code = ErrorCode.NOT_AUTHENTICATED
    message = "Sign in to continue."


class PermissionDeniedError(ApiError):
    status_code = 403
    code = ErrorCode.PERMISSION_DENIED
    message = "You do not have permission to do that."


class NotFoundError(ApiError):
    status_code = 404
    code = ErrorCode.NOT_FOUND
    message = "That could not be found."


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = ErrorCode.METHOD_NOT_ALLOWED
    message = "This route does not accept the request method."


class ConflictError(ApiError):
    status_code = 409


class IdConflictError(ConflictError):
    code = ErrorCode.ID_CONFLICT
    message = "The id belongs to another account’s record."


class GoneError(ApiError):
    status_code = 410


class RequestTooLargeError(ApiError):
    status_code = 413
    code = ErrorCode.REQUEST_TOO_LARGE
    message = "The request body is too large."


class UnsupportedMediaTypeError(ApiError):
    status_code = 415
    code = ErrorCode.UNSUPPORTED_MEDIA_TYPE
    message = "This route does not accept the request's Content-Type."


class ThrottledError(ApiError):
    status_code = 429
    code = ErrorCode.THROTTLED
    message = "Too many tries. Wait a little and try again."

    def __init__(self, *, retry_after_seconds: int) -> None:
        super().__init__()
        self.retry_after_seconds = retry_after_seconds

    def to_response(self) -> JsonResponse:
        response = super().to_response()
        response["Retry-After"] = self.retry_after_seconds
        return response


class ServerError(ApiError):
    status_code = 500
    code = ErrorCode.SERVER_ERROR
    message = "Something went wrong on our side. Try again."


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.SERVICE_UNAVAILABLE
    message = "Squarely is unavailable just now. Try again in a moment."
