import { addDays } from '../domain/dates.js';
import { COLLECTIONS } from '../domain/documents.js';
import { joinDailyMetrics } from '../domain/metrics.js';
import { getLocalDate, getLocalTime } from '../domain/timeZones.js';
import { createUserReader } from '../store/userReader.js';

/**
 * Everything that the coach knows when it replies.
 *
 * @typedef {object} ReplyContext
 * @property {string} coachStyle
 * @property {string} goalsText
 * @property {string} today
 * @property {string} localTime
 * @property {{ startDate: string, endDate: string }} dateRange The range of `dailyMetrics`.
 * @property {object[]} facts MemoryFacts, the most relevant first.
 * @property {import('../domain/metrics.js').DailyMetrics[]} dailyMetrics
 * @property {import('../domain/entries.js').Entry[]} previousEntries In ascending order.
 * @property {import('../domain/entries.js').Entry} entry The entry to reply to.
 */

const MESSAGE_COUNT = 20;
const METRIC_DAY_COUNT = 14;

/** @returns {Promise<ReplyContext>} */
export async function loadReplyContext({ firestore }, { user, entry, now }) {
  const reader = createUserReader(firestore, user.id);
  const today = getLocalDate(now, user.timezone);
  const dateRange = { startDate: addDays(today, 1 - METRIC_DAY_COUNT), endDate: today };

  const [previousEntries, logsByDate, samplesByDate] = await Promise.all([
    reader.listDocuments({
      collection: COLLECTIONS.entries,
      where: [['createdAt', '<', entry.createdAt]],
      orderBy: ['createdAt', 'desc'],
      limit: MESSAGE_COUNT,
    }),
    reader.getDays(COLLECTIONS.dailyLogs, dateRange),
    reader.getDays(COLLECTIONS.healthSamples, dateRange),
  ]);

  return {
    coachStyle: user.coachStyle,
    goalsText: user.goalsText,
    today,
    localTime: getLocalTime(now, user.timezone),
    dateRange,
    facts: [],
    dailyMetrics: joinDailyMetrics({ logsByDate, samplesByDate }),
    previousEntries: previousEntries.reverse(),
    entry,
  };
}
