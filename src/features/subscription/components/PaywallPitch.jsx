import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow, Typography } from '@/shared/components';
import { colors, spacing } from '@/shared/theme';

const TRIAL_ROWS = [
  { textKey: 'trialSteps.start', icon: LockOpen, color: colors.accent },
  { textKey: 'trialSteps.reminder', icon: Bell, color: colors.mood },
  { textKey: 'trialSteps.end', icon: CalendarCheck, color: colors.sleep },
];

const RENEWAL_ROWS = [
  { textKey: 'benefits.journal', icon: MessageCircle, color: colors.accent },
  { textKey: 'benefits.insights', icon: ChartSpline, color: colors.mood },
  { textKey: 'benefits.alarm', icon: AlarmClock, color: colors.sleep },
];

export function PaywallPitch({ hasTrial, notice }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'subscription.paywall' });

  return (
    <View style={styles.pitch}>
      <Typography role="heading" preset="title" isCentered style={styles.title}>
        {t(hasTrial ? 'trialTitle' : 'renewTitle')}
      </Typography>
      {notice}
      {(hasTrial ? TRIAL_ROWS : RENEWAL_ROWS).map(({ textKey, icon, color }) => (
        <ListRow
          key={textKey}
          isFlush
          icon={icon}
          color={color}
          title={t(`${textKey}.title`)}
          subtitle={t(`${textKey}.subtitle`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, gap: 10, paddingBottom: spacing.sm },
  title: { marginBottom: spacing.sm },
});
