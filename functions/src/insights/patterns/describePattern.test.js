import { describePattern } from './describePattern.js';
import { TAGS } from '../../domain/tags.js';
import { TAG_PHRASES } from '../wording.js';

const ITEMS = [
  { id: 'a', kind: 'supplement', name: 'Magnesium' },
  { id: 'b', kind: 'supplement', name: 'Zinc' },
];

describe('describePattern', () => {
  it.each([
    [
      'Your energy tends to be 0.8 higher the day after Magnesium',
      { source: 'item', keys: ['a'] },
      ['energy', 1, 0.84],
    ],
    [
      'Your mood tends to be 1.0 lower on days with Magnesium and Zinc',
      { source: 'item', keys: ['a', 'b'] },
      ['mood', 0, -1],
    ],
    [
      'Your sleep tends to be 65\u00a0min shorter the night after late screen time',
      { source: 'tag', keys: ['lateScreenTime'] },
      ['sleep', 1, -64.7],
    ],
    [
      'Your HRV tends to be 6\u00a0ms higher two nights after more than 8,400 steps',
      { source: 'steps', keys: ['steps'], threshold: 8400.5 },
      ['hrv', 2, 6.2],
    ],
    [
      'Your energy tends to be 0.5 higher after more than 7\u00a0h of sleep',
      { source: 'sleep', keys: ['sleep'], threshold: 420 },
      ['energy', 0, 0.5],
    ],
    [
      'Your sleep tends to be 45\u00a0min longer at weekends',
      { source: 'weekday', keys: ['weekday'] },
      ['sleep', 0, 45],
    ],
  ])('states "%s"', (expectedStatement, factor, [variableB, lagDays, effect]) => {
    const groups = { onValues: [effect], offValues: [0] };
    const finding = { factor, variableA: factor.keys[0], variableB, lagDays, effect, ...groups };

    expect(describePattern(finding, ITEMS).statement).toBe(expectedStatement);
  });

  it('has a phrase for every tag', () => {
    expect(Object.keys(TAG_PHRASES)).toEqual(TAGS);
  });
});
