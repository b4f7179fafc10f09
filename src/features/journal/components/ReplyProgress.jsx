import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FadeInView, Notice, PulsingView, Typography } from '@/shared/components';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { colors, spacing } from '@/shared/theme';
import { getErrorText } from '@/shared/utils/getErrorText';
import { useSession } from '@/storage/SessionContext';
import { CoachBubble } from './CoachBubble';
import { requestReply, useReplyRequests } from '../services/replyRequests';

/** The state of an entry without a reply. It is the only component that renders for each chunk. */
export function ReplyProgress({ entry }) {
  const { t } = useTranslation();
  const session = useSession();
  const isOnline = useIsOnline();
  const request = useReplyRequests((requests) => requests[entry.id]);
  const isRequesting = request && !request.failureCode;

  if (request?.text) return <CoachBubble text={request.text} />;
  // An edited entry usually keeps its reply, so no reply is announced for it.
  if (isRequesting && !entry.editedAt) {
    return (
      <FadeInView>
        <CoachBubble>
          <PulsingView aria-label={t('journal.status.typing')}>
            <Ellipsis size={22} strokeWidth={3} color={colors.textSecondary} />
          </PulsingView>
        </CoachBubble>
      </FadeInView>
    );
  }
  if (!isRequesting && (entry.status === 'failed' || (request && isOnline))) {
    return (
      <Notice
        message={getErrorText(request?.failureCode ?? entry.failureCode)}
        actionLabel={t('common.retry')}
        onAction={() => requestReply(session, entry.id)}
      />
    );
  }
  return (
    <View style={styles.pendingLabel}>
      <Clock size={12} color={colors.textSubtle} />
      <Typography preset="caption">{t('journal.status.pending')}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  pendingLabel: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: spacing.xs,
    marginTop: -6,
  },
});
