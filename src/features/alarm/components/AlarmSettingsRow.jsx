import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useTranslation } from 'react-i18next';
import { Button, ListRow } from '@/shared/components';
import { useIsEntitled } from '@/shared/hooks/useUser';
import { colors } from '@/shared/theme';
import { formatClockTime } from '@/shared/utils/dateFormats';
import { useAlarm } from '../hooks/useAlarm';
import { useAlarmState } from '../hooks/useAlarmState';

/** Opens the Alarm screen. In the locked state it only turns a set alarm off. */
export function AlarmSettingsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEntitled = useIsEntitled();
  const { updateAlarm } = useAlarm();
  const { alarm } = useAlarmState().state;
  const time = alarm?.enabled && formatClockTime(alarm.wakeTime);

  const turnOffButton = (
    <Button
      isCompact
      variant="secondary"
      label={t('alarm.turnOff')}
      aria-label={t('alarm.turnOffLabel')}
      onPress={() => updateAlarm({ enabled: false })}
    />
  );

  return (
    <ListRow
      icon={AlarmClock}
      color={colors.sleep}
      title={t('alarm.title')}
      subtitle={t(time ? 'alarm.setFor' : 'alarm.off', { time })}
      trailing={time && !isEntitled ? turnOffButton : undefined}
      onPress={isEntitled ? () => navigation.navigate('Alarm') : undefined}
    />
  );
}
