import { ApiError, HTTP_STATUS } from '../domain/ApiError.js';
import { COLLECTIONS } from '../domain/documents.js';
import { buildEntryDeletionChanges } from '../domain/entries.js';
import { getMediaPath, getStoragePath, MEDIA_FORMATS } from '../domain/media.js';
import { buildAnalysisRemovalChanges } from '../memory/buildAnalysisRemovalChanges.js';
import { runUserTransaction } from '../store/userTransaction.js';

/** Deletes an entry with its file and what was extracted from it, and optionally its reply. */
export async function deleteEntry({ firestore, fileStore }, { uid, body }) {
  const { id } = body;

  const changes = await runUserTransaction(firestore, uid, async (reader) => {
    const entry = await reader.getDocument(COLLECTIONS.entries, id);
    if (entry?.kind === 'checkin') {
      const message = `id ${id} is a check-in, which deleteCheckIn deletes with its DailyLog values`;
      throw new ApiError(HTTP_STATUS.badRequest, 'invalid_request', message);
    }
    const analysisChanges =
      entry?.author === 'user' ? await buildAnalysisRemovalChanges(reader, entry) : [];
    return [...analysisChanges, ...buildEntryDeletionChanges(body)];
  });

  // The paths derive from `id`, so a retry finds the file after the document is gone.
  await Promise.all(
    Object.keys(MEDIA_FORMATS).map((kind) =>
      fileStore.deleteFile(getStoragePath(uid, getMediaPath({ id, kind }))),
    ),
  );
  return { changes };
}
