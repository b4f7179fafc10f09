import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Notice, Typography } from '@/shared/components';
import { colors } from '@/shared/theme';
import { EXPERIMENT_DAY_COUNT } from '@morrow/functions/domain/experiments';
import { METRIC_BY_OUTCOME } from '@morrow/functions/domain/insights';
import { DifferenceCard } from './DifferenceCard';
import { LimitsRow } from './LimitsRow';
import { getTextValues } from '../utils/experimentTexts';

export function ExperimentResult({ experiment }) {
  const { t } = useTranslation();
  const { verdict, followedDayCount } = experiment.result;
  const textValues = getTextValues(experiment);

  return (
    <>
      <Typography role="heading" preset="statement">
        {t(`experiments.result.statements.${verdict}`, textValues)}
      </Typography>
      {verdict === 'tooFewDays' ? (
        <Notice message={t('experiments.result.tooFewDays', textValues)} />
      ) : (
        <DifferenceCard metric={METRIC_BY_OUTCOME[experiment.outcome]} result={experiment.result} />
      )}
      <ListGroup>
        <LimitsRow />
        <ListRow
          icon={CalendarCheck}
          color={colors.success}
          title={t('experiments.result.followed.title', {
            followedDayCount,
            dayCount: EXPERIMENT_DAY_COUNT,
          })}
          subtitle={t('experiments.result.followed.message')}
        />
      </ListGroup>
    </>
  );
}
