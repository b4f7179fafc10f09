import { QueryClient } from '@tanstack/react-query';
import { applyChanges, filterChanges, indexDocuments, selectDocuments } from './localDocuments';

/** At 3 bytes per character, this stays well below Android's 2 MB limit for reading one value. */
export const MAX_QUERY_LENGTH = 400_000;
/** Leaves most of Android's 6 MB AsyncStorage database to the write queue. */
const MAX_CACHE_LENGTH = 2_500_000;

export const QUERY_CLIENT_OPTIONS = {
  defaultOptions: {
    queries: { staleTime: 60_000, gcTime: Infinity, retry: 1 },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
};

const DOCUMENTS_KEY = 'documents';

/** `query` is a DocumentQuery. With `isTransient`, its result is never written to disk. */
export function getQueryKey(query) {
  return [DOCUMENTS_KEY, query];
}

/** Restores the newest queries that fit MAX_CACHE_LENGTH, and removes the rest from storage. */
async function restoreQueries(queryClient, storageArea) {
  const items = await storageArea.loadItems();
  const getUpdatedAt = ({ value }) => value?.updatedAt ?? 0;
  let cacheLength = 0;

  items.sort((first, second) => getUpdatedAt(second) - getUpdatedAt(first));
  for (const { name, json, value } of items) {
    cacheLength += json.length;
    if (value?.queryKey && cacheLength <= MAX_CACHE_LENGTH) {
      queryClient.setQueryData(value.queryKey, value.data, { updatedAt: value.updatedAt });
    } else {
      await storageArea.removeItem(name);
    }
  }
}

/** Loads the cache of server documents, which is mirrored to `storageArea` one query per key. */
export async function loadQueryCache({ storageArea, onStorageError }) {
  const queryClient = new QueryClient(QUERY_CLIENT_OPTIONS);
  await restoreQueries(queryClient, storageArea);
  let latestSave = Promise.resolve();

  function saveQuery({ queryHash, queryKey, state }) {
    // Only the server reads an entry's search terms, which are longer than its text.
    const documents = Object.values(state.data).map(({ searchTerms, ...fields }) => fields);
    const value = { queryKey, data: indexDocuments(documents), updatedAt: state.dataUpdatedAt };
    return JSON.stringify(value).length <= MAX_QUERY_LENGTH
      ? storageArea.saveItem(queryHash, value)
      : storageArea.removeItem(queryHash);
  }

  const unsubscribe = queryClient.getQueryCache().subscribe(({ action, query }) => {
    const [kind, documentQuery] = query.queryKey;
    if (action?.type === 'success' && kind === DOCUMENTS_KEY && !documentQuery.isTransient) {
      latestSave = saveQuery(query).catch(onStorageError);
    }
  });

  function updateQuery({ queryKey, state }, allChanges) {
    const [, query] = queryKey;
    const changes = filterChanges(allChanges, query);
    if (changes.length === 0) return;

    // A fetch that started before the commit would overwrite it with older data.
    let isStale = state.fetchStatus !== 'idle' || state.isInvalidated || !state.data;
    const filter = { queryKey, exact: true };
    queryClient.cancelQueries(filter);

    if (state.data) {
      const documents = selectDocuments(applyChanges(state.data, changes), query);
      const updatedAt = state.dataUpdatedAt;
      queryClient.setQueryData(queryKey, indexDocuments(documents), { updatedAt });
      // A full page that lost a document has to be filled again from the server.
      isStale ||= Object.keys(state.data).length === query.limit && documents.length < query.limit;
    }
    if (isStale) queryClient.invalidateQueries(filter);
  }

  return {
    queryClient,
    /** Applies `changes` that the server has committed. Resolves when the cache is on disk. */
    async commitChanges(changes) {
      const cachedQueries = queryClient.getQueryCache().findAll({ queryKey: [DOCUMENTS_KEY] });
      for (const cachedQuery of cachedQueries) updateQuery(cachedQuery, changes);
      await latestSave;
    },
    /** Refetches the queries on `collection`, after a server write that the app did not request. */
    invalidateCollection(collection) {
      return queryClient.invalidateQueries({ queryKey: getQueryKey({ collection }) });
    },
    closeCache() {
      unsubscribe();
      queryClient.clear();
    },
  };
}
