import { useMemo, useState } from 'react';
import { indexDocuments, selectDocuments } from '@/storage/localDocuments';
import { useDocumentQueries } from '@/storage/useDocuments';
import {
  buildNewerEntriesQuery,
  buildNewerPageQuery,
  buildOlderPageQuery,
  PAGE_SIZE,
  RECENT_ENTRIES_QUERY,
} from '../utils/entryQueries';

/**
 * One end of the loaded entries.
 *
 * @typedef {object} ThreadEdge
 * @property {import('@/storage/useDocuments').LoadStatus} status The state of its outermost page.
 * @property {boolean} hasMore
 * @property {() => void} loadMore
 * @property {() => void} refetch
 */

/** @returns {ThreadEdge} */
function useThreadEdge(pageQueries, addPage) {
  const { documents, status, refetch } = useDocumentQueries(pageQueries.slice(-1));
  const isPageFull = status === 'ready' && documents.length === PAGE_SIZE;
  return {
    status,
    refetch,
    hasMore: isPageFull || status !== 'ready',
    loadMore: () => isPageFull && addPage(),
  };
}

/**
 * Returns the loaded `entries` in ascending order, and the `older` and `newer` ThreadEdge. The
 * thread starts at the newest entry, or around `anchorTime`, which is an entry's `createdAt`.
 */
export function useThread(anchorTime) {
  const initialCursors = anchorTime ? [anchorTime] : [];
  const [olderCursors, setOlderCursors] = useState(initialCursors);
  const [newerCursors, setNewerCursors] = useState(initialCursors);

  const olderQueries = olderCursors.map(buildOlderPageQuery);
  const newerQueries = newerCursors.map(buildNewerPageQuery);
  if (!anchorTime) olderQueries.unshift(RECENT_ENTRIES_QUERY);
  // Holds the entries that new ones push out of the recent page, so that no gap opens.
  const gapQueries = anchorTime ? [] : olderCursors.slice(0, 1).map(buildNewerEntriesQuery);

  const { documents, ...loadState } = useDocumentQueries([
    ...gapQueries,
    ...olderQueries,
    ...newerQueries,
  ]);
  const entries = useMemo(
    () => selectDocuments(indexDocuments(documents), { orderBy: ['createdAt', 'asc'] }),
    [documents],
  );
  const older = useThreadEdge(olderQueries, () =>
    setOlderCursors([...olderCursors, entries[0].createdAt]),
  );
  const newer = useThreadEdge(newerQueries, () =>
    setNewerCursors([...newerCursors, entries.at(-1).createdAt]),
  );

  return { entries, older, newer, ...loadState };
}
