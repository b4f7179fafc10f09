import { loadGoalSummaries } from '@morrow/functions/goals/loadGoalSummaries';
import { buildGoal, buildManualGoal, saveGoal } from '../support/goalFixtures';
import { setUpBackend } from '../support/setUpBackend';

const COMPLETION = { goalId: 'goal', date: '2025-06-05', met: true };

const backend = setUpBackend();
let account;

function listCompletionDocuments() {
  return account.listDocuments({ collection: 'goalCompletions' });
}

beforeEach(async () => {
  account = await backend.createAccount();
});

describe('setGoalCompletion', () => {
  it('completes a past date of a manual goal', async () => {
    await saveGoal(account, buildManualGoal());

    await account.callRoute('setGoalCompletion', COMPLETION);

    expect(await loadGoalSummaries(account, '2025-06-09')).toMatchObject([
      { metDates: [COMPLETION.date] },
    ]);
  });

  it.each([
    ['a health goal', buildGoal(), COMPLETION],
    ['a missing goal', buildManualGoal(), { ...COMPLETION, goalId: 'missing' }],
    ['a future date', buildManualGoal(), { ...COMPLETION, date: '2999-01-01' }],
  ])('refuses %s', async (_description, goal, body) => {
    await saveGoal(account, goal);

    expect((await account.callRoute('setGoalCompletion', body)).status).toBe(400);
  });
});

describe('deleteGoal', () => {
  it('deletes the goal and its completions', async () => {
    await saveGoal(account, buildManualGoal());
    await account.callRoute('setGoalCompletion', COMPLETION);

    await account.callRoute('deleteGoal', { goalId: 'goal' });

    expect(await account.getDocument('goals', 'goal')).toBeNull();
    expect(await listCompletionDocuments()).toEqual([]);
  });
});

describe('goalCompletions', () => {
  it('holds the dates of different years in one document', async () => {
    await saveGoal(account, buildManualGoal());

    await account.callRoute('setGoalCompletion', { ...COMPLETION, date: '2020-06-05' });
    await account.callRoute('setGoalCompletion', { ...COMPLETION, date: '2025-06-05' });

    expect(await listCompletionDocuments()).toHaveLength(1);
  });
});
