import { createStore } from 'zustand';

/** Loads the LOCAL_VALUES in `storageArea` into a store, so that reading one is synchronous. */
export async function loadLocalValues(storageArea) {
  const items = await storageArea.loadItems();
  const store = createStore(() =>
    Object.fromEntries(items.map(({ name, value }) => [name, value])),
  );

  return {
    store,
    getValue: (name) => store.getState()[name],
    /** Updates the store at once, and resolves when `value` is on disk. */
    saveValue(name, value) {
      store.setState({ [name]: value });
      return storageArea.saveItem(name, value);
    },
  };
}
