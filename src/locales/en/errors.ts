const UNEXPECTED = 'Something went wrong. Please try again.';

/** One message for each ApiErrorCode. */
export const errors = {
  no_connection: 'No connection. This needs a signal, so try again later.',
  throttled: 'That was too many tries. Wait a moment, then try again.',
  service_unavailable: 'Squarely is busy. Please try again in a moment.',
  server_error: UNEXPECTED,
  id_conflict: UNEXPECTED,
  method_not_allowed: UNEXPECTED,
  unsupported_media_type: UNEXPECTED,
  invalid_request: 'Some of those details can’t be used.',
  request_too_large: 'That is too large to send.',
  not_found: 'That is no longer available.',
  not_authenticated: 'Please sign in again.',
  permission_denied: 'You don’t have permission to do that.',

  code_incorrect: 'That code isn’t right. Check the email and try again.',
  code_expired: 'That code has expired. Send a new one.',
  social_token_invalid: 'That sign-in didn’t work. Try again, or use email.',
  email_unverified:
    'That account’s email address isn’t verified. Sign in by email instead.',

  map_not_found: 'That map is no longer available to you.',
  map_deleted: 'That map has been deleted.',
  map_limit_reached: 'You have reached the limit of 200 maps.',
  map_has_new_places: 'Places were added to that map on another device.',
  map_has_members: 'Other people are on that map.',
  map_kind_conflict: 'That isn’t possible for this kind of map.',
  place_not_found: 'That place is no longer available.',
  place_deleted: 'That place has been deleted.',
  place_limit_reached: 'A map holds up to 2,000 places.',

  owner_cannot_leave: 'You own this map, so you can’t leave it.',
  member_limit_reached: 'A shared map holds up to 50 people.',
  invite_expired: 'That invite has expired.',
  invite_revoked: 'That invite has been cancelled.',

  facility_limit_reached: 'An event holds up to 2,000 facilities.',
  build_in_progress: 'This event is already being published.',
  event_is_published: 'Withdraw this event first.',
} as const;
