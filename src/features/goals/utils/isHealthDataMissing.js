import { addDays, listDates } from '@morrow/functions/domain/dates';
import { getHealthType } from '@morrow/functions/domain/goals';

const RECENT_DAY_COUNT = 7;

/**
 * Returns whether no health data reaches goals of `goalType`: by the `outcomes` of this device's
 * latest sync, or else because no device has stored a recent sample.
 */
export function isHealthDataMissing(
  goalType,
  { outcomes = {}, samplesByDate, hasAllSamples, today },
) {
  if (goalType === 'manual') return false;

  const healthType = getHealthType(goalType);
  const outcome = outcomes[healthType];
  if (outcome && outcome !== 'failed') return outcome !== 'data';

  const recentDates = listDates(addDays(today, -RECENT_DAY_COUNT), today);
  return hasAllSamples && !recentDates.some((date) => samplesByDate[date]?.[healthType]);
}
