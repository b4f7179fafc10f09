import { GoogleAuth } from 'google-auth-library';
import { createAppStore } from './appStore.js';
import { createPlayStore } from './playStore.js';
import { getRequiredVariable } from '../../config.js';

/**
 * The current state of one subscription in a store.
 *
 * @typedef {object} StorePurchase
 * @property {number} expiresAtMs End of the trial, paid or grace period; 0 if it grants no access.
 * @property {boolean} isTrial
 * @property {'renewing' | 'cancelled' | 'paymentFailed'} renewalState
 * @property {string} [accountToken] The buyer's `User.storeAccountToken`.
 * @property {string} [replacedPurchaseId] The purchase that this one supersedes.
 * @property {boolean} [needsAcknowledgement]
 */

/**
 * @typedef {object} StoreClient
 * @property {(token: string) => Promise<string | undefined>} verifyProof Resolves to the purchase
 *   id in a device's proof, or to undefined if the proof is not valid for this app.
 * @property {(body: object, authorization?: string) => Promise<{ purchaseId?: string } | null>} verifyNotification
 *   Resolves to null if the store did not send it. A test notification has no `purchaseId`.
 * @property {(purchaseId: string) => Promise<StorePurchase | null>} fetchPurchase Resolves to null
 *   if the store has no such completed purchase for this app.
 * @property {(purchaseId: string) => Promise<void>} [acknowledgePurchase] Play only.
 */

export function readStoreConfig() {
  const googleAuth = new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' });
  return {
    apple: {
      apiUrls: {
        Production: 'https://api.storekit.apple.com',
        // App Review buys in the sandbox with the production build.
        Sandbox: 'https://api.storekit-sandbox.apple.com',
      },
      bundleId: getRequiredVariable('APP_ID'),
      appAppleId: Number(getRequiredVariable('APP_STORE_APPLE_ID')),
      rootCertificate: Buffer.from(getRequiredVariable('APP_STORE_ROOT_CERTIFICATE'), 'base64'),
      checksRevocation: true,
      issuerId: getRequiredVariable('APP_STORE_ISSUER_ID'),
      signingKey: {
        keyId: getRequiredVariable('APP_STORE_KEY_ID'),
        privateKey: getRequiredVariable('APP_STORE_PRIVATE_KEY'),
      },
    },
    google: {
      apiUrl: 'https://androidpublisher.googleapis.com',
      packageName: getRequiredVariable('APP_ID'),
      getAccessToken: () => googleAuth.getAccessToken(),
      push: {
        jwksUrl: 'https://www.googleapis.com/oauth2/v3/certs',
        audience: `${getRequiredVariable('API_URL')}/playNotification`,
        serviceAccount: getRequiredVariable('PLAY_PUSH_SERVICE_ACCOUNT'),
      },
    },
  };
}

/** @returns {Record<'apple' | 'google', StoreClient>} */
export function createPurchaseVerifier(config) {
  return { apple: createAppStore(config.apple), google: createPlayStore(config.google) };
}
