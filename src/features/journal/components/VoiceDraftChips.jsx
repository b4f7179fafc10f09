import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/shared/components';
import { colors } from '@/shared/theme';
import { formatDuration } from '../utils/recordingFormats';

export function VoiceDraftChips({ drafts, onSelect }) {
  const { t } = useTranslation();
  if (drafts.length === 0) return null;

  return (
    <ChipRow>
      {drafts.map((draft) => (
        <Chip
          key={draft.id}
          icon={AudioLines}
          color={colors.accent}
          label={t('journal.voice.draft', { duration: formatDuration(draft.durationMs) })}
          onPress={() => onSelect(draft.id)}
        />
      ))}
    </ChipRow>
  );
}
