import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Coffee from 'lucide-react-native/icons/coffee';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Plane from 'lucide-react-native/icons/plane';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Trees from 'lucide-react-native/icons/trees';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Wine from 'lucide-react-native/icons/wine';
import { colors } from '@/shared/theme';

export const TAG_STYLES = {
  alcohol: { icon: Wine, color: colors.weight },
  lateCaffeine: { icon: Coffee, color: colors.energy },
  lateScreenTime: { icon: Smartphone, color: colors.sleep },
  lateMeal: { icon: Utensils, color: colors.energy },
  exercise: { icon: Dumbbell, color: colors.steps },
  outdoors: { icon: Trees, color: colors.steps },
  company: { icon: Users, color: colors.mood },
  stress: { icon: CloudLightning, color: colors.heart },
  travel: { icon: Plane, color: colors.hrv },
  illness: { icon: Thermometer, color: colors.heart },
};
