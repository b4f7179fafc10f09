import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { ITEM_STYLES } from '@/features/calendar/utils/itemStyles';
import { Card, ListGroup, ListRow, ProgressBar, Section, Typography } from '@/shared/components';
import { useToday } from '@/shared/hooks/useClock';
import { useDailyMetrics } from '@/shared/hooks/useDailyMetrics';
import { formatDate } from '@/shared/utils/dateFormats';
import {
  EXPERIMENT_DAY_COUNT,
  getAssignment,
  getResultDate,
} from '@morrow/functions/domain/experiments';
import { listMetricPoints, METRIC_BY_OUTCOME } from '@morrow/functions/domain/insights';
import { ScheduleGrid } from './ScheduleGrid';
import { describeStatus, getDayNumber, getTextValues } from '../utils/experimentTexts';

function getInstructionKey(assignment) {
  if (assignment === undefined) return 'none';
  return assignment ? 'on' : 'off';
}

export function ExperimentProgress({ experiment }) {
  const { t } = useTranslation();
  const today = useToday();
  const { dailyMetrics, status } = useDailyMetrics(experiment);
  const loggedDayCount = listMetricPoints(
    dailyMetrics,
    METRIC_BY_OUTCOME[experiment.outcome],
  ).length;
  const assignment = getAssignment([experiment], experiment.itemId, today);
  const { icon, color } = ITEM_STYLES[experiment.itemKind];
  const statusText = describeStatus(experiment, today);

  return (
    <>
      <Typography role="heading" preset="statement">
        {t('experiments.question', getTextValues(experiment))}
      </Typography>
      <Card tint={color}>
        <ListRow
          isFlush
          isIconFilled={assignment}
          icon={icon}
          color={color}
          title={t(`experiments.progress.instructions.${getInstructionKey(assignment)}`, {
            context: experiment.itemKind,
          })}
          subtitle={statusText}
        />
        <ProgressBar
          progress={getDayNumber(experiment, today) / EXPERIMENT_DAY_COUNT}
          color={color}
          label={statusText}
        />
      </Card>
      <Section
        title={t('experiments.progress.plan')}
        detail={status === 'ready' && t('insights.daysLogged', { count: loggedDayCount })}
      >
        <Card>
          <ScheduleGrid experiment={experiment} color={color} today={today} />
        </Card>
      </Section>
      <ListGroup>
        <ListRow
          icon={Hourglass}
          title={t('experiments.progress.resultTitle', {
            date: formatDate(getResultDate(experiment), 'dayMonth'),
          })}
          subtitle={t('experiments.progress.resultMessage')}
        />
      </ListGroup>
    </>
  );
}
