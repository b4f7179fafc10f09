import { View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '@/services/ServicesContext';
import { Button, Section } from '@/shared/components';
import { containerPresets } from '@/shared/theme';
import { StateControl } from '../StateControl';

const WATCH_EVENT_TYPES = { Bedtime: 'bedtime', Wake: 'wake', Snooze: 'snooze', Stop: 'stop' };

export function AlarmSection({ onClose }) {
  const { push, watch } = useServices();
  const isAlarmSet = useStore(push.store, (state) => state.alarmSchedule !== null);
  const isPaired = useStore(watch.store, (state) => state.isPaired);

  function renderAction(label, runAction) {
    return (
      <Button
        key={label}
        isCompact
        variant="secondary"
        label={label}
        isDisabled={!isAlarmSet}
        onPress={() => runAction().then(onClose)}
      />
    );
  }

  return (
    <>
      <StateControl
        title="System alarm"
        store={push.store}
        field="alarmPermission"
        options={{ Granted: 'granted', Denied: 'denied', 'Before iOS 26': 'unavailable' }}
      />
      {renderAction('Ring the alarm now', push.systemAlarm.ringNow)}
      <StateControl
        title="Watch"
        store={watch.store}
        field="isPaired"
        options={{ Paired: true, 'Not paired': false }}
      />
      {isPaired && (
        <Section title="Send from the watch">
          <View style={containerPresets.wrappingRow}>
            {Object.entries(WATCH_EVENT_TYPES).map(([label, type]) =>
              renderAction(label, () => watch.simulateEvent(type)),
            )}
          </View>
        </Section>
      )}
    </>
  );
}
