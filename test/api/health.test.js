import { addDays } from '@morrow/functions/domain/dates';
import { unpackCompletions } from '@morrow/functions/domain/goalCompletions';
import { loadGoalSummaries } from '@morrow/functions/goals/loadGoalSummaries';
import { buildGoal, saveGoal } from '../support/goalFixtures';
import { setUpBackend } from '../support/setUpBackend';

const TODAY = '2025-06-05';
const TIME_ZONE = 'Europe/Berlin';

const backend = setUpBackend();
let account;

function setToday(date) {
  backend.dependencies.getCurrentTime = () => new Date(`${date}T12:00:00Z`);
}

function syncReadings(readings, deviceId = 'phone') {
  return account.callRoute('syncHealth', {
    deviceId,
    readAt: backend.dependencies.getCurrentTime().toISOString(),
    timeZone: TIME_ZONE,
    readings: readings.map((reading) => ({
      type: 'steps',
      date: TODAY,
      timeZone: TIME_ZONE,
      ...reading,
    })),
  });
}

async function getSamples(date = TODAY) {
  return (await account.getDays('healthSamples', { startDate: date, endDate: date }))[date];
}

async function getCompletions(goal) {
  return unpackCompletions(goal, await account.listDocuments({ collection: 'goalCompletions' }));
}

beforeEach(async () => {
  setToday(TODAY);
  account = await backend.createAccount();
});

describe('syncHealth', () => {
  it('stores the latest value for each type and date', async () => {
    await syncReadings([{ value: 9100 }, { type: 'hrv_ms', value: 65, method: 'rmssd' }]);

    await syncReadings([{ value: 9000 }]);

    expect(await getSamples()).toMatchObject({
      steps: { value: 9000, timeZone: TIME_ZONE },
      hrv_ms: { value: 65, method: 'rmssd' },
    });
  });

  it('records the link and the time of the sync', async () => {
    await syncReadings([{ value: 9100 }]);

    expect(await account.getDocument('users', account.uid)).toMatchObject({
      healthLinked: true,
      lastHealthSyncAt: `${TODAY}T12:00:00.000Z`,
    });
  });

  it('removes a deleted weight together with its completion', async () => {
    const goal = buildGoal({ type: 'weight', target: 72, direction: 'atMost' });
    await saveGoal(account, goal);
    await syncReadings([{ type: 'weight_kg', value: 71 }]);
    expect(await getCompletions(goal)).toEqual({ [TODAY]: true });

    await syncReadings([{ type: 'weight_kg', value: null }]);

    expect(await getSamples()).toBeUndefined();
    expect(await getCompletions(goal)).toEqual({});
  });

  it("restores a streak when Monday's steps arrive on Thursday", async () => {
    await saveGoal(account, buildGoal());
    await syncReadings(
      [-4, -2, -1].map((offset) => ({ date: addDays(TODAY, offset), value: 9000 })),
    );

    await syncReadings([{ date: addDays(TODAY, -3), value: 8200 }]);

    expect(await loadGoalSummaries(account, TODAY)).toMatchObject([{ currentStreak: 4 }]);
  });

  it('completes an atMost goal for a date that has ended since the last sync', async () => {
    const goal = buildGoal({ direction: 'atMost' });
    await saveGoal(account, goal);
    await syncReadings([{ value: 5000 }]);
    setToday('2025-09-01');

    await syncReadings([{ date: '2025-09-01', value: 100 }]);

    expect(await getCompletions(goal)).toEqual({ [TODAY]: true });
  });

  it.each([
    ['a deletion', { value: null }],
    ['a smaller total', { value: 300 }],
    ['a past date read in another time zone', { value: 12_000, timeZone: 'America/Los_Angeles' }],
  ])('ignores %s from a second phone', async (_description, reading) => {
    const date = addDays(TODAY, -1);
    await syncReadings([{ date, value: 9100 }]);

    await syncReadings([{ date, ...reading }], 'second-phone');

    expect((await getSamples(date)).steps.value).toBe(9100);
  });

  it('accepts a larger total from a second phone', async () => {
    await syncReadings([{ value: 300 }]);

    await syncReadings([{ value: 9100 }], 'second-phone');

    expect((await getSamples()).steps.value).toBe(9100);
  });

  it.each([
    ['a negative value', { value: -1 }],
    ['a future date', { value: 1, date: addDays(TODAY, 2) }],
    ['an implausibly old date', { value: 1, date: '1900-01-01' }],
  ])('refuses %s', async (_description, reading) => {
    expect((await syncReadings([reading])).status).toBe(400);
  });
});
