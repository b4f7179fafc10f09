import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { indexDocuments, selectDocuments } from '@/storage/localDocuments';
import { useSession } from '@/storage/SessionContext';
import { useDocuments } from '@/storage/useDocuments';
import { isSearchable, matchesSearch } from '@morrow/functions/domain/searchTerms';
import { RECENT_ENTRIES_QUERY } from '../utils/entryQueries';

const DEBOUNCE_DELAY_MS = 300;

function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}

function getSearchStatus(query, isDebouncing) {
  if (query.isPaused) return 'offline';
  if (isDebouncing || query.isFetching) return 'loading';
  if (query.isError) return 'error';
  return query.hasNextPage ? 'partial' : 'complete';
}

/**
 * Returns the `entries` that match `searchText`, newest first. Matches among the recent entries on
 * the device show at once, and the server adds the rest. `status` is `idle` while `searchText` is
 * too short, and otherwise `loading`, `offline`, `error`, `partial` or `complete`.
 */
export function useEntrySearch(searchText) {
  const { api } = useSession();
  const requestedText = useDebouncedValue(searchText);
  const recentEntries = useDocuments(RECENT_ENTRIES_QUERY).documents;
  const query = useInfiniteQuery({
    queryKey: ['entrySearch', requestedText],
    queryFn: ({ pageParam }) =>
      api.callRoute('searchEntries', { searchText: requestedText, cursor: pageParam }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    // Searches again on return from a result, which the user may have edited or deleted.
    enabled: useIsFocused() && isSearchable(requestedText),
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
  });

  const entries = useMemo(() => {
    const foundEntries = query.data?.pages.flatMap((page) => page.entries) ?? [];
    const candidates = indexDocuments([...foundEntries, ...recentEntries]);
    return selectDocuments(candidates, { orderBy: ['createdAt', 'desc'] }).filter((entry) =>
      matchesSearch(entry.text, searchText),
    );
  }, [query.data, recentEntries, searchText]);

  return {
    entries,
    status: isSearchable(searchText)
      ? getSearchStatus(query, requestedText !== searchText)
      : 'idle',
    loadMore: () => query.hasNextPage && !query.isFetching && query.fetchNextPage(),
    refetch: query.refetch,
  };
}
