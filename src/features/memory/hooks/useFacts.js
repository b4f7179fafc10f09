import { useMemo } from 'react';
import { useToday } from '@/shared/hooks/useClock';
import { indexDocuments } from '@/storage/localDocuments';
import { combineLoadStates, useDocumentQueries, useDocuments } from '@/storage/useDocuments';
import { compareByRecency, unpackFacts } from '@morrow/functions/domain/facts';
import { buildFactQueries, FIRST_MONTH_QUERY } from '../utils/factQueries';

/** Returns the loaded MemoryFacts as `facts`, newest first, and as `factsById`. */
export function useFacts() {
  const today = useToday();
  const firstMonth = useDocuments(FIRST_MONTH_QUERY);
  const months = useDocumentQueries(buildFactQueries(firstMonth.documents[0]?.month, today));

  const factsById = useMemo(
    () => indexDocuments(unpackFacts(months.documents)),
    [months.documents],
  );
  const facts = useMemo(() => Object.values(factsById).sort(compareByRecency), [factsById]);
  return { facts, factsById, ...combineLoadStates(firstMonth, months) };
}
