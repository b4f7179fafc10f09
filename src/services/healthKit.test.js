import * as HealthKit from '@kingstinct/react-native-healthkit';
import { createHealthKitService } from './healthKit';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  CategoryValueSleepAnalysis: { inBed: 0, awake: 2 },
  isHealthDataAvailable: () => true,
  getRequestStatusForAuthorization: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryQuantitySamplesWithAnchor: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const health = createHealthKitService();
const range = { start: new Date('2027-01-07T23:00Z'), end: new Date('2027-01-08T23:00Z') };

function buildStatistics(fields) {
  return { startDate: range.start, endDate: range.end, sources: [], ...fields };
}

describe('the HealthKit adapter', () => {
  it('requests seven types for reading and none for writing', async () => {
    await health.requestPermission();

    expect(HealthKit.requestAuthorization).toHaveBeenCalledWith({
      toRead: Array(7).fill(expect.stringMatching(/^HK/)),
    });
  });

  it('reports no readable type before the permission is requested', async () => {
    HealthKit.getRequestStatusForAuthorization.mockResolvedValue(
      HealthKit.AuthorizationRequestStatus.shouldRequest,
    );

    expect(await health.getAccess()).toEqual({ isAvailable: true, readableTypes: [] });
  });

  it.each([
    ['steps', 'StepCount', 'cumulativeSum', 'sumQuantity', 'count', 5000],
    ['active_kcal', 'ActiveEnergyBurned', 'cumulativeSum', 'sumQuantity', 'kcal', 420],
    ['heart_rate', 'HeartRate', 'discreteAverage', 'averageQuantity', 'count/min', 73],
    ['resting_hr', 'RestingHeartRate', 'discreteAverage', 'averageQuantity', 'count/min', 57],
    ['hrv_ms', 'HeartRateVariabilitySDNN', 'discreteAverage', 'averageQuantity', 'ms', 40],
    ['weight_kg', 'BodyMass', 'mostRecent', 'mostRecentQuantity', 'kg', 72.4],
  ])('reads %s from the statistics of %s', async (type, name, option, field, unit, quantity) => {
    HealthKit.queryStatisticsCollectionForQuantity.mockResolvedValue([
      buildStatistics({ [field]: { unit, quantity } }),
    ]);

    expect(await health.readValue(type, range)).toBe(quantity);
    expect(HealthKit.queryStatisticsCollectionForQuantity).toHaveBeenLastCalledWith(
      `HKQuantityTypeIdentifier${name}`,
      [option],
      range.start,
      { minute: 1440 },
      { unit, filter: { date: { startDate: range.start, endDate: range.end } } },
    );
  });

  it('ignores the part of a sample that belongs to the previous date', async () => {
    HealthKit.queryStatisticsCollectionForQuantity.mockResolvedValue([
      buildStatistics({
        startDate: new Date('2027-01-06T23:00Z'),
        endDate: range.start,
        sumQuantity: { unit: 'count', quantity: 40 },
      }),
    ]);

    expect(await health.readValue('steps', range)).toBeUndefined();
  });

  it('maps the sleep values 1, 3, 4 and 5 to asleep', async () => {
    const sourceRevision = { source: { name: 'Watch', bundleIdentifier: 'com.apple.health.1' } };
    HealthKit.queryCategorySamples.mockResolvedValue(
      [0, 1, 2, 3, 4, 5].map((value) => ({
        value,
        startDate: range.start,
        endDate: range.end,
        sourceRevision,
      })),
    );

    const stages = (await health.readSleepIntervals(range)).map(({ stage }) => stage);

    expect(stages).toEqual(['inBed', 'asleep', 'awake', 'asleep', 'asleep', 'asleep']);
  });

  it('reports a deleted sample with the new anchor', async () => {
    HealthKit.queryQuantitySamplesWithAnchor.mockImplementation(
      async (_identifier, { anchor }) => ({
        samples: [],
        deletedSamples: anchor === 'first' ? [{ uuid: 'weight-1' }] : [],
        newAnchor: 'second',
      }),
    );

    const result = await health.readDeletions('weight_kg', { cursor: 'first', start: range.start });

    expect(result).toEqual({ hasDeletions: true, cursor: 'second' });
  });
});
