import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/shared/theme';

/** One line of chips, which scrolls sideways if they do not fit. */
export function ChipRow(scrollViewProps) {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
