import { getItemVersion, isItemActive } from '../domain/calendarItems.js';
import { addDays } from '../domain/dates.js';
import { COLLECTIONS } from '../domain/documents.js';
import { getStoragePath } from '../domain/media.js';
import { joinDailyMetrics } from '../domain/metrics.js';
import { getSummarySampleRange, summarizeGoal } from '../domain/summarizeGoal.js';
import { getLocalDate, getLocalTime } from '../domain/timeZones.js';
import { loadActiveGoals } from '../goals/loadGoalSummaries.js';
import { loadSignificantPatterns } from '../insights/loadSignificantPatterns.js';
import { loadCachedFacts } from '../memory/factCache.js';
import { selectFacts } from '../memory/selectFacts.js';
import { createUserReader } from '../store/userReader.js';

/**
 * Everything that the coach knows when it replies.
 *
 * @typedef {object} ReplyContext
 * @property {string} coachStyle
 * @property {string} goalsText
 * @property {'kg' | 'lb'} [weightUnit]
 * @property {string} today
 * @property {string} localTime
 * @property {{ startDate: string, endDate: string }} dateRange The range of `dailyMetrics`.
 * @property {import('../domain/facts.js').MemoryFact[]} facts The most relevant first.
 * @property {import('../domain/metrics.js').DailyMetrics[]} dailyMetrics
 * @property {import('../domain/summarizeGoal.js').GoalSummary[]} goals
 * @property {{ name: string, dose?: string, startDate: string }[]} supplements
 * @property {{ statement: string, confidence: string }[]} patterns The significant ones.
 * @property {import('../domain/entries.js').Entry[]} previousEntries In ascending order.
 * @property {import('../domain/entries.js').Entry} entry The entry to reply to.
 * @property {{ bytes: Buffer, contentType: string }} [photo] The image of `entry`.
 */

const MESSAGE_COUNT = 20;
const METRIC_DAY_COUNT = 14;

export function getMetricRange(today) {
  return { startDate: addDays(today, 1 - METRIC_DAY_COUNT), endDate: today };
}

async function loadRelevantFacts(firestore, { uid, entry, now }) {
  const facts = await loadCachedFacts(firestore, { uid, now });
  return selectFacts({ facts, text: entry.text, today: entry.localDate });
}

async function loadPreviousEntries(reader, entry) {
  const entries = await reader.listDocuments({
    collection: COLLECTIONS.entries,
    where: [['createdAt', '<', entry.createdAt]],
    orderBy: ['createdAt', 'desc'],
    limit: MESSAGE_COUNT,
    fields: ['author', 'kind', 'localDate', 'text', 'checkIn'],
  });
  return entries.reverse();
}

/** Loads both with one read of the health samples, as the goals' range contains `dateRange`. */
async function loadGoalsAndMetrics(reader, { today, dateRange }) {
  const [{ goals, completionDocuments }, logsByDate, samplesByDate] = await Promise.all([
    loadActiveGoals(reader),
    reader.getDays(COLLECTIONS.dailyLogs, dateRange),
    reader.getDays(COLLECTIONS.healthSamples, getSummarySampleRange(today)),
  ]);
  return {
    goals: goals.map((goal) => summarizeGoal(goal, { completionDocuments, samplesByDate, today })),
    dailyMetrics: joinDailyMetrics({ logsByDate, samplesByDate }).filter(
      ({ date }) => date >= dateRange.startDate,
    ),
  };
}

async function loadSupplements(reader, today) {
  const items = await reader.listDocuments({
    collection: COLLECTIONS.calendarItems,
    where: [['kind', '==', 'supplement']],
  });
  return items
    .filter((item) => isItemActive(item, today))
    .map((item) => getItemVersion(item, today))
    .map(({ name, dose, startDate }) => ({ name, dose, startDate }));
}

/** @returns {Promise<ReplyContext>} */
export async function loadReplyContext({ firestore, fileStore }, { user, entry, now }) {
  const reader = createUserReader(firestore, user.id);
  const today = getLocalDate(now, user.timezone);
  const dateRange = getMetricRange(today);

  const [facts, previousEntries, { goals, dailyMetrics }, supplements, patterns, photo] =
    await Promise.all([
      loadRelevantFacts(firestore, { uid: user.id, entry, now }),
      loadPreviousEntries(reader, entry),
      loadGoalsAndMetrics(reader, { today, dateRange }),
      loadSupplements(reader, today),
      loadSignificantPatterns(reader, ['statement', 'confidence']),
      entry.photoUrl && fileStore.readFile(getStoragePath(user.id, entry.photoUrl)),
    ]);

  return {
    coachStyle: user.coachStyle,
    goalsText: user.goalsText,
    weightUnit: user.weightUnit,
    today,
    localTime: getLocalTime(now, user.timezone),
    dateRange,
    facts,
    dailyMetrics,
    goals,
    supplements,
    patterns: patterns.map(({ statement, confidence }) => ({ statement, confidence })),
    previousEntries,
    entry,
    photo,
  };
}
