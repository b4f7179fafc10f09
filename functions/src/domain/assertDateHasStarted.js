import { ApiError, HTTP_STATUS } from './ApiError.js';
import { getLocalDate } from './timeZones.js';

const EARLIEST_TIME_ZONE = 'Pacific/Kiritimati';

/**
 * Throws `clock_skew` if `date` has started in no time zone. `User.timezone` is not the limit,
 * because a queued write can arrive after a flight west.
 */
export function assertDateHasStarted(date, now) {
  const maxDate = getLocalDate(now, EARLIEST_TIME_ZONE);
  if (date > maxDate) {
    const message = `date must be <= ${maxDate}, received ${date}`;
    throw new ApiError(HTTP_STATUS.badRequest, 'clock_skew', message);
  }
}
