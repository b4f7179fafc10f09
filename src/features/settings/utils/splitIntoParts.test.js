import fc from 'fast-check';
import { splitIntoParts } from './splitIntoParts';

const filesArbitrary = fc.array(fc.record({ byteCount: fc.nat(100) }));

describe('splitIntoParts', () => {
  it('keeps every file, in order', () => {
    fc.assert(
      fc.property(filesArbitrary, (files) => {
        expect(splitIntoParts(files, 60).flat()).toEqual(files);
      }),
    );
  });

  it('splits 300 photos of 0.4 MB and 200 recordings of 1 MB into parts of at most 100 MB', () => {
    const files = [
      ...Array(300).fill({ byteCount: 400_000 }),
      ...Array(200).fill({ byteCount: 1_000_000 }),
    ];

    const partSizes = splitIntoParts(files, 100e6).map((part) =>
      part.reduce((sum, file) => sum + file.byteCount, 0),
    );

    expect(partSizes).toEqual([100e6, 100e6, 100e6, 20e6]);
  });
});
