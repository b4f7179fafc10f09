import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/shared/components';
import { colors } from '@/shared/theme';
import { formatClockTime } from '@/shared/utils/dateFormats';
import { useAlarmState } from '../hooks/useAlarmState';

export function AlarmChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { alarm } = useAlarmState().state;
  const time = alarm?.enabled && formatClockTime(alarm.wakeTime);

  return (
    <Chip
      icon={AlarmClock}
      color={time ? colors.sleep : colors.textSecondary}
      label={time || t('alarm.chip.unset')}
      aria-label={t(time ? 'alarm.chip.set' : 'alarm.chip.unset', { time })}
      onPress={() => navigation.navigate('Alarm')}
    />
  );
}
