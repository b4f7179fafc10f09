import { generateKeyPairSync, randomUUID } from 'node:crypto';
import express from 'express';
import { SignJWT } from 'jose';
import { startHttpServer } from './startHttpServer.mjs';

const PACKAGE_NAME = 'com.example.morrow';
const ACCESS_TOKEN = 'test-access-token';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
const PUSH_CLAIMS = {
  iss: 'https://accounts.google.com',
  aud: 'test-audience',
  email: 'play-push@example.com',
  email_verified: true,
};
const PLAY_STATE_BY_STATE = {
  pending: 'PENDING',
  trial: 'ACTIVE',
  active: 'ACTIVE',
  cancelled: 'CANCELED',
  gracePeriod: 'IN_GRACE_PERIOD',
  onHold: 'ON_HOLD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
};

function buildResource({
  state,
  expiresAtMs,
  accountToken,
  linkedPurchaseToken,
  acknowledgementCount,
}) {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${PLAY_STATE_BY_STATE[state]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledgementCount ? 'ACKNOWLEDGED' : 'PENDING'}`,
    externalAccountIdentifiers: accountToken && { obfuscatedExternalAccountId: accountToken },
    linkedPurchaseToken,
    lineItems: [
      {
        productId: 'morrow',
        expiryTime: new Date(expiresAtMs).toISOString(),
        autoRenewingPlan: state === 'cancelled' ? {} : { autoRenewEnabled: true },
        offerPhase: state === 'trial' ? { freeTrial: {} } : { basePrice: {} },
      },
    ],
  };
}

function createPlayApi(subscriptions, publicKey) {
  return express()
    .get('/certs', (_request, response) => {
      response.json({ keys: [publicKey.export({ format: 'jwk' })] });
    })
    .use((request, response, next) => {
      if (request.get('Authorization') === `Bearer ${ACCESS_TOKEN}`) next();
      else response.sendStatus(401);
    })
    .get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:id`, ({ params }, response) => {
      if (subscriptions.has(params.id)) response.json(buildResource(subscriptions.get(params.id)));
      else response.sendStatus(400);
    })
    .post(
      `${PURCHASES_PATH}/subscriptions/morrow/tokens/:id\\:acknowledge`,
      ({ params }, response) => {
        subscriptions.get(params.id).acknowledgementCount += 1;
        response.end();
      },
    );
}

/** @returns {Promise<import('./setUpStores').MockStore>} A mock of the Play Developer API. */
export async function startPlayServer() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const subscriptions = new Map();
  const { url, stopServer } = await startHttpServer(createPlayApi(subscriptions, publicKey));

  return {
    stopServer,
    config: {
      apiUrl: url,
      packageName: PACKAGE_NAME,
      getAccessToken: async () => ACCESS_TOKEN,
      push: {
        jwksUrl: `${url}/certs`,
        audience: PUSH_CLAIMS.aud,
        serviceAccount: PUSH_CLAIMS.email,
      },
    },
    addSubscription(fields) {
      const subscription = { id: randomUUID(), acknowledgementCount: 0, ...fields };
      subscriptions.set(subscription.id, subscription);
      return subscription;
    },
    buildProof: async ({ id }) => ({ store: 'google', token: id }),
    async buildNotification(subscription, claimOverrides) {
      const event = subscription
        ? { subscriptionNotification: { purchaseToken: subscription.id } }
        : { testNotification: {} };
      const data = Buffer.from(JSON.stringify({ packageName: PACKAGE_NAME, ...event }));
      const idToken = await new SignJWT({ ...PUSH_CLAIMS, ...claimOverrides })
        .setProtectedHeader({ alg: 'RS256' })
        .sign(privateKey);
      return {
        routeName: 'playNotification',
        headers: { Authorization: `Bearer ${idToken}` },
        body: { message: { data: data.toString('base64') } },
      };
    },
  };
}
