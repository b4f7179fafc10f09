import fc from 'fast-check';
import { applyMergePatch, convertPatchToMergeData } from './mergePatch.js';

describe('applyMergePatch', () => {
  it.each([
    ['merges nested objects', { a: { b: 1 } }, { a: { c: 2 } }, { a: { b: 1, c: 2 } }],
    ['deletes a field set to null', { a: 1, b: 2 }, { a: null }, { b: 2 }],
    ['replaces an array', { a: [1, 2] }, { a: [] }, { a: [] }],
    ['ignores undefined', { a: 1 }, { a: undefined }, { a: 1 }],
  ])('%s', (_title, target, patch, expected) => {
    expect(applyMergePatch(target, patch)).toEqual(expected);
  });

  it('is idempotent', () => {
    const objectArbitrary = fc.object({ key: fc.constantFrom('a', 'b'), maxDepth: 2 });
    fc.assert(
      fc.property(objectArbitrary, objectArbitrary, (target, patch) => {
        const result = applyMergePatch(target, patch);

        expect(applyMergePatch(result, patch)).toEqual(result);
      }),
    );
  });
});

describe('convertPatchToMergeData', () => {
  it('replaces null with the sentinel', () => {
    expect(convertPatchToMergeData({ a: { b: null } }, 'DELETE')).toEqual({ a: { b: 'DELETE' } });
  });

  it('replaces only the surrogates that are unpaired', () => {
    expect(convertPatchToMergeData({ a: '\ude00 😀 \ud83d' })).toEqual({ a: '\ufffd 😀 \ufffd' });
  });

  it('omits an empty map', () => {
    expect(convertPatchToMergeData({ a: { b: {} }, c: 0 }, 'DELETE')).toStrictEqual({ c: 0 });
  });
});
