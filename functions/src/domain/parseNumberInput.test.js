import fc from 'fast-check';
import { parseNumberInput } from './parseNumberInput.js';

const localeArbitrary = fc.constantFrom('en-US', 'de-DE', 'de-CH', 'fr-FR', 'es-ES', 'sv-SE');

describe('parseNumberInput', () => {
  it.each([
    ['72,4', 72.4],
    [' 72.4 ', 72.4],
    ['72,400', 72.4],
    ['72,', 72],
    [',5', 0.5],
    ['1.234.567', 1234567],
  ])('reads the decimal %j as %d', (text, expectedNumber) => {
    expect(parseNumberInput(text, { isInteger: false })).toBe(expectedNumber);
  });

  it.each(['8000', '8,000', '8.000', '8 000', "8'000"])('reads the integer %j as 8000', (text) => {
    expect(parseNumberInput(text, { isInteger: true })).toBe(8000);
  });

  it.each(['', ',', '7,2,4', '7.2,4', '72 4', '-5', '1e3', '0x10', 'Infinity'])(
    'returns null for the decimal %j',
    (text) => {
      expect(parseNumberInput(text, { isInteger: false })).toBeNull();
    },
  );

  it.each(['72,4', '10,00', '0,500', '1,000.000'])('returns null for the integer %j', (text) => {
    expect(parseNumberInput(text, { isInteger: true })).toBeNull();
  });

  it('reads any integer as a European or US locale formats it', () => {
    fc.assert(
      fc.property(fc.nat(5_000_000), localeArbitrary, (number, locale) => {
        expect(parseNumberInput(number.toLocaleString(locale), { isInteger: true })).toBe(number);
      }),
    );
  });

  it('reads any decimal as a European or US locale formats it', () => {
    fc.assert(
      fc.property(fc.nat(5_000_000), localeArbitrary, (hundredths, locale) => {
        const text = (hundredths / 100).toLocaleString(locale, { minimumFractionDigits: 1 });

        expect(parseNumberInput(text, { isInteger: false })).toBe(hundredths / 100);
      }),
    );
  });
});
