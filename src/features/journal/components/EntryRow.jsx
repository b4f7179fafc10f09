import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { CrisisHelpCard } from '@/features/safety/components/CrisisHelpCard';
import { FadeInView } from '@/shared/components';
import { CoachBubble } from './CoachBubble';
import { ReplyProgress } from './ReplyProgress';
import { UserBubble } from './UserBubble';

export const EntryRow = memo(function EntryRow({ entry }) {
  const isReply = entry.author === 'coach';
  const isAwaitingReply = entry.status !== 'sent';

  return (
    <FadeInView isAnimated={entry.status === 'pending'} style={styles.row}>
      {isReply ? <CoachBubble text={entry.text} /> : <UserBubble entry={entry} />}
      {isAwaitingReply && <ReplyProgress entry={entry} />}
      {entry.isCrisis && (isReply || isAwaitingReply) && <CrisisHelpCard />}
    </FadeInView>
  );
});

const styles = StyleSheet.create({
  row: { gap: 10, paddingBottom: 10 },
});
