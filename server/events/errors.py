from common.errors import ConflictError, ErrorCode, NotFoundError
from events.limits import MAX_FACILITY_COUNT


class EventNotFoundError(NotFoundError):
    message = "This event is no longer available."


class FacilityLimitReachedError(ConflictError):
    code = ErrorCode.FACILITY_LIMIT_REACHED
    message = f"An event can have up to {MAX_FACILITY_COUNT:,} facilities."


class BuildInProgressError(ConflictError):
    code = ErrorCode.BUILD_IN_PROGRESS
    message = "This event is being published. Wait for that to finish."


class EventIsPublishedError(ConflictError):
    code = ErrorCode.EVENT_IS_PUBLISHED
    message = "Withdraw this event before deleting it."


class PackBuildError(Exception):
    """A build failure whose message is shown to the curator."""
