import { addDays } from '@morrow/functions/domain/dates';
import { getAssignment } from '@morrow/functions/domain/experiments';
import {
  buildExperimentHistory,
  buildSupplementChange,
  getToday,
} from '../support/insightFixtures.mjs';
import { setUpBackend } from '../support/setUpBackend';

const backend = setUpBackend();

const START_BODY = {
  id: 'experiment',
  itemId: 'magnesium',
  outcome: 'energy',
  isNotPrescribed: true,
};

async function createAccount(changes = [buildSupplementChange('magnesium')]) {
  const account = await backend.createAccount();
  await account.writeChanges(changes);
  return {
    ...account,
    getExperiment: () => account.getDocument('experiments', 'experiment'),
    runNightlyTask: () => backend.runJob('updatePatterns', { uid: account.uid }),
  };
}

describe('startExperiment', () => {
  it('draws 14 on days and 14 off days', async () => {
    const account = await createAccount();

    await account.callRoute('startExperiment', START_BODY);

    const { schedule } = await account.getExperiment();
    expect(schedule.toSorted()).toEqual([...Array(14).fill(false), ...Array(14).fill(true)]);
  });

  it('responds to a repeated request with the same schedule', async () => {
    const account = await createAccount();
    const firstResponse = await account.callRoute('startExperiment', START_BODY);

    expect(await account.callRoute('startExperiment', START_BODY)).toEqual(firstResponse);
  });

  it('refuses a second experiment', async () => {
    const account = await createAccount();
    await account.callRoute('startExperiment', START_BODY);

    const { body } = await account.callRoute('startExperiment', { ...START_BODY, id: 'second' });

    expect(body.error.code).toBe('experiment_running');
  });

  it('requires the confirmation that the item is not prescribed', async () => {
    const account = await createAccount();

    const { status } = await account.callRoute('startExperiment', {
      ...START_BODY,
      isNotPrescribed: false,
    });

    expect(status).toBe(400);
  });

  it.each([
    ['a reminder', { kind: 'reminder' }],
    ['an item that ends first', { endDate: addDays(getToday(), 10) }],
  ])('refuses %s', async (_, fields) => {
    const account = await createAccount([buildSupplementChange('magnesium', fields)]);

    const { body } = await account.callRoute('startExperiment', START_BODY);

    expect(body.error.code).toBe('item_not_testable');
  });
});

describe('stopExperiment', () => {
  it('ends the schedule from the given date and keeps the earlier days', async () => {
    const account = await createAccount(buildExperimentHistory({ elapsedDayCount: 2 }));
    const { startDate } = await account.getExperiment();
    const date = addDays(startDate, 1);

    await account.callRoute('stopExperiment', { id: 'experiment', date });

    const experiments = [await account.getExperiment()];
    expect(getAssignment(experiments, 'magnesium', startDate)).toBe(true);
    expect(getAssignment(experiments, 'magnesium', date)).toBeUndefined();
  });

  it('keeps the result of an experiment that has finished', async () => {
    const account = await createAccount(buildExperimentHistory({ elapsedDayCount: 31 }));
    await account.runNightlyTask();

    await account.callRoute('stopExperiment', { id: 'experiment', date: getToday() });

    expect((await account.getExperiment()).status).toBe('finished');
  });
});

describe('the nightly task', () => {
  it('stores neither a result nor a pattern from a running experiment', async () => {
    const account = await createAccount(buildExperimentHistory({ elapsedDayCount: 29 }));

    await account.runNightlyTask();

    expect((await account.getExperiment()).result).toBeUndefined();
    expect(await account.listDocuments({ collection: 'patterns' })).toEqual([]);
  });

  it('stores the result once three more days have passed', async () => {
    const account = await createAccount(buildExperimentHistory({ elapsedDayCount: 31 }));

    await account.runNightlyTask();

    expect(await account.getExperiment()).toMatchObject({
      status: 'finished',
      result: { verdict: 'higher', lagDays: 1, difference: expect.closeTo(2) },
    });
  });

  it('stops an experiment whose item is deleted', async () => {
    const account = await createAccount(buildExperimentHistory({ elapsedDayCount: 5 }));
    await account.writeChanges([{ collection: 'calendarItems', id: 'magnesium', patch: null }]);

    await account.runNightlyTask();

    expect((await account.getExperiment()).status).toBe('stopped');
  });
});
