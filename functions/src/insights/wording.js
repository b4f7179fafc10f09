/** The words and number formats that pattern statements and weekly cards share. */

export const METRIC_NAMES = {
  mood: 'mood',
  energy: 'energy',
  sleepMinutes: 'sleep',
  steps: 'step count',
  hrvMs: 'HRV',
};

export const TAG_PHRASES = {
  alcohol: 'alcohol',
  lateCaffeine: 'late caffeine',
  lateScreenTime: 'late screen time',
  lateMeal: 'a late meal',
  exercise: 'exercise',
  outdoors: 'time outdoors',
  company: 'company',
  stress: 'stress',
  travel: 'travel',
  illness: 'illness',
};

function isRating(metric) {
  return metric === 'mood' || metric === 'energy';
}

/** Joins figures and their units with no-break spaces. */
export function joinUnits(...parts) {
  return parts.join('\u00a0');
}

function formatDuration(totalMinutes) {
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  if (hours === 0) return joinUnits(minutes, 'min');
  return minutes === 0 ? joinUnits(hours, 'h') : joinUnits(hours, 'h', minutes, 'min');
}

/** Rounds `value` to the precision at which `metric` is shown. */
export function roundFigure(metric, value) {
  return isRating(metric) ? Math.round(10 * value) / 10 : Math.round(value);
}

/** Returns "3.8", "7 h 24 min", "52 ms" or "8,420". */
export function formatFigure(metric, value) {
  const figure = roundFigure(metric, value);
  if (isRating(metric)) return figure.toFixed(1);
  if (metric === 'sleepMinutes') return formatDuration(figure);
  return metric === 'hrvMs' ? joinUnits(figure, 'ms') : figure.toLocaleString('en-GB');
}

export function formatDayCount(dayCount) {
  return dayCount === 1 ? '1 day' : `${dayCount} days`;
}
