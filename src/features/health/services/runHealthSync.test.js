import AsyncStorage from '@react-native-async-storage/async-storage';
import { getCalendars } from 'expo-localization';
import { SIGNED_IN_UID_KEY } from '@/storage/storageKeys';
import { listDates } from '@morrow/functions/domain/dates';
import { runHealthSync } from './runHealthSync';
import { createFakeHealth } from '../../../../dev/fakes/fakeHealth';

const UID = 'uid';
const BERLIN = 'Europe/Berlin';
const LOS_ANGELES = 'America/Los_Angeles';

let health;

/** Syncs at 16:00 UTC on `date`. Resolves to the SyncResult and the `readings` that were sent. */
async function syncOnDate(date, { timeZone = BERLIN, ...options } = {}) {
  jest.setSystemTime(new Date(`${date}T16:00:00Z`));
  getCalendars.mockReturnValue([{ timeZone }]);
  const readings = [];
  const sendReadings = async (body) => readings.push(...body.readings);
  const result = await runHealthSync({
    health,
    uid: UID,
    isAccountLinked: true,
    sendReadings,
    ...options,
  });
  return { ...result, readings };
}

function filterReadings({ readings }, type) {
  return readings.filter((reading) => reading.type === type);
}

function listReadDates(result, type) {
  return filterReadings(result, type).map(({ date }) => date);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  await AsyncStorage.setItem(SIGNED_IN_UID_KEY, UID);
  health = createFakeHealth();
  await health.requestPermission();
});

afterEach(() => jest.useRealTimers());

describe('runHealthSync date range', () => {
  it('reads 30 days of all seven types on the first link', async () => {
    expect((await syncOnDate('2027-06-30')).readings).toHaveLength(30 * 7);
  });

  it('reads everything since the last sync and the week before it', async () => {
    await syncOnDate('2027-01-10');

    const result = await syncOnDate('2027-07-01');

    expect(listReadDates(result, 'weight_kg')).toEqual(listDates('2027-01-03', '2027-07-01'));
  });

  it('reads 30 days again on a resync', async () => {
    await syncOnDate('2027-06-30');

    const result = await syncOnDate('2027-06-30', { isResync: true });

    expect(listReadDates(result, 'steps')).toHaveLength(30);
  });

  it('backfills a type that was empty because of a hidden denial', async () => {
    health.store.setState({ readOutcome: 'empty' });
    await syncOnDate('2027-06-29');
    health.store.setState({ readOutcome: 'data' });

    expect(listReadDates(await syncOnDate('2027-06-30'), 'steps')).toHaveLength(30);
  });
});

describe('runHealthSync after travel', () => {
  it('keeps past dates in their first time zone and counts every hour once', async () => {
    health.readValue = async (_type, { start, end }) => (end - start) / 3_600_000;
    await syncOnDate('2027-06-04');

    const result = await syncOnDate('2027-06-06', { timeZone: LOS_ANGELES });

    expect(filterReadings(result, 'steps').slice(-3)).toMatchObject([
      { date: '2027-06-04', timeZone: BERLIN, value: 24 },
      { date: '2027-06-05', timeZone: LOS_ANGELES, value: 33 },
      { date: '2027-06-06', timeZone: LOS_ANGELES, value: 24 },
    ]);
  });

  it('keeps the sleep before a flight on its wake date', async () => {
    health.readSleepIntervals = async () => [
      { start: '2027-06-05T00:00+02:00', end: '2027-06-05T07:00+02:00', stage: 'asleep' },
    ];
    await syncOnDate('2027-06-05');

    const result = await syncOnDate('2027-06-05', { timeZone: LOS_ANGELES });

    expect(listReadDates(result, 'sleep_minutes')).toEqual(['2027-06-05']);
  });
});

describe('runHealthSync without data', () => {
  it('sends a deletion that the store reports, also before the trailing week', async () => {
    await syncOnDate('2027-06-30');
    health.store.setState({ overrides: { '2027-06-10': { weightKg: null } } });

    const { readings } = await syncOnDate('2027-06-30');

    expect(readings.filter(({ value }) => value === null)).toMatchObject([
      { type: 'weight_kg', date: '2027-06-10' },
    ]);
  });

  it.each(['empty', 'failure'])('sends nothing if the read outcome is %s', async (readOutcome) => {
    await syncOnDate('2027-06-30');
    health.store.setState({ readOutcome });

    expect((await syncOnDate('2027-06-30')).readings).toEqual([]);
  });

  it('reads only the permitted types', async () => {
    health.store.setState({ access: 'partial' });

    const { outcomes } = await syncOnDate('2027-06-30');

    expect(outcomes).toMatchObject({ steps: 'data', sleep_minutes: 'denied' });
  });

  it('sends nothing for a user who has not connected health data', async () => {
    const result = await syncOnDate('2027-06-30', { isAccountLinked: false });

    expect(result).toMatchObject({ isLinked: false, readings: [] });
  });

  it('stores nothing if the user signs out during the read', async () => {
    health.readValue = () => AsyncStorage.clear().then(() => 1);

    await syncOnDate('2027-06-30');

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

describe('runHealthSync when the fourth type hits a rate limit', () => {
  async function syncWithRateLimit(date) {
    const readValue = (type, range) =>
      type === 'resting_hr'
        ? Promise.reject(new Error('Rate limited'))
        : health.readValue(type, range);
    return syncOnDate(date, { health: { ...health, readValue } });
  }

  it('sends the other six types', async () => {
    expect((await syncWithRateLimit('2027-06-30')).readings).toHaveLength(30 * 6);
  });

  it('reads the missed dates of that type on the next sync', async () => {
    await syncWithRateLimit('2027-06-30');

    expect(listReadDates(await syncOnDate('2027-06-30'), 'resting_hr')).toHaveLength(30);
  });
});
