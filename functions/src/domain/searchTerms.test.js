import fc from 'fast-check';
import {
  buildQueryTerms,
  buildSearchTerms,
  findMatchRanges,
  isSearchable,
  matchesSearch,
  normalizeText,
  splitWords,
} from './searchTerms.js';

function isFound(text, searchText) {
  const searchTerms = buildSearchTerms({ text });
  const isIndexed = buildQueryTerms(searchText).every((term) => searchTerms.includes(term));
  return isIndexed && matchesSearch(text, searchText);
}

function listMatches(text, searchText) {
  return findMatchRanges(text, searchText).map(({ start, end }) => text.slice(start, end));
}

describe.each([
  ['At the Café', 'CAFE', 'Café'],
  ['At the cafe', ' café ', 'cafe'],
  ['At the cafe\u0301 again', 'café', 'cafe\u0301'],
  ['Started magnesium', 'magne', 'magne'],
  ['Die Straße', 'strasse', 'Straße'],
  ['Pojechałam do Łodzi', 'lodz', 'Łodz'],
  ['Καλός ύπνος', 'ΥΠΝΟΣ', 'ύπνος'],
  ['IŞIK', 'ışık', 'IŞIK'],
  ['❤️tired', 'tired', 'tired'],
  ['昨日はよく眠れなかった', '眠れな', '眠れな'],
  ['今天很累', '累', '累'],
  ['今日はyogaをした', 'yoga', 'yoga'],
  ['เมื่อคืนนอนไม่หลับ', 'นอน', 'นอน'],
  ['오늘은 피곤하다', '피고', '피곤'],
])('%s searched for %s', (text, searchText, expectedMatch) => {
  it('is found', () => {
    expect(isSearchable(searchText) && isFound(text, searchText)).toBe(true);
  });

  it('has the match in its original spelling', () => {
    expect(listMatches(text, searchText)).toEqual([expectedMatch]);
  });
});

it('does not match the middle of a word', () => {
  expect(matchesSearch('A new environment', 'iron')).toBe(false);
});

it('requires every word, including a single letter', () => {
  expect(matchesSearch('Took vitamin C', 'vitamin d')).toBe(false);
});

it.each(['', 'a', '?!'])('treats %j as not searchable', (searchText) => {
  expect(isSearchable(searchText)).toBe(false);
});

describe('for any prefix of any word of any text', () => {
  const searches = fc
    .tuple(fc.string({ unit: 'grapheme' }), fc.nat(), fc.integer({ min: 1, max: 12 }))
    .filter(([text]) => splitWords(text).length > 0)
    .map(([text, index, length]) => {
      const words = splitWords(text);
      return { text, prefix: [...words[index % words.length]].slice(0, length).join('') };
    });

  it('finds the text', () => {
    fc.assert(fc.property(searches, ({ text, prefix }) => isFound(text, prefix)));
  });

  it('locates the prefix', () => {
    fc.assert(
      fc.property(searches, ({ text, prefix }) =>
        normalizeText(listMatches(text, prefix)[0]).includes(prefix),
      ),
    );
  });
});
