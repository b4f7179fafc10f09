import { useStore } from 'zustand';
import { useServices } from '@/services/ServicesContext';
import { ListGroup, ListRow, Section } from '@/shared/components';
import { StateControl } from '../StateControl';

export function PushSection({ onClose }) {
  const { push } = useServices();
  const notifications = useStore(push.store, (state) => state.notifications);
  const reminders = notifications.filter(({ kind }) => kind !== 'alarm');

  function openNotification(notification) {
    onClose();
    push.openNotification(notification);
  }

  return (
    <>
      <StateControl
        title="Notification permission"
        store={push.store}
        field="permission"
        options={{ Granted: 'granted', Denied: 'denied', 'Not asked': 'undetermined' }}
      />
      {reminders.length > 0 && (
        <Section title="Pending reminders" detail="Tap to deliver">
          <ListGroup>
            {reminders.map((reminder) => (
              <ListRow
                key={reminder.id}
                title={reminder.title}
                subtitle={Object.values(reminder.trigger).join(' ')}
                onPress={() => openNotification(reminder)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
