import { getDayPeriod } from './getDayPeriod';

it.each([
  ['03:30', 'morning'],
  ['12:00', 'afternoon'],
  ['18:00', 'evening'],
])('getDayPeriod maps %s to %s', (time, expectedPeriod) => {
  expect(getDayPeriod(time)).toBe(expectedPeriod);
});
