import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CheckInEntry } from '@/features/checkin/components/CheckInEntry';
import { ReplyContextLink } from '@/features/memory/components/ReplyContextLink';
import { CrisisHelpCard } from '@/features/safety/components/CrisisHelpCard';
import { SuggestionCards } from '@/features/suggestions/components/SuggestionCards';
import { FadeInView, Typography } from '@/shared/components';
import { applyOpacity, colors, sizes, spacing } from '@/shared/theme';
import { CoachBubble } from './CoachBubble';
import { EntryTouchable } from './EntryTouchable';
import { ReplyProgress } from './ReplyProgress';
import { UserBubble } from './UserBubble';

function EntryContent({ entry, onOpenMenu }) {
  const { t } = useTranslation();
  if (entry.author === 'coach') {
    return (
      <EntryTouchable accessibilityHint={t('journal.replyHint')} onOpenMenu={onOpenMenu}>
        <CoachBubble text={entry.text} />
      </EntryTouchable>
    );
  }
  if (entry.kind === 'checkin') {
    return (
      <EntryTouchable onOpenMenu={onOpenMenu}>
        <CheckInEntry entry={entry} />
      </EntryTouchable>
    );
  }
  return <UserBubble entry={entry} onOpenMenu={onOpenMenu} />;
}

export const EntryRow = memo(function EntryRow({ entry, isFocused, onOpenMenu }) {
  const { t } = useTranslation();
  const isReply = entry.author === 'coach';
  const isAwaitingReply = entry.status !== 'sent';

  return (
    <FadeInView
      isAnimated={entry.status === 'pending'}
      style={[styles.row, isFocused && styles.focusedRow]}
    >
      <EntryContent entry={entry} onOpenMenu={() => onOpenMenu(entry)} />
      {entry.editedAt && (
        <Typography
          preset="caption"
          style={[styles.editedLabel, entry.kind === 'checkin' && styles.centeredLabel]}
        >
          {t('journal.status.edited')}
        </Typography>
      )}
      {isReply && <ReplyContextLink reply={entry} />}
      {isReply && <SuggestionCards reply={entry} />}
      {isAwaitingReply && <ReplyProgress entry={entry} />}
      {entry.isCrisis && (isReply || isAwaitingReply) && <CrisisHelpCard />}
    </FadeInView>
  );
});

const styles = StyleSheet.create({
  row: { gap: 10, paddingHorizontal: spacing.gutter, paddingVertical: 5 },
  focusedRow: { paddingVertical: sizes.fade, backgroundColor: applyOpacity(colors.accent, 0.14) },
  editedLabel: { alignSelf: 'flex-end', marginTop: -6 },
  centeredLabel: { alignSelf: 'center' },
});
