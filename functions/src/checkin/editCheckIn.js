import { loadDailyLog } from './loadDailyLog.js';
import { ApiError, HTTP_STATUS } from '../domain/ApiError.js';
import { buildCheckInCorrection } from '../domain/checkIns.js';
import { COLLECTIONS } from '../domain/documents.js';
import { applyMergePatch } from '../domain/mergePatch.js';
import { buildAnalysisRemovalChanges } from '../memory/buildAnalysisRemovalChanges.js';
import { runUserTransaction } from '../store/userTransaction.js';

/** Corrects a check-in and its DailyLog. `streamCoachReply` then assesses any changed text. */
export async function editCheckIn({ firestore }, { uid, body: { id, values, editedAt } }) {
  const changes = await runUserTransaction(firestore, uid, async (reader) => {
    const entry = await reader.getDocument(COLLECTIONS.entries, id);
    if (entry?.kind !== 'checkin') {
      throw new ApiError(HTTP_STATUS.notFound, 'invalid_request', `No check-in has the id ${id}`);
    }

    const dailyLog = await loadDailyLog(reader, entry.localDate);
    const correction = buildCheckInCorrection({ entry, dailyLog, values, editedAt });
    const editedEntry = applyMergePatch(entry, correction[0].patch);
    if (editedEntry.text === entry.text) return correction;

    return [...(await buildAnalysisRemovalChanges(reader, entry, editedEntry)), ...correction];
  });
  return { changes };
}
