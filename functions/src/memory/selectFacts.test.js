import fc from 'fast-check';
import { selectFacts } from './selectFacts';
import { buildBackgroundFacts, buildFact } from '../../../test/support/factFixtures.mjs';

const today = '2027-01-08';
const backgroundFacts = buildBackgroundFacts(300, today);

function selectAmongBackground(facts, text) {
  return selectFacts({ facts: [...backgroundFacts, ...facts], text, today });
}

describe('selectFacts', () => {
  // The cases are model-labelled.
  it.each([
    ['a stem', 'My knees hurt when I run', { text: 'Hurt a knee while running downhill' }],
    ['a keyword', 'So exhausted again', { text: 'Low ferritin', keywords: ['exhaustion'] }],
    ['a word without its accent', 'back at the CAFE', { text: 'Works best in a café' }],
    ['a German word form', 'Ich kann nicht schlafen', { text: 'Schlechter Schlaf nach Kaffee' }],
    ['a script without spaces', '今天又失眠了', { text: '喝咖啡后会失眠' }],
    ['a named month', 'What was going on in March 2023?', { text: 'Moved to Bristol' }],
    ['a named day', 'Remind me about 14 March 2023', { text: 'Moved to Bristol' }],
  ])('ranks a four-year-old fact among the first ten by %s', (_signal, text, fields) => {
    const fact = buildFact({ ...fields, date: '2023-03-15' });

    expect(selectAmongBackground([fact], text).slice(0, 10)).toContain(fact);
  });

  it('reads a month without a year as the last such month', () => {
    const fact = buildFact({ text: 'Moved to Bristol', date: '2026-03-15' });

    expect(selectAmongBackground([fact], 'I felt the same in March')).toContain(fact);
  });

  it('includes a fact from the same day as the best match', () => {
    const sameDayFact = buildFact({ text: 'Was told to avoid stairs', date: '2023-03-15' });
    const bestMatch = buildFact({ text: 'Had knee surgery', date: '2023-03-15' });

    expect(selectAmongBackground([sameDayFact, bestMatch], 'My knee aches')).toContain(sameDayFact);
  });

  it('includes a fact that shares a term with the best match', () => {
    const relatedFact = buildFact({ text: 'Hanna is expecting twins', date: '2022-05-01' });
    const bestMatch = buildFact({ text: 'Has a sister, Hanna', date: '2023-03-15' });

    expect(selectAmongBackground([relatedFact, bestMatch], 'Rang my sister')).toContain(
      relatedFact,
    );
  });

  it('ranks the newer of two equal matches first', () => {
    const facts = ['2023-03-15', '2026-11-01'].map((date) =>
      buildFact({ text: 'Had a migraine', date }),
    );

    expect(selectAmongBackground(facts, 'Migraine again')[0]).toBe(facts[1]);
  });

  it('reserves 12 slots for pinned facts that do not match', () => {
    const pinnedFacts = Array.from({ length: 15 }, (_, index) =>
      buildFact({ text: `Allergy ${index}`, date: '2021-01-01', isPinned: true }),
    );

    const selectedFacts = selectAmongBackground(pinnedFacts, 'A social evening');

    expect(selectedFacts.filter((fact) => fact.isPinned)).toHaveLength(12);
  });

  it('reserves 6 slots for the newest facts when they do not match', () => {
    const newestFacts = Array.from({ length: 10 }, (_, index) =>
      buildFact({ text: `Note ${index}`, date: '2027-01-09' }),
    );

    const selectedFacts = selectAmongBackground(newestFacts, 'A social evening');

    expect(selectedFacts.filter((fact) => newestFacts.includes(fact))).toHaveLength(6);
  });

  it('omits a superseded fact', () => {
    const fact = buildFact({ text: 'Takes iron', supersededById: 'stopped-iron' });

    expect(selectAmongBackground([fact], 'iron')).not.toContain(fact);
  });

  it('fills every slot with distinct facts for any text', () => {
    const textArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('', 'constructor __proto__', '(a|[', '999999999 years ago', '31 February'),
    );
    fc.assert(
      fc.property(fc.nat(60), textArbitrary, (factCount, text) => {
        const facts = Object.freeze(backgroundFacts.slice(0, factCount));

        expect(new Set(selectFacts({ facts, text, today })).size).toBe(Math.min(factCount, 40));
      }),
    );
  });
});
