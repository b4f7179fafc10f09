import { COLLECTIONS } from '../domain/documents.js';
import { unpackFacts } from '../domain/facts.js';
import { getCompletionSource, unpackCompletions } from '../domain/goalCompletions.js';
import { getSummarySampleRange, summarizeGoal } from '../domain/summarizeGoal.js';
import { resolveDayTags } from '../domain/tags.js';
import { getSubscriptionState } from '../domain/users.js';
import { ROOT_COLLECTIONS } from '../store/rootCollections.js';

/** A packed document can approach 1 MB, and a response is limited to 32 MB. */
const PACKED_PAGE_SIZE = 24;

function omitFields(...fields) {
  return (documents) =>
    documents.map((record) =>
      Object.fromEntries(Object.entries(record).filter(([field]) => !fields.includes(field))),
    );
}

/** Describes a collection of monthly documents. `unpackDay(date, day)` returns a day's records. */
function describeMonthlyCollection(collection, unpackDay) {
  const unpack = (documents) =>
    documents.flatMap(({ days = {} }) =>
      Object.keys(days)
        .sort()
        .flatMap((date) => unpackDay(date, days[date])),
    );
  return { collection, pageSize: PACKED_PAGE_SIZE, unpack };
}

async function unpackGoals(goals, { reader, today }) {
  const [completionDocuments, samplesByDate] = await Promise.all([
    reader.listDocuments({ collection: COLLECTIONS.goalCompletions }),
    reader.getDays(COLLECTIONS.healthSamples, getSummarySampleRange(today)),
  ]);
  return goals.map((goal) => {
    const { currentStreak, bestStreak } = summarizeGoal(goal, {
      completionDocuments,
      samplesByDate,
      today,
    });
    return { ...goal, currentStreak, bestStreak };
  });
}

async function unpackGoalCompletions(completionDocuments, { reader }) {
  const goals = await reader.listDocuments({ collection: COLLECTIONS.goals });
  return goals.flatMap((goal) =>
    Object.entries(unpackCompletions(goal, completionDocuments)).map(([date, met]) => ({
      goalId: goal.id,
      date,
      met,
      source: getCompletionSource(goal, date),
    })),
  );
}

/**
 * Every kind of stored record, by the name of its file in the export. `unpack(documents, context)`
 * converts stored documents to records.
 */
export const EXPORTED_ENTITIES = {
  User: {
    collection: COLLECTIONS.users,
    unpack: ([user], { now }) => [{ ...user, subscriptionState: getSubscriptionState(user, now) }],
  },
  Entry: { collection: COLLECTIONS.entries, unpack: omitFields('searchTerms') },
  DailyLog: describeMonthlyCollection(COLLECTIONS.dailyLogs, (date, { checkIns, ...log }) => [
    { id: date, date, ...log },
  ]),
  DailyTags: describeMonthlyCollection(COLLECTIONS.dailyTags, (date, day) => [
    { id: date, date, tags: resolveDayTags(day) },
  ]),
  HealthSample: describeMonthlyCollection(COLLECTIONS.healthSamples, (date, samples) =>
    Object.entries(samples).map(([type, sample]) => ({
      id: `${date}_${type}`,
      type,
      date,
      ...sample,
    })),
  ),
  SleepSession: { collection: COLLECTIONS.sleepSessions },
  Goal: { collection: COLLECTIONS.goals, unpack: unpackGoals },
  GoalCompletion: {
    collection: COLLECTIONS.goalCompletions,
    pageSize: PACKED_PAGE_SIZE,
    unpack: unpackGoalCompletions,
  },
  CalendarItem: { collection: COLLECTIONS.calendarItems },
  ItemCheck: describeMonthlyCollection(COLLECTIONS.itemChecks, (date, checks) =>
    Object.entries(checks).map(([itemId, check]) => ({ itemId, date, ...check })),
  ),
  MemoryFact: {
    collection: COLLECTIONS.memoryFacts,
    pageSize: PACKED_PAGE_SIZE,
    unpack: (documents) => omitFields('documentId')(unpackFacts(documents)),
  },
  ForgottenFact: { collection: COLLECTIONS.forgottenFacts },
  Pattern: { collection: COLLECTIONS.patterns },
  WeeklyInsight: { collection: COLLECTIONS.weeklyInsights },
  Experiment: { collection: COLLECTIONS.experiments },
  Alarm: { collection: COLLECTIONS.alarms },
  ModelUsage: { collection: COLLECTIONS.usage },
  Purchase: { rootCollection: ROOT_COLLECTIONS.purchases, unpack: omitFields('purchaseId') },
  AppleSignIn: { rootCollection: ROOT_COLLECTIONS.appleTokens, unpack: omitFields('refreshToken') },
};
