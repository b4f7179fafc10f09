import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, MessageView, Notice, Skeleton } from '@/shared/components';
import { colors, sizes, spacing } from '@/shared/theme';
import { SearchResult } from './SearchResult';
import { useEntrySearch } from '../hooks/useEntrySearch';

function SearchMessage({ icon, name }) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.message}>
      <MessageView
        icon={icon}
        title={t(`journal.search.${name}.title`)}
        message={t(`journal.search.${name}.message`)}
      />
    </ScrollView>
  );
}

function SearchFooter({ status, loadMore, refetch }) {
  const { t } = useTranslation();
  switch (status) {
    case 'loading':
      return <Skeleton heights={[96, 96]} />;
    case 'offline':
      return <Notice icon={WifiOff} color={colors.sleep} message={t('journal.search.offline')} />;
    case 'error':
      return (
        <Notice
          message={t('journal.search.failed')}
          actionLabel={t('common.retry')}
          onAction={refetch}
        />
      );
    case 'partial':
      return <Button variant="secondary" label={t('journal.search.older')} onPress={loadMore} />;
    default:
      return null;
  }
}

export function SearchResults({ searchText }) {
  const { entries, ...search } = useEntrySearch(searchText);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.sm;

  if (search.status === 'idle') return <SearchMessage icon={Search} name="prompt" />;
  if (search.status === 'complete' && entries.length === 0) {
    return <SearchMessage icon={SearchX} name="empty" />;
  }
  return (
    <FlashList
      data={entries}
      renderItem={({ item }) => <SearchResult entry={item} searchText={searchText} />}
      keyExtractor={(entry) => entry.id}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={search.loadMore}
      ListFooterComponent={<SearchFooter {...search} />}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.results, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1 },
  results: { paddingHorizontal: spacing.gutter, paddingTop: sizes.fade },
});
