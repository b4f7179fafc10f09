import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { IconButton, Typography } from '@/shared/components';
import { useLocalValue } from '@/shared/hooks/useLocalValue';
import {
  colors,
  containerPresets,
  MAX_BAR_FONT_SCALE,
  sizes,
  spacing,
  textPresets,
} from '@/shared/theme';
import { LOCAL_VALUES } from '@/storage/storageKeys';
import { MAX_ENTRY_LENGTH } from '@morrow/functions/domain/entries';
import { PhotoButton } from './PhotoButton';
import { VoiceDraftChips } from './VoiceDraftChips';
import { VoiceDraftSheet } from './VoiceDraftSheet';
import { VoiceRecorder } from './VoiceRecorder';
import { useSendEntry } from '../hooks/useSendEntry';
import { useVoiceDrafts } from '../hooks/useVoiceDrafts';

const COUNTER_THRESHOLD = MAX_ENTRY_LENGTH * 0.9;
/** The fraction of the window's height that the input can take and still fit above the keyboard. */
const MAX_HEIGHT_RATIO = 0.16;

function LengthCounter({ length }) {
  const { t } = useTranslation();
  if (length < COUNTER_THRESHOLD) return null;

  const excessLength = length - MAX_ENTRY_LENGTH;
  const counter = t('common.lengthCounter', { length, limit: MAX_ENTRY_LENGTH });
  return (
    <Typography
      preset="caption"
      color={excessLength > 0 && colors.danger}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      isCentered
    >
      {excessLength > 0 ? `${counter} · ${t('common.tooLong', { count: excessLength })}` : counter}
    </Typography>
  );
}

export function Composer({ inputRef, onSend }) {
  const { t } = useTranslation();
  const sendEntry = useSendEntry();
  const [draft, saveDraft] = useLocalValue(LOCAL_VALUES.composerDraft, '');
  const [isSending, setIsSending] = useState(false);
  const voiceDrafts = useVoiceDrafts().drafts;
  const [openDraftId, setOpenDraftId] = useState(null);
  const openDraft = voiceDrafts.find(({ id }) => id === openDraftId);
  const { height, fontScale } = useWindowDimensions();
  const maxHeight = height * MAX_HEIGHT_RATIO * Math.min(fontScale, MAX_BAR_FONT_SCALE);
  const text = draft.trim();

  async function sendDraft() {
    setIsSending(true);
    if (await sendEntry({ kind: 'text', text })) {
      saveDraft('');
      onSend();
    }
    setIsSending(false);
  }

  return (
    <View style={styles.composer}>
      <VoiceDraftChips drafts={voiceDrafts} onSelect={setOpenDraftId} />
      <LengthCounter length={text.length} />
      <View style={styles.controls}>
        <VoiceRecorder isButtonVisible={text === ''} onFinish={setOpenDraftId}>
          <PhotoButton onSend={onSend} />
          <TextInput
            ref={inputRef}
            multiline
            aria-label={t('journal.composer.label')}
            placeholder={t('journal.composer.placeholder')}
            placeholderTextColor={colors.textSubtle}
            selectionColor={colors.accent}
            keyboardAppearance="dark"
            maxFontSizeMultiplier={2}
            value={draft}
            onChangeText={saveDraft}
            style={[styles.input, { maxHeight }]}
          />
        </VoiceRecorder>
        {text !== '' && (
          <IconButton
            icon={ArrowUp}
            variant="filled"
            label={t('journal.composer.send')}
            isDisabled={isSending || text.length > MAX_ENTRY_LENGTH}
            onPress={sendDraft}
          />
        )}
      </View>
      {openDraft && (
        <VoiceDraftSheet draft={openDraft} onSend={onSend} onClose={() => setOpenDraftId(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  input: {
    ...containerPresets.control,
    ...textPresets.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: 10,
    borderRadius: sizes.touchTarget / 2,
  },
});
