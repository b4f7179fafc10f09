import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, NavigationBar, Screen, Sunrise, Typography } from '@/shared/components';
import { useClock, useToday } from '@/shared/hooks/useClock';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { colors, spacing } from '@/shared/theme';
import { formatDate } from '@/shared/utils/dateFormats';
import { getDeviceTimeZone } from '@/shared/utils/device';
import { getLocalTime } from '@morrow/functions/domain/timeZones';
import { CheckInFields } from '../components/CheckInFields';
import { SleepSummary } from '../components/SleepSummary';
import { useCheckInForm } from '../hooks/useCheckInForm';
import { useSaveCheckIn } from '../hooks/useSaveCheckIn';
import { getDayPeriod } from '../utils/getDayPeriod';

export function MorningCheckInScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const today = useToday();
  const dayPeriod = useClock((now) => getDayPeriod(getLocalTime(now, getDeviceTimeZone())));
  const { postCheckIn } = useSaveCheckIn();
  const form = useCheckInForm();
  const allowExit = useDiscardGuard(form.isDirty);
  const openJournal = () => navigation.popTo('Tabs', { screen: 'Journal' });

  async function saveCheckIn(values) {
    if (!(await postCheckIn(today, { ...values, isMorning: true }))) return;
    allowExit();
    openJournal();
  }

  const header = (
    <NavigationBar
      leading={
        <Typography preset="label" color={colors.textPrimary} style={styles.date}>
          {formatDate(today, 'weekdayDayMonth')}
        </Typography>
      }
      trailing={
        <Button
          isCompact
          variant="plain"
          label={t('common.skip')}
          onPress={openJournal}
          style={styles.skipButton}
        />
      }
    />
  );

  return (
    <Screen
      backdrop={<Sunrise horizonY={insets.top + 152} sunRadius={46} centerRatio={0.77} />}
      header={header}
      footer={
        <Button
          label={t('checkin.morning.submit')}
          haptic="success"
          isDisabled={form.isSubmitting}
          onPress={form.createSubmitHandler(saveCheckIn)}
        />
      }
    >
      <View style={styles.greeting}>
        <Typography role="heading" preset="title" maxFontSizeMultiplier={1}>
          {t(`checkin.morning.greetings.${dayPeriod}`)}
        </Typography>
      </View>
      <SleepSummary date={today} />
      <CheckInFields isMorning control={form.control} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  date: { flexShrink: 1 },
  skipButton: { marginRight: -spacing.md },
  greeting: { minHeight: 118 },
});
