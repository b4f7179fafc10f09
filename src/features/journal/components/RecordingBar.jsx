import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PulsingView, Typography } from '@/shared/components';
import {
  colors,
  containerPresets,
  MAX_BAR_FONT_SCALE,
  radius,
  sizes,
  spacing,
} from '@/shared/theme';
import { MAX_RECORDING_DURATION_MS } from '@morrow/functions/domain/media';
import { Waveform } from './Waveform';
import { formatDuration } from '../utils/recordingFormats';

const COUNTDOWN_MS = 30_000;
const BAR_COUNT = 24;

/** The timer and live level of a recording. `isHeld` adds the hint for cancelling it. */
export function RecordingBar({ durationMs, levels, isHeld }) {
  const { t } = useTranslation();
  const remainingMs = MAX_RECORDING_DURATION_MS - durationMs;
  const barCount = isHeld ? BAR_COUNT / 2 : BAR_COUNT;
  const recentLevels = [...Array(barCount).fill(0), ...levels].slice(-barCount);

  return (
    <View style={styles.bar}>
      <PulsingView aria-label={t('journal.voice.recording')} style={styles.indicator} />
      <Typography preset="control" style={styles.time}>
        {remainingMs > COUNTDOWN_MS
          ? formatDuration(durationMs)
          : t('journal.voice.remaining', { duration: formatDuration(remainingMs) })}
      </Typography>
      <Waveform levels={recentLevels} color={colors.danger} />
      {isHeld && (
        <View style={styles.hint}>
          <ChevronLeft size={sizes.smallIcon} color={colors.textSubtle} />
          <Typography
            preset="caption"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.hintText}
          >
            {t('journal.voice.slideToCancel')}
          </Typography>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...containerPresets.control,
    ...containerPresets.row,
    flex: 1,
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: sizes.touchTarget / 2,
  },
  indicator: { width: 8, height: 8, borderRadius: radius.full, backgroundColor: colors.danger },
  time: { fontVariant: ['tabular-nums'] },
  hint: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  hintText: { flexShrink: 1 },
});
