import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, ListRow } from '@/shared/components';
import { useIsNarrowLayout } from '@/shared/hooks/useIsNarrowLayout';
import { useWeightUnit } from '@/shared/hooks/useWeightUnit';
import { containerPresets } from '@/shared/theme';
import { ConnectGoalButton } from './ConnectGoalButton';
import { GoalCheckbox } from './GoalCheckbox';
import { GoalProgressBar } from './GoalProgressBar';
import { isUnreachedWeightGoal } from '../utils/goalFigures';
import { GOAL_STYLES } from '../utils/goalStyles';
import { describeProgress } from '../utils/goalTexts';

export function GoalCard({ goal, onPress }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const progressText = describeProgress(goal, useWeightUnit());
  const { icon, color } = GOAL_STYLES[goal.type];
  const isManual = goal.type === 'manual';
  const count = goal.currentStreak;
  const hasStreaks = !isUnreachedWeightGoal(goal);
  const subtitle = hasStreaks
    ? t('goals.progress.withBest', { progressText, count: goal.bestStreak })
    : progressText;
  const streakLabel = hasStreaks && t(`goals.streak.${goal.frequency}Label`, { count });
  const streakBadge = hasStreaks && (
    <View aria-hidden>
      <Badge
        icon={Flame}
        color={count > 0 ? color : undefined}
        label={t(`goals.streak.${goal.frequency}`, { count })}
      />
    </View>
  );

  return (
    <Card tint={color}>
      <View style={containerPresets.row}>
        {isManual && <GoalCheckbox goal={goal} />}
        <View style={containerPresets.fill}>
          <ListRow
            isFlush
            icon={isManual ? undefined : icon}
            color={color}
            isIconFilled={goal.isMetToday}
            title={goal.title}
            subtitle={subtitle}
            trailing={!isNarrow && streakBadge}
            aria-label={[goal.title, subtitle, streakLabel].filter(Boolean).join(', ')}
            onPress={onPress}
          />
        </View>
      </View>
      <View style={containerPresets.row}>
        <View style={containerPresets.fill}>
          {goal.needsHealthData ? (
            <ConnectGoalButton goalType={goal.type} />
          ) : (
            <GoalProgressBar goal={goal} />
          )}
        </View>
        {isNarrow && streakBadge}
      </View>
    </Card>
  );
}
