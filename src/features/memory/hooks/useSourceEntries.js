import { useState } from 'react';
import { useDocumentQueries } from '@/storage/useDocuments';
import { COLLECTIONS } from '@morrow/functions/domain/documents';

const PAGE_SIZE = 5;

/** Returns the `entries` that a fact came from, newest first and one page at a time. */
export function useSourceEntries({ sourceEntryIds }) {
  const [entryCount, setEntryCount] = useState(PAGE_SIZE);
  const { documents, ...loadState } = useDocumentQueries(
    sourceEntryIds
      .slice(-entryCount)
      .reverse()
      .map((id) => ({ collection: COLLECTIONS.entries, id, isTransient: true })),
  );

  return {
    entries: documents,
    hasMoreEntries: sourceEntryIds.length > entryCount,
    loadMoreEntries: () => setEntryCount(entryCount + PAGE_SIZE),
    ...loadState,
  };
}
