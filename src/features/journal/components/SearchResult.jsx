import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { Card, Typography } from '@/shared/components';
import { useToday } from '@/shared/hooks/useClock';
import { colors, containerPresets, spacing } from '@/shared/theme';
import { formatRelativeDate } from '@/shared/utils/dateFormats';
import { buildSnippet } from '../utils/buildSnippet';

export function SearchResult({ entry, searchText }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card
      onPress={() => navigation.navigate('JournalEntry', { entryId: entry.id })}
      style={styles.card}
    >
      <View style={containerPresets.row}>
        <Typography preset="label" style={containerPresets.fill}>
          {formatRelativeDate(entry.localDate, useToday())}
        </Typography>
        <Typography preset="caption">
          {t(entry.author === 'coach' ? 'journal.coach' : `journal.kinds.${entry.kind}`)}
        </Typography>
      </View>
      <Typography numberOfLines={3}>
        {buildSnippet(entry, searchText).map(({ text, isMatch }, index) => (
          <Text key={index} style={isMatch && styles.match}>
            {text}
          </Text>
        ))}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.md },
  match: { color: colors.accent, fontWeight: '700' },
});
