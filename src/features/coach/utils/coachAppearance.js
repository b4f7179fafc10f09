import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Flame from 'lucide-react-native/icons/flame';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Heart from 'lucide-react-native/icons/heart';
import { colors } from '@/shared/theme';

export const COACH_APPEARANCE = {
  optimizer: { icon: FlaskConical, color: colors.steps },
  executive: { icon: BriefcaseBusiness, color: colors.sleep },
  friend: { icon: Heart, color: colors.mood },
  transform: { icon: Flame, color: colors.energy },
};
