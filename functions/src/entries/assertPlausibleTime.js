import { ApiError, HTTP_STATUS } from '../domain/ApiError.js';

const MAX_CLOCK_SKEW_MS = 24 * 60 * 60 * 1000;

/** Throws `clock_skew` if `createdAt` is so far after `now` that it would sort after later entries. */
export function assertPlausibleTime(createdAt, now) {
  if (Date.parse(createdAt) - now.getTime() > MAX_CLOCK_SKEW_MS) {
    const message = `createdAt ${createdAt} is more than ${MAX_CLOCK_SKEW_MS} ms in the future`;
    throw new ApiError(HTTP_STATUS.badRequest, 'clock_skew', message);
  }
}
