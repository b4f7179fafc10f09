import { t } from 'i18next';
import { formatMetricValue } from '@/shared/utils/metricFormats';
import { METRIC_BY_GOAL_TYPE } from '@morrow/functions/domain/goals';

export function formatGoalAmount(goalType, amount, weightUnit) {
  return formatMetricValue(METRIC_BY_GOAL_TYPE[goalType], amount, { weightUnit });
}

/** Returns a title such as "Walk 8,000 steps". A manual goal has none. */
export function getDefaultTitle({ type, target, direction }, weightUnit) {
  if (type === 'manual') return undefined;
  // A stored title has ordinary spaces, like one that the user types.
  const amount = formatGoalAmount(type, target, weightUnit).replace(/\s/g, ' ');
  return t(`goals.defaultTitles.${type}.${direction}`, { amount });
}

export function describeTarget({ type, target, direction }, weightUnit) {
  return t(`goals.targets.${direction}`, { amount: formatGoalAmount(type, target, weightUnit) });
}

export function describeFrequency({ frequency, weeklyCount }) {
  return frequency === 'weekly'
    ? t('goals.weeklyCount', { count: weeklyCount })
    : t('goals.frequencies.daily');
}

function describeToday({ type, todayValue, isMetToday, needsHealthData }, weightUnit) {
  if (type === 'manual') return t(isMetToday ? 'goals.progress.done' : 'goals.progress.notDone');
  if (todayValue !== undefined) return formatGoalAmount(type, todayValue, weightUnit);
  return t(needsHealthData ? 'goals.progress.noRecentValue' : 'goals.progress.noValue');
}

/** Returns a line such as "74.1 kg · 2.1 kg to go" for a GoalSummary. */
export function describeProgress(goal, weightUnit) {
  const { type, target, todayValue, weeklyCount, weekMetCount } = goal;
  const isWeekly = goal.frequency === 'weekly';
  const hasRemainingWeight = type === 'weight' && todayValue !== undefined && !goal.isMetToday;

  return [
    (!isWeekly || todayValue !== undefined) && describeToday(goal, weightUnit),
    hasRemainingWeight &&
      t('goals.progress.remaining', {
        amount: formatGoalAmount(type, Math.abs(todayValue - target), weightUnit),
      }),
    isWeekly && t('goals.progress.week', { metCount: weekMetCount, weeklyCount }),
  ]
    .filter(Boolean)
    .join(' · ');
}
