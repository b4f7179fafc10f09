import { getLocalDate } from './timeZones.js';

/**
 * @typedef {object} SleepInterval
 * @property {string} start An ISO 8601 instant.
 * @property {string} end
 * @property {'asleep' | 'awake' | 'inBed'} stage
 * @property {string} source The app or device that recorded the interval.
 */

const MILLISECONDS_PER_MINUTE = 60_000;
const SLEEP_GAP_MS = 120 * MILLISECONDS_PER_MINUTE;

function listStageRanges(intervals, stage) {
  return intervals
    .filter((interval) => interval.stage === stage)
    .map(({ start, end, source }) => ({
      startMs: Date.parse(start),
      endMs: Date.parse(end),
      source,
    }))
    .filter(({ startMs, endMs }) => startMs < endMs)
    .sort((first, second) => first.startMs - second.startMs);
}

/** Splits sorted `ranges` at each gap of SLEEP_GAP_MS or more. */
function groupRangesBySleep(ranges) {
  const groups = [];
  let latestEndMs = -Infinity;
  for (const range of ranges) {
    if (range.startMs - latestEndMs >= SLEEP_GAP_MS) groups.push([]);
    groups.at(-1).push(range);
    latestEndMs = Math.max(latestEndMs, range.endMs);
  }
  return groups;
}

/** Returns the time that `ranges` cover, counting overlaps once. */
function measureUnionMs(ranges) {
  const sortedRanges = [...ranges].sort((first, second) => first.startMs - second.startMs);
  let totalMs = 0;
  let latestEndMs = -Infinity;
  for (const { startMs, endMs } of sortedRanges) {
    totalMs += Math.max(0, endMs - Math.max(startMs, latestEndMs));
    latestEndMs = Math.max(latestEndMs, endMs);
  }
  return totalMs;
}

/** Measures one sleep by the source that recorded most, without that source's awake time. */
function measureSleep(asleepRanges, awakeRanges) {
  const sources = [...new Set(asleepRanges.map((range) => range.source))];
  const measurements = sources.map((source) => {
    const asleep = asleepRanges.filter((range) => range.source === source);
    const awake = awakeRanges.filter((range) => range.source === source);
    return {
      durationMs: measureUnionMs([...asleep, ...awake]) - measureUnionMs(awake),
      wakeMs: Math.max(...asleep.map((range) => range.endMs)),
    };
  });
  return measurements.sort(
    (first, second) => second.durationMs - first.durationMs || second.wakeMs - first.wakeMs,
  )[0];
}

/**
 * Returns the longest sleep that ended on each local date, in ascending order.
 *
 * @param {object} options
 * @param {SleepInterval[]} options.intervals
 * @param {import('./dateWindows.js').DateWindow[]} [options.dateWindows] Override `timeZone` for
 *   the instants that they cover.
 * @returns {{ date: string, sleepMinutes: number }[]}
 */
export function summarizeSleep({ intervals, timeZone, dateWindows = [] }) {
  const awakeRanges = listStageRanges(intervals, 'awake');
  const minutesByDate = new Map();

  for (const asleepRanges of groupRangesBySleep(listStageRanges(intervals, 'asleep'))) {
    const { durationMs, wakeMs } = measureSleep(asleepRanges, awakeRanges);
    const dateWindow = dateWindows.find(({ start, end }) => start <= wakeMs && wakeMs < end);
    const date = dateWindow?.date ?? getLocalDate(wakeMs, timeZone);
    const minutes = Math.round(durationMs / MILLISECONDS_PER_MINUTE);
    if (minutes > (minutesByDate.get(date) ?? 0)) minutesByDate.set(date, minutes);
  }
  return [...minutesByDate].map(([date, sleepMinutes]) => ({ date, sleepMinutes }));
}
