import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pin from 'lucide-react-native/icons/pin';
import { StyleSheet, View } from 'react-native';
import { Touchable, Typography } from '@/shared/components';
import { useToday } from '@/shared/hooks/useClock';
import { colors, containerPresets, sizes, spacing } from '@/shared/theme';
import { isCurrentFact } from '@morrow/functions/domain/facts';
import { describeFact } from '../utils/describeFact';

export function FactRow({ fact }) {
  const navigation = useNavigation();
  const today = useToday();
  const isCurrent = isCurrentFact(fact);

  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate('MemoryFact', { factId: fact.id })}
    >
      <View style={containerPresets.fill}>
        <Typography color={isCurrent ? colors.textPrimary : colors.textSecondary}>
          {fact.text}
        </Typography>
        <Typography preset="secondary">{describeFact(fact, today)}</Typography>
      </View>
      {fact.isPinned && isCurrent ? (
        <Pin size={sizes.icon} color={colors.accent} />
      ) : (
        <ChevronRight size={sizes.icon} color={colors.textSubtle} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...containerPresets.row, paddingVertical: spacing.md },
});
