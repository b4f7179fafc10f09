import { buildSearchTerms } from '@morrow/functions/domain/searchTerms';

const FIRST_ENTRY_TIME_MS = Date.parse('2020-03-02T08:00:00.000Z');
const ENTRY_INTERVAL_MS = 8 * 60 * 60 * 1000;

export const JPEG_BYTES = Buffer.from('ffd8ffe000104a464946', 'hex');
export const M4A_BYTES = Buffer.from('\0\0\0\x10ftypM4A \0\0\0\0');

/** Stores one sent entry for each of `texts`, oldest first, with the id `stored-<index>`. */
export function storeEntries(account, texts) {
  return account.writeChanges(
    texts.map((text, index) => {
      const createdAt = new Date(FIRST_ENTRY_TIME_MS + index * ENTRY_INTERVAL_MS).toISOString();
      const patch = {
        createdAt,
        localDate: createdAt.slice(0, 10),
        author: 'user',
        kind: 'text',
        status: 'sent',
        text,
        searchTerms: buildSearchTerms({ text }),
      };
      return { collection: 'entries', id: `stored-${index}`, patch };
    }),
  );
}

/** Resolves to the account's own entries, oldest first. */
export async function listUserEntries(account) {
  const entries = await account.listDocuments({
    collection: 'entries',
    orderBy: ['createdAt', 'asc'],
  });
  return entries.filter((entry) => entry.author === 'user');
}
