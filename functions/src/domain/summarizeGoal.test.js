import { listDates } from './dates.js';
import { buildCompletionChange } from './goalCompletions.js';
import { buildGoalEditPatch } from './goals.js';
import { applyMergePatch } from './mergePatch.js';
import { summarizeGoal } from './summarizeGoal.js';
import { buildGoal, buildManualGoal } from '../../../test/support/goalFixtures.js';

const TODAY = '2027-01-08';
const YESTERDAY = '2027-01-07';

function buildContext({ type = 'steps', values = {}, storedMetDates = [], ...overrides }) {
  const metByDate = Object.fromEntries(storedMetDates.map((date) => [date, true]));
  const { id, patch } = buildCompletionChange('goal', metByDate);
  const samples = Object.entries(values).map(([date, value]) => [date, { [type]: { value } }]);
  return {
    completionDocuments: [{ id, ...patch }],
    samplesByDate: Object.fromEntries(samples),
    today: TODAY,
    ...overrides,
  };
}

function editGoal(goal, fields) {
  return applyMergePatch(goal, buildGoalEditPatch(goal, { ...goal, ...fields }, TODAY));
}

describe('summarizeGoal', () => {
  it('joins stored completions and recent samples into one streak', () => {
    const context = buildContext({
      storedMetDates: listDates('2022-01-10', YESTERDAY),
      values: Object.fromEntries(listDates('2026-12-01', TODAY).map((date) => [date, 8000])),
    });

    expect(summarizeGoal(buildGoal(), context).currentStreak).toBe(1825);
  });

  it('drops a recent completion whose sample is deleted', () => {
    const context = buildContext({ storedMetDates: [YESTERDAY] });

    expect(summarizeGoal(buildGoal(), context).metDates).toEqual([]);
  });

  it('keeps a recent completion while its sample is not loaded', () => {
    const context = buildContext({ storedMetDates: [YESTERDAY], hasAllSamples: false });

    expect(summarizeGoal(buildGoal(), context).metDates).toEqual([YESTERDAY]);
  });

  it('ignores values from before startDate', () => {
    const context = buildContext({ values: { [YESTERDAY]: 9000, [TODAY]: 9000 } });

    expect(summarizeGoal(buildGoal({ startDate: TODAY }), context).metDates).toEqual([TODAY]);
  });

  it('meets a cumulative atMost goal only on dates that ended with data', () => {
    const context = buildContext({ values: { [YESTERDAY]: 5000, [TODAY]: 100 } });

    expect(summarizeGoal(buildGoal({ direction: 'atMost' }), context).metDates).toEqual([
      YESTERDAY,
    ]);
  });

  it('carries a weight forward for seven days', () => {
    const goal = buildGoal({ type: 'weight', target: 72, direction: 'atMost' });
    const context = buildContext({ type: 'weight_kg', values: { '2026-12-31': 71.5 } });

    expect(summarizeGoal(goal, context).metDates).toEqual(listDates('2026-12-31', YESTERDAY));
  });

  it('replaces a carried weight with a later weighing', () => {
    const goal = buildGoal({ type: 'weight', target: 72, direction: 'atMost' });
    const values = { '2027-01-06': 71.5, [YESTERDAY]: 72.5 };

    expect(summarizeGoal(goal, buildContext({ type: 'weight_kg', values })).todayValue).toBe(72.5);
  });
});

describe('summarizeGoal after an edit', () => {
  const context = buildContext({ values: { [YESTERDAY]: 9000, [TODAY]: 9000 } });

  it('applies a changed target from today', () => {
    const goal = editGoal(buildGoal(), { target: 10_000 });

    expect(summarizeGoal(goal, context).metDates).toEqual([YESTERDAY]);
  });

  it("keeps yesterday's target after two edits on one date", () => {
    const goal = editGoal(editGoal(buildGoal(), { target: 10_000 }), { target: 12_000 });

    expect(summarizeGoal(goal, context).metDates).toEqual([YESTERDAY]);
  });

  it('keeps the dates met under an earlier type', () => {
    const goal = editGoal(buildGoal(), { type: 'sleep', target: 420 });

    expect(summarizeGoal(goal, context).metDates).toEqual([YESTERDAY]);
  });

  it('judges past weeks by their earlier weeklyCount', () => {
    const goal = editGoal(buildManualGoal({ frequency: 'weekly', weeklyCount: 1 }), {
      weeklyCount: 3,
    });
    const storedMetDates = ['2026-12-22', '2026-12-29', '2027-01-05'];

    expect(summarizeGoal(goal, buildContext({ storedMetDates })).currentStreak).toBe(2);
  });
});
