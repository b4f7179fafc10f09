import { addDays } from '@morrow/functions/domain/dates';
import { updatePatterns } from '@morrow/functions/insights/patterns/updatePatterns';
import { getDueWeekStart, getWeeklyRunTime } from '@morrow/functions/insights/runTimes';
import { createWeeklyInsight } from '@morrow/functions/insights/weekly/createWeeklyInsight';

const EARLIER_CARD_COUNT = 4;

/** Runs the production tasks as of the last few Mondays, and then as of now. */
export async function seedInsights(dependencies, { uid, days, timeZone, now }) {
  for (let weekOffset = EARLIER_CARD_COUNT; weekOffset > 0; weekOffset -= 1) {
    const weekStart = addDays(getDueWeekStart(now, timeZone), -7 * weekOffset);
    if (weekStart >= days[0].date) {
      await createWeeklyInsight(dependencies, { uid, now: getWeeklyRunTime(weekStart, timeZone) });
    }
  }
  await updatePatterns(dependencies, { uid, now });
  await createWeeklyInsight(dependencies, { uid, now });
}
