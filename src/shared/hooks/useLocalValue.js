import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/storage/SessionContext';
import { useStorageGuard } from './useStorageGuard';

/** Like `useState`, for one of LOCAL_VALUES. The setter resolves to whether the value is stored. */
export function useLocalValue(name, defaultValue) {
  const { localValues } = useSession();
  const guardStorage = useStorageGuard();
  const value = useStore(localValues.store, (values) => values[name]);
  const saveValue = useCallback(
    (newValue) => guardStorage(localValues.saveValue(name, newValue)),
    [guardStorage, localValues, name],
  );
  return [value ?? defaultValue, saveValue];
}
