import Annoyed from 'lucide-react-native/icons/annoyed';
import Battery from 'lucide-react-native/icons/battery';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Frown from 'lucide-react-native/icons/frown';
import Laugh from 'lucide-react-native/icons/laugh';
import Meh from 'lucide-react-native/icons/meh';
import Smile from 'lucide-react-native/icons/smile';
import Zap from 'lucide-react-native/icons/zap';

export const RATING_ICONS = {
  mood: { 1: Frown, 2: Annoyed, 3: Meh, 4: Smile, 5: Laugh },
  energy: { 1: Battery, 2: BatteryLow, 3: BatteryMedium, 4: BatteryFull, 5: Zap },
};
