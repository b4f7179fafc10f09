import { COLLECTIONS } from '@morrow/functions/domain/documents';
import { buildCompletionChange } from '@morrow/functions/domain/goalCompletions';
import { getInstant } from '@morrow/functions/domain/timeZones';
import { runUserTransaction } from '@morrow/functions/store/userTransaction';

const GOALS = {
  steps: { title: 'Walk 8,000 steps', type: 'steps', target: 8000 },
  sleep: { title: 'Sleep 7 hours', type: 'sleep', target: 420 },
  strength: {
    title: 'Strength training',
    type: 'manual',
    target: 1,
    frequency: 'weekly',
    weeklyCount: 3,
  },
  weight: { title: 'Reach 72 kg', type: 'weight', target: 72, direction: 'atMost' },
};

const ROUTINE_DAY_COUNT = 14;
const ROUTINE_DAY_OFFSETS = [0, 2, 4];

/** The last two weeks have three sessions each and one today, so there is a streak on any date. */
function hasStrengthSession(day, ageInDays) {
  return ageInDays < ROUTINE_DAY_COUNT
    ? ROUTINE_DAY_OFFSETS.includes(ageInDays % 7)
    : day.didExercise;
}

/** Writes the goals and their manual completions. `seedHealth` derives the other completions. */
export async function seedGoals({ firestore }, { uid, days, timeZone }) {
  const startDate = days[0].date;
  const goalChanges = Object.entries(GOALS).map(([id, fields], index) => ({
    collection: COLLECTIONS.goals,
    id,
    patch: {
      direction: 'atLeast',
      frequency: 'daily',
      archived: false,
      createdAt: getInstant(startDate, `00:0${index}`, timeZone).toISOString(),
      startDate,
      ...fields,
    },
  }));
  const metByDate = Object.fromEntries(
    days
      .toReversed()
      .filter(hasStrengthSession)
      .map(({ date }) => [date, true]),
  );

  await runUserTransaction(firestore, uid, () => [
    ...goalChanges,
    buildCompletionChange('strength', metByDate),
  ]);
}
