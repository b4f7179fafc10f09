import { listGoalFigures, listSummaryFigures } from './goalFigures';
import { buildGoal } from '../../../../test/support/goalFixtures';

describe('listSummaryFigures', () => {
  it('counts the top streak in days if a daily goal has a streak', () => {
    const goals = [
      buildGoal({ frequency: 'weekly', currentStreak: 2, bestStreak: 2 }),
      buildGoal({ currentStreak: 4, bestStreak: 4 }),
    ];

    const [, topStreak] = listSummaryFigures(goals);

    expect(topStreak).toEqual({ label: 'Top streak', value: '4' });
  });

  it('counts the top streak in weeks if only a weekly goal has a streak', () => {
    const goals = [
      buildGoal({ currentStreak: 0, bestStreak: 0 }),
      buildGoal({ frequency: 'weekly', currentStreak: 2, bestStreak: 2 }),
    ];

    const [, topStreak] = listSummaryFigures(goals);

    expect(topStreak).toEqual({ label: 'Top streak', value: '2', unit: 'wk' });
  });
});

describe('listGoalFigures', () => {
  it("gives an unreached weight goal its remaining weight in the user's unit", () => {
    const goal = buildGoal({ type: 'weight', target: 72, todayValue: 74, metDates: [] });

    const [, remainingWeight] = listGoalFigures(goal, 'lb');

    expect(remainingWeight).toEqual({ label: 'To go', value: '4.4', unit: 'lb' });
  });
});
