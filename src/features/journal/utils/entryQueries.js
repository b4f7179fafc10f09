import { COLLECTIONS } from '@morrow/functions/domain/documents';

export const PAGE_SIZE = 30;

const NEWEST_FIRST = { collection: COLLECTIONS.entries, orderBy: ['createdAt', 'desc'] };

/** The only page of the thread that is stored on the device. */
export const RECENT_ENTRIES_QUERY = { ...NEWEST_FIRST, limit: PAGE_SIZE };

export const UNANSWERED_ENTRIES_QUERY = {
  collection: COLLECTIONS.entries,
  where: [['status', '==', 'pending']],
};

export function buildOlderPageQuery(cursor) {
  return { ...RECENT_ENTRIES_QUERY, where: [['createdAt', '<', cursor]], isTransient: true };
}

/** Selects the entry created at `cursor` and every later one. */
export function buildNewerEntriesQuery(cursor) {
  return {
    collection: COLLECTIONS.entries,
    where: [['createdAt', '>=', cursor]],
    orderBy: ['createdAt', 'asc'],
    isTransient: true,
  };
}

export function buildNewerPageQuery(cursor) {
  return { ...buildNewerEntriesQuery(cursor), limit: PAGE_SIZE };
}
