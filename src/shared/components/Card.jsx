import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, containerPresets, radius, spacing } from '@/shared/theme';
import { Touchable } from './Touchable';

/** `tint` adds a gradient of that colour, `isSelected` an outline, and `onPress` makes it a button. */
export function Card({ tint, isSelected = false, style, children, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  const selectedStyle = isSelected && {
    borderColor: tint,
    boxShadow: `0 0 16px ${applyOpacity(tint, 0.22)}`,
  };

  return (
    <Container style={[styles.card, selectedStyle, style]} {...containerProps}>
      {tint && (
        <LinearGradient
          colors={[applyOpacity(tint, 0.13), applyOpacity(tint, 0)]}
          start={[0, 0.2]}
          end={[0.75, 0.8]}
          style={[StyleSheet.absoluteFill, styles.gradient]}
        />
      )}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { ...containerPresets.card, padding: spacing.lg, gap: spacing.md },
  gradient: { borderRadius: radius.card - 1, pointerEvents: 'none' },
});
