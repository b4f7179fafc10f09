import { StyleSheet, Text } from 'react-native';
import { textPresets } from '@/shared/theme';

const LARGE_FONT_SIZE = 28;

/** Text in one of `textPresets`. Body text scales to 200%; text that is already large, to 130%. */
export function Typography({ preset = 'body', color, isCentered = false, style, ...textProps }) {
  const presetStyle = textPresets[preset];
  return (
    <Text
      maxFontSizeMultiplier={presetStyle.fontSize >= LARGE_FONT_SIZE ? 1.3 : 2}
      style={[presetStyle, color && { color }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
