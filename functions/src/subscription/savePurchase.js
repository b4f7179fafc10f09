import { FieldValue } from 'firebase-admin/firestore';
import { buildSubscriptionPatch } from './buildSubscriptionPatch.js';
import { buildPurchasesQuery, getPurchaseReference } from './purchaseRecords.js';
import { COLLECTIONS } from '../domain/documents.js';
import { convertPatchToMergeData } from '../domain/mergePatch.js';

const REPLACED_STATE = { expiresAtMs: 0, renewalState: 'cancelled', isReplaced: true };

function createPurchaseReader(firestore, transaction) {
  const users = firestore.collection(COLLECTIONS.users);

  return {
    async getRecord(store, purchaseId) {
      const reference = getPurchaseReference(firestore, { store, purchaseId });
      return (await transaction.get(reference)).data();
    },
    async listRecords(uid) {
      const { docs } = await transaction.get(buildPurchasesQuery(firestore, uid));
      return docs.map((snapshot) => snapshot.data());
    },
    async findBuyerUid(accountToken) {
      const { docs } = await transaction.get(users.where('storeAccountToken', '==', accountToken));
      return docs[0]?.id;
    },
    /** Resolves to the distinct `uids` whose account is not deleted, in their given order. */
    async filterActiveUids(uids) {
      const snapshots = await Promise.all(
        [...new Set(uids)].filter(Boolean).map((uid) => transaction.get(users.doc(uid))),
      );
      return snapshots.filter((user) => user.exists && !user.get('deletedAt')).map(({ id }) => id);
    },
  };
}

function buildRecords({ purchase, storedRecord, uid, now }) {
  const { store, purchaseId, expiresAtMs, isTrial, renewalState, replacedPurchaseId } = purchase;
  const fetchedAtMs = now.getTime();
  // Concurrent requests can commit in another order than they fetched.
  const isOutdated = storedRecord?.isReplaced || storedRecord?.fetchedAtMs > fetchedAtMs;
  const record = isOutdated
    ? { ...storedRecord, uid }
    : {
        uid,
        store,
        purchaseId,
        expiresAtMs,
        isTrial,
        renewalState,
        fetchedAtMs,
        isReplaced: false,
      };

  return replacedPurchaseId
    ? [record, { ...record, ...REPLACED_STATE, purchaseId: replacedPurchaseId }]
    : [record];
}

/** Resolves to the change of the user document of `uid` that follows from writing `newRecords`. */
async function buildUserChange(reader, { uid, newRecords, now }) {
  const records = [...(await reader.listRecords(uid)), ...newRecords];
  const latestRecords = new Map(records.map((record) => [record.purchaseId, record]));
  const ownRecords = [...latestRecords.values()].filter((record) => record.uid === uid);
  return { collection: COLLECTIONS.users, id: uid, patch: buildSubscriptionPatch(ownRecords, now) };
}

/**
 * Binds `purchase` to its owner, and rewrites the subscription fields of every account that gains
 * or loses it. The owner is the first existing account of: the buyer, the current owner, the owner
 * of the purchase that it replaces, and `claimantUid`. Without one, nothing is written.
 *
 * @returns {Promise<import('../domain/documents.js').Change | undefined>} The change of the owner's
 *   user document.
 */
export function savePurchase(firestore, { purchase, claimantUid, now }) {
  const { store, purchaseId, replacedPurchaseId, accountToken } = purchase;

  return firestore.runTransaction(async (transaction) => {
    const reader = createPurchaseReader(firestore, transaction);
    const storedRecord = await reader.getRecord(store, purchaseId);
    const linkedUids = await reader.filterActiveUids([
      accountToken && (await reader.findBuyerUid(accountToken)),
      storedRecord?.uid,
      replacedPurchaseId && (await reader.getRecord(store, replacedPurchaseId))?.uid,
    ]);
    const uids = linkedUids.length > 0 ? linkedUids : await reader.filterActiveUids([claimantUid]);
    if (uids.length === 0) return undefined;

    const newRecords = buildRecords({ purchase, storedRecord, uid: uids[0], now });
    const changes = await Promise.all(
      uids.map((uid) => buildUserChange(reader, { uid, newRecords, now })),
    );

    for (const record of newRecords) {
      transaction.set(getPurchaseReference(firestore, record), record);
    }
    for (const { collection, id, patch } of changes) {
      const data = convertPatchToMergeData(patch, FieldValue.delete());
      transaction.update(firestore.collection(collection).doc(id), data);
    }
    return changes[0];
  });
}
