import Bell from 'lucide-react-native/icons/bell';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LabeledSwitch, ListGroup, ListRow } from '@/shared/components';
import { usePushPermission } from '@/shared/hooks/usePushPermission';
import { PushPermissionNotice } from './PushPermissionNotice';
import { DEFAULT_TIME, TimeRow } from './TimeRow';

/** The time and the reminder switch. A reminder always has a time. */
export function ReminderFields({ control }) {
  const { t } = useTranslation();
  const { requestPermission } = usePushPermission();
  const time = useController({ control, name: 'time' }).field;
  const reminder = useController({ control, name: 'reminder' }).field;

  function changeTime(newTime) {
    time.onChange(newTime);
    if (!newTime) reminder.onChange(false);
  }

  function changeReminder(isEnabled) {
    reminder.onChange(isEnabled);
    if (!isEnabled) return;
    time.onChange(time.value ?? DEFAULT_TIME);
    requestPermission();
  }

  const label = t('calendar.form.reminder');
  return (
    <>
      <ListGroup>
        <TimeRow value={time.value} onChange={changeTime} />
        <ListRow
          icon={Bell}
          title={label}
          subtitle={t('calendar.form.reminderHint')}
          trailing={
            <LabeledSwitch label={label} value={reminder.value} onChange={changeReminder} />
          }
        />
      </ListGroup>
      {reminder.value && <PushPermissionNotice message={t('calendar.form.permissionDenied')} />}
    </>
  );
}
