import { HTTP_STATUS } from '../../domain/ApiError.js';
import { fetchVendorApi } from '../fetchVendorApi.js';

/** Returns a confidential OAuth 2.0 client for the authorization code flow. */
export function createOAuthClient({ clientId, getClientSecret, callbackUrl }) {
  async function postForm(url, fields, missingStatuses) {
    const credentials = { client_id: clientId, client_secret: await getClientSecret() };
    const body = new URLSearchParams({ ...credentials, ...fields });
    return fetchVendorApi(url, { method: 'POST', body, missingStatuses });
  }

  return {
    postForm,
    buildAuthorizationUrl(url, parameters) {
      const client = { client_id: clientId, redirect_uri: callbackUrl, response_type: 'code' };
      return `${url}?${new URLSearchParams({ ...client, ...parameters })}`;
    },
    /** Resolves to the token response, or to null if the provider refuses `code`. */
    async exchangeCode(url, code) {
      const grant = { grant_type: 'authorization_code', code, redirect_uri: callbackUrl };
      const response = await postForm(url, grant, [HTTP_STATUS.badRequest]);
      return response && response.json();
    },
  };
}
