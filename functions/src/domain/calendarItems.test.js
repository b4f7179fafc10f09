import fc from 'fast-check';
import { buildItemPatch, getItemVersion, isItemScheduled } from './calendarItems.js';
import { addDays, listDates } from './dates.js';
import { applyMergePatch } from './mergePatch.js';
import { buildItem } from '../../../test/support/calendarFixtures.js';

const MONDAY = '2027-01-04';
const WEEK = listDates(MONDAY, '2027-01-10');

function editItem(item, fields, today) {
  return applyMergePatch(item, buildItemPatch(item, fields, today));
}

function listScheduledDates(item, experiments) {
  return WEEK.filter((date) => isItemScheduled(item, date, experiments));
}

describe('isItemScheduled', () => {
  it('follows daysOfWeek', () => {
    const item = buildItem({ daysOfWeek: [0, 1] });

    expect(listScheduledDates(item)).toEqual([MONDAY, '2027-01-10']);
  });

  it('includes startDate and endDate', () => {
    const item = buildItem({ startDate: '2027-01-05', endDate: '2027-01-06' });

    expect(listScheduledDates(item)).toEqual(['2027-01-05', '2027-01-06']);
  });

  it('follows an experiment until its endDate, and daysOfWeek after it', () => {
    const item = buildItem({ daysOfWeek: [1, 5] });
    const schedule = [false, true];
    const experiment = { itemId: item.id, startDate: MONDAY, endDate: '2027-01-05', schedule };

    expect(listScheduledDates(item, [experiment])).toEqual(['2027-01-05', '2027-01-08']);
  });
});

describe('buildItemPatch', () => {
  it('applies a changed dose from today', () => {
    const item = editItem(buildItem(), { dose: '400 mg' }, '2027-01-06');

    expect(getItemVersion(item, '2027-01-05').dose).toBe('300 mg');
    expect(getItemVersion(item, '2027-01-06').dose).toBe('400 mg');
  });

  it('removes a field that is undefined', () => {
    expect(editItem(buildItem(), { time: undefined }, MONDAY)).not.toHaveProperty('time');
  });

  it('stores one version for several edits on one date', () => {
    const item = editItem(buildItem(), { dose: '4000 mg' }, MONDAY);

    expect(editItem(item, { dose: '400 mg' }, MONDAY).previousVersions).toHaveLength(1);
  });

  it('stores no version for a changed name', () => {
    expect(editItem(buildItem(), { name: 'Zinc' }, MONDAY)).not.toHaveProperty('previousVersions');
  });

  it('leaves the stopped period unscheduled when an item resumes', () => {
    const item = editItem(buildItem({ endDate: MONDAY }), { endDate: undefined }, '2027-01-10');

    expect(listScheduledDates(item)).toEqual([MONDAY, '2027-01-10']);
  });

  it('keeps every past date unchanged through any edits, stops and resumptions', () => {
    const edit = fc.record({
      elapsedDayCount: fc.nat(4),
      isStopped: fc.boolean(),
      dose: fc.constantFrom(undefined, '300 mg', '400 mg'),
      time: fc.constantFrom(undefined, '08:00', '21:30'),
      daysOfWeek: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    });
    const describeHistory = (item, today) =>
      listDates(MONDAY, addDays(today, -1))
        .filter((date) => isItemScheduled(item, date))
        .map((date) => [date, getItemVersion(item, date).dose, getItemVersion(item, date).time]);

    fc.assert(
      fc.property(fc.array(edit), (edits) => {
        let item = buildItem();
        let today = MONDAY;
        for (const { elapsedDayCount, isStopped, ...fields } of edits) {
          today = addDays(today, elapsedDayCount);
          const expectedHistory = describeHistory(item, today);
          const endDate = isStopped ? (item.endDate ?? addDays(today, -1)) : undefined;

          item = editItem(item, { ...fields, endDate }, today);

          expect(describeHistory(item, today)).toEqual(expectedHistory);
        }
      }),
    );
  });
});
