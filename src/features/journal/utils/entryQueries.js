import { COLLECTIONS } from '@morrow/functions/domain/documents';

export const PAGE_SIZE = 30;

const NEWEST_FIRST = { collection: COLLECTIONS.entries, orderBy: ['createdAt', 'desc'] };

/** The only page of the thread that is stored on the device. */
export const RECENT_ENTRIES_QUERY = { ...NEWEST_FIRST, limit: PAGE_SIZE };

export const UNANSWERED_ENTRIES_QUERY = {
  collection: COLLECTIONS.entries,
  where: [['status', '==', 'pending']],
};

/** Returns the queries for a thread that has been paged back past each `createdAt` in `cursors`. */
export function buildThreadQueries(cursors) {
  if (cursors.length === 0) return [RECENT_ENTRIES_QUERY];

  return [
    RECENT_ENTRIES_QUERY,
    // Holds the entries that new ones push out of the recent page, so that no gap opens.
    { ...NEWEST_FIRST, where: [['createdAt', '>=', cursors[0]]], isTransient: true },
    ...cursors.map((cursor) => ({
      ...RECENT_ENTRIES_QUERY,
      where: [['createdAt', '<', cursor]],
      isTransient: true,
    })),
  ];
}
