import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, containerPresets, spacing } from '@/shared/theme';

/** A card of rows with a divider between each pair. */
export function ListGroup({ children }) {
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { ...containerPresets.card, paddingHorizontal: spacing.lg },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
});
