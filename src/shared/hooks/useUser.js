import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/storage/SessionContext';
import { useDocument } from '@/storage/useDocuments';
import { COLLECTIONS } from '@morrow/functions/domain/documents';
import { isEntitled } from '@morrow/functions/domain/users';
import { useClock } from './useClock';
import { useEnqueueWrite } from './useEnqueueWrite';

export function useUserQuery() {
  return useDocument(COLLECTIONS.users, useSession().uid);
}

/**
 * The navigator renders no signed-in screen before the user document is cached.
 *
 * @returns {import('@morrow/functions/domain/users').User}
 */
export function useUser() {
  return useUserQuery().data;
}

export function useIsEntitled() {
  const user = useUser();
  return useClock((now) => isEntitled(user, now));
}

/** Returns a function that queues a merge patch of the user's preferences. */
export function useUpdateUser() {
  const { t } = useTranslation();
  const { uid } = useSession();
  const enqueueWrite = useEnqueueWrite();

  return useCallback(
    (patch) =>
      enqueueWrite({
        changes: [{ collection: COLLECTIONS.users, id: uid, patch }],
        summary: patch.goalsText || t('common.preferenceChange'),
        isAllowedWhenLocked: true,
      }),
    [enqueueWrite, t, uid],
  );
}
