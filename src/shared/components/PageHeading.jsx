import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/shared/theme';
import { Typography } from './Typography';

/** A large title and its explanation, at the top of scrolling content. */
export function PageHeading({ title, subtitle }) {
  return (
    <View style={styles.heading}>
      <Typography role="heading" preset="title">
        {title}
      </Typography>
      {subtitle && <Typography color={colors.textSecondary}>{subtitle}</Typography>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, marginVertical: spacing.xs },
});
