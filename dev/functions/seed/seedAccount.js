import { addDays, listDates } from '@morrow/functions/domain/dates';
import { COLLECTIONS } from '@morrow/functions/domain/documents';
import { getLocalDate } from '@morrow/functions/domain/timeZones';
import { PROCESSING_CONSENT_VERSION } from '@morrow/functions/domain/users';
import { runUserTransaction } from '@morrow/functions/store/userTransaction';
import { createUser } from '@morrow/functions/users/createUser';
import { seedAlarm } from './seedAlarm.js';
import { seedCalendar } from './seedCalendar.js';
import { seedCheckIns } from './seedCheckIns.js';
import { seedGoals } from './seedGoals.js';
import { seedHealth } from './seedHealth.js';
import { seedInsights } from './seedInsights.js';
import { seedJournal } from './seedJournal.js';
import { setSubscription } from './setSubscription.js';
import { simulateDay } from './simulateDay.js';

/** Each step takes `(dependencies, { uid, days, timeZone, now })`. `days` ends with today. */
const HISTORY_STEPS = [
  seedGoals,
  seedHealth,
  seedCalendar,
  seedCheckIns,
  seedJournal,
  seedAlarm,
  seedInsights,
];

async function completeOnboarding(dependencies, { uid, timeZone, now }) {
  await createUser(dependencies, { uid, body: { timezone: timeZone }, now });
  const patch = {
    isOnboarded: true,
    goalsText: 'More energy. Better sleep',
    processingConsent: { version: PROCESSING_CONSENT_VERSION, acceptedAt: now.toISOString() },
  };
  await runUserTransaction(dependencies.firestore, uid, () => [
    { collection: COLLECTIONS.users, id: uid, patch },
  ]);
}

/** Creates the Auth user, and with `subscription` an onboarded account. Resolves to its uid. */
export async function seedAccount(dependencies, { email, subscription, historyDayCount = 0 }) {
  const { uid } = await dependencies.auth.createUser({ email, emailVerified: true });
  if (!subscription) return uid;

  const now = dependencies.getCurrentTime();
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  await completeOnboarding(dependencies, { uid, timeZone, now });

  if (historyDayCount > 0) {
    const today = getLocalDate(now, timeZone);
    const days = listDates(addDays(today, 1 - historyDayCount), today).map(simulateDay);
    await setSubscription(dependencies, { uid, state: 'active' });
    for (const seedStep of HISTORY_STEPS)
      await seedStep(dependencies, { uid, days, timeZone, now });
  }
  await setSubscription(dependencies, { uid, state: subscription });
  return uid;
}
