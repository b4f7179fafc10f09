import { useDeferredValue, useMemo, useState } from 'react';
import { useToday } from '@/shared/hooks/useClock';
import { buildFactRows } from '../utils/buildFactRows';
import { filterFacts } from '../utils/filterFacts';

/** Holds the search text and the category, and returns the `rows` of the facts that match both. */
export function useFactFilter(facts) {
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState(null);
  const deferredSearchText = useDeferredValue(searchText);

  const rows = useMemo(
    () => buildFactRows(filterFacts(facts, { searchText: deferredSearchText, category }), today),
    [facts, deferredSearchText, category, today],
  );

  function clearFilter() {
    setSearchText('');
    setCategory(null);
  }

  return { rows, searchText, setSearchText, category, setCategory, clearFilter };
}
