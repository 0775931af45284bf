from common.errors import ApiError, ErrorCode, PermissionDeniedError


class CodeIncorrectError(ApiError):
    status_code = 400
    code = ErrorCode.CODE_INCORRECT
    message = "That code is not right. Check the latest email and try again."


class CodeExpiredError(ApiError):
    status_code = 400
    code = ErrorCode.CODE_EXPIRED
    message = "That code no longer works. Ask for a new one."


class SocialTokenInvalidError(ApiError):
    status_code = 400
    code = ErrorCode.SOCIAL_TOKEN_INVALID
    message = "That sign-in could not be confirmed. Try again."


class EmailUnverifiedError(ApiError):
    status_code = 400
    code = ErrorCode.EMAIL_UNVERIFIED
    message = "That account has no confirmed email address. Sign in with an email code instead."


class AccountSuspendedError(PermissionDeniedError):
    message = "This account has been suspended."
