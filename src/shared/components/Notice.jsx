import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, containerPresets, sizes, spacing } from '@/shared/theme';
import { AlertText } from './AlertText';
import { Button } from './Button';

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
        <AlertText message={message} color={colors.textPrimary} style={containerPresets.fill} />
      </View>
      {onAction && <Button isCompact variant="secondary" label={actionLabel} onPress={onAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { ...containerPresets.card, gap: spacing.md, padding: 14 },
});
