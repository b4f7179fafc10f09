import { StyleSheet, View } from 'react-native';
import { colors, containerPresets, spacing } from '@/shared/theme';
import { Button } from './Button';
import { IconDisc } from './IconDisc';
import { Typography } from './Typography';

/** Fills the space of missing content with an explanation and the next action. */
export function MessageView({
  icon,
  color = colors.accent,
  title,
  message,
  actionLabel,
  onAction,
  children,
}) {
  return (
    <View style={styles.view}>
      <IconDisc icon={icon} color={color} size={72} />
      <Typography role="heading" preset="heading" isCentered>
        {title}
      </Typography>
      {message && (
        <Typography color={colors.textSecondary} isCentered>
          {message}
        </Typography>
      )}
      {children}
      {onAction && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { ...containerPresets.centered, flexGrow: 1, gap: spacing.md, padding: spacing.gutter },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xxl },
});
