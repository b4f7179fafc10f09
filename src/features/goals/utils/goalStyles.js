import Check from 'lucide-react-native/icons/check';
import { colors } from '@/shared/theme';
import { METRIC_STYLES } from '@/shared/utils/metricStyles';

/** The icon and colour of each goal type. */
export const GOAL_STYLES = {
  manual: { icon: Check, color: colors.accent },
  steps: METRIC_STYLES.steps,
  sleep: METRIC_STYLES.sleepMinutes,
  weight: METRIC_STYLES.weightKg,
  active_kcal: METRIC_STYLES.activeKcal,
};
