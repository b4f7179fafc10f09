import { FieldPath } from 'firebase-admin/firestore';
import { COLLECTIONS, getCollectionPath } from '../domain/documents.js';
import { buildQueryTerms, matchesSearch } from '../domain/searchTerms.js';

const BATCH_SIZE = 20;
const MAX_BATCH_COUNT = 10;

/** Firestore allows one `array-contains` per query, so the term with the fewest entries is used. */
async function selectCandidateQuery(collection, terms) {
  const queries = terms.map((term) => collection.where('searchTerms', 'array-contains', term));
  if (queries.length === 1) return queries[0];

  // A count costs one read per 1,000 entries.
  const snapshots = await Promise.all(queries.map((query) => query.limit(1000).count().get()));
  const counts = snapshots.map((snapshot) => snapshot.data().count);
  return queries[counts.indexOf(Math.min(...counts))];
}

/**
 * Responds with the `entries` after `body.cursor` that match `body.searchText`, newest first, and
 * with `nextCursor` if older entries may match too.
 */
export async function searchEntries({ firestore }, { uid, body: { searchText, cursor } }) {
  const collection = firestore.collection(getCollectionPath(uid, COLLECTIONS.entries));
  const query = (await selectCandidateQuery(collection, buildQueryTerms(searchText)))
    .select('createdAt', 'localDate', 'author', 'kind', 'text')
    .orderBy('createdAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(BATCH_SIZE);
  const entries = [];
  let nextCursor = cursor;

  for (let index = 0; index < MAX_BATCH_COUNT && entries.length < BATCH_SIZE; index += 1) {
    const batchQuery = nextCursor ? query.startAfter(nextCursor.createdAt, nextCursor.id) : query;
    const { docs } = await batchQuery.get();
    const candidates = docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));

    entries.push(...candidates.filter((entry) => matchesSearch(entry.text, searchText)));
    if (candidates.length < BATCH_SIZE) return { entries };

    const { createdAt, id } = candidates.at(-1);
    nextCursor = { createdAt, id };
  }
  return { entries, nextCursor };
}
