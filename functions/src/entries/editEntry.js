import { ApiError, HTTP_STATUS } from '../domain/ApiError.js';
import { COLLECTIONS } from '../domain/documents.js';
import { buildEditPatch, hasValidText, TEXT_LIMITS } from '../domain/entries.js';
import { buildSearchTerms } from '../domain/searchTerms.js';
import { buildAnalysisRemovalChanges } from '../memory/buildAnalysisRemovalChanges.js';
import { runUserTransaction } from '../store/userTransaction.js';

function assertEditable(entry, { id, text }) {
  if (entry?.author !== 'user' || !TEXT_LIMITS[entry.kind]) {
    const message = `id ${id} is not a text, voice or photo entry of the user`;
    throw new ApiError(HTTP_STATUS.badRequest, 'invalid_request', message);
  }
  if (!hasValidText({ kind: entry.kind, text })) {
    const message = `text.length ${text.length} is out of range for kind ${entry.kind}`;
    throw new ApiError(HTTP_STATUS.badRequest, 'invalid_request', message);
  }
}

/**
 * Replaces an entry's text and removes what was extracted from the previous text.
 * `streamCoachReply` then assesses the new text and enqueues its analysis.
 */
export async function editEntry({ firestore }, { uid, body }) {
  const changes = await runUserTransaction(firestore, uid, async (reader) => {
    const entry = await reader.getDocument(COLLECTIONS.entries, body.id);
    assertEditable(entry, body);
    if (entry.editedAt === body.editedAt) return [];

    const patch = { ...buildEditPatch(body), searchTerms: buildSearchTerms(body) };
    return [
      ...(await buildAnalysisRemovalChanges(reader, entry, { ...entry, ...patch })),
      { collection: COLLECTIONS.entries, id: entry.id, patch },
    ];
  });
  return { changes };
}
