import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Typography } from '@/shared/components';
import { colors, containerPresets, radius, sizes } from '@/shared/theme';
import { getMediaPath } from '@morrow/functions/domain/media';
import { EntryTouchable } from './EntryTouchable';
import { Waveform } from './Waveform';
import { usePlayback } from '../hooks/usePlayback';
import { formatDuration } from '../utils/recordingFormats';

/** Plays `recording`, a voice entry or draft. */
export function AudioPlayer({ recording, onOpenMenu, style }) {
  const { t } = useTranslation();
  const { isPlaying, isLoading, positionMs, togglePlayback } = usePlayback(getMediaPath(recording));
  const { durationMs, waveform } = recording;
  const duration = formatDuration(durationMs);
  const Icon = isPlaying ? Pause : Play;

  return (
    <EntryTouchable
      aria-label={t(isPlaying ? 'journal.voice.pause' : 'journal.voice.play', { duration })}
      aria-busy={isLoading}
      onPress={togglePlayback}
      onOpenMenu={onOpenMenu}
      style={[styles.player, style]}
    >
      <View aria-hidden style={styles.disc}>
        {isLoading ? (
          <ActivityIndicator color={colors.textPrimary} />
        ) : (
          <Icon size={sizes.smallIcon} color={colors.textPrimary} fill={colors.textPrimary} />
        )}
      </View>
      <Waveform levels={waveform} color={colors.textOnAccent} progress={positionMs / durationMs} />
      <Typography preset="control" color={colors.textOnAccent} style={styles.time}>
        {positionMs > 0 ? formatDuration(positionMs) : duration}
      </Typography>
    </EntryTouchable>
  );
}

const styles = StyleSheet.create({
  player: {
    ...containerPresets.bubble,
    ...containerPresets.row,
    borderWidth: 0,
    backgroundColor: colors.textPrimary,
  },
  disc: {
    ...containerPresets.centered,
    width: 36,
    height: 36,
    borderRadius: radius.full,
    backgroundColor: colors.textOnAccent,
  },
  time: { fontVariant: ['tabular-nums'] },
});
