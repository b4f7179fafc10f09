import { ApiError, HTTP_STATUS } from '../domain/ApiError.js';
import { describeError } from '../logging/describeError.js';

/** Returns the `{ status, code, message }` to send for `error`, and logs an unexpected error. */
export function buildErrorResponse(logger, error) {
  if (error instanceof ApiError) {
    return { status: error.status, code: error.code, message: error.message };
  }
  logger.error('Unexpected request error', describeError(error));
  return { status: HTTP_STATUS.internalServerError, code: 'internal', message: 'Internal error' };
}
