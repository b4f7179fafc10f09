import { buildCheckInCreation } from '@morrow/functions/domain/checkIns';
import { getInstant } from '@morrow/functions/domain/timeZones';
import { runUserTransaction } from '@morrow/functions/store/userTransaction';
import { mergeChanges } from './mergeChanges.js';

/** Checks in on every date before today. */
export async function seedCheckIns({ firestore }, { uid, days, timeZone }) {
  const entries = days.slice(0, -1).map(({ date, mood, energy }) => ({
    id: `checkin-${date}`,
    createdAt: getInstant(date, '07:30', timeZone).toISOString(),
    localDate: date,
    checkIn: { mood, energy },
  }));

  await runUserTransaction(firestore, uid, (_reader, { coachStyle }) =>
    mergeChanges(entries.flatMap((entry) => buildCheckInCreation({ entry, coachStyle }))),
  );
}
