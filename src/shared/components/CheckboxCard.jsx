import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { StyleSheet } from 'react-native';
import { colors, containerPresets } from '@/shared/theme';
import { Card } from './Card';
import { Typography } from './Typography';

/** A statement that the user confirms by checking it. */
export function CheckboxCard({ label, value, onChange }) {
  const Icon = value ? SquareCheck : Square;
  return (
    <Card
      role="checkbox"
      aria-checked={value}
      haptic="selection"
      onPress={() => onChange(!value)}
      style={styles.card}
    >
      <Icon size={24} color={value ? colors.success : colors.textSecondary} />
      <Typography preset="secondary" color={colors.textPrimary} style={containerPresets.fill}>
        {label}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
});
