import Bell from 'lucide-react-native/icons/bell';
import Pill from 'lucide-react-native/icons/pill';
import Sun from 'lucide-react-native/icons/sun';
import { colors } from '@/shared/theme';

/** The icon and colour of each item kind. Its name is `calendar.kinds.<kind>`. */
export const ITEM_STYLES = {
  habit: { icon: Sun, color: colors.habit },
  supplement: { icon: Pill, color: colors.supplement },
  reminder: { icon: Bell, color: colors.accent },
};
