import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AlertText, Button, Screen, Sunrise, Typography } from '@/shared/components';
import { useBackHandler } from '@/shared/hooks/useBackHandler';
import { colors, MAX_BAR_FONT_SCALE, sizes, spacing } from '@/shared/theme';
import { formatDate, formatInstantTime } from '@/shared/utils/dateFormats';
import { getDeviceDate } from '@/shared/utils/device';
import { RingingEffects } from '../components/RingingEffects';
import { useOccurrenceActions } from '../hooks/useOccurrenceActions';
import { useOccurrences } from '../hooks/useOccurrences';
import { SNOOZE_MIN } from '../utils/occurrences';

export function AlarmRingingScreen() {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { occurrence, phase, now } = useOccurrences();
  const { stopOccurrence, snoozeOccurrence } = useOccurrenceActions();
  const [clockTime, period] = formatInstantTime(now).split(/\s/);
  const isRinging = phase === 'ringing';
  const isSnoozed = phase === 'snoozed';
  const statusText = isSnoozed
    ? t('alarm.ringing.snoozedUntil', { time: formatInstantTime(occurrence.ringTime) })
    : t('alarm.ringing.title');

  // Only Stop leaves this screen.
  useBackHandler(() => {});

  // While the screen closes, `occurrence` is already the next one, which a second tap must not stop.
  const footer = (isRinging || isSnoozed) && (
    <>
      {isRinging && (
        <Button
          variant="secondary"
          label={t('alarm.ringing.snooze', { count: SNOOZE_MIN })}
          onPress={() => snoozeOccurrence(occurrence)}
        />
      )}
      <Button
        label={t('alarm.ringing.stop')}
        haptic="success"
        onPress={() => stopOccurrence(occurrence)}
        style={styles.stopButton}
      />
    </>
  );

  return (
    <Screen
      backdrop={
        <Sunrise horizonY={height * 0.615} sunRadius={Math.min(width * 0.28, height * 0.13)} />
      }
      footer={footer}
    >
      <View style={[styles.clock, { marginTop: height * 0.08 }]}>
        <Typography preset="label" color={colors.textPrimary} isCentered>
          {formatDate(getDeviceDate(now), 'weekdayDayMonth')}
        </Typography>
        <Typography
          role="heading"
          preset="clock"
          allowFontScaling={false}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {clockTime}
          {period && (
            <Typography preset="heading" allowFontScaling={false}>
              {' '}
              {period}
            </Typography>
          )}
        </Typography>
        <AlertText
          message={statusText}
          preset="lead"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          color={colors.textPrimary}
          isCentered
        />
      </View>
      {isRinging && <RingingEffects />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  clock: { alignItems: 'center', gap: spacing.xs },
  stopButton: { minHeight: sizes.button + spacing.lg },
});
