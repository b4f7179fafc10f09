import fc from 'fast-check';
import { getFactId, mergeFacts, removeSource } from './mergeFacts';
import { buildExtractedFact } from '../../../test/support/factFixtures.mjs';
import { applyFactEdit, isCurrentFact } from '../domain/facts';

const [january, february, march] = ['01', '02', '03'].map((month) => ({
  id: `entry-${month}`,
  localDate: `2027-${month}-10`,
}));

function buildOpposingFact(text, opposingText) {
  return buildExtractedFact(text, { supersedesIds: [getFactId(buildExtractedFact(opposingText))] });
}

const takesIron = buildOpposingFact('Takes iron', 'Stopped iron');
const stoppedIron = buildOpposingFact('Stopped iron', 'Takes iron');

function mergeInOrder(...extractions) {
  return extractions.reduce((facts, [fact, entry]) => mergeFacts(facts, [fact], entry), []);
}

function listCurrentTexts(facts) {
  return facts.filter(isCurrentFact).map(({ text }) => text);
}

describe('mergeFacts', () => {
  it('merges a fact that differs only in case and punctuation', () => {
    const facts = mergeInOrder([takesIron, february], [buildExtractedFact('takes IRON.'), january]);

    expect(facts).toMatchObject([
      { firstSeen: '2027-01-10', lastSeen: '2027-02-10', sourceEntryIds: { length: 2 } },
    ]);
  });

  it('keeps the same text in another category apart', () => {
    const supplementFact = { ...takesIron, category: 'supplement' };

    expect(mergeInOrder([takesIron, january], [supplementFact, february])).toHaveLength(2);
  });

  it('pins a new medical fact', () => {
    expect(mergeInOrder([{ ...takesIron, isMedical: true }, january])[0].isPinned).toBe(true);
  });

  it('supersedes an older fact', () => {
    const facts = mergeInOrder([takesIron, january], [stoppedIron, february]);

    expect(listCurrentTexts(facts)).toEqual(['Stopped iron']);
  });

  it('does not supersede a newer fact', () => {
    const facts = mergeInOrder([takesIron, march], [stoppedIron, february]);

    expect(listCurrentTexts(facts)).toContain('Takes iron');
  });

  it('makes a superseded fact current when a later entry states it again', () => {
    const facts = mergeInOrder([takesIron, january], [stoppedIron, february], [takesIron, march]);

    expect(listCurrentTexts(facts)).toEqual(['Takes iron']);
  });

  it('keeps a correction through any later extractions', () => {
    const edit = { text: 'Takes zinc', category: 'supplement', isPinned: false };
    const correctedFact = applyFactEdit(mergeInOrder([takesIron, january])[0], edit);
    const extractionArbitrary = fc.tuple(
      fc.subarray([{ ...takesIron, isMedical: true }, stoppedIron]),
      fc.constantFrom(january, february, march),
    );

    fc.assert(
      fc.property(fc.array(extractionArbitrary), (extractions) => {
        const facts = extractions.reduce(
          (mergedFacts, extraction) => mergeFacts(mergedFacts, ...extraction),
          [correctedFact],
        );

        expect(facts.filter(isCurrentFact)).toContainEqual(expect.objectContaining(edit));
      }),
    );
  });
});

describe('removeSource', () => {
  it('keeps a fact that has another source', () => {
    const facts = mergeInOrder([takesIron, january], [takesIron, february]);

    expect(removeSource(facts, january.id, () => false)).toMatchObject([
      { sourceEntryIds: [february.id], firstSeen: february.localDate },
    ]);
  });

  it('restores a fact when the fact that superseded it loses its last source', () => {
    const facts = mergeInOrder([takesIron, january], [stoppedIron, february]);

    expect(listCurrentTexts(removeSource(facts, february.id, () => false))).toEqual(['Takes iron']);
  });
});
