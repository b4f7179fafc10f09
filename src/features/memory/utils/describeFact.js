import { t } from 'i18next';
import { formatDate } from '@/shared/utils/dateFormats';
import { addDays, addMonths, getMonth } from '@morrow/functions/domain/dates';

/** A month's name is unambiguous without its year for this many months. */
const UNAMBIGUOUS_MONTH_COUNT = 11;

function describePeriod({ firstSeen, lastSeen }, today) {
  if (firstSeen === today) return t('memory.today');
  if (firstSeen === addDays(today, -1)) return t('memory.yesterday');

  const needsYear = getMonth(firstSeen) < addMonths(getMonth(today), -UNAMBIGUOUS_MONTH_COUNT);
  return firstSeen === lastSeen
    ? formatDate(firstSeen, needsYear ? 'dayMonthYear' : 'dayMonth')
    : t('memory.since', { month: formatDate(firstSeen, needsYear ? 'monthYear' : 'month') });
}

/** Returns a line such as "Sleep · since November · 6 entries". */
export function describeFact(fact, today) {
  return [
    t(`memory.categories.${fact.category}`),
    describePeriod(fact, today),
    t('memory.entryCount', { count: fact.sourceEntryIds.length }),
  ].join(' · ');
}
