import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { colors, containerPresets, spacing, textPresets } from '@/shared/theme';
import { AlertText } from './AlertText';
import { Typography } from './Typography';

/** The fraction of the window's height that a growing field can take and still fit above the keyboard. */
const MAX_HEIGHT_RATIO = 0.22;

/** A Sheet provides its own `Input`, which keeps the sheet above the keyboard. */
export const TextInputContext = createContext({ Input: TextInput });

/**
 * A labelled input with its `error` below it. `lengthLimit` shows a counter and never truncates
 * pasted text, so the form must refuse a longer value. `isCard` puts the label inside the frame.
 */
export function TextField({
  label,
  value,
  error,
  hint,
  suffix,
  lengthLimit,
  isCard = false,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { Input } = use(TextInputContext);
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const excessLength = value.length - (lengthLimit ?? Infinity);
  const errorText = excessLength > 0 ? t('common.tooLong', { count: excessLength }) : error;

  return (
    <View style={isCard ? [styles.card, errorText && styles.invalidFrame] : styles.field}>
      <View style={containerPresets.row}>
        <Typography preset="label" style={containerPresets.fill}>
          {label}
        </Typography>
        {lengthLimit && (
          <Typography preset="caption" color={excessLength > 0 && colors.danger}>
            {t('common.lengthCounter', { length: value.length, limit: lengthLimit })}
          </Typography>
        )}
      </View>
      <View
        style={isCard ? containerPresets.row : [styles.frame, errorText && styles.invalidFrame]}
      >
        <Input
          aria-label={label}
          value={value}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSubtle}
          selectionColor={colors.accent}
          style={[
            styles.input,
            inputProps.multiline && [styles.multilineInput, { maxHeight }],
            isCard && styles.cardInput,
          ]}
          {...inputProps}
        />
        {suffix && (
          <Typography preset="secondary" style={styles.suffix}>
            {suffix}
          </Typography>
        )}
      </View>
      {errorText ? (
        <AlertText message={errorText} color={colors.danger} />
      ) : (
        hint && <Typography preset="caption">{hint}</Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, marginTop: spacing.sm },
  frame: {
    ...containerPresets.control,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.raised,
  },
  invalidFrame: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    padding: 14,
    fontSize: textPresets.body.fontSize,
    color: colors.textPrimary,
  },
  multilineInput: { minHeight: 96, textAlignVertical: 'top' },
  card: { ...containerPresets.card, gap: spacing.sm, padding: spacing.lg },
  cardInput: { minHeight: 48, padding: 0 },
  suffix: { paddingRight: 14 },
});
