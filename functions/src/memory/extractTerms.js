import { stemmer } from 'stemmer';
import { buildQueryTerms, splitWords } from '../domain/searchTerms.js';

const STOP_WORDS = new Set(
  splitWords(`
  a about after again all also am an and any are as at be because been before being both but by can
  could d did didn do does doesn doing don during each for from had has have having he her here hers
  him his how i if in into is isn it its just ll m many me might more most much my no not of off on or
  other our out over re s she should so some such t than that the their them then there these they
  this those to too up us ve very was wasn we were what when where which while who whom why will with
  would you your`),
);

const LATIN_WORD_PATTERN = /^[a-z0-9]+$/;
const WORD_END_SOURCE = String.raw`[a-z0-9\u0080-\uffff]*`;
const PREFIX_LENGTH = 4;

/** Returns the stems of `text` without stop words. A script without spaces gives character pairs. */
export function extractStems(text) {
  return splitWords(text)
    .filter((word) => !STOP_WORDS.has(word))
    .flatMap((word) => (LATIN_WORD_PATTERN.test(word) ? stemmer(word) : buildQueryTerms(word)));
}

function getPrefix(stem) {
  return [...stem].slice(0, PREFIX_LENGTH).join('');
}

/**
 * Returns the stems of `text` and their prefixes. A prefix links the word forms that the English
 * stemmer misses, such as "Schlaf" and "schlafen".
 */
export function extractTerms(text) {
  return extractStems(text).flatMap((stem) => [stem, `${getPrefix(stem)}*`]);
}

/** Returns a pattern for the words of a normalized text that can share a term with `queryText`. */
export function buildCandidatePattern(queryText) {
  // A stem can end in a letter that its word lacks: "hoping" gives "hope", and "easy" gives "easi".
  const wordStarts = extractStems(queryText).map((stem) => getPrefix(stem).replace(/\B[ei]$/, ''));
  return new RegExp(
    `(?<![a-z0-9])(?:${[...new Set(wordStarts)].join('|')})${WORD_END_SOURCE}`,
    'g',
  );
}
