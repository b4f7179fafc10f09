import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow, Typography } from '@/shared/components';
import { usePushPermission } from '@/shared/hooks/usePushPermission';
import { useUser } from '@/shared/hooks/useUser';
import { colors, spacing } from '@/shared/theme';

const TRIAL_ROWS = [
  { textKey: 'trialSteps.start', icon: LockOpen, color: colors.accent },
  { textKey: 'trialSteps.reminder', icon: Bell, color: colors.mood },
  { textKey: 'trialSteps.end', icon: CalendarCheck, color: colors.sleep },
];

const BENEFIT_ROWS = [
  { textKey: 'benefits.journal', icon: MessageCircle, color: colors.accent },
  { textKey: 'benefits.insights', icon: ChartSpline, color: colors.mood },
  { textKey: 'benefits.alarm', icon: AlarmClock, color: colors.sleep },
];

/** Without `hasRows`, the notices in `children` and the plans stay in view on a small phone. */
export function PaywallPitch({ hasTrial, hasRows, children }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'subscription.paywall' });
  const { permission } = usePushPermission();
  // Selects the `_muted` text of the step that promises a reminder.
  const context = permission === 'granted' ? undefined : 'muted';
  const rows = hasTrial ? TRIAL_ROWS : BENEFIT_ROWS;
  const paidTitleKey = useUser().subscriptionState === 'none' ? 'subscribeTitle' : 'renewTitle';

  return (
    <View style={styles.pitch}>
      <Typography role="heading" preset="title" isCentered style={styles.title}>
        {t(hasTrial ? 'trialTitle' : paidTitleKey)}
      </Typography>
      {children}
      {hasRows &&
        rows.map(({ textKey, icon, color }) => (
          <ListRow
            key={textKey}
            isFlush
            icon={icon}
            color={color}
            title={t(`${textKey}.title`)}
            subtitle={t(`${textKey}.subtitle`, { context })}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, gap: 10, paddingBottom: spacing.sm },
  title: { marginBottom: spacing.sm },
});
