import { useCallback } from 'react';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/shared/components/ToastHost';
import { getErrorText } from '@/shared/utils/getErrorText';

/**
 * Returns a function that awaits a write to the device's storage and resolves to whether it
 * succeeded. A failure is shown to the user and reported.
 */
export function useStorageGuard() {
  const { crashReporter } = useServices();

  return useCallback(
    async (storageWrite) => {
      try {
        await storageWrite;
        return true;
      } catch (error) {
        crashReporter.reportError(error);
        showToast(getErrorText('storage_failed'));
        return false;
      }
    },
    [crashReporter],
  );
}
