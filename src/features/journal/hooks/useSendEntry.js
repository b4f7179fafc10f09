import { useEnqueueWrite } from '@/shared/hooks/useEnqueueWrite';
import { useUser } from '@/shared/hooks/useUser';
import { createEntryIdentity } from '@/shared/utils/createEntryIdentity';
import { COLLECTIONS } from '@morrow/functions/domain/documents';
import { buildUserEntry } from '@morrow/functions/domain/entries';

/** Returns a function that queues a new entry and resolves to whether it is stored. */
export function useSendEntry() {
  const { coachStyle } = useUser();
  const enqueueWrite = useEnqueueWrite();

  return function sendEntry(content) {
    const body = { ...createEntryIdentity(), ...content };
    return enqueueWrite({
      call: { name: 'postEntry', body },
      changes: [
        { collection: COLLECTIONS.entries, id: body.id, patch: buildUserEntry(body, coachStyle) },
      ],
      summary: body.text,
    });
  };
}
