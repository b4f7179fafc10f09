import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconDisc, Touchable } from '@/shared/components';
import { colors, radius, sizes } from '@/shared/theme';
import { getDeviceDate } from '@/shared/utils/device';
import { useGoalActions } from '../hooks/useGoalActions';
import { GOAL_STYLES } from '../utils/goalStyles';

/** Sets today's completion of a manual `goal`. */
export function GoalCheckbox({ goal }) {
  const { t } = useTranslation();
  const { setCompletion } = useGoalActions(goal);

  return (
    <Touchable
      role="checkbox"
      aria-label={t('goals.progress.toggle', { title: goal.title })}
      aria-checked={goal.isMetToday}
      haptic={goal.isMetToday ? 'selection' : 'success'}
      onPress={() => setCompletion(getDeviceDate(), !goal.isMetToday)}
    >
      {goal.isMetToday ? (
        <IconDisc isFilled {...GOAL_STYLES.manual} />
      ) : (
        <View style={styles.ring} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.accent,
  },
});
