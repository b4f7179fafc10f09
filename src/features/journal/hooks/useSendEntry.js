import { useTranslation } from 'react-i18next';
import { useServices } from '@/services/ServicesContext';
import { useEnqueueWrite } from '@/shared/hooks/useEnqueueWrite';
import { useStorageGuard } from '@/shared/hooks/useStorageGuard';
import { useUser } from '@/shared/hooks/useUser';
import { createEntryIdentity } from '@/shared/utils/createEntryIdentity';
import { useSession } from '@/storage/SessionContext';
import { COLLECTIONS } from '@morrow/functions/domain/documents';
import { buildUserEntry } from '@morrow/functions/domain/entries';

/** Returns a function that queues a new entry with its file, and resolves to whether it is stored. */
export function useSendEntry() {
  const { t } = useTranslation();
  const { mediaFiles } = useServices();
  const session = useSession();
  const { coachStyle } = useUser();
  const enqueueWrite = useEnqueueWrite();
  const guardStorage = useStorageGuard();

  return async function sendEntry(content) {
    const body = { ...createEntryIdentity(session), ...content, text: content.text.trim() };
    const entry = buildUserEntry(body, coachStyle);
    const uploadPath = entry.photoUrl ?? entry.audioUrl;
    if (uploadPath && !(await guardStorage(mediaFiles.retainFile(session.uid, uploadPath)))) {
      return false;
    }

    return enqueueWrite({
      call: { name: 'postEntry', body },
      changes: [{ collection: COLLECTIONS.entries, id: body.id, patch: entry }],
      summary: body.text || t(`journal.kinds.${body.kind}`),
      uploadPath,
    });
  };
}
