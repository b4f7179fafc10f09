import { buildItemCheckChange } from '@morrow/functions/domain/calendarItems';
import { addDays, getMonth, WEEKDAYS } from '@morrow/functions/domain/dates';
import { planExperimentDates } from '@morrow/functions/domain/experiments';
import { getLocalDate } from '@morrow/functions/domain/timeZones';

/** 15 on and 15 off days, with no period that would confuse one lag with another. */
export const SHUFFLED_SCHEDULE = [...'110010101001011000110101110001'].map(
  (digit) => digit === '1',
);

export function getToday() {
  return getLocalDate(new Date(), Intl.DateTimeFormat().resolvedOptions().timeZone);
}

export function buildSupplementChange(id, fields) {
  const patch = {
    kind: 'supplement',
    name: 'Magnesium',
    daysOfWeek: WEEKDAYS,
    reminder: false,
    startDate: '2020-01-01',
    createdAt: '2020-01-01T00:00:00.000Z',
    ...fields,
  };
  return { collection: 'calendarItems', id, patch };
}

/**
 * Returns the changes for a user who takes magnesium on `schedule`, whose last day is `endDate`.
 * By default, energy is 4 on the day after a dose and otherwise 2.
 */
export function buildMagnesiumHistory({
  schedule = SHUFFLED_SCHEDULE,
  endDate = addDays(getToday(), -1),
  getEnergy = (index) => (schedule[index - 1] ? 4 : 2),
} = {}) {
  const dayChanges = schedule.flatMap((done, index) => {
    const date = addDays(endDate, index + 1 - schedule.length);
    const patch = { days: { [date]: { energy: getEnergy(index) } } };
    return [
      { collection: 'dailyLogs', id: getMonth(date), patch },
      buildItemCheckChange({ itemId: 'magnesium', date, done, at: `${date}T12:00:00.000Z` }),
    ];
  });
  return [buildSupplementChange('magnesium'), ...dayChanges];
}

/** Returns the changes for a running experiment that the user has followed up to yesterday. */
export function buildExperimentHistory({ elapsedDayCount, getEnergy }) {
  const setupDate = addDays(getToday(), -elapsedDayCount - 1);
  const patch = {
    ...planExperimentDates(setupDate),
    itemId: 'magnesium',
    itemName: 'Magnesium',
    itemKind: 'supplement',
    outcome: 'energy',
    status: 'running',
    schedule: SHUFFLED_SCHEDULE.slice(0, 28),
    createdAt: `${setupDate}T12:00:00.000Z`,
  };
  const schedule = Array.from(
    { length: elapsedDayCount },
    (_, index) => patch.schedule[index] ?? true,
  );
  return [
    { collection: 'experiments', id: 'experiment', patch },
    ...buildMagnesiumHistory({ schedule, getEnergy }),
  ];
}
