import type {ErrorCode} from './generated';
import {classifyFailure, getApiError} from './requestFailure';

const GENERIC_MESSAGE = 'Something went wrong. Try again.';
const SERVER_ERROR_MESSAGE = 'Something went wrong on our side. Try again.';

const MESSAGE_BY_CODE: Record<ErrorCode, string> = {
  validation_failed: 'Some of this isn’t valid. Check it and try again.',
  unauthorized: 'You’ve been signed out. Sign in to continue.',
  invalid_code: 'That code is wrong or has expired.',
  invalid_pairing_code: 'That pairing code has expired. Pair the watch again.',
  forbidden: 'Your account isn’t allowed to do that.',
  own_content: 'You can’t do that on something you added yourself.',
  display_name_required: 'Choose a display name in your profile first.',
  not_found: 'This has been removed.',
  method_not_allowed: 'Update Loopin to do that.',
  duplicate_restroom: 'There’s already a pin like this at that spot.',
  display_name_taken: 'That name is taken. Try another.',
  id_conflict: 'We couldn’t save this. Add it again.',
  no_owner: 'Nobody owns this pin, so there’s no one to high-five.',
  payload_too_large: 'That’s too large to send.',
  rate_limited: 'You’ve reached the limit for now. Try again later.',
  mail_failed: 'We couldn’t send the email. Try again.',
  service_unavailable: 'Loopin is unavailable right now. Try again shortly.',
  internal_error: SERVER_ERROR_MESSAGE,
  track_empty: 'This file has no route in it.',
  track_waypoints_only:
    'This file has only waypoints. Export the track or route instead.',
  track_malformed:
    'This file is incomplete or isn’t GPX. Export it again as GPX.',
  track_fit_format: 'This is a FIT file. Export the route as GPX instead.',
  track_tcx_format: 'This is a TCX file. Export the route as GPX instead.',
  track_too_long: 'This route is too long. Split it into shorter stages.',
};

/** Words a rejected request or an `ApiError` for users. */
export function describeError(error: unknown): string {
  const apiError = getApiError(error);
  if (apiError !== null) {
    // A newer server may send a code that this release does not know.
    return MESSAGE_BY_CODE[apiError.code] ?? GENERIC_MESSAGE;
  }
  switch (classifyFailure(error)) {
    case 'noConnection':
      return 'We can’t reach Loopin. Check your connection and try again.';
    case 'timeout':
      return 'That took too long. Check your connection and try again.';
    case 'serverError':
      return SERVER_ERROR_MESSAGE;
    default:
      return GENERIC_MESSAGE;
  }
}
