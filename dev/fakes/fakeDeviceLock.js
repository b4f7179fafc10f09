import { createStore } from 'zustand';

/** Returns a DeviceLockService whose `authenticate` resolves to `result`. */
export function createFakeDeviceLock() {
  const store = createStore(() => ({ result: 'success', isPreviewHidden: false }));

  return {
    store,
    authenticate: async () => store.getState().result,
    hidePreview: async () => store.setState({ isPreviewHidden: true }),
    showPreview: async () => store.setState({ isPreviewHidden: false }),
  };
}
