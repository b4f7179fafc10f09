import fc from 'fast-check';
import { isItemScheduled } from '@morrow/functions/domain/calendarItems';
import { addDays, getWeekday, listDates } from '@morrow/functions/domain/dates';
import { computeReminders, LOOKAHEAD_DAY_COUNT } from './computeReminders';
import { buildItem } from '../../../../test/support/calendarFixtures';

const MONDAY = '2027-01-04';

function computeOnMonday(items, options) {
  return computeReminders({
    items,
    experiments: [],
    today: MONDAY,
    currentTime: '12:00',
    ...options,
  });
}

function listTriggers(items, options) {
  return computeOnMonday(items, options).map(({ trigger }) => trigger);
}

function firesOnDate(trigger, date) {
  return trigger.type === 'daily' || trigger.date === date || trigger.weekday === getWeekday(date);
}

/** Returns one item for each hour from 10:00 to 19:00. */
function buildHourlyItems() {
  return Array.from({ length: 10 }, (_, index) =>
    buildItem({ id: `item-${index}`, time: `1${index}:00` }),
  );
}

function buildExperiment(itemId, schedule) {
  return { itemId, schedule, startDate: MONDAY, endDate: addDays(MONDAY, schedule.length - 1) };
}

describe('computeReminders', () => {
  it('uses one daily trigger for an open-ended daily item', () => {
    expect(listTriggers([buildItem()])).toEqual([{ type: 'daily', time: '21:30' }]);
  });

  it('uses weekly triggers, soonest first, for an open-ended item on some weekdays', () => {
    expect(listTriggers([buildItem({ daysOfWeek: [0, 1], time: '08:00' })])).toEqual([
      { type: 'weekly', weekday: 0, time: '08:00' },
      { type: 'weekly', weekday: 1, time: '08:00' },
    ]);
  });

  it('uses ten triggers for ten daily times', () => {
    expect(listTriggers(buildHourlyItems())).toHaveLength(10);
  });

  it('gives items that are due at the same time one reminder', () => {
    const items = [buildItem(), buildItem({ id: 'zinc' })];

    expect(computeOnMonday(items)).toMatchObject([{ items }]);
  });

  it('uses dated triggers near endDate', () => {
    expect(listTriggers([buildItem({ endDate: '2027-01-05' })])).toEqual([
      { type: 'date', date: MONDAY, time: '21:30' },
      { type: 'date', date: '2027-01-05', time: '21:30' },
    ]);
  });

  it('uses a repeating trigger while endDate is months away', () => {
    expect(listTriggers([buildItem({ endDate: '2027-06-01' })])).toMatchObject([{ type: 'daily' }]);
  });

  it('uses dated triggers before startDate', () => {
    const [firstTrigger] = listTriggers([buildItem({ startDate: '2027-01-14' })]);

    expect(firstTrigger).toEqual({ type: 'date', date: '2027-01-14', time: '21:30' });
  });

  it('schedules a single reminder that is months away', () => {
    const item = buildItem({ startDate: '2027-06-01', endDate: '2027-06-01' });

    expect(listTriggers([item])).toEqual([{ type: 'date', date: '2027-06-01', time: '21:30' }]);
  });

  it("skips an experiment's off days", () => {
    const experiments = [buildExperiment('magnesium', [false, true, false, true])];

    const triggers = listTriggers([buildItem()], { experiments });

    const firedDates = listDates(MONDAY, '2027-01-08').filter((date) =>
      triggers.some((trigger) => firesOnDate(trigger, date)),
    );
    expect(firedDates).toEqual(['2027-01-05', '2027-01-07', '2027-01-08']);
  });

  it('skips only the date on which an item is already checked', () => {
    const checksByDate = { [MONDAY]: { magnesium: { done: true } } };

    const triggers = listTriggers([buildItem()], { checksByDate });

    const skippedDates = listDates(MONDAY, addDays(MONDAY, LOOKAHEAD_DAY_COUNT)).filter(
      (date) => !triggers.some((trigger) => firesOnDate(trigger, date)),
    );
    expect(skippedDates).toEqual([MONDAY]);
  });

  it("returns to a daily trigger once a checked item's time has passed", () => {
    const checksByDate = { [MONDAY]: { magnesium: { done: true } } };

    const triggers = listTriggers([buildItem()], { checksByDate, currentTime: '21:30' });

    expect(triggers).toEqual([{ type: 'daily', time: '21:30' }]);
  });

  it('keeps daily triggers when skipping the checked items would exceed the limit', () => {
    const items = buildHourlyItems();
    const checks = Object.fromEntries(items.map(({ id }) => [id, { done: true }]));

    expect(listTriggers(items, { checksByDate: { [MONDAY]: checks } })).toHaveLength(10);
  });

  it('omits a dated reminder from the minute in which it fired', () => {
    expect(listTriggers([buildItem({ endDate: MONDAY })], { currentTime: '21:30' })).toEqual([]);
  });

  it.each([{ reminder: false }, { time: undefined }, { endDate: '2027-01-03' }])(
    'returns no reminder for an item with %p',
    (overrides) => {
      expect(listTriggers([buildItem(overrides)])).toEqual([]);
    },
  );

  it('fires one reminder with exactly the due items at each date and time', () => {
    const times = ['08:00', '21:30'];
    const nearDate = fc.integer({ min: -5, max: 45 }).map((offset) => addDays(MONDAY, offset));
    const itemFields = fc.record({
      time: fc.constantFrom(...times),
      daysOfWeek: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      startDate: fc.oneof(fc.constant(MONDAY), nearDate),
      endDate: fc.oneof(fc.constant(undefined), nearDate),
    });
    const dates = listDates(MONDAY, addDays(MONDAY, LOOKAHEAD_DAY_COUNT));
    const [, ...futureSlots] = dates.flatMap((date) => times.map((time) => ({ date, time })));

    fc.assert(
      fc.property(
        fc.array(itemFields, { maxLength: 4 }),
        fc.array(fc.boolean()),
        (fieldList, schedule) => {
          const items = fieldList.map((fields, index) => buildItem({ ...fields, id: `${index}` }));
          const experiments = [buildExperiment('0', schedule)];

          const reminders = computeOnMonday(items, { experiments });

          const firedItems = futureSlots.map(({ date, time }) =>
            reminders
              .filter(({ trigger }) => trigger.time === time && firesOnDate(trigger, date))
              .map((reminder) => reminder.items),
          );
          const expectedItems = futureSlots.map(({ date, time }) => {
            const isDue = (item) => item.time === time && isItemScheduled(item, date, experiments);
            return items.some(isDue) ? [items.filter(isDue)] : [];
          });
          expect(firedItems).toEqual(expectedItems);
        },
      ),
    );
  });
});
