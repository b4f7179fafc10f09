import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, containerPresets, sizes, spacing } from '@/shared/theme';
import { Button } from './Button';
import { Typography } from './Typography';

/** An inline warning or error, with the action that resolves it. */
export function Notice({
  message,
  icon: Icon = CircleAlert,
  color = colors.warning,
  actionLabel,
  onAction,
}) {
  return (
    <View style={[styles.notice, { borderColor: applyOpacity(color, 0.4) }]}>
      <View style={containerPresets.row}>
        <Icon size={sizes.icon} color={color} />
        <Typography
          role="alert"
          preset="secondary"
          color={colors.textPrimary}
          style={containerPresets.fill}
        >
          {message}
        </Typography>
      </View>
      {onAction && <Button isCompact variant="secondary" label={actionLabel} onPress={onAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { ...containerPresets.card, gap: spacing.md, padding: 14 },
});
