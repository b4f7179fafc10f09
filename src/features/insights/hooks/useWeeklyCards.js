import { useDocuments } from '@/storage/useDocuments';
import { COLLECTIONS } from '@morrow/functions/domain/documents';

const PAGE_SIZE = 4;

/** Returns one page of weekly cards, latest first: the newest, or those before `beforeWeekStart`. */
export function useWeeklyCards(beforeWeekStart) {
  const { documents, ...loadState } = useDocuments({
    collection: COLLECTIONS.weeklyInsights,
    where: beforeWeekStart && [['weekStart', '<', beforeWeekStart]],
    orderBy: ['weekStart', 'desc'],
    limit: PAGE_SIZE + 1,
  });
  return {
    cards: documents.slice(0, PAGE_SIZE),
    hasNextPage: documents.length > PAGE_SIZE,
    ...loadState,
  };
}
