import { useTranslation } from 'react-i18next';
import { useToday } from '@/shared/hooks/useClock';
import { containerPresets } from '@/shared/theme';
import { formatDate } from '@/shared/utils/dateFormats';
import { WEEKDAYS } from '@morrow/functions/domain/dates';
import { AxisLabel } from './ChartFrame';

/** Labels each day of a week, or the first, middle and last of more `dates`. */
export function DateAxis({ dates }) {
  const { t } = useTranslation();
  const today = useToday();

  if (dates.length <= WEEKDAYS.length) {
    return dates.map((date) => (
      <AxisLabel key={date} isCentered numberOfLines={1} style={containerPresets.fill}>
        {formatDate(date, 'shortWeekday')}
      </AxisLabel>
    ));
  }
  return [dates[0], dates[Math.floor(dates.length / 2)], dates.at(-1)].map((date) => (
    <AxisLabel key={date}>
      {date === today ? t('common.today') : formatDate(date, 'dayShortMonth')}
    </AxisLabel>
  ));
}
