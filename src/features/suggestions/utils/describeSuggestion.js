import { t } from 'i18next';
import { formatWeekdays } from '@/features/calendar/utils/itemFormats';
import { ITEM_STYLES } from '@/features/calendar/utils/itemStyles';
import { GOAL_STYLES } from '@/features/goals/utils/goalStyles';
import { describeFrequency, describeTarget } from '@/features/goals/utils/goalTexts';
import { formatClockTime } from '@/shared/utils/dateFormats';

function describeItem({ kind, name, dose, daysOfWeek, time }) {
  const days = formatWeekdays(daysOfWeek);
  const schedule = time
    ? t('suggestions.scheduleAtTime', { days, time: formatClockTime(time) })
    : days;
  return {
    ...ITEM_STYLES[kind],
    title: name,
    details: dose ? [dose, schedule] : [schedule],
    acceptLabel: t('suggestions.item.accept'),
  };
}

function describeGoal(goal, weightUnit) {
  const frequency = describeFrequency(goal);
  return {
    ...GOAL_STYLES[goal.type],
    title: goal.title,
    details: goal.type === 'manual' ? [frequency] : [describeTarget(goal, weightUnit), frequency],
    acceptLabel: t('suggestions.goal.accept'),
  };
}

/** Returns the `{ icon, color, title, details, acceptLabel }` of a suggestion's card. */
export function describeSuggestion({ item, goal }, weightUnit) {
  return item ? describeItem(item) : describeGoal(goal, weightUnit);
}
