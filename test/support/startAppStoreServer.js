import { createPublicKey, randomInt } from 'node:crypto';
import { AutoRenewStatus, Status } from '@apple/app-store-server-library';
import express from 'express';
import { jwtVerify } from 'jose';
import { createAppleSigner, generatePemKeyPair } from './appleSigning';
import { startHttpServer } from './startHttpServer.mjs';

const APP = { bundleId: 'com.example.morrow', appAppleId: 1234, environment: 'Production' };
const ISSUER_ID = 'test-issuer';
const STATUS_BY_STATE = {
  trial: Status.ACTIVE,
  active: Status.ACTIVE,
  cancelled: Status.ACTIVE,
  gracePeriod: Status.BILLING_GRACE_PERIOD,
  onHold: Status.BILLING_RETRY,
  expired: Status.EXPIRED,
  refunded: Status.REVOKED,
};

function buildTransaction({ id, state, expiresAtMs, accountToken, environment = APP.environment }) {
  return {
    bundleId: APP.bundleId,
    environment,
    originalTransactionId: id,
    expiresDate: state === 'gracePeriod' ? Date.now() - 1000 : expiresAtMs,
    offerDiscountType: state === 'trial' ? 'FREE_TRIAL' : undefined,
    appAccountToken: accountToken,
  };
}

function buildRenewalInfo({ state, expiresAtMs, environment = APP.environment }) {
  return {
    environment,
    autoRenewStatus: state === 'cancelled' ? AutoRenewStatus.OFF : AutoRenewStatus.ON,
    gracePeriodExpiresDate: state === 'gracePeriod' ? expiresAtMs : undefined,
  };
}

/** @returns {Promise<import('./setUpStores').MockStore>} A mock of the App Store Server API. */
export async function startAppStoreServer() {
  const { rootCertificate, signPayload } = createAppleSigner();
  const { publicKey, privateKey } = generatePemKeyPair();
  const subscriptions = new Map();

  async function sendStatuses({ params, headers }, response) {
    await jwtVerify(headers.authorization.replace('Bearer ', ''), createPublicKey(publicKey), {
      issuer: ISSUER_ID,
      audience: 'appstoreconnect-v1',
      requiredClaims: ['bid', 'exp'],
    });
    const subscription = subscriptions.get(params.id);
    if (!subscription || buildTransaction(subscription).environment !== params.environment) {
      response.sendStatus(404);
      return;
    }
    const lastTransaction = {
      originalTransactionId: subscription.id,
      status: STATUS_BY_STATE[subscription.state],
      signedTransactionInfo: await signPayload(buildTransaction(subscription)),
      signedRenewalInfo: await signPayload(buildRenewalInfo(subscription)),
    };
    response.json({ data: [{ lastTransactions: [lastTransaction] }] });
  }

  const { url, stopServer } = await startHttpServer(
    express().get('/:environment/inApps/v1/subscriptions/:id', sendStatuses),
  );

  return {
    stopServer,
    config: {
      ...APP,
      apiUrls: { Production: `${url}/Production`, Sandbox: `${url}/Sandbox` },
      rootCertificate,
      checksRevocation: false,
      issuerId: ISSUER_ID,
      signingKey: { keyId: 'test-key', privateKey },
    },
    addSubscription(fields) {
      const subscription = { id: String(randomInt(2 ** 47)), ...fields };
      subscriptions.set(subscription.id, subscription);
      return subscription;
    },
    buildProof: async (subscription, overrides) => ({
      store: 'apple',
      token: await signPayload({ ...buildTransaction(subscription), ...overrides }),
    }),
    async buildNotification(subscription) {
      const signedTransactionInfo =
        subscription && (await signPayload(buildTransaction(subscription)));
      const signedPayload = await signPayload({ data: { ...APP, signedTransactionInfo } });
      return { routeName: 'appStoreNotification', body: { signedPayload } };
    },
  };
}
