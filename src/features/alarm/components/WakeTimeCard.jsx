import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, LabeledSwitch, TimeWheel, Typography } from '@/shared/components';
import { colors, containerPresets, spacing } from '@/shared/theme';
import { useOccurrences } from '../hooks/useOccurrences';
import { describeNextRing } from '../utils/describeNextRing';

/** `windowMin` is the wake window that applies with the user's devices. */
export function WakeTimeCard({ alarm, windowMin, onToggle, onTimeChange }) {
  const { t } = useTranslation();
  const { occurrence, now } = useOccurrences();

  return (
    <Card tint={alarm.enabled ? colors.sleep : undefined} style={styles.card}>
      <View style={containerPresets.row}>
        <Typography preset="label" style={containerPresets.fill}>
          {t('alarm.wakeBy')}
        </Typography>
        <LabeledSwitch label={t('alarm.title')} value={alarm.enabled} onChange={onToggle} />
      </View>
      <TimeWheel label={t('alarm.wakeBy')} value={alarm.wakeTime} onChange={onTimeChange} />
      <Typography aria-live="polite" preset="secondary" isCentered>
        {occurrence ? describeNextRing(occurrence, { windowMin, now }) : t('alarm.nextRing.off')}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.sm },
});
