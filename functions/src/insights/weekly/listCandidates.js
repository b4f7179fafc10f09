import { compareFigures, computeWeekAverage, filterWeek } from './weekComparison.js';
import { addDays } from '../../domain/dates.js';
import { listMetricPoints, MIN_WEEKLY_DAY_COUNT, TREND_METRICS } from '../../domain/insights.js';
import { TAGS } from '../../domain/tags.js';
import { countLoggedDays } from '../dailyRecords.js';
import { formatDayCount, formatFigure, TAG_PHRASES } from '../wording.js';

/** `notableChange` is about the standard deviation of the difference between two ordinary weeks. */
const AVERAGES = {
  mood: { notableChange: 0.5, describeFigure: (figure) => `Mood averaged ${figure}` },
  energy: { notableChange: 0.5, describeFigure: (figure) => `Energy averaged ${figure}` },
  sleepMinutes: { notableChange: 25, describeFigure: (figure) => `Slept ${figure} a night` },
  steps: { notableChange: 1200, describeFigure: (figure) => `${figure} steps a day` },
  hrvMs: { notableChange: 5, describeFigure: (figure) => `HRV averaged ${figure}` },
};
const NOTABLE_DAY_COUNT_CHANGE = 4;

function observeAverage(metric, { records, weekStart }) {
  const points = listMetricPoints(records, metric);
  const figure = computeWeekAverage(metric, points, weekStart);
  if (figure === undefined) return [];

  const { notableChange, describeFigure } = AVERAGES[metric];
  const previousFigure = computeWeekAverage(metric, points, addDays(weekStart, -7));
  const formatValue = (value) => formatFigure(metric, value);
  return {
    subject: metric,
    text: describeFigure(formatValue(figure)),
    isImprovement: figure > previousFigure,
    ...compareFigures({ figure, previousFigure, notableChange, formatValue }),
  };
}

/** Returns everything that is counted in days, each with the records on which it occurred. */
function listCounters({ records, items, goals }) {
  return [
    {
      subject: 'checkIn',
      label: 'Checked in',
      occurrences: records.filter(({ mood, energy }) => mood || energy),
    },
    ...goals.map(({ title, startDate, metDates }) => ({
      subject: 'goal',
      label: `${title}: met`,
      startDate,
      occurrences: metDates.map((date) => ({ date })),
    })),
    ...items.map(({ id, kind, name, startDate }) => ({
      subject: kind,
      label: `${name}: ticked off`,
      startDate,
      occurrences: records.filter(({ factors }) => factors[id]),
    })),
    ...TAGS.map((tag) => ({
      subject: 'tag',
      label: `You noted ${TAG_PHRASES[tag]}`,
      occurrences: records.filter(({ tags }) => tags[tag]),
    })),
  ];
}

function observeCounter({ subject, label, startDate = '', occurrences }, { records, weekStart }) {
  const previousWeekStart = addDays(weekStart, -7);
  const isComparable =
    startDate <= previousWeekStart &&
    countLoggedDays(filterWeek(records, previousWeekStart)) >= MIN_WEEKLY_DAY_COUNT;
  const figure = filterWeek(occurrences, weekStart).length;
  const previousFigure = isComparable
    ? filterWeek(occurrences, previousWeekStart).length
    : undefined;
  if (!figure && !previousFigure) return [];

  return {
    subject,
    text: `${label} on ${formatDayCount(figure)}`,
    isImprovement: subject !== 'tag' && figure > previousFigure,
    ...compareFigures({
      figure,
      previousFigure,
      notableChange: NOTABLE_DAY_COUNT_CHANGE,
      formatValue: formatDayCount,
    }),
  };
}

/** @returns {import('./weekComparison.js').Candidate[]} Everything that can be said of the week. */
export function listCandidates(week) {
  return [
    ...TREND_METRICS.flatMap((metric) => observeAverage(metric, week)),
    ...listCounters(week).flatMap((counter) => observeCounter(counter, week)),
  ];
}
