import { convertAnalysis } from './convertAnalysis';
import { buildExtractedFact } from '../../../../test/support/factFixtures.mjs';

const entry = { localDate: '2027-01-01', text: 'Starting omega-3 tonight, 1,000 mg.' };
const item = {
  kind: 'supplement',
  name: 'Omega-3',
  dose: '1000 mg',
  daysOfWeek: [1],
  time: '21:30',
};
const goal = { title: 'Swim', type: 'manual', target: 1, direction: 'atLeast', weeklyCount: 2 };

function convertOutput(output) {
  return convertAnalysis({ facts: [], tags: [], calendarItems: [], goals: [], ...output }, entry);
}

describe('convertAnalysis', () => {
  it('drops a fact outside the length limits and keeps the rest', () => {
    const facts = [' ', 'a'.repeat(201), 'Swims'].map((text) => buildExtractedFact(text));

    expect(convertOutput({ facts }).facts).toMatchObject([{ text: 'Swims' }]);
  });

  it('dates a tag of the past week and drops any other', () => {
    const tags = [-1, 1, 8].map((daysAgo) => ({ tag: 'alcohol', daysAgo, isPresent: true }));

    expect(convertOutput({ tags }).tags).toEqual([
      { tag: 'alcohol', date: '2026-12-31', isPresent: true },
    ]);
  });

  it('keeps a dose that the entry states', () => {
    expect(convertOutput({ calendarItems: [item] }).suggestions).toEqual([{ item }]);
  });

  it.each([
    ['dose', '500 mg'],
    ['dose', null],
    ['time', '25:00'],
  ])('suggests an item without its %s of %s', (field, value) => {
    const { suggestions } = convertOutput({ calendarItems: [{ ...item, [field]: value }] });

    expect(suggestions).toEqual([{ item: { ...item, [field]: undefined } }]);
  });

  it('derives the frequency of a goal from weeklyCount', () => {
    const { suggestions } = convertOutput({ goals: [goal, { ...goal, weeklyCount: null }] });

    expect(suggestions.map((suggestion) => suggestion.goal.frequency)).toEqual(['weekly', 'daily']);
  });

  it('drops a goal that the security rules would refuse', () => {
    expect(convertOutput({ goals: [{ ...goal, target: 0 }] }).suggestions).toEqual([]);
  });
});
