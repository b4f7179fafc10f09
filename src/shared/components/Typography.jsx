import { StyleSheet, Text } from 'react-native';
import { textPresets } from '@/shared/theme';

const MAX_SCALED_FONT_SIZE = 36;

/** Body text scales to 200%, and larger text progressively less, down to 130%. */
function getMaxFontScale({ fontSize }) {
  return Math.min(2, Math.max(1.3, MAX_SCALED_FONT_SIZE / fontSize));
}

/** Text in one of `textPresets`. */
export function Typography({ preset = 'body', color, isCentered = false, style, ...textProps }) {
  const presetStyle = textPresets[preset];
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(presetStyle)}
      style={[presetStyle, color && { color }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
