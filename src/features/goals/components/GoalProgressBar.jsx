import { useTranslation } from 'react-i18next';
import { ProgressBar } from '@/shared/components';
import { colors } from '@/shared/theme';
import { useDays } from '@/storage/useDocuments';
import { addDays, listDates } from '@morrow/functions/domain/dates';
import { COLLECTIONS } from '@morrow/functions/domain/documents';
import { getGoalValue, getSampleRange } from '@morrow/functions/domain/goalCompletions';
import { GOAL_STYLES } from '../utils/goalStyles';

const START_WEIGHT_DAY_COUNT = 21;

/** Shows how much of the way from the goal's first weight to its target is covered. */
function WeightProgressBar({ goal, ...barProps }) {
  const { startDate, target, todayValue } = goal;
  const endDate = addDays(startDate, START_WEIGHT_DAY_COUNT);
  const { days } = useDays(COLLECTIONS.healthSamples, getSampleRange({ startDate, endDate }));
  const startWeight = listDates(startDate, endDate)
    .map((date) => getGoalValue('weight', date, days))
    .find(Boolean);

  const remainingShare = (todayValue - target) / ((startWeight ?? todayValue) - target);
  return <ProgressBar progress={remainingShare > 0 ? 1 - remainingShare : 0} {...barProps} />;
}

/** Shows the week's progress for a weekly goal, and today's for a daily one. */
export function GoalProgressBar({ goal }) {
  const { t } = useTranslation();
  const { type, target, todayValue = 0 } = goal;
  const barProps = { label: t('goals.progress.label'), color: GOAL_STYLES[type].color };

  if (goal.frequency === 'weekly') {
    return <ProgressBar progress={goal.weekMetCount / goal.weeklyCount} {...barProps} />;
  }
  if (goal.isMetToday) return <ProgressBar progress={1} {...barProps} />;
  if (type === 'weight' && todayValue > 0) return <WeightProgressBar goal={goal} {...barProps} />;

  const isOverLimit = todayValue > target;
  const color = isOverLimit ? colors.textSubtle : barProps.color;
  return <ProgressBar progress={todayValue / target} {...barProps} color={color} />;
}
