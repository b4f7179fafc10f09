import { addDays } from '@morrow/functions/domain/dates';
import { isCurrentFact } from '@morrow/functions/domain/facts';

const RECENT_DAY_COUNT = 30;
const SECTIONS = ['pinned', 'recent', 'earlier', 'superseded'];

function getSection(fact, firstRecentDate) {
  if (!isCurrentFact(fact)) return 'superseded';
  if (fact.isPinned) return 'pinned';
  return fact.lastSeen >= firstRecentDate ? 'recent' : 'earlier';
}

/** Returns one list row per fact, grouped by section and otherwise in the order of `facts`. */
export function buildFactRows(facts, today) {
  const firstRecentDate = addDays(today, -RECENT_DAY_COUNT);
  return SECTIONS.flatMap((section) =>
    facts
      .filter((fact) => getSection(fact, firstRecentDate) === section)
      .map((fact, index, { length }) => ({
        fact,
        section,
        isFirst: index === 0,
        isLast: index === length - 1,
      })),
  );
}
