import Trash from 'lucide-react-native/icons/trash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  IconButton,
  Notice,
  requestConfirmation,
  Sheet,
  Skeleton,
  TextField,
  Typography,
} from '@/shared/components';
import { colors, containerPresets } from '@/shared/theme';
import { getErrorText } from '@/shared/utils/getErrorText';
import { hasValidText, TEXT_LIMITS } from '@morrow/functions/domain/entries';
import { AudioPlayer } from './AudioPlayer';
import { useSendEntry } from '../hooks/useSendEntry';
import { useTranscription } from '../hooks/useTranscription';
import { useVoiceDrafts } from '../hooks/useVoiceDrafts';

function TranscriptField({ draft }) {
  const { t } = useTranslation();
  const { drafts, updateDraft } = useVoiceDrafts();
  const { isFetching, isPaused, error, refetch } = useTranscription(draft);
  // Props reach a sheet's content one render late, which would move the cursor while typing.
  const { text } = drafts.find(({ id }) => id === draft.id) ?? draft;

  if (isFetching && text === '') {
    return (
      <>
        <Typography preset="secondary">{t('journal.voice.transcribing')}</Typography>
        <Skeleton heights={[120]} />
      </>
    );
  }
  return (
    <>
      {isPaused && (
        <Notice icon={WifiOff} color={colors.sleep} message={t('journal.voice.offline')} />
      )}
      {error && text === '' && (
        <Notice
          message={getErrorText(error.code, 'journal.voice')}
          actionLabel={t('common.retry')}
          onAction={refetch}
        />
      )}
      <TextField
        multiline
        label={t('journal.textLabels.voice')}
        placeholder={t(
          draft.transcript === '' ? 'journal.voice.silent' : 'journal.voice.placeholder',
        )}
        hint={draft.transcript ? t('journal.voice.hint') : undefined}
        lengthLimit={TEXT_LIMITS.voice.maxLength}
        value={text}
        onChangeText={(newText) => updateDraft(draft, { text: newText })}
      />
    </>
  );
}

/** Reviews a recording. Every correction is stored in the draft, so closing loses nothing. */
export function VoiceDraftSheet({ draft, onSend, onClose }) {
  const { t } = useTranslation();
  const sendEntry = useSendEntry();
  const { removeDraft, discardDraft } = useVoiceDrafts();

  async function sendDraft() {
    if (await sendEntry(draft)) {
      removeDraft(draft);
      onSend();
    }
  }

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('journal.voice.discard.title'),
      message: t('journal.voice.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await discardDraft(draft);
  }

  return (
    <Sheet
      title={t('journal.kinds.voice')}
      onClose={onClose}
      footer={
        <View style={containerPresets.row}>
          <IconButton
            icon={Trash}
            label={t('journal.voice.discard.action')}
            onPress={confirmDiscard}
          />
          <Button
            label={t('journal.voice.send')}
            isDisabled={!hasValidText(draft)}
            onPress={sendDraft}
            style={containerPresets.fill}
          />
        </View>
      }
    >
      <AudioPlayer recording={draft} />
      <TranscriptField draft={draft} />
    </Sheet>
  );
}
