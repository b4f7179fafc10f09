import { requireNativeModule } from 'expo';
import * as HealthConnect from 'react-native-health-connect';
import { createHealthConnectService } from './healthConnect';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('react-native-health-connect');

const { SdkAvailabilityStatus } = HealthConnect;
const health = createHealthConnectService();
const range = { start: new Date('2027-01-07T23:00Z'), end: new Date('2027-01-08T23:00Z') };
const night = { startTime: '2027-01-07T23:00:00Z', endTime: '2027-01-08T06:00:00Z' };

function mockSleepSession(stages) {
  const session = { ...night, stages, metadata: { dataOrigin: 'com.example.ring' } };
  HealthConnect.readRecords.mockResolvedValue({ records: [session] });
}

function buildChangePage(fields) {
  return {
    upsertionChanges: [],
    deletionChanges: [],
    hasMore: false,
    changesTokenExpired: false,
    ...fields,
  };
}

describe('the Health Connect adapter', () => {
  it('is unavailable while the provider needs an update', async () => {
    HealthConnect.getSdkStatus.mockResolvedValue(
      SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED,
    );

    expect(await health.getAccess()).toEqual({ isAvailable: false, readableTypes: [] });
  });

  it('lists the types of a partial grant', async () => {
    HealthConnect.getSdkStatus.mockResolvedValue(SdkAvailabilityStatus.SDK_AVAILABLE);
    HealthConnect.initialize.mockResolvedValue(true);
    HealthConnect.getGrantedPermissions.mockResolvedValue([
      { accessType: 'read', recordType: 'Steps' },
      { accessType: 'read', recordType: 'BackgroundAccessPermission' },
    ]);

    expect(await health.getAccess()).toEqual({ isAvailable: true, readableTypes: ['steps'] });
  });

  it.each([
    ['steps', { COUNT_TOTAL: 5000 }, 5000],
    ['active_kcal', { ACTIVE_CALORIES_TOTAL: { inCalories: 420_000, inKilocalories: 420 } }, 420],
    ['heart_rate', { BPM_AVG: 73, BPM_MIN: 50, BPM_MAX: 140 }, 73],
    ['resting_hr', { BPM_AVG: 57, BPM_MIN: 56, BPM_MAX: 58 }, 57],
  ])('reads %s from the aggregate of all sources', async (type, aggregate, expectedValue) => {
    const dataOrigins = ['com.example.watch', 'com.example.phone'];
    HealthConnect.aggregateRecord.mockResolvedValue({ ...aggregate, dataOrigins });

    expect(await health.readValue(type, range)).toBe(expectedValue);
  });

  it('reads 0 steps without dataOrigins as missing', async () => {
    HealthConnect.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: 0, dataOrigins: [] });

    expect(await health.readValue('steps', range)).toBeUndefined();
  });

  it('averages all 2,350 HRV records across pages of 1,000', async () => {
    const records = Array.from({ length: 2350 }, (_, index) => ({
      heartRateVariabilityMillis: index + 1,
    }));
    HealthConnect.readRecords.mockImplementation(async (_recordType, { pageToken = '0' }) => {
      const endIndex = Number(pageToken) + 1000;
      return {
        records: records.slice(Number(pageToken), endIndex),
        pageToken: endIndex < records.length ? String(endIndex) : null,
      };
    });

    expect(await health.readValue('hrv_ms', range)).toBe((1 + 2350) / 2);
  });

  it('reads the latest weight', async () => {
    const records = [73, 72.4].map((inKilograms) => ({ weight: { inKilograms } }));
    HealthConnect.readRecords.mockResolvedValue({ records });

    expect(await health.readValue('weight_kg', range)).toBe(72.4);
  });

  it.each([
    [[2, 4, 5, 6], 'asleep'],
    [[1, 3, 7], 'awake'],
  ])('maps the sleep stages %j to %s', async (stages, expectedStage) => {
    mockSleepSession(stages.map((stage) => ({ ...night, stage })));

    expect(await health.readSleepIntervals(range)).toMatchObject(
      stages.map(() => ({ stage: expectedStage })),
    );
  });

  it('reads a sleep session without stages as asleep', async () => {
    mockSleepSession([]);

    expect(await health.readSleepIntervals(range)).toEqual([
      { start: night.startTime, end: night.endTime, stage: 'asleep', source: 'com.example.ring' },
    ]);
  });

  it('finds a deletion on a later page of changes', async () => {
    HealthConnect.getChanges
      .mockResolvedValueOnce(buildChangePage({ nextChangesToken: 'second', hasMore: true }))
      .mockResolvedValueOnce(
        buildChangePage({ nextChangesToken: 'third', deletionChanges: [{ recordId: 'weight-1' }] }),
      );

    expect(await health.readDeletions('weight_kg', { cursor: 'first' })).toEqual({
      hasDeletions: true,
      cursor: 'third',
    });
  });

  it('replaces an expired changes token', async () => {
    HealthConnect.getChanges.mockImplementation(async ({ changesToken }) =>
      buildChangePage(changesToken ? { changesTokenExpired: true } : { nextChangesToken: 'new' }),
    );

    expect(await health.readDeletions('steps', { cursor: 'expired' })).toEqual({
      hasDeletions: false,
      cursor: 'new',
    });
  });

  it('reports a rationale request that started the app', () => {
    requireNativeModule.mockReturnValue({ consumeRequest: () => true, addListener: jest.fn() });
    const listener = jest.fn();

    health.addRationaleListener(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
