import { randomUUID } from 'node:crypto';
import { COLLECTIONS } from '../domain/documents.js';
import { createAccountDeletedError } from '../store/userTransaction.js';

function buildNewUser({ uid, timezone, now }) {
  return {
    authSubject: uid,
    createdAt: now.toISOString(),
    timezone,
    coachStyle: 'friend',
    goalsText: '',
    isOnboarded: false,
    trainingConsent: false,
    subscriptionState: 'none',
    entitledUntilMs: 0,
    storeAccountToken: randomUUID(),
    healthLinked: false,
    nextPatternRunAt: now.toISOString(),
    nextWeeklyInsightAt: now.toISOString(),
  };
}

/** Creates the user document on the first sign-in. Later calls change nothing. */
export async function createUser({ firestore }, { uid, body, now }) {
  const reference = firestore.collection(COLLECTIONS.users).doc(uid);

  const user = await firestore.runTransaction(async (transaction) => {
    const existingUser = (await transaction.get(reference)).data();
    if (existingUser) return existingUser;

    const newUser = buildNewUser({ uid, timezone: body.timezone, now });
    transaction.create(reference, newUser);
    return newUser;
  });
  if (user.deletedAt) throw createAccountDeletedError();
}
