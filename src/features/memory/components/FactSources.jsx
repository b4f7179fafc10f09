import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ListGroup,
  QueryBoundary,
  Section,
  Skeleton,
  Touchable,
  Typography,
} from '@/shared/components';
import { useToday } from '@/shared/hooks/useClock';
import { colors, containerPresets, sizes, spacing } from '@/shared/theme';
import { formatRelativeDate } from '@/shared/utils/dateFormats';
import { useSourceEntries } from '../hooks/useSourceEntries';

function SourceRow({ entry }) {
  const navigation = useNavigation();
  const today = useToday();

  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate('JournalEntry', { entryId: entry.id })}
    >
      <View style={containerPresets.fill}>
        <Typography preset="secondary">{formatRelativeDate(entry.localDate, today)}</Typography>
        <Typography numberOfLines={3}>{entry.text}</Typography>
      </View>
      <ChevronRight size={sizes.icon} color={colors.textSubtle} />
    </Touchable>
  );
}

export function FactSources({ fact }) {
  const { t } = useTranslation();
  const { entries, hasMoreEntries, loadMoreEntries, ...loadState } = useSourceEntries(fact);

  return (
    <Section
      title={t('memory.fact.sources')}
      detail={t('memory.entryCount', { count: fact.sourceEntryIds.length })}
    >
      {entries.length > 0 && (
        <ListGroup>
          {entries.map((entry) => (
            <SourceRow key={entry.id} entry={entry} />
          ))}
        </ListGroup>
      )}
      <QueryBoundary query={loadState} skeleton={<Skeleton heights={[88]} />}>
        {hasMoreEntries && (
          <Button
            isCompact
            variant="secondary"
            label={t('memory.fact.moreSources')}
            onPress={loadMoreEntries}
          />
        )}
      </QueryBoundary>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { ...containerPresets.row, paddingVertical: spacing.md },
});
