import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/shared/components';
import { colors, spacing } from '@/shared/theme';
import { formatDuration } from '../utils/recordingFormats';

export function VoiceDraftChips({ drafts, onSelect }) {
  const { t } = useTranslation();
  if (drafts.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {drafts.map((draft) => (
        <Chip
          key={draft.id}
          icon={AudioLines}
          color={colors.accent}
          label={t('journal.voice.draft', { duration: formatDuration(draft.durationMs) })}
          onPress={() => onSelect(draft.id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
