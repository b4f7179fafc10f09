export const HTTP_STATUS = {
  badRequest: 400,
  unauthorized: 401,
  paymentRequired: 402,
  forbidden: 403,
  notFound: 404,
  conflict: 409,
  gone: 410,
  contentTooLarge: 413,
  unsupportedMediaType: 415,
  tooManyRequests: 429,
  internalServerError: 500,
  serviceUnavailable: 503,
};

/** A failed API call. Functions throw it, and the app rebuilds it from the response. */
export class ApiError extends Error {
  /**
   * @param {number} status A value of HTTP_STATUS.
   * @param {string} code Stable snake_case identifier that selects the user-facing text.
   * @param {string} message Technical description. Never contains user content.
   */
  constructor(status, code, message) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
  }
}
