import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconDisc, Touchable } from '@/shared/components';
import { colors, radius } from '@/shared/theme';
import { getDeviceDate } from '@/shared/utils/device';
import { useGoalActions } from '../hooks/useGoalActions';
import { GOAL_STYLES } from '../utils/goalStyles';

/** Sets today's completion of a manual `goal`. */
export function GoalCheckbox({ goal }) {
  const { t } = useTranslation();
  const { setCompletion } = useGoalActions(goal);
  const { icon, color } = GOAL_STYLES.manual;

  return (
    <Touchable
      role="checkbox"
      aria-label={t('goals.progress.toggle', { title: goal.title })}
      aria-checked={goal.isMetToday}
      haptic={goal.isMetToday ? 'selection' : 'success'}
      onPress={() => setCompletion(getDeviceDate(), !goal.isMetToday)}
    >
      <IconDisc
        isFilled={goal.isMetToday}
        icon={icon}
        color={goal.isMetToday ? color : colors.textSubtle}
      />
      <View style={[StyleSheet.absoluteFill, styles.ring]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { borderRadius: radius.full, borderWidth: 2, borderColor: colors.accent },
});
