import { FlashList } from '@shopify/flash-list';
import Brain from 'lucide-react-native/icons/brain';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  EdgeFade,
  MessageView,
  NavigationBar,
  PageHeading,
  QueryBoundary,
  Screen,
} from '@/shared/components';
import { colors, containerPresets, spacing } from '@/shared/theme';
import { isCurrentFact } from '@morrow/functions/domain/facts';
import { FactListItem } from '../components/FactListItem';
import { MemoryHeader } from '../components/MemoryHeader';
import { useFactFilter } from '../hooks/useFactFilter';
import { useFacts } from '../hooks/useFacts';

// Anchoring to a row would scroll the search field away as the results change.
const SCROLL_ANCHORING = { disabled: true };

function renderRow({ item: row }) {
  return <FactListItem {...row} />;
}

export function MemoryScreen({ navigation }) {
  const { t } = useTranslation();
  const { facts, ...loadState } = useFacts();
  const filter = useFactFilter(facts);
  const insets = useSafeAreaInsets();

  if (facts.length === 0) {
    return (
      <Screen header={<NavigationBar />}>
        <PageHeading title={t('memory.title')} />
        <QueryBoundary query={loadState}>
          <MessageView
            icon={Brain}
            color={colors.weight}
            title={t('memory.empty.title')}
            message={t('memory.empty.message')}
            actionLabel={t('memory.empty.action')}
            onAction={() => navigation.popTo('Tabs', { screen: 'Journal' })}
          />
        </QueryBoundary>
      </Screen>
    );
  }

  const listFooter = (
    <QueryBoundary query={loadState}>
      {filter.rows.length === 0 && (
        <MessageView
          icon={Search}
          color={colors.weight}
          title={t('memory.noMatches.title')}
          message={t('memory.noMatches.message')}
          actionLabel={t('memory.noMatches.action')}
          onAction={filter.clearFilter}
        />
      )}
    </QueryBoundary>
  );

  return (
    <Screen header={<NavigationBar />} isScrollable={false}>
      <View style={containerPresets.fill}>
        <FlashList
          data={filter.rows}
          renderItem={renderRow}
          keyExtractor={(row) => row.fact.id}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          ListHeaderComponent={
            <MemoryHeader factCount={facts.filter(isCurrentFact).length} filter={filter} />
          }
          ListFooterComponent={listFooter}
          ListFooterComponentStyle={styles.footer}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingTop: spacing.xs, paddingBottom: insets.bottom }}
        />
        <EdgeFade edge="top" />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
});
