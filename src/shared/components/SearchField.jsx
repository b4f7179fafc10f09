import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, containerPresets, sizes, spacing, textPresets } from '@/shared/theme';
import { IconButton } from './IconButton';

/** A search input with a clear button. `label` is also its placeholder. */
export function SearchField({ label, value, onChangeText, ...inputProps }) {
  const { t } = useTranslation();

  return (
    <View style={styles.field}>
      <Search size={sizes.icon} color={colors.textSubtle} />
      <TextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSubtle}
        selectionColor={colors.accent}
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          variant="plain"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    ...containerPresets.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 10,
    fontSize: textPresets.body.fontSize,
    color: colors.textPrimary,
  },
});
