import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CrisisHelpCard } from '@/features/safety/components/CrisisHelpCard';
import { Card, ListGroup, ListRow, Skeleton, Typography } from '@/shared/components';
import { colors, containerPresets, sizes } from '@/shared/theme';
import { METRIC_STYLES } from '@/shared/utils/metricStyles';
import { getCheckInText, listCheckIns } from '@morrow/functions/domain/checkIns';
import { detectSelfHarm } from '@morrow/functions/domain/detectSelfHarm';
import { CheckInBadges } from './CheckInBadges';
import { CheckInSheet } from './CheckInSheet';
import { useDailyLog } from '../hooks/useDailyLog';

function CheckInCard({ entry, onPress }) {
  const { t } = useTranslation();
  const text = getCheckInText(entry.checkIn);

  return (
    <>
      <Card accessibilityHint={t('common.edit')} onPress={onPress}>
        <View style={containerPresets.row}>
          <Typography preset="label" style={containerPresets.fill}>
            {t(entry.checkIn.isMorning ? 'checkin.morningTitle' : 'checkin.title')}
          </Typography>
          <Pencil size={sizes.smallIcon} color={colors.textSubtle} />
        </View>
        <CheckInBadges entry={entry} />
        {text !== '' && <Typography>{text}</Typography>}
      </Card>
      {detectSelfHarm(text) && <CrisisHelpCard />}
    </>
  );
}

/** Lists the check-ins of `date`, and opens the sheet that adds or corrects one. */
export function DayCheckIns({ date }) {
  const { t } = useTranslation();
  const { dailyLog, status } = useDailyLog(date);
  const [sheet, setSheet] = useState(null);
  const entries = listCheckIns(dailyLog, date);

  if (status === 'loading' && !sheet) return <Skeleton heights={[70]} />;
  return (
    <>
      {entries.map((entry) => (
        <CheckInCard key={entry.id} entry={entry} onPress={() => setSheet({ date, entry })} />
      ))}
      {entries.every((entry) => entry.checkIn.isMorning) && (
        <ListGroup>
          <ListRow
            {...METRIC_STYLES.mood}
            title={t('checkin.add')}
            subtitle={t('checkin.addHint')}
            onPress={() => setSheet({ date })}
          />
        </ListGroup>
      )}
      {sheet && <CheckInSheet {...sheet} onClose={() => setSheet(null)} />}
    </>
  );
}
