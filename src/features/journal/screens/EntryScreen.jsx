import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EdgeFade, MessageView, NavigationBar, Screen } from '@/shared/components';
import { containerPresets } from '@/shared/theme';
import { formatDate } from '@/shared/utils/dateFormats';
import { useDocuments } from '@/storage/useDocuments';
import { COLLECTIONS } from '@morrow/functions/domain/documents';
import { Thread } from '../components/Thread';
import { ThreadBoundary } from '../components/ThreadBoundary';
import { useThread } from '../hooks/useThread';
import { RECENT_ENTRIES_QUERY } from '../utils/entryQueries';

function FocusedThread({ entry, isRecent }) {
  const paddingBottom = useSafeAreaInsets().bottom;
  // The recent page is on the device, so an entry in it opens offline too.
  const [anchorTime] = useState(isRecent ? undefined : entry.createdAt);
  const thread = useThread(anchorTime);
  const [hasLoaded, setHasLoaded] = useState(false);
  if (thread.status === 'ready' && !hasLoaded) setHasLoaded(true);

  return hasLoaded ? (
    <View style={containerPresets.fill}>
      <Thread thread={thread} focusedEntryId={entry.id} contentContainerStyle={{ paddingBottom }} />
      <EdgeFade edge="top" />
    </View>
  ) : (
    <ThreadBoundary query={thread} />
  );
}

/** The thread, opened at `route.params.entryId`. */
export function EntryScreen({ route }) {
  const { t } = useTranslation();
  const { entryId } = route.params;
  const recentEntry = useDocuments(RECENT_ENTRIES_QUERY).documents.find(({ id }) => id === entryId);
  const query = useDocuments({ collection: COLLECTIONS.entries, id: entryId, isTransient: true });
  const entry = recentEntry ?? (query.status === 'ready' ? query.documents[0] : undefined);
  const title = entry ? formatDate(entry.localDate, 'dayMonthYear') : t('journal.title');

  return (
    <Screen isScrollable={false} header={<NavigationBar title={title} />}>
      {entry ? (
        <FocusedThread key={entryId} entry={entry} isRecent={Boolean(recentEntry)} />
      ) : (
        <ThreadBoundary query={query}>
          <MessageView
            icon={MessageCircleOff}
            title={t('journal.entry.missing.title')}
            message={t('journal.entry.missing.message')}
          />
        </ThreadBoundary>
      )}
    </Screen>
  );
}
