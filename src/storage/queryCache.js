import { QueryClient } from '@tanstack/react-query';
import { COLLECTIONS } from '@morrow/functions/domain/documents';
import { applyChanges, filterChanges, indexDocuments, selectDocuments } from './localDocuments';

/** At 3 bytes per character, this stays well below Android's 2 MB limit for reading one value. */
export const MAX_QUERY_LENGTH = 400_000;
/** Leaves most of Android's 6 MB AsyncStorage database to the write queue. */
const MAX_CACHE_LENGTH = 2_500_000;

const STALE_TIME_MS = 60_000;

/** Evicted last, because the app opens, rings and reminds from them without the network. */
const PINNED_COLLECTIONS = [
  COLLECTIONS.users,
  COLLECTIONS.entries,
  COLLECTIONS.alarms,
  COLLECTIONS.calendarItems,
  COLLECTIONS.experiments,
];

/** A result cached while the clock was ahead is stale at once, instead of fresh until that time. */
function getStaleTime({ state }) {
  return state.dataUpdatedAt > Date.now() ? -Infinity : STALE_TIME_MS;
}

export const QUERY_CLIENT_OPTIONS = {
  defaultOptions: {
    queries: { staleTime: getStaleTime, gcTime: Infinity, retry: 1 },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
};

const DOCUMENTS_KEY = 'documents';

/** `query` is a DocumentQuery. With `isTransient`, its result is never written to disk. */
export function getQueryKey(query) {
  return [DOCUMENTS_KEY, query];
}

function getDocumentKey({ collection, id }) {
  return `${collection}/${id}`;
}

/** Restores the pinned, then the newest queries that fit MAX_CACHE_LENGTH, and removes the rest. */
async function restoreQueries(queryClient, storageArea) {
  const items = await storageArea.loadItems();
  const isPinned = ({ value }) => PINNED_COLLECTIONS.includes(value?.queryKey?.[1]?.collection);
  const getUpdatedAt = ({ value }) => value?.updatedAt ?? 0;
  let cacheLength = 0;

  items.sort(
    (first, second) =>
      isPinned(second) - isPinned(first) || getUpdatedAt(second) - getUpdatedAt(first),
  );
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
  let commitCount = 0;
  const lastCommitByDocument = new Map();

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

  /** Applies `changes` that the server has committed. Resolves when the cache is on disk. */
  async function commitChanges(changes) {
    commitCount += 1;
    for (const change of changes) lastCommitByDocument.set(getDocumentKey(change), commitCount);
    const cachedQueries = queryClient.getQueryCache().findAll({ queryKey: [DOCUMENTS_KEY] });
    for (const cachedQuery of cachedQueries) updateQuery(cachedQuery, changes);
    await latestSave;
  }

  /** Refetches the queries on `collection`, after a server write that the app did not request. */
  function invalidateCollection(collection, options) {
    return queryClient.invalidateQueries({ queryKey: getQueryKey({ collection }) }, options);
  }

  /**
   * Returns `commitChanges` for the response to a request that starts now, outside the write queue.
   * A document that is committed meanwhile is refetched instead, as the response may be older.
   */
  function startRequest() {
    const startCount = commitCount;
    const isOutdated = (change) => lastCommitByDocument.get(getDocumentKey(change)) > startCount;
    return (changes) => {
      changes.filter(isOutdated).forEach(({ collection }) => invalidateCollection(collection));
      return commitChanges(changes.filter((change) => !isOutdated(change)));
    };
  }

  return {
    queryClient,
    commitChanges,
    invalidateCollection,
    startRequest,
    closeCache() {
      unsubscribe();
      queryClient.clear();
    },
  };
}
