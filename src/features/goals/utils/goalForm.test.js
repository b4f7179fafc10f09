import fc from 'fast-check';
import { buildFormValues, resolveGoalForm } from './goalForm';
import { buildGoal } from '../../../../test/support/goalFixtures';

function submitForm(values, { goal, weightUnit = 'kg' } = {}) {
  return resolveGoalForm({ ...buildFormValues(goal, weightUnit), ...values }, { weightUnit });
}

describe('resolveGoalForm', () => {
  it.each([
    [{ type: 'steps', steps: '8,000' }, 8000],
    [{ type: 'weight', weight: '72,4' }, 72.4],
    [{ type: 'sleep', hours: '7', minutes: '15' }, 435],
    [{ type: 'sleep', hours: '7,5', minutes: '' }, 450],
  ])('reads %j as the target %d', (values, expectedTarget) => {
    expect(submitForm(values).values.target).toBe(expectedTarget);
  });

  it.each([
    [{ type: 'weight', weight: '7,2,4' }, 'weight', /at most one decimal point or comma/],
    [{ type: 'weight', weight: '' }, 'weight', /between 30\skg and 400\skg/],
    [{ type: 'steps', steps: '80,5' }, 'steps', /whole number/],
    [{ type: 'sleep', hours: '25' }, 'hours', /between 1\sh and 16\sh/],
    [{ type: 'manual', title: '  ' }, 'title', /Give your goal a name/],
    [{ title: 'a'.repeat(81) }, 'title', /shorter name/],
  ])('names the problem with %j', (values, field, expectedMessage) => {
    expect(submitForm(values).errors[field].message).toMatch(expectedMessage);
  });

  it('stores a weight in pounds as kilograms', () => {
    const { values } = submitForm({ type: 'weight', weight: '160' }, { weightUnit: 'lb' });

    expect(values).toMatchObject({ target: 72.57, title: 'Reach 160 lb' });
  });

  it('shows any weight in pounds again as it was entered', () => {
    fc.assert(
      fc.property(fc.integer({ min: 700, max: 8000 }), (tenths) => {
        const weight = String(tenths / 10);

        const goal = submitForm({ type: 'weight', weight }, { weightUnit: 'lb' }).values;

        expect(buildFormValues(goal, 'lb').weight).toBe(weight);
      }),
    );
  });

  it('updates a default title with the target', () => {
    expect(submitForm({ steps: '10000' }, { goal: buildGoal() }).values.title).toBe(
      'Walk 10,000 steps',
    );
  });

  it("keeps the user's own title when the target changes", () => {
    const goal = buildGoal({ title: 'Lunchtime walk' });

    expect(submitForm({ steps: '10000' }, { goal }).values.title).toBe('Lunchtime walk');
  });
});
