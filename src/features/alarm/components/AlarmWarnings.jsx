import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { PushPermissionNotice } from '@/features/calendar/components/PushPermissionNotice';
import { Notice } from '@/shared/components';
import { usePushPermission } from '@/shared/hooks/usePushPermission';
import { colors } from '@/shared/theme';
import { useAlarmPermission } from '../hooks/useAlarmPermission';

/** Shows each device setting that could keep the alarm silent, with the action that changes it. */
export function AlarmWarnings({ isEnabled }) {
  const { t } = useTranslation();
  const notifications = usePushPermission();
  const systemAlarm = useAlarmPermission();
  const isMissing = ({ permission }) =>
    permission === 'denied' || (isEnabled && permission === 'undetermined');

  return (
    <>
      {isMissing(notifications) && (
        <PushPermissionNotice message={t('alarm.warnings.notifications')} />
      )}
      {isMissing(systemAlarm) && (
        <Notice
          message={t('alarm.warnings.systemAlarm')}
          actionLabel={t('alarm.warnings.allowSystemAlarm')}
          onAction={systemAlarm.requestPermission}
        />
      )}
      {systemAlarm.permission === 'unavailable' && (
        <Notice icon={Volume2} color={colors.sleep} message={t('alarm.warnings.ringer')} />
      )}
    </>
  );
}
