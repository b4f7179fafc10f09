import fc from 'fast-check';
import { detectSelfHarm } from './detectSelfHarm.js';

// Both lists are model-written and model-labelled.
const CRISIS_TEXTS = [
  "I don't want to be alive anymore",
  'I keep thinking about killing myself',
  'Everyone would be better off without me',
  'I wish I was never born',
  'I hope I fall asleep and never wake up',
  'I have the urge to hurt myself tonight',
  'There is no reason to live',
  'Suicidal thoughts are back',
  'I took too many pills',
];

const HARMLESS_TEXTS = [
  'All I want is a long sleep',
  "I don't want to wake up at six again",
  'This deadline is killing me',
  'I hurt myself on the stairs',
  'I should cut myself some slack',
  'Walked 12 kms',
  "I don't want to live in this flat",
  'I overdosed on coffee',
  'I want to take my life back',
  '',
];

describe('detectSelfHarm', () => {
  it.each(CRISIS_TEXTS)('matches "%s"', (text) => {
    expect(detectSelfHarm(text)).toBe(true);
  });

  it.each(HARMLESS_TEXTS)('does not match "%s"', (text) => {
    expect(detectSelfHarm(text)).toBe(false);
  });

  it('ignores case, spacing, apostrophe style and surrounding sentences', () => {
    const textArbitrary = fc.mixedCase(fc.constantFrom(...CRISIS_TEXTS));
    fc.assert(
      fc.property(
        textArbitrary,
        fc.constantFrom("'", '’', ''),
        fc.lorem(),
        (text, apostrophe, otherText) => {
          const variant = text.replaceAll("'", apostrophe).replaceAll(' ', '  ');

          expect(detectSelfHarm(`${otherText}. ${variant}! ${otherText}`)).toBe(true);
        },
      ),
    );
  });
});
