import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from '@/shared/components/ConfirmationHost';

/**
 * Asks for confirmation before a screen with unsaved changes is left. Returns a function that lifts
 * the guard, to call after saving and before navigating away.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const isExitAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isExitAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function allowExit() {
    isExitAllowedRef.current = true;
  };
}
