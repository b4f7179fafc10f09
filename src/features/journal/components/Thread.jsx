import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Typography } from '@/shared/components';
import { useToday } from '@/shared/hooks/useClock';
import { spacing } from '@/shared/theme';
import { formatRelativeDate } from '@/shared/utils/dateFormats';
import { EntryMenu } from './EntryMenu';
import { EntryRow } from './EntryRow';
import { ThreadEdge } from './ThreadEdge';
import { buildThreadRows } from '../utils/buildThreadRows';

/** FlashList opens at the top of its last row, which would hide the end of a tall entry. */
const END_ROW = { type: 'end', key: 'end' };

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

/** Lists the result of `useThread`. With `focusedEntryId`, it opens at that entry and marks it. */
export function Thread({ thread, focusedEntryId, ...listProps }) {
  const { entries, older, newer } = thread;
  const [menuEntry, setMenuEntry] = useState(null);
  const rows = useMemo(
    () => [...buildThreadRows(entries, { hasOlderEntries: older.hasMore }), END_ROW],
    [entries, older.hasMore],
  );
  const [focusedIndex] = useState(() => rows.findIndex((row) => row.key === focusedEntryId));

  const renderRow = useCallback(
    ({ item: row }) => {
      if (row.type === 'date') return <DateHeading date={row.date} />;
      if (row.type === 'disclaimer') return <Disclaimer />;
      if (row === END_ROW) return <View style={styles.end} />;
      const isFocused = row.key === focusedEntryId;
      return <EntryRow entry={row.entry} isFocused={isFocused} onOpenMenu={setMenuEntry} />;
    },
    [focusedEntryId],
  );

  return (
    <>
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        initialScrollIndex={focusedIndex >= 0 ? focusedIndex : undefined}
        onStartReached={older.loadMore}
        onStartReachedThreshold={1}
        onEndReached={newer.loadMore}
        ListHeaderComponent={<ThreadEdge edge={older} />}
        ListFooterComponent={<ThreadEdge edge={newer} />}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        {...listProps}
      />
      {menuEntry && (
        <EntryMenu
          entry={menuEntry}
          hasReply={entries.some((entry) => entry.replyToId === menuEntry.id)}
          onClose={() => setMenuEntry(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  end: { height: spacing.sm },
  dateHeading: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  disclaimer: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
