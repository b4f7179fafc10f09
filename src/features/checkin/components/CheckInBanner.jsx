import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, ListRow } from '@/shared/components';
import { useToday } from '@/shared/hooks/useClock';
import { spacing } from '@/shared/theme';
import { METRIC_STYLES } from '@/shared/utils/metricStyles';
import { CheckInSheet } from './CheckInSheet';
import { useDailyLog } from '../hooks/useDailyLog';

/** Offers today's check-in until it is done. */
export function CheckInBanner() {
  const { t } = useTranslation();
  const today = useToday();
  const { dailyLog, status } = useDailyLog(today);
  // A sheet that is open at midnight keeps the date on which it was opened.
  const [sheetDate, setSheetDate] = useState(null);

  return (
    <>
      {status !== 'loading' && !dailyLog && (
        <Card tint={METRIC_STYLES.mood.color} style={styles.card}>
          <ListRow
            {...METRIC_STYLES.mood}
            isFlush
            title={t('checkin.banner.title')}
            subtitle={t('checkin.banner.subtitle')}
            onPress={() => setSheetDate(today)}
          />
        </Card>
      )}
      {sheetDate && <CheckInSheet date={sheetDate} onClose={() => setSheetDate(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: spacing.xs, paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
});
