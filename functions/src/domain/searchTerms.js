export const MAX_SEARCH_LENGTH = 100;

/** The prefixes of each word that are indexed. More lengths would enlarge every entry. */
const PREFIX_LENGTHS = [2, 3, 4, 6, 8];

// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel marks.
const ACCENT_PATTERN = /[\u0300-\u036f\u05b0-\u05bd\u064b-\u065f]/g;
// Letters that Unicode does not decompose, and the final sigma.
const BASE_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ħ: 'h', ı: 'i', ς: 'σ' };
// Thai, Lao, Myanmar, Khmer, kana and Han put no space between words.
const UNSPACED_RUN_PATTERN =
  /([\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff]+)/;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;
const NON_ASCII_PATTERN = /[^\0-\x7f]/gu;

function normalizeCharacter(character) {
  const letter = character.normalize('NFKD').replace(ACCENT_PATTERN, '').toLowerCase();
  return BASE_LETTERS[letter] ?? letter;
}

/** Returns `text` in lower case and without accents. */
export function normalizeText(text) {
  return text.replace(NON_ASCII_PATTERN, normalizeCharacter).toLowerCase();
}

/** Returns the normalized words of `text`. A run of a script without spaces is one word. */
export function splitWords(text) {
  const words = normalizeText(text).match(WORD_PATTERN) ?? [];
  return words.flatMap((word) => word.split(UNSPACED_RUN_PATTERN)).filter(Boolean);
}

function listPrefixes(word) {
  return PREFIX_LENGTHS.filter((length) => length <= [...word].length).map((length) =>
    [...word].slice(0, length).join(''),
  );
}

function listBigrams(word) {
  return [...word.slice(1)].map((character, index) => word[index] + character);
}

/** Returns the value of `searchTerms` for `entry`. */
export function buildSearchTerms(entry) {
  const terms = splitWords(entry.text).flatMap((word) =>
    UNSPACED_RUN_PATTERN.test(word) ? [...word, ...listBigrams(word)] : listPrefixes(word),
  );
  return [...new Set(terms)];
}

/** Returns the most selective terms that every entry matching `searchText` has. */
export function buildQueryTerms(searchText) {
  const terms = splitWords(searchText).flatMap((word) => {
    if (!UNSPACED_RUN_PATTERN.test(word)) return listPrefixes(word).slice(-1);
    return word.length === 1 ? [word] : listBigrams(word);
  });
  return [...new Set(terms)];
}

export function isSearchable(searchText) {
  return buildQueryTerms(searchText).length > 0;
}

/** Returns whether each word of `searchText` starts a word of `text`, or is in an unspaced run. */
export function matchesSearch(text, searchText) {
  const words = splitWords(text);
  return splitWords(searchText).every((searchWord) =>
    words.some((word) => findSearchWord(word, searchWord) >= 0),
  );
}

function findSearchWord(word, searchWord) {
  const index = word.indexOf(searchWord);
  return index === 0 || UNSPACED_RUN_PATTERN.test(searchWord) ? index : -1;
}

/** Returns the `{ start, end }` offsets in `text` of each match, sorted by `start`. */
export function findMatchRanges(text, searchText) {
  const searchWords = splitWords(searchText);
  const normalizedText = normalizeText(text);
  // Normalizing changes lengths, so each normalized offset is mapped to its source character.
  const sourceRanges = [...text.matchAll(/[^][\u0300-\u036f]*/gu)].flatMap(({ 0: source, index }) =>
    Array(normalizeText(source).length).fill({ start: index, end: index + source.length }),
  );
  const ranges = [];
  let offset = 0;

  for (const word of splitWords(text)) {
    offset = normalizedText.indexOf(word, offset);
    for (const searchWord of searchWords) {
      const index = findSearchWord(word, searchWord);
      if (index < 0) continue;
      const { start } = sourceRanges[offset + index];
      ranges.push({ start, end: sourceRanges[offset + index + searchWord.length - 1].end });
    }
    offset += word.length;
  }
  return ranges.sort((first, second) => first.start - second.start);
}
