from common.errors import ConflictError, ErrorCode, GoneError, NotFoundError, PermissionDeniedError
from maps.limits import MAX_MAPS_PER_USER, MAX_MEMBERS_PER_MAP, MAX_PLACES_PER_MAP


class NotMapOwnerError(PermissionDeniedError):
    message = "Only the map’s owner can do that."


class NotPlaceOwnerError(PermissionDeniedError):
    message = "Only the person who added this place can change it."


class OwnerCannotLeaveError(PermissionDeniedError):
    code = ErrorCode.OWNER_CANNOT_LEAVE
    message = "You own this map, so you can’t leave it. You can delete it instead."


class MapNotFoundError(NotFoundError):
    code = ErrorCode.MAP_NOT_FOUND
    message = "This map has been deleted, or you’re no longer a member."


class PlaceNotFoundError(NotFoundError):
    code = ErrorCode.PLACE_NOT_FOUND
    message = "This place could not be found."


class InviteNotFoundError(NotFoundError):
    message = "This invite could not be found."


class GuideNotFoundError(NotFoundError):
    message = "This link no longer leads to a guide."


class MapLimitReachedError(ConflictError):
    code = ErrorCode.MAP_LIMIT_REACHED
    message = f"You can have up to {MAX_MAPS_PER_USER} maps. Delete or leave one first."


class PlaceLimitReachedError(ConflictError):
    code = ErrorCode.PLACE_LIMIT_REACHED
    message = f"This map is full. A map holds up to {MAX_PLACES_PER_MAP:,} places."


class MemberLimitReachedError(ConflictError):
    code = ErrorCode.MEMBER_LIMIT_REACHED
    message = f"This map is full. A shared map takes up to {MAX_MEMBERS_PER_MAP} members."


class MapHasNewPlacesError(ConflictError):
    code = ErrorCode.MAP_HAS_NEW_PLACES
    message = "This map wasn’t deleted, because another device has added places to it."


class MapHasMembersError(ConflictError):
    code = ErrorCode.MAP_HAS_MEMBERS
    message = "You can’t do that while this map has other members."


class GuideTakesNoInvitesError(ConflictError):
    code = ErrorCode.MAP_KIND_CONFLICT
    message = "A guide can’t have members. Unpublish it to invite people."


class PlaceDeletedError(GoneError):
    code = ErrorCode.PLACE_DELETED
    message = "This place has been deleted."


class MapDeletedError(GoneError):
    code = ErrorCode.MAP_DELETED
    message = "This map has been deleted."


class InviteExpiredError(GoneError):
    code = ErrorCode.INVITE_EXPIRED
    message = "This invite has expired. Ask for a new one."


class InviteRevokedError(GoneError):
    code = ErrorCode.INVITE_REVOKED
    message = "This invite has been withdrawn. Ask for a new one."
