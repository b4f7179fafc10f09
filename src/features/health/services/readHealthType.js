import { addDays, listDates } from '@morrow/functions/domain/dates';
import { buildDateWindows } from '@morrow/functions/domain/dateWindows';
import { BACKFILL_DAY_COUNT } from '@morrow/functions/domain/healthSamples';
import { summarizeSleep } from '@morrow/functions/domain/summarizeSleep';
import { getInstant } from '@morrow/functions/domain/timeZones';

/** Wearables write to the store days late, so each sync reads these dates again. */
const TRAILING_DAY_COUNT = 7;

async function readSleepValues(health, dateWindows) {
  const [{ date, timeZone }] = dateWindows;
  const intervals = await health.readSleepIntervals({
    start: getInstant(addDays(date, -1), '00:00', timeZone),
    end: dateWindows.at(-1).end,
  });
  const summaries = summarizeSleep({ intervals, timeZone, dateWindows });
  return Object.fromEntries(summaries.map((summary) => [summary.date, summary.sleepMinutes]));
}

async function readValues(health, type, dateWindows) {
  if (type === 'sleep_minutes') return readSleepValues(health, dateWindows);

  // Most phones have no data of some types. One query shows that, and saves one for each date.
  const fullRange = { start: dateWindows[0].start, end: dateWindows.at(-1).end };
  if ((await health.readValue(type, fullRange)) === undefined) return {};

  const fractionDigits = type === 'weight_kg' ? 2 : 0;
  const valuesByDate = {};
  for (const { date, start, end } of dateWindows) {
    const value = await health.readValue(type, { start, end });
    if (value >= 0) valuesByDate[date] = Number(value.toFixed(fractionDigits));
  }
  return valuesByDate;
}

/** An empty read alone changes nothing: the phone may be locked, or the permission revoked. */
function getDayStatus({ previousStatus, hasValue, hasDeletions }) {
  if (hasValue) return 'present';
  return previousStatus && hasDeletions ? 'deleted' : previousStatus;
}

/**
 * Reads the dates of `type` that can have changed since `typeState` was saved.
 *
 * @param {import('@/services/health').HealthService} health
 * @returns {Promise<{ readings: import('@morrow/functions/domain/healthSamples').HealthReading[], typeState: import('./syncState').TypeState }>}
 */
export async function readHealthType(health, { type, typeState, today, timeZone, isResync }) {
  const { lastReadDate, days: previousDays = {} } = typeState ?? {};
  const backfillStartDate = addDays(today, 1 - BACKFILL_DAY_COUNT);
  const { hasDeletions, cursor } = await health.readDeletions(type, {
    cursor: typeState?.cursor,
    start: getInstant(backfillStartDate, '00:00', timeZone),
  });

  // A store reports a deletion without its date, so every tracked date is read again.
  const needsBackfill = !lastReadDate || isResync || hasDeletions;
  const [startDate] = [
    needsBackfill ? backfillStartDate : today,
    addDays(lastReadDate ?? today, -TRAILING_DAY_COUNT),
  ].sort();
  const getTimeZone = (date) => (date < today && previousDays[date]?.timeZone) || timeZone;
  const dateWindows = buildDateWindows(listDates(startDate, today), getTimeZone);
  const valuesByDate = await readValues(health, type, dateWindows);

  const method = type === 'hrv_ms' ? health.hrvMethod : undefined;
  const days = { ...previousDays };
  const readings = [];
  for (const { date } of dateWindows) {
    const value = valuesByDate[date] ?? null;
    const previousStatus = previousDays[date]?.status;
    const status = getDayStatus({ previousStatus, hasValue: value !== null, hasDeletions });
    days[date] = { timeZone: getTimeZone(date), status };
    if (value !== null || status === 'deleted') {
      readings.push({ type, date, value, timeZone: getTimeZone(date), method });
    }
  }

  return {
    readings,
    typeState: {
      cursor,
      // An empty read may be a hidden denial, so its dates are read again once access is granted.
      lastReadDate: readings.length > 0 ? today : lastReadDate,
      days: Object.fromEntries(Object.entries(days).filter(([date]) => date >= backfillStartDate)),
    },
  };
}
