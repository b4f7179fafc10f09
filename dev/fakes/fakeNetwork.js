import { createStore } from 'zustand';

/** Returns a NetworkService, and `wrapFetch`, which makes requests follow the simulated state. */
export function createFakeNetwork() {
  const store = createStore(() => ({ isOnline: true, isModelFailing: false }));

  return {
    store,
    addConnectionListener(listener) {
      listener(store.getState().isOnline);
      return store.subscribe(({ isOnline }) => listener(isOnline));
    },
    wrapFetch: (realFetch) => async (url, options) => {
      const { isOnline, isModelFailing } = store.getState();
      if (!isOnline && /^http/.test(url)) throw new TypeError('Network request failed');
      return realFetch(
        isModelFailing ? String(url).replace('/api/', '/apiWithFailingModel/') : url,
        options,
      );
    },
  };
}
