import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { EMULATOR_PORTS, LOOPBACK_HOST } from '../../dev/functions/emulators';

export const INSTANT = '2027-01-08T07:00:00.000Z';
export const CONSENT = { version: 1, acceptedAt: INSTANT };
export const EXPIRED = { entitledUntilMs: 1 };

export function expectAllowed(request) {
  return expect(request.then(() => 'allowed')).resolves.toBe('allowed');
}

export function expectDenied(request) {
  return expect(request).rejects.toMatchObject({ code: 'permission-denied' });
}

function buildUser(overrides) {
  const user = {
    timezone: 'Europe/Berlin',
    coachStyle: 'friend',
    goalsText: '',
    isOnboarded: true,
    trainingConsent: false,
    processingConsent: CONSENT,
    subscriptionState: 'trial',
    entitledUntilMs: Date.now() + 86_400_000,
    ...overrides,
  };
  return Object.fromEntries(Object.entries(user).filter(([, value]) => value !== undefined));
}

/**
 * Returns a function that creates a user, stores `data` at `path` under it, and resolves to that
 * document's reference for the `owner`, an entitled `otherUser` and a `signedOut` client.
 */
export function setUpRules() {
  let environment;
  let clients;

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: {
        host: LOOPBACK_HOST,
        port: EMULATOR_PORTS.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
    clients = {
      owner: environment.authenticatedContext('owner').firestore(),
      otherUser: environment.authenticatedContext('other').firestore(),
      signedOut: environment.unauthenticatedContext().firestore(),
    };
  });
  afterAll(() => environment.cleanup());

  return async function createReferences({ user, path = '', data } = {}) {
    await environment.clearFirestore();
    await environment.withSecurityRulesDisabled((context) => {
      const firestore = context.firestore();
      const batch = firestore.batch();
      if (user !== null) batch.set(firestore.doc('users/owner'), buildUser(user));
      batch.set(firestore.doc('users/other'), buildUser());
      if (data) batch.set(firestore.doc(`users/owner/${path}`), data);
      return batch.commit();
    });
    return Object.fromEntries(
      Object.entries(clients).map(([name, firestore]) => [
        name,
        firestore.doc(`users/owner/${path}`),
      ]),
    );
  };
}
