import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, QueryObserver } from '@tanstack/react-query';
import fc from 'fast-check';
import uuid from 'react-native-uuid';
import { createAuthController } from '@/features/auth/services/createAuthController';
import { openSession } from '@/storage/openSession';
import { getQueryKey } from '@/storage/queryCache';
import { buildEntryBody } from '../support/entryFixtures';
import { stepsArbitrary } from '../support/faultSequences';
import { setUpApp } from '../support/setUpApp';

const SEQUENCE_COUNT = 5;

const app = setUpApp();
let account;
let controller;
let session;

beforeEach(async () => {
  // After a failed request, Firebase Auth leaves a 30 s timer that would keep Jest running.
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  onlineManager.setEventListener(app.services.network.addConnectionListener);
  account = await app.backend.createAccount();
  app.services.signIn.store.setState({ email: account.email });
  controller = createAuthController(app.services);
  await controller.signIn('google');
  ({ session } = controller.store.getState());
});

afterEach(() => {
  session.closeSession();
  jest.useRealTimers();
});

/** Passes each request whose URL contains `urlPart` to `respond(sendRequest)`. Returns its mock. */
function interceptRequests(urlPart, respond = (sendRequest) => sendRequest()) {
  const { fetch } = globalThis;
  const respondMock = jest.fn(respond);
  globalThis.fetch = async (url, request) => {
    const sendRequest = () => fetch(url, request);
    return url.includes(urlPart) ? respondMock(sendRequest) : sendRequest();
  };
  return respondMock;
}

function buildErrorResponse(status) {
  return Response.json({ error: { status, code: 'simulated' } }, { status });
}

async function saveCoachStyle(coachStyle) {
  const changes = [{ collection: 'users', id: account.uid, patch: { coachStyle } }];
  await session.writeQueue.enqueueWrite({ changes, summary: coachStyle });
  await session.writeQueue.flushWrites();
}

async function loadCoachStyle() {
  return (await account.getDocument('users', account.uid)).coachStyle;
}

describe('a Firestore request', () => {
  it('is repeated when it gets no response', async () => {
    interceptRequests(':commit').mockReturnValueOnce(new Promise(() => {}));

    const save = saveCoachStyle('executive');
    await jest.advanceTimersByTimeAsync(30_000);
    await save;

    expect(await loadCoachStyle()).toBe('executive');
  });

  it('is repeated when its token has expired', async () => {
    interceptRequests(':commit').mockReturnValueOnce(buildErrorResponse(401));

    await saveCoachStyle('executive');

    expect(await loadCoachStyle()).toBe('executive');
  });

  it('is marked as rejected, not repeated, when it is invalid', async () => {
    interceptRequests(':commit', () => buildErrorResponse(400));

    await saveCoachStyle('executive');

    const { writes } = session.writeQueue.store.getState();
    expect(writes).toMatchObject([{ rejectionCode: 'invalid_request' }]);
  });

  it('shares one checkAccess call with the requests that are refused with it', async () => {
    interceptRequests(':runQuery', () => buildErrorResponse(403));
    const checkAccess = interceptRequests('/checkAccess');

    await Promise.allSettled(
      ['goals', 'entries', 'patterns'].map((collection) => session.fetchDocuments({ collection })),
    );

    expect(checkAccess).toHaveBeenCalledTimes(1);
  });

  it("is not restarted by its own refusal when it reads a locked user's document", async () => {
    await account.setSubscription('expired');
    const readDocument = interceptRequests(':batchGet', () => buildErrorResponse(403));
    const query = { collection: 'users', id: account.uid };
    const observer = new QueryObserver(session.cache.queryClient, {
      queryKey: getQueryKey(query),
      queryFn: () => session.fetchDocuments(query),
      initialData: {},
      staleTime: 0,
      retry: false,
    });

    await new Promise((resolve) => observer.subscribe(({ isError }) => isError && resolve()));

    expect(readDocument).toHaveBeenCalledTimes(1);
  });
});

describe('after sign-out', () => {
  it('stores no late draft or write', async () => {
    await controller.signOut();

    await session.localValues.saveValue('composerDraft', 'Private draft');
    await saveCoachStyle('executive');

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('discards a late response', async () => {
    interceptRequests('/exportAll', (sendRequest) => sendRequest().finally(controller.signOut));

    await expect(session.callRoute('exportAll')).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

/** Returns the call for a `write` or `delete` step, and applies it to `expectedEntries`. */
function buildEntryCall({ type, id: key }, index, expectedEntries) {
  const storedEntry = expectedEntries.get(key);
  const id = storedEntry?.id ?? uuid.v4();
  if (type === 'delete') {
    expectedEntries.delete(key);
    return { name: 'deleteEntry', body: { id } };
  }

  const body = buildEntryBody({ id, text: `${index} 👩‍👩‍👧 שלום مرحبا` });
  expectedEntries.set(key, body);
  return storedEntry
    ? { name: 'editEntry', body: { id, text: body.text, editedAt: body.createdAt } }
    : { name: 'postEntry', body };
}

function indexTexts(entries) {
  return Object.fromEntries([...entries].map(({ id, text }) => [id, text]));
}

it('stores the last text of each remaining entry once, whatever the faults', async () => {
  const expectedEntries = new Map();
  const faults = [];
  interceptRequests(app.backend.apiUrl, async (sendRequest) => {
    const fault = faults.shift();
    if (typeof fault === 'number') return buildErrorResponse(fault);
    const response = await sendRequest();
    if (fault) throw new TypeError('Simulated lost response');
    return response;
  });

  async function runStep(step, index) {
    const { writeQueue } = session;
    if (step.id) {
      const call = buildEntryCall(step, index, expectedEntries);
      await writeQueue.enqueueWrite({ call, changes: [], summary: call.name });
    }
    if (step.type === 'connection') app.setFakeState('network', { isOnline: step.isOnline });
    if (step.type === 'fault') faults.push(step.fault);
    if (step.type === 'flush') await writeQueue.flushWrites();
    if (step.type === 'restart') {
      session.closeSession();
      // The request in progress reaches the server, but the closed queue does not record that.
      await writeQueue.flushWrites();
      session = await openSession({ services: app.services, uid: account.uid });
    }
  }

  for (const steps of fc.sample(stepsArbitrary, SEQUENCE_COUNT)) {
    for (const [index, step] of steps.entries()) await runStep(step, index);
    faults.length = 0;
    app.setFakeState('network', { isOnline: true });
    await session.writeQueue.flushWrites();

    const storedEntries = await account.listDocuments({ collection: 'entries' });
    expect(indexTexts(storedEntries)).toEqual(indexTexts(expectedEntries.values()));
    expect(session.writeQueue.store.getState().writes).toEqual([]);
  }
});
