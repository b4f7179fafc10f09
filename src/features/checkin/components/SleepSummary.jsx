import { useTranslation } from 'react-i18next';
import { FigureRow, ListGroup, ListRow, Skeleton, Typography } from '@/shared/components';
import { useDailyMetrics } from '@/shared/hooks/useDailyMetrics';
import { colors, MAX_BAR_FONT_SCALE } from '@/shared/theme';
import { METRIC_STYLES } from '@/shared/utils/metricStyles';

function SleepDuration({ minutes }) {
  const { t } = useTranslation();
  return (
    <>
      {Math.floor(minutes / 60)}
      <Typography
        preset="secondary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >{` ${t('checkin.morning.hourUnit')} `}</Typography>
      {String(minutes % 60).padStart(2, '0')}
    </>
  );
}

/** The sleep that ended on `date`, with the heart figures that have synced. */
export function SleepSummary({ date }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'checkin.morning' });
  const { dailyMetrics, status } = useDailyMetrics({ startDate: date, endDate: date });
  const { sleepMinutes, hrvMs, restingHr } = dailyMetrics[0] ?? {};

  if (sleepMinutes === undefined) {
    return status === 'loading' ? (
      <Skeleton heights={[78]} />
    ) : (
      <ListGroup>
        <ListRow {...METRIC_STYLES.sleepMinutes} title={t('lastNight')} subtitle={t('notSynced')} />
      </ListGroup>
    );
  }

  const duration = <SleepDuration minutes={Math.round(sleepMinutes)} />;
  const heartFigures = [
    { label: t('hrv'), value: hrvMs, unit: t('hrvUnit'), color: colors.hrv },
    { label: t('resting'), value: restingHr, unit: t('heartUnit'), color: colors.heart },
  ]
    .filter(({ value }) => value !== undefined)
    .map((figure) => ({ ...figure, value: Math.round(figure.value) }));

  return (
    <FigureRow
      figures={[{ label: t('asleep'), value: duration, color: colors.sleep }, ...heartFigures]}
    />
  );
}
