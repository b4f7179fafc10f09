import Settings from 'lucide-react-native/icons/settings';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CoachStyleChip } from '@/features/coach/components/CoachStyleChip';
import { IconButton, QueryBoundary, Screen, Skeleton, TitleBar } from '@/shared/components';
import { containerPresets, spacing } from '@/shared/theme';
import { Composer } from '../components/Composer';
import { EmptyThread } from '../components/EmptyThread';
import { OfflineNote } from '../components/OfflineNote';
import { Thread } from '../components/Thread';
import { useThread } from '../hooks/useThread';

export function JournalScreen({ navigation }) {
  const { t } = useTranslation();
  const thread = useThread();
  const listRef = useRef(null);
  const inputRef = useRef(null);

  const header = (
    <>
      <TitleBar title={t('journal.title')}>
        <IconButton
          icon={Settings}
          label={t('journal.openSettings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </TitleBar>
      <View style={[containerPresets.chipRow, styles.gutter]}>
        <CoachStyleChip />
      </View>
    </>
  );

  return (
    <Screen hasTabBar isScrollable={false} header={header}>
      <View style={containerPresets.fill}>
        {thread.entries.length > 0 ? (
          <Thread thread={thread} listRef={listRef} />
        ) : (
          <QueryBoundary query={thread} skeleton={<Skeleton style={styles.gutter} />}>
            <EmptyThread onSelectStarter={() => inputRef.current.focus()} />
          </QueryBoundary>
        )}
      </View>
      <OfflineNote />
      <Composer inputRef={inputRef} onSend={() => listRef.current?.scrollToEnd()} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.gutter },
});
