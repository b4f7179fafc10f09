import { addMonths, listMonths } from '@morrow/functions/domain/dates';
import { COLLECTIONS } from '@morrow/functions/domain/documents';

const MONTHS_PER_QUARTER = 3;

export const FIRST_MONTH_QUERY = {
  collection: COLLECTIONS.memoryFacts,
  orderBy: ['month', 'asc'],
  limit: 1,
};

function getQuarterStart(month) {
  return addMonths(month, -((Number(month.slice(5)) - 1) % MONTHS_PER_QUARTER));
}

/** Returns one query per quarter, as years of facts exceed the cache's MAX_QUERY_LENGTH. */
export function buildFactQueries(firstMonth, today) {
  if (!firstMonth) return [];

  const quarterStarts = new Set(
    [firstMonth, ...listMonths(firstMonth, today)].map(getQuarterStart),
  );
  return [...quarterStarts].reverse().map((month) => ({
    collection: COLLECTIONS.memoryFacts,
    where: [
      ['month', '>=', month],
      ['month', '<', addMonths(month, MONTHS_PER_QUARTER)],
    ],
  }));
}
