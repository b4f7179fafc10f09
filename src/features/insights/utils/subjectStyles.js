import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Target from 'lucide-react-native/icons/target';
import { ITEM_STYLES } from '@/features/calendar/utils/itemStyles';
import { TAG_STYLES } from '@/features/memory/utils/tagStyles';
import { colors } from '@/shared/theme';
import { METRIC_STYLES } from '@/shared/utils/metricStyles';

/** The icon and colour of each `Observation.subject` and `Pattern.factorKind`. */
export const SUBJECT_STYLES = {
  ...METRIC_STYLES,
  ...ITEM_STYLES,
  sleep: METRIC_STYLES.sleepMinutes,
  weekday: { icon: CalendarDays, color: colors.accent },
  tag: { icon: MessageCircle, color: colors.weight },
  goal: { icon: Target, color: colors.success },
  checkIn: { icon: CircleCheck, color: colors.mood },
  pattern: { icon: Sparkles, color: colors.accent },
};

export function getFactorStyle({ factorKind, variableA }) {
  return factorKind === 'tag' ? TAG_STYLES[variableA] : SUBJECT_STYLES[factorKind];
}
