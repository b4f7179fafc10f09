import { useTranslation } from 'react-i18next';
import { useDeleteCheckIn } from '@/features/checkin/hooks/useDeleteCheckIn';
import { useEnqueueWrite } from '@/shared/hooks/useEnqueueWrite';
import { buildEntryDeletionChanges } from '@morrow/functions/domain/entries';

/** Returns a function that queues an entry's deletion, and resolves to whether it is stored. */
export function useDeleteEntry() {
  const { t } = useTranslation();
  const enqueueWrite = useEnqueueWrite();
  const deleteCheckIn = useDeleteCheckIn();

  return function deleteEntry(entry, { includesReply }) {
    if (entry.kind === 'checkin') return deleteCheckIn(entry, { includesReply });

    const body = { id: entry.id, includesReply };
    return enqueueWrite({
      call: { name: 'deleteEntry', body },
      changes: buildEntryDeletionChanges(body),
      summary: t('journal.deletion.summary'),
      deletedPath: entry.photoUrl ?? entry.audioUrl,
    });
  };
}
