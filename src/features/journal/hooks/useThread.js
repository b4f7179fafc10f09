import { useMemo, useState } from 'react';
import { indexDocuments, selectDocuments } from '@/storage/localDocuments';
import { useDocumentQueries, useDocuments } from '@/storage/useDocuments';
import { buildThreadQueries, PAGE_SIZE } from '../utils/entryQueries';

/** Returns the loaded `entries` in ascending order, their load state, and `loadOlderEntries`. */
export function useThread() {
  const [cursors, setCursors] = useState([]);
  const queries = buildThreadQueries(cursors);
  const { documents, status, refetch } = useDocumentQueries(queries);
  const oldestPage = useDocuments(queries.at(-1)).documents;

  const entries = useMemo(
    () => selectDocuments(indexDocuments(documents), { orderBy: ['createdAt', 'asc'] }),
    [documents],
  );

  function loadOlderEntries() {
    if (status === 'ready' && oldestPage.length === PAGE_SIZE) {
      setCursors([...cursors, entries[0].createdAt]);
    }
  }

  return { entries, status, refetch, loadOlderEntries };
}
