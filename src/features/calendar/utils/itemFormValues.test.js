import {
  convertFormValuesToItem,
  convertItemToFormValues,
  validateEndDate,
} from './itemFormValues';
import { buildItem } from '../../../../test/support/calendarFixtures';

const MONDAY = '2027-01-04';

function buildFormValues(overrides) {
  return { ...convertItemToFormValues(buildItem({ startDate: MONDAY })), ...overrides };
}

describe('convertFormValuesToItem', () => {
  it('restores the fields of an unchanged item', () => {
    const { id, createdAt, ...fields } = buildItem({ daysOfWeek: [1, 4], endDate: MONDAY });

    expect(convertFormValuesToItem(convertItemToFormValues(fields))).toEqual(fields);
  });

  it('trims the name', () => {
    expect(convertFormValuesToItem(buildFormValues({ name: ' Zinc ' })).name).toBe('Zinc');
  });

  it.each([{ dose: '  ' }, { kind: 'habit' }])('omits the dose for %j', (overrides) => {
    expect(convertFormValuesToItem(buildFormValues(overrides)).dose).toBeUndefined();
  });

  it('schedules a single item on startDate whatever weekdays were selected', () => {
    const item = convertFormValuesToItem(buildFormValues({ isOnce: true, daysOfWeek: [3] }));

    expect(item).toMatchObject({ endDate: MONDAY, daysOfWeek: expect.arrayContaining([1]) });
  });
});

describe('validateEndDate', () => {
  it('refuses an endDate before startDate', () => {
    expect(validateEndDate('2027-01-03', buildFormValues())).toMatch(/before the start date/);
  });

  it('refuses a range without any selected weekday', () => {
    const values = buildFormValues({ daysOfWeek: [5] });

    expect(validateEndDate('2027-01-07', values)).toMatch(/None of your days/);
  });

  it('accepts a range that ends on a selected weekday', () => {
    expect(validateEndDate('2027-01-08', buildFormValues({ daysOfWeek: [5] }))).toBe(true);
  });
});
