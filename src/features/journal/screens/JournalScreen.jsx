import { useRef } from 'react';
import { View } from 'react-native';
import { EdgeFade, Screen } from '@/shared/components';
import { containerPresets } from '@/shared/theme';
import { Composer } from '../components/Composer';
import { EmptyThread } from '../components/EmptyThread';
import { JournalHeader } from '../components/JournalHeader';
import { LatestThread } from '../components/LatestThread';
import { OfflineNote } from '../components/OfflineNote';
import { ThreadBoundary } from '../components/ThreadBoundary';
import { useThread } from '../hooks/useThread';

export function JournalScreen() {
  const thread = useThread();
  const threadRef = useRef(null);
  const inputRef = useRef(null);

  return (
    <Screen hasTabBar isScrollable={false} header={<JournalHeader />}>
      <View style={containerPresets.fill}>
        {thread.entries.length > 0 ? (
          <LatestThread thread={thread} ref={threadRef} />
        ) : (
          <ThreadBoundary query={thread}>
            <EmptyThread onSelectStarter={() => inputRef.current?.focus()} />
          </ThreadBoundary>
        )}
        <EdgeFade edge="top" />
        <EdgeFade edge="bottom" />
      </View>
      <OfflineNote />
      <Composer inputRef={inputRef} onSend={() => threadRef.current?.scrollToEnd()} />
    </Screen>
  );
}
