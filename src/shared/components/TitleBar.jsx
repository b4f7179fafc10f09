import { StyleSheet, View } from 'react-native';
import { containerPresets, spacing } from '@/shared/theme';
import { Typography } from './Typography';

/** The header of a tab: a large title, with icon buttons as `children`. */
export function TitleBar({ title, children }) {
  return (
    <View style={styles.bar}>
      <Typography role="heading" preset="title" style={containerPresets.fill}>
        {title}
      </Typography>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...containerPresets.row,
    gap: spacing.sm,
    minHeight: 64,
    paddingHorizontal: spacing.gutter,
  },
});
