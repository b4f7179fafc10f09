import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import Pill from 'lucide-react-native/icons/pill';
import { useServices } from '@/services/ServicesContext';
import { colors } from '@/shared/theme';
import { PermissionStep } from './PermissionStep';

const BENEFITS = [
  { name: 'alarm', icon: AlarmClock, color: colors.sleep },
  { name: 'reminders', icon: Pill, color: colors.supplement },
  { name: 'trial', icon: Bell, color: colors.mood },
];

export function NotificationStep({ header, onComplete }) {
  const { push } = useServices();
  return (
    <PermissionStep
      header={header}
      textSection="notifications"
      benefits={BENEFITS}
      requestPermission={push.requestPermission}
      onComplete={onComplete}
    />
  );
}
