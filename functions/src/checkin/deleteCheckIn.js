import { loadDailyLog } from './loadDailyLog.js';
import { buildCheckInDeletion } from '../domain/checkIns.js';
import { COLLECTIONS } from '../domain/documents.js';
import { buildAnalysisRemovalChanges } from '../memory/buildAnalysisRemovalChanges.js';
import { runUserTransaction } from '../store/userTransaction.js';

/** Deletes a check-in from the journal, the memory and its DailyLog. */
export async function deleteCheckIn({ firestore }, { uid, body: { id, includesReply } }) {
  const changes = await runUserTransaction(firestore, uid, async (reader) => {
    const entry = await reader.getDocument(COLLECTIONS.entries, id);
    if (entry?.kind !== 'checkin') return [];

    const [analysisChanges, dailyLog] = await Promise.all([
      buildAnalysisRemovalChanges(reader, entry),
      loadDailyLog(reader, entry.localDate),
    ]);
    return [...analysisChanges, ...buildCheckInDeletion({ entry, dailyLog, includesReply })];
  });
  return { changes };
}
