import { ALARM_ID, DEFAULT_ALARM } from '@morrow/functions/domain/alarms';
import { getWeekday } from '@morrow/functions/domain/dates';
import { COLLECTIONS } from '@morrow/functions/domain/documents';
import { getInstant } from '@morrow/functions/domain/timeZones';
import { runUserTransaction } from '@morrow/functions/store/userTransaction';
import { drawUniform } from './simulateDay.js';

const SESSION_DAY_COUNT = 28;
const { wakeTime, windowMin } = DEFAULT_ALARM;

function buildSessionChange({ date, sleepMinutes }, timeZone) {
  const plannedWake = getInstant(date, wakeTime, timeZone);
  const getTimeBefore = (minutes) => new Date(plannedWake - minutes * 60_000).toISOString();
  const earlyMinutes = Math.max(0, Math.round(drawUniform(date, 'wake') * 30) - 10);
  const patch = {
    start: getTimeBefore(earlyMinutes + sleepMinutes),
    plannedWake: plannedWake.toISOString(),
    windowMin,
    actualWake: getTimeBefore(earlyMinutes),
    wakeReason: earlyMinutes > 0 ? 'light_sleep' : 'window_end',
    end: getTimeBefore(earlyMinutes),
  };
  return { collection: COLLECTIONS.sleepSessions, id: `${date}T${wakeTime}`, patch };
}

/** Omits today's weekday while its ring is ahead, so that it never interrupts a test. */
function buildAlarm({ today, timeZone, now }) {
  const isRingAhead = now <= getInstant(today, wakeTime, timeZone);
  const days = DEFAULT_ALARM.days.filter(
    (weekday) => !isRingAhead || weekday !== getWeekday(today),
  );
  return { ...DEFAULT_ALARM, days, enabled: true };
}

export async function seedAlarm({ firestore }, { uid, days, timeZone, now }) {
  const alarm = buildAlarm({ today: days.at(-1).date, timeZone, now });
  const workdays = days.slice(-SESSION_DAY_COUNT, -1).filter((day) => !day.isWeekend);
  await runUserTransaction(firestore, uid, () => [
    { collection: COLLECTIONS.alarms, id: ALARM_ID, patch: alarm },
    ...workdays.map((day) => buildSessionChange(day, timeZone)),
  ]);
}
