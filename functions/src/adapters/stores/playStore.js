import { createRemoteJWKSet, jwtVerify } from 'jose';
import { HTTP_STATUS } from '../../domain/ApiError.js';
import { fetchVendorApi } from '../fetchVendorApi.js';

const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
/** A token of another app, an unknown token, and one that expired over 60 days ago. */
const UNKNOWN_TOKEN_STATUSES = [HTTP_STATUS.badRequest, HTTP_STATUS.notFound, HTTP_STATUS.gone];

const ENTITLED_STATES = ['ACTIVE', 'CANCELED', 'IN_GRACE_PERIOD'];
const PAYMENT_FAILED_STATES = ['IN_GRACE_PERIOD', 'ON_HOLD'];
const UNPAID_STATES = ['PENDING', 'PENDING_PURCHASE_CANCELED'];

function getRenewalState(state, { autoRenewingPlan }) {
  if (PAYMENT_FAILED_STATES.includes(state)) return 'paymentFailed';
  return state === 'ACTIVE' && autoRenewingPlan?.autoRenewEnabled ? 'renewing' : 'cancelled';
}

function needsAcknowledgement(subscription) {
  return subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
}

function convertSubscription(subscription) {
  const state = subscription.subscriptionState.replace('SUBSCRIPTION_STATE_', '');
  if (UNPAID_STATES.includes(state)) return null;

  const [lineItem] = subscription.lineItems;
  return {
    expiresAtMs: ENTITLED_STATES.includes(state) ? Date.parse(lineItem.expiryTime) : 0,
    isTrial: Boolean(lineItem.offerPhase?.freeTrial),
    renewalState: getRenewalState(state, lineItem),
    accountToken: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    replacedPurchaseId:
      subscription.linkedPurchaseToken ??
      subscription.outOfAppPurchaseContext?.expiredPurchaseToken,
    needsAcknowledgement: needsAcknowledgement(subscription),
  };
}

/** @returns {import('./purchaseVerifier.js').StoreClient} */
export function createPlayStore({ apiUrl, packageName, getAccessToken, push }) {
  const purchasesUrl = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases`;
  const pushKeySet = createRemoteJWKSet(new URL(push.jwksUrl));

  async function fetchPlayApi(path, request) {
    const headers = { Authorization: `Bearer ${await getAccessToken()}` };
    return fetchVendorApi(`${purchasesUrl}/${path}`, { ...request, headers });
  }

  async function fetchSubscription(token) {
    const response = await fetchPlayApi(`subscriptionsv2/tokens/${encodeURIComponent(token)}`, {
      missingStatuses: UNKNOWN_TOKEN_STATUSES,
    });
    return response && response.json();
  }

  /** Pub/Sub repeats a refused message, so a failure to load the keys loses nothing. */
  async function isSentByPubSub(authorization = '') {
    const options = { issuer: GOOGLE_ISSUERS, audience: push.audience };
    return jwtVerify(authorization.replace('Bearer ', ''), pushKeySet, options).then(
      ({ payload }) => payload.email === push.serviceAccount && payload.email_verified,
      () => false,
    );
  }

  return {
    // A Play token is unsigned. `fetchPurchase` verifies it by looking it up under `packageName`.
    verifyProof: async (token) => token,

    async verifyNotification({ message }, authorization) {
      if (!(await isSentByPubSub(authorization))) return null;

      const notification = JSON.parse(Buffer.from(message.data, 'base64').toString());
      const event =
        notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
      return { purchaseId: event?.purchaseToken };
    },

    async fetchPurchase(token) {
      const subscription = await fetchSubscription(token);
      return subscription && convertSubscription(subscription);
    },

    async acknowledgePurchase(token) {
      const subscription = await fetchSubscription(token);
      if (!subscription || !needsAcknowledgement(subscription)) return;

      const [{ productId }] = subscription.lineItems;
      const path = `subscriptions/${productId}/tokens/${encodeURIComponent(token)}:acknowledge`;
      await fetchPlayApi(path, { method: 'POST' });
    },
  };
}
