import { useEnqueueWrite } from '@/shared/hooks/useEnqueueWrite';
import { COLLECTIONS } from '@morrow/functions/domain/documents';
import { buildEditPatch } from '@morrow/functions/domain/entries';

/** Returns a function that queues new text for an entry, and resolves to whether it is stored. */
export function useEditEntry() {
  const enqueueWrite = useEnqueueWrite();

  return async function editEntry(entry, text) {
    const body = { id: entry.id, text: text.trim(), editedAt: new Date().toISOString() };
    if (body.text === entry.text) return true;

    return enqueueWrite({
      call: { name: 'editEntry', body },
      changes: [{ collection: COLLECTIONS.entries, id: entry.id, patch: buildEditPatch(body) }],
      summary: body.text,
    });
  };
}
