import { useTranslation } from 'react-i18next';
import { FigureRow } from '@/shared/components';
import { colors } from '@/shared/theme';
import { buildStreakFigure } from '../utils/goalTexts';

/** Returns the goal whose streak in `field` spans the most days. */
function findLongestStreakGoal(goals, field) {
  const countDays = (goal) => goal[field] * (goal.frequency === 'weekly' ? 7 : 1);
  return goals.reduce((longest, goal) => (countDays(goal) > countDays(longest) ? goal : longest));
}

/** `goals` is a non-empty array of GoalSummary. */
export function GoalTotals({ goals }) {
  const { t } = useTranslation();
  const metCount = goals.filter((goal) => goal.isMetToday).length;
  const buildFigure = (field, label) =>
    buildStreakFigure(findLongestStreakGoal(goals, field), field, label);

  return (
    <FigureRow
      figures={[
        {
          label: t('goals.figures.metToday'),
          value: metCount,
          unit: `/ ${goals.length}`,
          color: metCount > 0 ? colors.success : undefined,
        },
        buildFigure('currentStreak', t('goals.figures.topStreak')),
        buildFigure('bestStreak', t('goals.figures.bestEver')),
      ]}
    />
  );
}
