import { COLLECTIONS } from '../domain/documents.js';
import { getReplyId } from '../domain/entries.js';

/** Resolves to an `entry` and its `reply`. Each is null if it does not exist. */
export async function loadExchange(reader, entryId) {
  const ids = [entryId, getReplyId(entryId)];
  const entries = await reader.getDocuments(COLLECTIONS.entries, ids);
  const [entry, reply] = ids.map((id) => entries.find((document) => document.id === id) ?? null);
  return { entry, reply };
}
