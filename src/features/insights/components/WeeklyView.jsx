import { useIsFocused, useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconButton,
  ListGroup,
  ListRow,
  QueryBoundary,
  Section,
  Skeleton,
} from '@/shared/components';
import { colors } from '@/shared/theme';
import { MIN_PATTERN_DAY_COUNT } from '@morrow/functions/domain/insights';
import { MetricCard } from './MetricCard';
import { PatternGate } from './PatternGate';
import { WeeklyCard } from './WeeklyCard';
import { WeeklyCardPages } from './WeeklyCardPages';
import { useRecentMetrics } from '../hooks/useRecentMetrics';
import { useUnseenWeeklyCard } from '../hooks/useUnseenWeeklyCard';
import { useWeeklyCards } from '../hooks/useWeeklyCards';

export function WeeklyView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cards, ...query } = useWeeklyCards();
  const {
    dailyMetrics,
    loggedDayCount,
    defaultDayCount,
    status: metricsStatus,
  } = useRecentMetrics();
  const isBelowGate = metricsStatus === 'ready' && loggedDayCount < MIN_PATTERN_DAY_COUNT;
  const { unseenWeekStart, markWeekSeen } = useUnseenWeeklyCard();
  const isVisible = useIsFocused() && query.status === 'ready';

  useEffect(() => {
    if (isVisible && unseenWeekStart) markWeekSeen(unseenWeekStart);
  }, [isVisible, markWeekSeen, unseenWeekStart]);

  return (
    <QueryBoundary query={query} skeleton={<Skeleton heights={[320, 220]} />}>
      {isBelowGate && <PatternGate loggedDayCount={loggedDayCount} />}
      {cards.length > 0 ? (
        <WeeklyCard card={cards[0]} />
      ) : (
        <ListGroup>
          <ListRow
            icon={CalendarDays}
            color={colors.sleep}
            title={t('insights.weekly.first.title')}
            subtitle={t('insights.weekly.first.message')}
          />
        </ListGroup>
      )}
      {dailyMetrics.some((day) => day.energy) && (
        <MetricCard
          metric="energy"
          dailyMetrics={dailyMetrics}
          dayCount={defaultDayCount}
          trailing={
            <IconButton
              variant="plain"
              icon={ChevronRight}
              label={t('insights.charts.open')}
              onPress={() => navigation.setParams({ view: 'charts' })}
            />
          }
        />
      )}
      {cards.length > 1 && (
        <Section title={t('insights.weekly.earlier')}>
          <WeeklyCardPages startIndex={1} />
        </Section>
      )}
    </QueryBoundary>
  );
}
