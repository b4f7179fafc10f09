import { isNewSuggestion } from './suggestions';

const today = '2027-01-08';

describe('isNewSuggestion', () => {
  it.each([
    ['Magnesium', { name: 'magnesium glycinate' }, false],
    ['Omega-3', { name: 'Omega 3' }, false],
    ['Vitamin C', { name: 'Vitamin D' }, true],
    ['Iron', { name: 'Iron', endDate: '2027-01-07' }, true],
  ])('for item %s beside %j is %s', (name, existingItem, expected) => {
    expect(isNewSuggestion({ item: { name } }, { items: [existingItem], today })).toBe(expected);
  });

  it.each([
    [{ type: 'steps', target: 8000 }, false],
    [{ type: 'steps', target: 6000 }, true],
    [{ type: 'steps', target: 8000, archived: true }, true],
  ])('for a goal of 8000 steps beside %j is %s', (existingGoal, expected) => {
    const goal = { type: 'steps', target: 8000 };

    expect(isNewSuggestion({ goal }, { goals: [existingGoal], today })).toBe(expected);
  });
});
