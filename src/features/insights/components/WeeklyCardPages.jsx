import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryBoundary, Skeleton } from '@/shared/components';
import { WeeklyCard } from './WeeklyCard';
import { useWeeklyCards } from '../hooks/useWeeklyCards';

/** One page of cards from `startIndex`, and on request the pages that follow it. */
export function WeeklyCardPages({ beforeWeekStart, startIndex = 0 }) {
  const { t } = useTranslation();
  const { cards, hasNextPage, ...query } = useWeeklyCards(beforeWeekStart);
  const [isNextPageShown, setIsNextPageShown] = useState(false);

  return (
    <QueryBoundary query={query} skeleton={<Skeleton heights={[280]} />}>
      {cards.slice(startIndex).map((card) => (
        <WeeklyCard key={card.id} card={card} />
      ))}
      {hasNextPage &&
        (isNextPageShown ? (
          <WeeklyCardPages beforeWeekStart={cards.at(-1).weekStart} />
        ) : (
          <Button
            variant="secondary"
            label={t('insights.weekly.showMore')}
            onPress={() => setIsNextPageShown(true)}
          />
        ))}
    </QueryBoundary>
  );
}
