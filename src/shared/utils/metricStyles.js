import Activity from 'lucide-react-native/icons/activity';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import Scale from 'lucide-react-native/icons/scale';
import Smile from 'lucide-react-native/icons/smile';
import Zap from 'lucide-react-native/icons/zap';
import { colors } from '@/shared/theme';

/** The icon and colour of each DailyMetrics figure. Its name is `common.metrics.<key>`. */
export const METRIC_STYLES = {
  mood: { icon: Smile, color: colors.mood },
  energy: { icon: Zap, color: colors.energy },
  sleepMinutes: { icon: Moon, color: colors.sleep },
  steps: { icon: Footprints, color: colors.steps },
  hrvMs: { icon: Activity, color: colors.hrv },
  restingHr: { icon: Heart, color: colors.heart },
  heartRate: { icon: HeartPulse, color: colors.heart },
  activeKcal: { icon: Flame, color: colors.heart },
  weightKg: { icon: Scale, color: colors.weight },
};
