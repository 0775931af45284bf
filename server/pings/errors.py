from common.errors import ConflictError, ErrorCode, PermissionDeniedError


class MapNotSharedError(ConflictError):
    code = ErrorCode.MAP_KIND_CONFLICT
    message = "Pings can only be sent to a shared map."


class NotPingSenderError(PermissionDeniedError):
    message = "Only its sender can cancel a ping."
