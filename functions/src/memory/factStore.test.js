import { buildFactChanges } from './factStore';
import { mergeChanges } from '../../../dev/functions/seed/mergeChanges';
import { buildFact } from '../../../test/support/factFixtures.mjs';
import { MAX_FACT_LENGTH } from '../domain/facts';

const FIRESTORE_DOCUMENT_BYTES = 1024 * 1024;

function buildFactWithSources(id, sourceCount) {
  const fact = buildFact({ id, text: 'Swims' });
  return { ...fact, sourceEntryIds: Array(sourceCount).fill(fact.sourceEntryIds[0]) };
}

describe('buildFactChanges', () => {
  it('continues a full month in documents within the Firestore limit', () => {
    const text = '眠'.repeat(MAX_FACT_LENGTH);
    const facts = Array.from({ length: 2000 }, (_, index) =>
      buildFact({ id: `fact-${index}`, text }),
    );

    const changes = mergeChanges(buildFactChanges([], facts));

    const byteCounts = changes.map(({ patch }) => Buffer.byteLength(JSON.stringify(patch)));
    expect(changes.map(({ id }) => id)).toEqual(['2026-06', '2026-06_2', '2026-06_3']);
    expect(Math.max(...byteCounts)).toBeLessThan(FIRESTORE_DOCUMENT_BYTES);
  });

  it('moves a fact that outgrows its document', () => {
    const unchangedFact = buildFactWithSources('unchanged', 7000);

    const changes = buildFactChanges(
      [unchangedFact, buildFactWithSources('growing', 1)],
      [unchangedFact, buildFactWithSources('growing', 1000)],
    );

    expect(changes).toMatchObject([
      { id: '2026-06', patch: { facts: { growing: null } } },
      { id: '2026-06_2', patch: { month: '2026-06', facts: { growing: expect.any(String) } } },
    ]);
  });
});
