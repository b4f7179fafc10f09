import { resolveSample } from './resolveSample.js';
import { addDays } from '../domain/dates.js';
import { COLLECTIONS } from '../domain/documents.js';
import { getSampleRange } from '../domain/goalCompletions.js';
import { buildSampleChanges } from '../domain/healthSamples.js';
import { applyMergePatch } from '../domain/mergePatch.js';
import { getLocalDate } from '../domain/timeZones.js';
import { assertPlausibleTime } from '../entries/assertPlausibleTime.js';
import { buildHealthCompletionChanges } from '../goals/buildHealthCompletionChanges.js';
import { runUserTransaction } from '../store/userTransaction.js';

/** Returns the first date whose completions can change. Dates can have ended since the last sync. */
function getFirstAffectedDate(readings, previousSyncDate) {
  return [addDays(previousSyncDate, -1), ...readings.map(({ date }) => date)].sort()[0];
}

/** Stores a device's `readings` and the goal completions that follow from them. */
export async function syncHealth({ firestore }, { uid, body, now }) {
  const { deviceId, readAt, timeZone, readings } = body;
  assertPlausibleTime(readAt, now);
  const today = getLocalDate(now, timeZone);

  const changes = await runUserTransaction(firestore, uid, async (reader, user) => {
    const previousSyncAt = user.lastHealthSyncAt ?? now;
    const startDate = getFirstAffectedDate(readings, getLocalDate(previousSyncAt, timeZone));
    const sampleRange = getSampleRange({ startDate, endDate: addDays(today, 1) });
    const storedSamples = await reader.getDays(COLLECTIONS.healthSamples, sampleRange);

    // A sample that stays is written too: the response then corrects the app's prediction.
    const sampleChanges = buildSampleChanges(readings, (reading) =>
      resolveSample(storedSamples[reading.date]?.[reading.type], reading, { deviceId, today }),
    );
    const samplesByDate = sampleChanges.reduce(
      (samples, { patch }) => applyMergePatch(samples, patch.days),
      storedSamples,
    );
    const lastHealthSyncAt = user.lastHealthSyncAt > readAt ? user.lastHealthSyncAt : readAt;
    return [
      ...sampleChanges,
      ...(await buildHealthCompletionChanges(reader, { samplesByDate, startDate, today })),
      { collection: COLLECTIONS.users, id: uid, patch: { healthLinked: true, lastHealthSyncAt } },
    ];
  });
  return { changes };
}
