import { StyleSheet, View } from 'react-native';
import { containerPresets, spacing } from '@/shared/theme';
import { Typography } from './Typography';

/** An uppercase `title`, with an optional `detail` opposite it, above its content. */
export function Section({ title, detail, children }) {
  return (
    <View style={styles.section}>
      <View style={containerPresets.row}>
        <Typography role="heading" preset="label" style={containerPresets.fill}>
          {title}
        </Typography>
        {Boolean(detail) && <Typography preset="label">{detail}</Typography>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, marginTop: spacing.sm },
});
