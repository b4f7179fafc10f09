import { buildItemCheckChange } from '@morrow/functions/domain/calendarItems';
import { COLLECTIONS } from '@morrow/functions/domain/documents';
import { getInstant } from '@morrow/functions/domain/timeZones';
import { runUserTransaction } from '@morrow/functions/store/userTransaction';
import { mergeChanges } from './mergeChanges.js';

const ITEMS = {
  'vitamin-d': { kind: 'supplement', name: 'Vitamin D', dose: '2,000 IU', time: '08:00' },
  daylight: { kind: 'habit', name: 'Morning daylight', time: '08:30', reminder: false },
  'blood-test': { kind: 'reminder', name: 'Book blood test', time: '12:00' },
  magnesium: { kind: 'supplement', name: 'Magnesium', dose: '300 mg', time: '21:30' },
};

function listDoneItemIds(day, today) {
  if (day.date === today) return ['vitamin-d', 'daylight'];
  return ['vitamin-d', day.hadDaylight && 'daylight', day.tookMagnesium && 'magnesium'].filter(
    Boolean,
  );
}

export async function seedCalendar({ firestore }, { uid, days, timeZone, now }) {
  const startDate = days[0].date;
  const today = days.at(-1).date;
  const getPastInstant = (date, time) =>
    new Date(Math.min(getInstant(date, time, timeZone), now)).toISOString();

  const itemChanges = Object.entries(ITEMS).map(([id, item]) => ({
    collection: COLLECTIONS.calendarItems,
    id,
    patch: {
      daysOfWeek: [0, 1, 2, 3, 4, 5, 6],
      reminder: true,
      createdAt: getPastInstant(startDate, '07:00'),
      ...(item.kind === 'reminder' ? { startDate: today, endDate: today } : { startDate }),
      ...item,
    },
  }));
  const checkChanges = days.flatMap((day) =>
    listDoneItemIds(day, today).map((itemId) => {
      const at = getPastInstant(day.date, ITEMS[itemId].time);
      return buildItemCheckChange({ itemId, date: day.date, done: true, at });
    }),
  );
  await runUserTransaction(firestore, uid, () => mergeChanges([...itemChanges, ...checkChanges]));
}
