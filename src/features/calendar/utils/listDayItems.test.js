import { listDayItems } from './listDayItems';
import { buildItem } from '../../../../test/support/calendarFixtures';

const MONDAY = '2027-01-04';

function listMondayItems(calendar) {
  return listDayItems({ experiments: [], checksByDate: {}, ...calendar }, MONDAY);
}

describe('listDayItems', () => {
  it('sorts by time, with items without a time last', () => {
    const items = [undefined, '21:30', '08:00'].map((time) => buildItem({ time }));

    const times = listMondayItems({ items }).map(({ item }) => item.time);

    expect(times).toEqual(['08:00', '21:30', undefined]);
  });

  it('omits an item that is not due', () => {
    expect(listMondayItems({ items: [buildItem({ daysOfWeek: [2] })] })).toEqual([]);
  });

  it('keeps a done item whose endDate was moved before the date', () => {
    const items = [buildItem({ endDate: '2027-01-01' })];
    const checksByDate = { [MONDAY]: { magnesium: { done: true } } };

    expect(listMondayItems({ items, checksByDate })).toMatchObject([{ isDone: true }]);
  });

  it("lists an experiment's off day as not due", () => {
    const experiments = [
      { itemId: 'magnesium', startDate: MONDAY, endDate: MONDAY, schedule: [false] },
    ];

    expect(listMondayItems({ items: [buildItem()], experiments })).toMatchObject([
      { isDue: false, assignment: false },
    ]);
  });
});
