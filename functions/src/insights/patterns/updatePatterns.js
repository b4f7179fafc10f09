import { MIN_GROUP_SIZE } from './comparePair.js';
import { describePattern } from './describePattern.js';
import { findPatterns } from './findPatterns.js';
import { isItemActive } from '../../domain/calendarItems.js';
import { addDays } from '../../domain/dates.js';
import { COLLECTIONS } from '../../domain/documents.js';
import { getLocalDate } from '../../domain/timeZones.js';
import { buildConclusionChanges } from '../../experiments/buildConclusionChanges.js';
import { loadRunningExperiment } from '../../experiments/loadRunningExperiment.js';
import { createUserReader } from '../../store/userReader.js';
import { getActiveUser, runUserTransaction } from '../../store/userTransaction.js';
import { countLoggedDays, loadDailyRecords } from '../dailyRecords.js';
import { getNextPatternRunTime } from '../runTimes.js';

const HISTORY_DAY_COUNT = 365;
const MIN_DAILY_SHARE = 0.9;

/** Makes the tested item unknown during `experiment`, so that no pattern is an interim result. */
function maskExperiment(records, experiment) {
  return records.map((record) =>
    experiment && record.date >= experiment.startDate
      ? { ...record, factors: { ...record.factors, [experiment.itemId]: null } }
      : record,
  );
}

function isTakenDaily({ id }, records) {
  const onCount = records.filter(({ factors }) => factors[id] === true).length;
  const offCount = records.filter(({ factors }) => factors[id] === false).length;
  return (
    onCount >= MIN_GROUP_SIZE &&
    offCount < MIN_GROUP_SIZE &&
    onCount >= MIN_DAILY_SHARE * (onCount + offCount)
  );
}

function isSameFinding(first, second) {
  return (
    first.id === second.id &&
    first.isSignificant === second.isSignificant &&
    Math.sign(first.effect) === Math.sign(second.effect)
  );
}

/** Stores `patterns`, and withdraws those of `storedPatterns` that are not among them. */
function buildPatternChanges(patterns, storedPatterns, now) {
  const patchesById = new Map(storedPatterns.map(({ id }) => [id, null]));
  for (const pattern of patterns) {
    const { id, ...fields } = pattern;
    const storedPattern = storedPatterns.find((stored) => isSameFinding(stored, pattern));
    patchesById.set(id, { ...fields, foundAt: storedPattern?.foundAt ?? now.toISOString() });
  }
  return [...patchesById].map(([id, patch]) => ({ collection: COLLECTIONS.patterns, id, patch }));
}

/** Replaces one user's patterns from the days before today, and concludes an ended experiment. */
export async function updatePatterns({ firestore }, { uid, now }) {
  const userReader = createUserReader(firestore, uid);
  const { timezone } = await getActiveUser(userReader, uid);
  const today = getLocalDate(now, timezone);
  const dateRange = { startDate: addDays(today, -HISTORY_DAY_COUNT), endDate: addDays(today, -1) };
  const { items, records } = await loadDailyRecords(userReader, dateRange);

  const findings = findPatterns(maskExperiment(records, await loadRunningExperiment(userReader)));
  const patterns = findings.map((finding) => describePattern(finding, items));
  const dailyItems = items.filter(
    (item) => isItemActive(item, today) && isTakenDaily(item, records),
  );
  const userPatch = {
    nextPatternRunAt: getNextPatternRunTime(now, timezone).toISOString(),
    lastPatternRun: {
      loggedDayCount: countLoggedDays(records),
      dailyItemIds: dailyItems.map(({ id }) => id),
      significantPatternIds: patterns
        .filter(({ isSignificant }) => isSignificant)
        .map(({ id }) => id),
    },
  };

  await runUserTransaction(firestore, uid, async (reader) => {
    const storedPatterns = await reader.listDocuments({ collection: COLLECTIONS.patterns });
    const experiment = await loadRunningExperiment(reader);
    return [
      { collection: COLLECTIONS.users, id: uid, patch: userPatch },
      ...buildPatternChanges(patterns, storedPatterns, now),
      ...(experiment ? buildConclusionChanges(experiment, { items, records, today }) : []),
    ];
  });
}
