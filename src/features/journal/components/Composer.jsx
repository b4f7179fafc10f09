import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton, Typography } from '@/shared/components';
import { useLocalValue } from '@/shared/hooks/useLocalValue';
import { colors, containerPresets, sizes, spacing, textPresets } from '@/shared/theme';
import { LOCAL_VALUES } from '@/storage/storageKeys';
import { MAX_ENTRY_LENGTH } from '@morrow/functions/domain/entries';
import { useSendEntry } from '../hooks/useSendEntry';

const COUNTER_THRESHOLD = MAX_ENTRY_LENGTH * 0.9;

function LengthCounter({ length }) {
  const { t } = useTranslation();
  if (length < COUNTER_THRESHOLD) return null;

  const excessLength = length - MAX_ENTRY_LENGTH;
  const counter = t('common.lengthCounter', { length, limit: MAX_ENTRY_LENGTH });
  return (
    <Typography preset="caption" color={excessLength > 0 && colors.danger} isCentered>
      {excessLength > 0 ? `${counter} · ${t('common.tooLong', { count: excessLength })}` : counter}
    </Typography>
  );
}

export function Composer({ inputRef, onSend }) {
  const { t } = useTranslation();
  const sendEntry = useSendEntry();
  const [draft, saveDraft] = useLocalValue(LOCAL_VALUES.composerDraft, '');
  const [isSending, setIsSending] = useState(false);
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
      <LengthCounter length={text.length} />
      <View style={styles.controls}>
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
          style={styles.input}
        />
        <IconButton
          icon={ArrowUp}
          variant="filled"
          label={t('journal.composer.send')}
          isDisabled={isSending || text === '' || text.length > MAX_ENTRY_LENGTH}
          onPress={sendDraft}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    ...containerPresets.control,
    ...textPresets.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: sizes.touchTarget / 2,
  },
});
