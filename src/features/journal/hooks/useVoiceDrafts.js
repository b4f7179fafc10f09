import { useServices } from '@/services/ServicesContext';
import { useLocalValue } from '@/shared/hooks/useLocalValue';
import { useSession } from '@/storage/SessionContext';
import { LOCAL_VALUES } from '@/storage/storageKeys';
import { getMediaPath } from '@morrow/functions/domain/media';

/** Returns the unsent recordings. A draft is a `postEntry` body whose `text` may be empty. */
export function useVoiceDrafts() {
  const { mediaFiles } = useServices();
  const { uid, localValues } = useSession();
  const [drafts, saveDrafts] = useLocalValue(LOCAL_VALUES.voiceDrafts, []);

  // A recording ends long after the render that started it, so `drafts` would be stale.
  const getDrafts = () => localValues.getValue(LOCAL_VALUES.voiceDrafts) ?? [];
  const removeDraft = ({ id }) => saveDrafts(getDrafts().filter((draft) => draft.id !== id));

  return {
    drafts,
    removeDraft,
    async addDraft(draft) {
      await saveDrafts([...getDrafts(), draft]);
      await mediaFiles.retainFile(uid, getMediaPath(draft));
    },
    updateDraft: ({ id }, fields) =>
      saveDrafts(getDrafts().map((draft) => (draft.id === id ? { ...draft, ...fields } : draft))),
    async discardDraft(draft) {
      if (await removeDraft(draft)) await mediaFiles.deleteFile(uid, getMediaPath(draft));
    },
  };
}
