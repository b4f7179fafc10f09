import Music from 'lucide-react-native/icons/music';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Watch from 'lucide-react-native/icons/watch';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/services/ServicesContext';
import {
  LabeledSwitch,
  ListGroup,
  ListRow,
  NavigationBar,
  QueryBoundary,
  Screen,
  Section,
  Skeleton,
  WeekdayPicker,
} from '@/shared/components';
import { useDeviceStatus } from '@/shared/hooks/useDeviceStatus';
import { colors } from '@/shared/theme';
import { AlarmWarnings } from '../components/AlarmWarnings';
import { SoundSheet } from '../components/SoundSheet';
import { WakeTimeCard } from '../components/WakeTimeCard';
import { WakeWindowSection } from '../components/WakeWindowSection';
import { useAlarmEditor } from '../hooks/useAlarmEditor';

/** Every change is saved at once, and a change of the time also turns the alarm on. */
export function AlarmScreen() {
  const { t } = useTranslation();
  const { watch } = useServices();
  const { alarm, updateAlarm, enableAlarm, ...loadState } = useAlarmEditor();
  const { data: watchStatus } = useDeviceStatus('watch', watch.getStatus);
  const [isSoundSheetOpen, setIsSoundSheetOpen] = useState(false);
  const isPaired = watchStatus?.isPaired;
  const watchTextKey = isPaired ? 'alarm.watch.paired' : 'alarm.watch.unpaired';
  const effectiveWindowMin = isPaired ? Math.min(alarm.windowMin, watchStatus.maxWindowMin) : 0;

  return (
    <Screen header={<NavigationBar title={t('alarm.title')} />}>
      <QueryBoundary query={loadState} skeleton={<Skeleton heights={[260, 70, 70, 200]} />}>
        <WakeTimeCard
          alarm={alarm}
          windowMin={effectiveWindowMin}
          onToggle={(enabled) => (enabled ? enableAlarm() : updateAlarm({ enabled }))}
          onTimeChange={(wakeTime) => enableAlarm({ wakeTime })}
        />
        <AlarmWarnings isEnabled={alarm.enabled} />
        <WakeWindowSection
          value={alarm.windowMin}
          effectiveWindowMin={effectiveWindowMin}
          onChange={(windowMin) => updateAlarm({ windowMin })}
        />
        <Section
          title={t('alarm.repeat.title')}
          detail={alarm.days.length === 0 && t('alarm.repeat.once')}
        >
          <WeekdayPicker
            value={alarm.days}
            color={colors.sleep}
            onChange={(days) => updateAlarm({ days })}
          />
        </Section>
        <ListGroup>
          <ListRow
            icon={Watch}
            color={isPaired ? colors.success : colors.textSecondary}
            title={t(`${watchTextKey}.title`)}
            subtitle={t(`${watchTextKey}.subtitle`)}
          />
          <ListRow
            icon={Music}
            color={colors.sleep}
            title={t('alarm.sound.title')}
            subtitle={t(`alarm.sound.${alarm.sound}.name`)}
            onPress={() => setIsSoundSheetOpen(true)}
          />
          <ListRow
            icon={Sunrise}
            color={colors.accent}
            title={t('alarm.morningCheckIn.title')}
            subtitle={t('alarm.morningCheckIn.subtitle')}
            trailing={
              <LabeledSwitch
                label={t('alarm.morningCheckIn.title')}
                value={alarm.morningCheckin}
                onChange={(morningCheckin) => updateAlarm({ morningCheckin })}
              />
            }
          />
        </ListGroup>
        {isSoundSheetOpen && (
          <SoundSheet
            value={alarm.sound}
            onChange={(sound) => updateAlarm({ sound })}
            onClose={() => setIsSoundSheetOpen(false)}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
