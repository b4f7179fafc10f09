import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, ListRow } from '@/shared/components';
import { useWeightUnit } from '@/shared/hooks/useWeightUnit';
import { containerPresets } from '@/shared/theme';
import { ConnectGoalButton } from './ConnectGoalButton';
import { GoalCheckbox } from './GoalCheckbox';
import { GoalProgressBar } from './GoalProgressBar';
import { GOAL_STYLES } from '../utils/goalStyles';
import { describeProgress } from '../utils/goalTexts';

export function GoalCard({ goal, onPress }) {
  const { t } = useTranslation();
  const progressText = describeProgress(goal, useWeightUnit());
  const { icon, color } = GOAL_STYLES[goal.type];
  const isManual = goal.type === 'manual';
  const count = goal.currentStreak;
  // A weight target takes months to reach, so its best streak shows only once there is one.
  const hasBestStreak = goal.type !== 'weight' || goal.bestStreak > 0;
  const subtitle = hasBestStreak
    ? t('goals.progress.withBest', { progressText, count: goal.bestStreak })
    : progressText;
  const streakLabel = t(`goals.streak.${goal.frequency}Label`, { count });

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
            trailing={
              <Badge
                icon={Flame}
                color={count > 0 ? color : undefined}
                label={t(`goals.streak.${goal.frequency}`, { count })}
              />
            }
            aria-label={[goal.title, subtitle, streakLabel].join(', ')}
            onPress={onPress}
          />
        </View>
      </View>
      {goal.needsHealthData ? (
        <ConnectGoalButton goalType={goal.type} />
      ) : (
        <GoalProgressBar goal={goal} />
      )}
    </Card>
  );
}
