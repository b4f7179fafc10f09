import { loadDailyLog } from './loadDailyLog.js';
import { assertDateHasStarted } from '../domain/assertDateHasStarted.js';
import { buildCheckInCreation } from '../domain/checkIns.js';
import { COLLECTIONS } from '../domain/documents.js';
import { assertPlausibleTime } from '../entries/assertPlausibleTime.js';
import { runUserTransaction } from '../store/userTransaction.js';

/** Stores a check-in with its DailyLog. A repeated call with the same `id` changes nothing. */
export async function postCheckIn({ firestore }, { uid, body: entry, now }) {
  assertPlausibleTime(entry.createdAt, now);
  assertDateHasStarted(entry.localDate, now);

  const changes = await runUserTransaction(firestore, uid, async (reader, { coachStyle }) => {
    if (await reader.getDocument(COLLECTIONS.entries, entry.id)) return [];

    const dailyLog = await loadDailyLog(reader, entry.localDate);
    return buildCheckInCreation({ entry, dailyLog, coachStyle });
  });
  return { changes };
}
