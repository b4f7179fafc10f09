import { useIsEntitled } from '@/shared/hooks/useUser';
import { combineLoadStates, useDocumentQueries, useDocuments } from '@/storage/useDocuments';
import { COLLECTIONS } from '@morrow/functions/domain/documents';
import { EXPERIMENTS_QUERY } from '@morrow/functions/domain/experiments';

/** Returns the `items`, and the `experiments` that schedule them. A locked app cannot read those. */
export function useCalendarItems() {
  const isEntitled = useIsEntitled();
  const items = useDocuments({
    collection: COLLECTIONS.calendarItems,
    orderBy: ['createdAt', 'asc'],
  });
  const experiments = useDocumentQueries(isEntitled ? [EXPERIMENTS_QUERY] : []);

  return {
    items: items.documents,
    experiments: experiments.documents,
    ...combineLoadStates(items, experiments),
  };
}
