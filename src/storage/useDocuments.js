import { hashKey, useQueries } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { listMonths } from '@morrow/functions/domain/dates';
import { unpackDays } from '@morrow/functions/domain/documents';
import { applyChanges, filterChanges, indexDocuments, selectDocuments } from './localDocuments';
import { getQueryKey } from './queryCache';
import { useSession } from './SessionContext';
import { listPendingChanges, useQueuedWrites } from './useQueuedWrites';

/**
 * `ready` as soon as server data is cached, however old. Otherwise the reason why none is.
 *
 * @typedef {'ready' | 'loading' | 'offline' | 'error'} LoadStatus
 */

const TRANSIENT_GC_TIME_MS = 60_000;

function getLoadStatus(results) {
  const missingResults = results.filter((result) => result.data === undefined);
  if (missingResults.length === 0) return 'ready';
  if (missingResults.some((result) => result.isPaused)) return 'offline';
  return missingResults.some((result) => result.isError) ? 'error' : 'loading';
}

function combineResults(results) {
  return { status: getLoadStatus(results), pages: results.map((result) => result.data) };
}

/**
 * Returns the concatenated results of `documentQueries` with the unsent writes applied, so that a
 * refetch never hides a pending write.
 *
 * @param {(import('@morrow/functions/domain/documents').DocumentQuery & { isTransient?: boolean })[]} documentQueries
 * @returns {{ documents: object[], status: LoadStatus, refetch: () => Promise<unknown> }}
 */
export function useDocumentQueries(documentQueries) {
  const { fetchDocuments, cache } = useSession();
  const queriesJson = hashKey(documentQueries);
  const queries = useMemo(() => JSON.parse(queriesJson), [queriesJson]);

  const { status, pages } = useQueries({
    queries: queries.map((query) => ({
      queryKey: getQueryKey(query),
      queryFn: async () => indexDocuments(await fetchDocuments(query)),
      gcTime: query.isTransient ? TRANSIENT_GC_TIME_MS : Infinity,
    })),
    combine: combineResults,
  });
  const pendingChanges = useQueuedWrites((writes) =>
    listPendingChanges(writes).filter((change) =>
      queries.some((query) => query.collection === change.collection),
    ),
  );

  const documents = useMemo(
    () =>
      queries.flatMap((query, index) =>
        selectDocuments(applyChanges(pages[index], filterChanges(pendingChanges, query)), query),
      ),
    [queries, pages, pendingChanges],
  );
  const refetch = useCallback(() => {
    const refetchQuery = (query) =>
      cache.queryClient.refetchQueries({ queryKey: getQueryKey(query), exact: true });
    return Promise.all(queries.map(refetchQuery));
  }, [cache, queries]);

  return { documents, status, refetch };
}

export function useDocuments(query) {
  return useDocumentQueries([query]);
}

/** Returns one document as `data`, which is undefined if the document does not exist. */
export function useDocument(collection, id) {
  const { documents, ...loadState } = useDocuments({ collection, id });
  return { data: documents[0], ...loadState };
}

/** Returns `days`, a map by date, from a collection with one document per month. */
export function useDays(collection, { startDate, endDate }) {
  const { documents, ...loadState } = useDocumentQueries(
    listMonths(startDate, endDate).map((month) => ({ collection, id: month })),
  );
  const days = useMemo(
    () => unpackDays(documents, { startDate, endDate }),
    [documents, startDate, endDate],
  );
  return { days, ...loadState };
}

/** Merges the `{ status, refetch }` of several reads into one. */
export function combineLoadStates(...loadStates) {
  return {
    status: loadStates.find(({ status }) => status !== 'ready')?.status ?? 'ready',
    refetch: () => Promise.all(loadStates.map(({ refetch }) => refetch())),
  };
}
