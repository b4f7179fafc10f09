import { COLLECTIONS } from '../domain/documents.js';
import { getStoragePath } from '../domain/media.js';
import { revokeAppleToken } from '../oauth/revokeAppleToken.js';
import { ROOT_COLLECTIONS } from '../store/rootCollections.js';

async function deleteIdentity(dependencies, uid) {
  await revokeAppleToken(dependencies, uid);
  try {
    await dependencies.auth.deleteUser(uid);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

/** Replaces the user document with a marker that refuses all writes, and starts the purge. */
export async function deleteAll(dependencies, { uid, now }) {
  const { firestore, taskQueue } = dependencies;
  await firestore.collection(COLLECTIONS.users).doc(uid).set({ deletedAt: now.toISOString() });
  await taskQueue.enqueueTask('purgeAccount', { uid });
  await deleteIdentity(dependencies, uid);
}

/** Deletes everything that `uid` owns. The marker goes last, so an interrupted purge is resumed. */
export async function purgeAccount(dependencies, { uid }) {
  const { firestore, fileStore } = dependencies;
  const userReference = firestore.collection(COLLECTIONS.users).doc(uid);

  await deleteIdentity(dependencies, uid);
  for (const collection of Object.values(ROOT_COLLECTIONS)) {
    const { docs } = await firestore.collection(collection).where('uid', '==', uid).get();
    await Promise.all(docs.map((snapshot) => snapshot.ref.delete()));
  }
  for (const collection of await userReference.listCollections())
    await firestore.recursiveDelete(collection);
  await fileStore.deleteFiles(getStoragePath(uid));
  await userReference.delete();
}

/** Enqueues a purge for each marker, in case its request ended before it could enqueue one. */
export async function resumeDeletions({ firestore, taskQueue }, { now }) {
  const resumedAt = now.toISOString();
  const { docs } = await firestore
    .collection(COLLECTIONS.users)
    .where('deletedAt', '<=', resumedAt)
    .get();
  await Promise.all(
    docs.map(({ id }) => taskQueue.enqueueTask('purgeAccount', { uid: id, resumedAt })),
  );
}

export async function getAccountStatus({ firestore }, { body }) {
  const user = (await firestore.collection(COLLECTIONS.users).doc(body.uid).get()).data();
  return { isDeleted: !user || 'deletedAt' in user };
}
