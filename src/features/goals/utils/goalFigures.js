import { t } from 'i18next';
import { colors } from '@/shared/theme';
import { formatNumber } from '@/shared/utils/numberFormats';
import { convertFromKilograms } from '@morrow/functions/domain/weightUnits';
import { GOAL_STYLES } from './goalStyles';

/** A weight target takes months to reach, and has no streak to show until then. */
export function isUnreachedWeightGoal({ type, metDates }) {
  return type === 'weight' && metDates.length === 0;
}

function buildStreakFigure(goal, field, label) {
  const unit = goal.frequency === 'weekly' ? t('goals.figures.weekUnit') : undefined;
  return { label, value: formatNumber(goal[field]), unit };
}

function buildHighestStreakFigure(goals, field, label) {
  const [highestGoal] = [...goals].sort((first, second) => second[field] - first[field]);
  return buildStreakFigure(highestGoal, field, label);
}

/** Returns the FigureRow figures for a non-empty array of GoalSummary. */
export function listSummaryFigures(goals) {
  const metCount = goals.filter((goal) => goal.isMetToday).length;
  // Days and weeks do not compare, so weekly streaks show only if no daily goal has had one.
  const dailyGoals = goals.filter((goal) => goal.frequency === 'daily' && goal.bestStreak > 0);
  const rankedGoals = dailyGoals.length > 0 ? dailyGoals : goals;
  return [
    {
      label: t('goals.figures.metToday'),
      value: metCount,
      unit: `/ ${goals.length}`,
      color: metCount > 0 ? colors.success : undefined,
    },
    buildHighestStreakFigure(rankedGoals, 'currentStreak', t('goals.figures.topStreak')),
    buildHighestStreakFigure(rankedGoals, 'bestStreak', t('goals.figures.bestEver')),
  ];
}

function listWeightFigures({ todayValue, target }, weightUnit) {
  const buildFigure = (label, kilograms, color) => {
    const value = formatNumber(convertFromKilograms(kilograms, weightUnit), 1);
    return { label, value, unit: t(`goals.form.units.${weightUnit}`), color };
  };
  return [
    buildFigure(t('goals.figures.latestWeight'), todayValue, colors.weight),
    buildFigure(t('goals.figures.remainingWeight'), Math.abs(todayValue - target)),
  ];
}

/** Returns the FigureRow figures for one GoalSummary. */
export function listGoalFigures(goal, weightUnit) {
  if (isUnreachedWeightGoal(goal) && goal.todayValue) return listWeightFigures(goal, weightUnit);
  return [
    {
      ...buildStreakFigure(goal, 'currentStreak', t('goals.figures.currentStreak')),
      color: goal.currentStreak > 0 ? GOAL_STYLES[goal.type].color : undefined,
    },
    buildStreakFigure(goal, 'bestStreak', t('goals.figures.bestStreak')),
    { label: t('goals.figures.metDayCount'), value: formatNumber(goal.metDates.length) },
  ];
}
