import { addDays } from '@morrow/functions/domain/dates';
import { summarizePeriod } from './summarizePeriod';

const TODAY = '2027-01-10';

function summarizeWeekValues(metric, values) {
  const points = values.map((value, index) => ({
    date: addDays(TODAY, index + 1 - values.length),
    value,
  }));
  return summarizePeriod({ metric, points, startDate: addDays(TODAY, -6), today: TODAY });
}

describe('summarizePeriod', () => {
  it.each([
    [[2, 2, 3, 3, 4, 4], 'rising'],
    [[4, 4, 3, 3, 2, 2], 'falling'],
    [[3, 4, 2, 2, 4, 3], 'steady'],
    [[1, 5], undefined],
  ])('gives %j the trend %s', (values, expectedTrend) => {
    expect(summarizeWeekValues('energy', values).trend).toBe(expectedTrend);
  });

  it("leaves today's partial steps out of the average", () => {
    expect(summarizeWeekValues('steps', [8000, 9000, 300]).average).toBe(8500);
  });
});
