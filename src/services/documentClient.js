import {
  collection,
  deleteField,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  where,
  writeBatch,
} from 'firebase/firestore/lite';
import { ApiError, HTTP_STATUS } from '@morrow/functions/domain/ApiError';
import { getCollectionPath } from '@morrow/functions/domain/documents';
import { convertPatchToMergeData } from '@morrow/functions/domain/mergePatch';
import { runWithIdleTimeout } from './runWithIdleTimeout';

const REQUEST_TIMEOUT_MS = 30_000;

/** The lite SDK reports every HTTP 400 as `failed-precondition`. */
const REFUSAL_CODES = ['permission-denied', 'invalid-argument', 'failed-precondition'];

function convertSnapshot(snapshot) {
  return { ...snapshot.data(), id: snapshot.id };
}

/** Returns the client for the Firestore documents of `uid`. Like `api`, it rejects with ApiError. */
export function createDocumentClient({ firebase: { firestore }, api, uid }) {
  const getCollection = (name) => collection(firestore, getCollectionPath(uid, name));
  let accessCheck;

  /** Refreshes an expired token. Rejects if the sign-in, subscription or account has ended. */
  function checkAccess() {
    accessCheck ??= api.callRoute('checkAccess').finally(() => (accessCheck = undefined));
    return accessCheck;
  }

  async function throwRequestError(error) {
    const isRefused = REFUSAL_CODES.includes(error.code);
    if (isRefused || error.code === 'unauthenticated') await checkAccess();
    if (!isRefused) throw error;

    const message = `Firestore refused the request: ${error.code}`;
    throw new ApiError(HTTP_STATUS.badRequest, 'invalid_request', message);
  }

  function awaitResponse(request) {
    return runWithIdleTimeout(() => request.catch(throwRequestError), REQUEST_TIMEOUT_MS);
  }

  /** @param {import('@morrow/functions/domain/documents').DocumentQuery} documentQuery */
  async function runQuery(documentQuery) {
    const reference = getCollection(documentQuery.collection);
    if (documentQuery.id) {
      const snapshot = await getDoc(doc(reference, documentQuery.id));
      return snapshot.exists() ? [convertSnapshot(snapshot)] : [];
    }

    const constraints = (documentQuery.where ?? []).map((condition) => where(...condition));
    if (documentQuery.orderBy) constraints.push(orderBy(...documentQuery.orderBy));
    if (documentQuery.limit) constraints.push(limit(documentQuery.limit));
    return (await getDocs(query(reference, ...constraints))).docs.map(convertSnapshot);
  }

  /** @param {import('@morrow/functions/domain/documents').Change[]} changes */
  async function commitBatch(changes) {
    const batch = writeBatch(firestore);
    for (const { collection: name, id, patch } of changes) {
      const reference = doc(getCollection(name), id);
      if (patch === null) batch.delete(reference);
      else batch.set(reference, convertPatchToMergeData(patch, deleteField()), { merge: true });
    }
    await batch.commit();
  }

  return {
    fetchDocuments: (documentQuery) => awaitResponse(runQuery(documentQuery)),
    writeChanges: (changes) => awaitResponse(commitBatch(changes)),
  };
}
