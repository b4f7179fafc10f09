import { COLLECTIONS, getCollectionPath } from '../domain/documents.js';
import { unpackFacts } from '../domain/facts.js';

export const FACT_CACHE_TTL_MS = 30 * 60 * 1000;
/** 3,000 facts take about 1.5 MB. */
const MAX_USER_COUNT = 40;

/** `{ loadedAt, documents }` by uid, the least recently loaded first. */
const cacheByUid = new Map();

function evictUsers(now) {
  for (const [uid, { loadedAt }] of cacheByUid) {
    const isExpired = now - loadedAt >= FACT_CACHE_TTL_MS;
    if (isExpired || cacheByUid.size > MAX_USER_COUNT) cacheByUid.delete(uid);
  }
}

function unpackSnapshot(snapshot) {
  const { id, updateTime } = snapshot;
  return { id, updateTime, facts: unpackFacts([{ ...snapshot.data(), id }]) };
}

/** Lists the documents without their fields, and reads only those with a new `updateTime`. */
async function revalidateDocuments(collection, cachedDocuments) {
  const { docs } = await collection.select().get();
  return Promise.all(
    docs.map(async ({ id, ref, updateTime }) => {
      const cachedDocument = cachedDocuments.find((document) => document.id === id);
      const isCurrent = cachedDocument?.updateTime?.isEqual(updateTime);
      return isCurrent ? cachedDocument : unpackSnapshot(await ref.get());
    }),
  );
}

/**
 * Resolves to the same facts as `loadFacts`, but transfers and parses only the documents that have
 * changed since this instance last loaded them. The caller must not mutate a fact.
 */
export async function loadCachedFacts(firestore, { uid, now }) {
  evictUsers(now);
  const collection = firestore.collection(getCollectionPath(uid, COLLECTIONS.memoryFacts));
  const documents = cacheByUid.has(uid)
    ? await revalidateDocuments(collection, cacheByUid.get(uid).documents)
    : (await collection.get()).docs.map(unpackSnapshot);

  cacheByUid.delete(uid);
  cacheByUid.set(uid, { loadedAt: now, documents });
  return documents.flatMap(({ facts }) => facts);
}
