/** The only address to which the backend forwards an authorization code. */
export const SIGN_IN_REDIRECT_URI = 'morrow://sign-in';

/** The `error` parameter of that redirect when the user declines on the provider's page. */
export const SIGN_IN_CANCELLED_ERROR = 'access_denied';
