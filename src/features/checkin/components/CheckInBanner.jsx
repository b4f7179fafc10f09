import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconDisc, Touchable, Typography } from '@/shared/components';
import { useToday } from '@/shared/hooks/useClock';
import { colors, containerPresets, sizes, spacing } from '@/shared/theme';
import { METRIC_STYLES } from '@/shared/utils/metricStyles';
import { CheckInSheet } from './CheckInSheet';
import { useDailyLog } from '../hooks/useDailyLog';

/** Offers today's check-in until it is done. It has the height of a Chip, and fills its row. */
export function CheckInBanner() {
  const { t } = useTranslation();
  const today = useToday();
  const { dailyLog, status } = useDailyLog(today);
  // A sheet that is open at midnight keeps the date on which it was opened.
  const [sheetDate, setSheetDate] = useState(null);

  return (
    <>
      {status !== 'loading' && !dailyLog && (
        <Touchable onPress={() => setSheetDate(today)} style={styles.touchTarget}>
          <Card tint={colors.mood} style={styles.card}>
            <IconDisc {...METRIC_STYLES.mood} isFilled size={22} />
            <Typography preset="control" style={styles.title}>
              {t('checkin.banner')}
            </Typography>
            <ChevronRight size={sizes.smallIcon} color={colors.textSecondary} />
          </Card>
        </Touchable>
      )}
      {sheetDate && <CheckInSheet date={sheetDate} onClose={() => setSheetDate(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  touchTarget: { flexGrow: 1, paddingVertical: spacing.xs },
  card: { ...containerPresets.row, gap: 0, padding: 6 },
  title: { flexGrow: 1, marginLeft: 6 },
});
