import { summarizeWeek } from './summarizeWeek.js';
import { addDays } from '../../domain/dates.js';
import { COLLECTIONS } from '../../domain/documents.js';
import { getLocalDate } from '../../domain/timeZones.js';
import { loadGoalSummaries } from '../../goals/loadGoalSummaries.js';
import { createUserReader } from '../../store/userReader.js';
import { getActiveUser, runUserTransaction } from '../../store/userTransaction.js';
import { loadDailyRecords } from '../dailyRecords.js';
import { loadSignificantPatterns } from '../loadSignificantPatterns.js';
import { getDueWeekStart, getWeeklyRunTime } from '../runTimes.js';

const EARLIER_WEEK_COUNT = 11;

async function loadWeek(reader, weekStart, timeZone) {
  const startDate = addDays(weekStart, -7 * EARLIER_WEEK_COUNT);
  const [{ items, records }, goals, patterns] = await Promise.all([
    loadDailyRecords(reader, { startDate, endDate: addDays(weekStart, 6) }),
    loadGoalSummaries(reader, addDays(weekStart, 7)),
    loadSignificantPatterns(reader),
  ]);
  const previousRunTime = getWeeklyRunTime(addDays(weekStart, -7), timeZone);
  const newPattern = patterns.find(({ foundAt }) => new Date(foundAt) > previousRunTime);
  return { weekStart, items, records, goals, newPattern };
}

/** Stores one user's card for the latest week that is due, unless it exists. */
export async function createWeeklyInsight({ firestore }, { uid, now }) {
  const userReader = createUserReader(firestore, uid);
  const { timezone, createdAt } = await getActiveUser(userReader, uid);
  const weekStart = getDueWeekStart(now, timezone);
  const nextWeekStart = addDays(weekStart, 7);
  const summary = summarizeWeek(await loadWeek(userReader, weekStart, timezone));
  const isBeforeSignUp = getLocalDate(createdAt, timezone) >= nextWeekStart;

  await runUserTransaction(firestore, uid, async (reader) => {
    const nextWeeklyInsightAt = getWeeklyRunTime(nextWeekStart, timezone).toISOString();
    const userChange = { collection: COLLECTIONS.users, id: uid, patch: { nextWeeklyInsightAt } };
    const storedCard = await reader.getDocument(COLLECTIONS.weeklyInsights, weekStart);
    if (storedCard || (isBeforeSignUp && summary.items.length === 0)) return [userChange];

    const card = { ...summary, weekStart, createdAt: now.toISOString() };
    return [userChange, { collection: COLLECTIONS.weeklyInsights, id: weekStart, patch: card }];
  });
}
