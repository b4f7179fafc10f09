import { routes } from '@morrow/functions/registry';
import { isolatedFirestore } from '../support/isolatedFirestore.mjs';
import { listStoredData } from '../support/listStoredData';
import { startBackend } from '../support/startBackend.mjs';

let backend;
let accounts;

async function fetchStatus(route, { headers }, body = '{}') {
  const request =
    route.method === 'get'
      ? { headers }
      : { method: 'POST', headers: { ...headers, 'Content-Type': 'application/json' }, body };
  return (await fetch(`${backend.apiUrl}/${route.name}`, request)).status;
}

function listRouteNames(access) {
  return routes
    .filter((route) => route.access === access)
    .map((route) => route.name)
    .sort();
}

beforeAll(async () => {
  backend = await startBackend({ firestore: isolatedFirestore });
  accounts = {
    active: await backend.createAccount(),
    expired: await backend.createAccount({ subscription: 'expired' }),
    deleted: await backend.createAccount(),
  };
  await accounts.deleted.callRoute('deleteAll');
});
afterAll(() => backend.stopServer());

it('exempts only the expected routes from the subscription', () => {
  expect([...listRouteNames('account'), ...listRouteNames('token')]).toEqual([
    'exportAll',
    'getMedia',
    'refreshSubscription',
    'saveAppleToken',
    'verifyPurchase',
    'createUser',
    'deleteAll',
  ]);
});

it('exempts only the expected routes from the token', () => {
  expect(listRouteNames('public')).toEqual([
    'appStoreNotification',
    'finishSignIn',
    'getAccountStatus',
    'playNotification',
    'signInCallback',
    'signInCallback',
    'startSignIn',
  ]);
});

it('forbids caching a response', async () => {
  const { headers } = await fetch(`${backend.apiUrl}/exportAll`, {
    method: 'POST',
    headers: { ...accounts.active.headers, 'Content-Type': 'application/json' },
    body: '{}',
  });

  expect(headers.get('Cache-Control')).toBe('no-store');
});

const isPost = (route) => route.method !== 'get';
const buildOversizedBody = (route) =>
  JSON.stringify({ text: 'x'.repeat(route.maxBodyBytes ?? 100_000) });

const REFUSALS = [
  { input: 'no token', status: 401, sendRequest: (route) => fetchStatus(route, {}) },
  {
    input: 'a malformed token',
    status: 401,
    sendRequest: (route) => fetchStatus(route, { headers: { Authorization: 'Bearer x' } }),
  },
  {
    input: "a deleted user's token",
    status: 410,
    sendRequest: (route) => fetchStatus(route, accounts.deleted),
  },
  {
    input: 'an expired subscription',
    status: 402,
    appliesTo: (route) => route.access === 'entitled',
    sendRequest: (route) => fetchStatus(route, accounts.expired),
  },
  {
    input: "another user's id",
    status: 400,
    sendRequest: (route) =>
      fetchStatus(route, accounts.active, JSON.stringify({ uid: accounts.expired.uid })),
  },
  {
    input: 'a malformed body',
    status: 400,
    appliesTo: isPost,
    sendRequest: (route) => fetchStatus(route, accounts.active, '[1]'),
  },
  {
    input: 'an oversized body',
    status: 413,
    appliesTo: isPost,
    sendRequest: (route) => fetchStatus(route, accounts.active, buildOversizedBody(route)),
  },
];

it.each(REFUSALS)(
  'answers $input with $status on every route, and changes nothing',
  async ({ status, appliesTo = () => true, sendRequest }) => {
    const readAllData = () =>
      Promise.all(
        Object.values(accounts).map(({ uid }) => listStoredData(backend.dependencies, uid)),
      );
    const initialData = await readAllData();

    for (const route of routes.filter(({ access }) => access !== 'public').filter(appliesTo)) {
      expect({ [route.name]: await sendRequest(route) }).toEqual({ [route.name]: status });
    }

    expect(await readAllData()).toEqual(initialData);
  },
);
