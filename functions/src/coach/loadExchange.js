import { COLLECTIONS } from '../domain/documents.js';
import { getReplyId } from '../domain/entries.js';

/** Resolves to an `entry` and its `reply`. Each is null if it does not exist. */
export async function loadExchange(reader, entryId) {
  const [entry, reply] = await Promise.all(
    [entryId, getReplyId(entryId)].map((id) => reader.getDocument(COLLECTIONS.entries, id)),
  );
  return { entry, reply };
}
