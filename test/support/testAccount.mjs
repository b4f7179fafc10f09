import { randomUUID } from 'node:crypto';
import { createUserReader } from '@morrow/functions/store/userReader';
import { runUserTransaction } from '@morrow/functions/store/userTransaction';
import { EMULATOR_ENVIRONMENT } from '../../dev/functions/emulators.js';
import { seedAccount } from '../../dev/functions/seed/seedAccount.js';
import { setSubscription } from '../../dev/functions/seed/setSubscription.js';
import { buildTestIdToken } from '../../dev/functions/seed/testAccounts.js';

const SIGN_IN_URL = `http://${EMULATOR_ENVIRONMENT.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:signInWithIdp?key=emulator`;

function postJson(url, body, headers) {
  return fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

async function fetchIdToken(email) {
  const postBody = new URLSearchParams({
    providerId: 'google.com',
    id_token: buildTestIdToken(email),
  }).toString();
  const response = await postJson(SIGN_IN_URL, {
    postBody,
    requestUri: 'http://localhost',
    returnSecureToken: true,
  });
  return (await response.json()).idToken;
}

/**
 * Creates an account with a unique address. `options.subscription` defaults to `active`; null
 * creates only the Auth user. `options.historyDayCount` seeds that many days.
 */
export async function createTestAccount({ dependencies, apiUrl }, options) {
  const email = `${randomUUID().slice(0, 13)}@example.com`;
  const uid = await seedAccount(dependencies, { email, subscription: 'active', ...options });
  const headers = { Authorization: `Bearer ${await fetchIdToken(email)}` };

  return {
    uid,
    email,
    headers,
    ...createUserReader(dependencies.firestore, uid),
    writeChanges: (changes) => runUserTransaction(dependencies.firestore, uid, () => changes),
    setSubscription: (state) => setSubscription(dependencies, { uid, state }),
    /** Resolves to the response's `{ status, body }`. */
    async callRoute(name, body = {}) {
      const response = await postJson(`${apiUrl}/${name}`, body, headers);
      return { status: response.status, body: await response.json() };
    },
    /** Resolves to the streamed `text` and the final `result` or `error`. */
    async streamRoute(name, body) {
      const response = await postJson(`${apiUrl}/${name}`, body, headers);
      const messages = (await response.text()).split('\n\n').filter(Boolean);
      const events = messages.map((message) => JSON.parse(message.replace('data: ', '')));
      return { text: events.map((event) => event.chunk).join(''), ...events.at(-1) };
    },
  };
}
