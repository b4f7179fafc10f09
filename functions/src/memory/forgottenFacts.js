import { extractStems } from './extractTerms.js';
import { getFactId, hashText } from './mergeFacts.js';
import { addDays } from '../domain/dates.js';
import { COLLECTIONS } from '../domain/documents.js';
import { getSearchableText } from '../domain/facts.js';

/**
 * An entry can be analysed after a fact was forgotten or corrected: on an edit, a retry or a late
 * sync. A tombstone holds the hashed terms of the old wording, so that it cannot return that way.
 */

function hashTerms(text) {
  return [...new Set(extractStems(text))].map(hashText);
}

export function buildTombstoneChange({ id, text = '', sourceEntryIds = [] }, now) {
  return {
    collection: COLLECTIONS.forgottenFacts,
    id: hashText(`${id} ${text}`),
    patch: {
      factId: id,
      termHashes: hashTerms(text),
      sourceEntryIds,
      forgottenAt: now.toISOString(),
    },
  };
}

/** Resolves to the tombstones that apply to `entry`. What the user writes after one is new. */
export async function loadTombstones(reader, { id, createdAt }) {
  const tombstones = await reader.listDocuments({
    collection: COLLECTIONS.forgottenFacts,
    // `createdAt` comes from the device, whose clock can be up to a day ahead.
    where: [['forgottenAt', '>=', addDays(createdAt, -1)]],
  });
  return tombstones.filter(
    ({ forgottenAt, sourceEntryIds }) => forgottenAt >= createdAt || sourceEntryIds.includes(id),
  );
}

/** The model can reword a fact, so one shared term is a match in the entry that it came from. */
export function isForgotten(extractedFact, { entry, tombstones }) {
  const factHashes = hashTerms(getSearchableText(extractedFact));

  return tombstones.some(({ factId, termHashes, sourceEntryIds }) => {
    const sharedCount = termHashes.filter((hash) => factHashes.includes(hash)).length;
    const maxSharedCount = sourceEntryIds.includes(entry.id) ? 0 : termHashes.length / 2;
    return factId === getFactId(extractedFact) || sharedCount > maxSharedCount;
  });
}
