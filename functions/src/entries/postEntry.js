import { assertPlausibleTime } from './assertPlausibleTime.js';
import { COLLECTIONS } from '../domain/documents.js';
import { buildUserEntry } from '../domain/entries.js';
import { buildSearchTerms } from '../domain/searchTerms.js';
import { runUserTransaction } from '../store/userTransaction.js';

/** Stores a new user entry. A repeated call with the same `body.id` changes nothing. */
export async function postEntry({ firestore }, { uid, body, now }) {
  const { id, ...fields } = body;
  assertPlausibleTime(fields.createdAt, now);

  const changes = await runUserTransaction(firestore, uid, async (reader, user) => {
    if (await reader.getDocument(COLLECTIONS.entries, id)) return [];

    const entry = buildUserEntry(fields, user.coachStyle);
    const patch = { ...entry, searchTerms: buildSearchTerms(entry) };
    return [{ collection: COLLECTIONS.entries, id, patch }];
  });
  return { changes };
}
