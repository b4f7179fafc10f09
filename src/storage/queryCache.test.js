import AsyncStorage from '@react-native-async-storage/async-storage';
import { getQueryKey, loadQueryCache, MAX_QUERY_LENGTH } from './queryCache';
import { createStorageArea } from './storageArea';
import { getKeyPrefix } from './storageKeys';

const queryKey = getQueryKey({ collection: 'goals' });
const walkChange = { collection: 'goals', id: 'walk', patch: { title: 'Walk' } };
const walkDocuments = { walk: { id: 'walk', title: 'Walk' } };

function loadCache(onStorageError) {
  return loadQueryCache({ storageArea: createStorageArea('user', 'queries'), onStorageError });
}

beforeEach(() => AsyncStorage.clear());

describe('queryCache', () => {
  it('restores committed changes after a restart', async () => {
    const cache = await loadCache();
    cache.queryClient.setQueryData(queryKey, {});
    await cache.commitChanges([walkChange]);

    const restoredCache = await loadCache();

    expect(restoredCache.queryClient.getQueryData(queryKey)).toEqual(walkDocuments);
  });

  it('ignores a fetch that started before a commit', async () => {
    const { queryClient, commitChanges } = await loadCache();
    queryClient.setQueryData(queryKey, {});
    let resolveFetch;
    const queryFn = () => new Promise((resolve) => (resolveFetch = resolve));
    const staleFetch = queryClient.prefetchQuery({ queryKey, queryFn, staleTime: 0 });

    await commitChanges([walkChange]);
    resolveFetch({});
    await staleFetch;

    expect(queryClient.getQueryData(queryKey)).toEqual(walkDocuments);
  });

  it('does not store a result longer than MAX_QUERY_LENGTH', async () => {
    const cache = await loadCache();
    cache.queryClient.setQueryData(queryKey, {});

    await cache.commitChanges([{ ...walkChange, patch: { title: 'x'.repeat(MAX_QUERY_LENGTH) } }]);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('discards a corrupt stored query', async () => {
    await AsyncStorage.setItem(`${getKeyPrefix('user', 'queries')}goals`, '{"queryKey":[');

    await loadCache();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('loads when a stored key has no value', async () => {
    AsyncStorage.multiGet.mockResolvedValueOnce([
      [`${getKeyPrefix('user', 'queries')}goals`, null],
    ]);

    const { queryClient } = await loadCache();

    expect(queryClient.getQueryCache().getAll()).toEqual([]);
  });

  it('keeps the user document when newer queries fill the cache', async () => {
    const userQueryKey = getQueryKey({ collection: 'users', id: 'user' });
    const userDocuments = { user: { id: 'user' } };
    const { queryClient } = await loadCache();
    queryClient.setQueryData(userQueryKey, userDocuments, { updatedAt: 1 });
    for (let id = 0; id < 10; id += 1) {
      queryClient.setQueryData(getQueryKey({ collection: 'memoryFacts', id }), {
        [id]: { id, text: 'x'.repeat(MAX_QUERY_LENGTH - 1000) },
      });
    }

    const restoredCache = await loadCache();

    expect(restoredCache.queryClient.getQueryData(userQueryKey)).toEqual(userDocuments);
  });

  it('refetches a result that was cached while the clock was ahead', async () => {
    const { queryClient } = await loadCache();
    queryClient.setQueryData(queryKey, {}, { updatedAt: Date.now() + 86_400_000 });

    const documents = await queryClient.fetchQuery({ queryKey, queryFn: () => walkDocuments });

    expect(documents).toEqual(walkDocuments);
  });

  it('does not restore a deleted document from a response that was requested earlier', async () => {
    const cache = await loadCache();
    cache.queryClient.setQueryData(queryKey, walkDocuments);
    const commitResponse = cache.startRequest();

    await cache.commitChanges([{ ...walkChange, patch: null }]);
    await commitResponse([walkChange]);

    expect(cache.queryClient.getQueryData(queryKey)).toEqual({});
  });

  it('keeps a commit in memory and reports the error when the disk is full', async () => {
    const onStorageError = jest.fn();
    const cache = await loadCache(onStorageError);
    cache.queryClient.setQueryData(queryKey, {});
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await cache.commitChanges([walkChange]);

    expect(cache.queryClient.getQueryData(queryKey)).toEqual(walkDocuments);
    expect(onStorageError).toHaveBeenCalledTimes(1);
  });
});
