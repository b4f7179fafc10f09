import Telescope from 'lucide-react-native/icons/telescope';
import { useTranslation } from 'react-i18next';
import { useCalendarItems } from '@/features/calendar/hooks/useCalendarItems';
import { ExperimentList } from '@/features/experiments/components/ExperimentList';
import { Card, ListRow, QueryBoundary, Section, Typography } from '@/shared/components';
import { useUser } from '@/shared/hooks/useUser';
import { colors } from '@/shared/theme';
import { combineLoadStates } from '@/storage/useDocuments';
import { MIN_PATTERN_DAY_COUNT } from '@morrow/functions/domain/insights';
import { ChancePatterns } from './ChancePatterns';
import { DailyItems } from './DailyItems';
import { PatternCard } from './PatternCard';
import { PatternGate } from './PatternGate';
import { usePatterns } from '../hooks/usePatterns';
import { useRecentMetrics } from '../hooks/useRecentMetrics';

/** Says why no pattern is significant: too few days, no run since there were enough, or none holds. */
function NoPatternReason({ analyzedDayCount = 0 }) {
  const { t } = useTranslation();
  const { loggedDayCount, ...query } = useRecentMetrics();
  const reason = analyzedDayCount < MIN_PATTERN_DAY_COUNT ? 'pending' : 'none';

  return (
    <QueryBoundary query={query}>
      {loggedDayCount < MIN_PATTERN_DAY_COUNT ? (
        <PatternGate loggedDayCount={loggedDayCount} />
      ) : (
        <Card tint={colors.sleep}>
          <ListRow
            isFlush
            icon={Telescope}
            color={colors.sleep}
            title={t(`insights.patterns.${reason}.title`)}
            subtitle={t(`insights.patterns.${reason}.message`)}
          />
        </Card>
      )}
    </QueryBoundary>
  );
}

export function PatternsView() {
  const { t } = useTranslation();
  const { lastPatternRun } = useUser();
  const { patterns, ...patternsQuery } = usePatterns();
  const { items, experiments, ...itemsQuery } = useCalendarItems();
  const significantPatterns = patterns.filter((pattern) => pattern.isSignificant);
  const testedItemId = experiments.find(({ status }) => status === 'running')?.itemId;
  const dailyItems = items.filter(
    ({ id }) => id !== testedItemId && lastPatternRun?.dailyItemIds.includes(id),
  );

  return (
    <QueryBoundary query={combineLoadStates(patternsQuery, itemsQuery)}>
      <ExperimentList title={t('experiments.latest')} experiments={experiments.slice(0, 1)} />
      {significantPatterns.length > 0 ? (
        <Section title={t('insights.patterns.significant')}>
          {significantPatterns.map((pattern) => (
            <PatternCard key={pattern.id} pattern={pattern} />
          ))}
        </Section>
      ) : (
        <NoPatternReason analyzedDayCount={lastPatternRun?.loggedDayCount} />
      )}
      <ChancePatterns
        patterns={patterns.filter((pattern) => !pattern.isSignificant)}
        isOpenByDefault={significantPatterns.length === 0}
      />
      <DailyItems items={dailyItems} />
      <ExperimentList title={t('experiments.earlier')} experiments={experiments.slice(1)} />
      <Typography preset="caption" isCentered>
        {t('insights.disclaimer')}
      </Typography>
    </QueryBoundary>
  );
}
