import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice, Skeleton, Typography } from '@/shared/components';
import { useToday } from '@/shared/hooks/useClock';
import { spacing } from '@/shared/theme';
import { formatRelativeDate } from '@/shared/utils/dateFormats';
import { EntryRow } from './EntryRow';
import { buildThreadRows } from '../utils/buildThreadRows';

// The list follows new content only while it is scrolled to within this fraction of its end.
const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.15 };

function DateHeading({ date }) {
  return (
    <Typography role="heading" preset="label" isCentered style={styles.dateHeading}>
      {formatRelativeDate(date, useToday())}
    </Typography>
  );
}

function Disclaimer() {
  const { t } = useTranslation();
  return (
    <Typography preset="caption" isCentered style={styles.disclaimer}>
      {t('journal.disclaimer')}
    </Typography>
  );
}

function OlderEntriesStatus({ status, onRetry }) {
  const { t } = useTranslation();
  switch (status) {
    case 'loading':
      return <Skeleton heights={[56]} />;
    case 'offline':
      return (
        <Typography preset="caption" isCentered>
          {t('journal.olderOffline')}
        </Typography>
      );
    case 'error':
      return (
        <Notice
          message={t('journal.loadOlderFailed')}
          actionLabel={t('common.retry')}
          onAction={onRetry}
        />
      );
    default:
      return null;
  }
}

function renderRow({ item: row }) {
  if (row.type === 'date') return <DateHeading date={row.date} />;
  if (row.type === 'disclaimer') return <Disclaimer />;
  return <EntryRow entry={row.entry} />;
}

export function Thread({ thread, listRef }) {
  const rows = useMemo(() => buildThreadRows(thread.entries), [thread.entries]);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onStartReached={thread.loadOlderEntries}
      onStartReachedThreshold={1}
      ListHeaderComponent={<OlderEntriesStatus status={thread.status} onRetry={thread.refetch} />}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  dateHeading: { paddingTop: spacing.md, paddingBottom: spacing.md },
  disclaimer: { paddingBottom: spacing.md },
});
