import { FieldValue } from 'firebase-admin/firestore';
import { createUserReader } from './userReader.js';
import { ApiError, HTTP_STATUS } from '../domain/ApiError.js';
import { COLLECTIONS, getCollectionPath } from '../domain/documents.js';
import { convertPatchToMergeData } from '../domain/mergePatch.js';

/** @typedef {import('../domain/documents.js').Change} Change */

export function createAccountDeletedError() {
  return new ApiError(HTTP_STATUS.gone, 'account_deleted', 'The user is deleted or missing');
}

/** Resolves to the user document. Throws `account_deleted` if it is missing or marked deleted. */
export async function getActiveUser(reader, uid) {
  const user = await reader.getDocument(COLLECTIONS.users, uid);
  if (!user || user.deletedAt) throw createAccountDeletedError();
  return user;
}

/**
 * Commits the changes that `buildChanges` returns in one transaction, and resolves to them. It
 * refuses a deleted user, so that no late request or task can recreate that user's documents.
 *
 * @param {(reader: ReturnType<typeof createUserReader>, user: object) => Change[] | Promise<Change[]>} buildChanges
 *   Runs again on contention, so it must have no side effects.
 * @returns {Promise<Change[]>}
 */
export function runUserTransaction(firestore, uid, buildChanges) {
  return firestore.runTransaction(async (transaction) => {
    const reader = createUserReader(firestore, uid, transaction);
    const changes = await buildChanges(reader, await getActiveUser(reader, uid));

    for (const { collection, id, patch } of changes) {
      const reference = firestore.collection(getCollectionPath(uid, collection)).doc(id);
      if (patch === null) {
        transaction.delete(reference);
      } else {
        const data = convertPatchToMergeData(patch, FieldValue.delete());
        transaction.set(reference, data, { merge: true });
      }
    }
    return changes;
  });
}
