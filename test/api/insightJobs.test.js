import { loadSignificantPatterns } from '@morrow/functions/insights/loadSignificantPatterns';
import { buildMagnesiumHistory } from '../support/insightFixtures.mjs';
import { setUpBackend } from '../support/setUpBackend';

const backend = setUpBackend();

const SUNDAY = '2025-03-30';
const MONDAY_MORNING = new Date('2025-03-31T06:00+05:30');

async function createAccount(history, userFields) {
  const account = await backend.createAccount();
  const patch = { timezone: 'Asia/Kolkata', createdAt: '2025-01-01T00:00:00.000Z', ...userFields };
  await account.writeChanges([
    { collection: 'users', id: account.uid, patch },
    ...buildMagnesiumHistory({ endDate: SUNDAY, ...history }),
  ]);
  return account;
}

function runTask(name, { uid }, now = MONDAY_MORNING) {
  return backend.runJob(name, { uid, now });
}

describe.each([
  ['runPatterns', 'updatePatterns'],
  ['buildWeeklyInsight', 'createWeeklyInsight'],
])('%s', (jobName, taskName) => {
  const listTasks = ({ uid }) => backend.pendingTasks.filter(({ payload }) => payload.uid === uid);

  it('enqueues one task for a due user when it runs twice', async () => {
    const account = await backend.createAccount();

    await backend.runJob(jobName);
    await backend.runJob(jobName);

    expect(listTasks(account)).toMatchObject([{ name: taskName }]);
  });

  it('skips a user whose task has run', async () => {
    const account = await backend.createAccount();
    const now = new Date();
    await runTask(taskName, account, now);

    await backend.runJob(jobName, { now });

    expect(listTasks(account)).toEqual([]);
  });

  it('skips a user whose subscription has expired', async () => {
    const account = await backend.createAccount({ subscription: 'expired' });

    await backend.runJob(jobName);

    expect(listTasks(account)).toEqual([]);
  });

  it('enqueues the task of a user although every other one fails', async () => {
    const [account] = await Promise.all([backend.createAccount(), backend.createAccount()]);
    const { enqueueTask } = backend.dependencies.taskQueue;
    backend.dependencies.taskQueue = {
      enqueueTask: (name, payload) =>
        payload.uid === account.uid
          ? enqueueTask(name, payload)
          : Promise.reject(new Error('Unavailable')),
    };

    await backend.runJob(jobName);

    expect(listTasks(account)).toHaveLength(1);
  });
});

describe('updatePatterns', () => {
  it("leaves out the user's current date", async () => {
    const account = await createAccount();

    await runTask('updatePatterns', account, new Date(`${SUNDAY}T23:00+05:30`));

    expect(await account.getDocument('users', account.uid)).toMatchObject({
      lastPatternRun: { loggedDayCount: 29 },
      nextPatternRunAt: '2025-03-30T21:30:00.000Z',
    });
  });

  it('keeps foundAt while a pattern holds', async () => {
    const account = await createAccount();
    await runTask('updatePatterns', account);

    await runTask('updatePatterns', account, new Date('2025-04-02'));

    expect(await loadSignificantPatterns(account)).toMatchObject([
      { foundAt: MONDAY_MORNING.toISOString() },
    ]);
  });

  it('withdraws a pattern that stops holding', async () => {
    const account = await createAccount();
    await runTask('updatePatterns', account);
    await account.writeChanges(buildMagnesiumHistory({ endDate: SUNDAY, getEnergy: () => 3 }));

    await runTask('updatePatterns', account);

    expect(await account.listDocuments({ collection: 'patterns' })).toEqual([]);
  });

  it('ignores days that are more than 365 days old', async () => {
    const account = await createAccount();

    await runTask('updatePatterns', account, new Date('2026-03-30T06:00+05:30'));

    expect((await account.getDocument('users', account.uid)).lastPatternRun.loggedDayCount).toBe(1);
  });
});

describe('createWeeklyInsight', () => {
  const listCards = (account) => account.listDocuments({ collection: 'weeklyInsights' });

  it('keeps the first card when it runs again later in the week', async () => {
    const account = await createAccount();
    await runTask('createWeeklyInsight', account);

    await runTask('createWeeklyInsight', account, new Date('2025-04-03'));

    expect(await listCards(account)).toMatchObject([
      { weekStart: '2025-03-24', loggedDayCount: 7, createdAt: MONDAY_MORNING.toISOString() },
    ]);
  });

  it('writes no empty card for the week before sign-up', async () => {
    const account = await createAccount(
      { schedule: [] },
      { createdAt: MONDAY_MORNING.toISOString() },
    );

    await runTask('createWeeklyInsight', account);

    expect(await listCards(account)).toEqual([]);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])(
    'given a new pattern with isSignificant %s, links %i',
    async (isSignificant, expectedCount) => {
      const account = await createAccount();
      await runTask('updatePatterns', account);
      await account.writeChanges([
        { collection: 'patterns', id: 'item-magnesium-energy', patch: { isSignificant } },
      ]);

      await runTask('createWeeklyInsight', account);

      const [{ items }] = await listCards(account);
      expect(items.filter(({ patternId }) => patternId)).toHaveLength(expectedCount);
    },
  );
});
