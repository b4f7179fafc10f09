import { findMatchRanges } from '@morrow/functions/domain/searchTerms';

const CONTEXT_LENGTH = 40;
const MARKDOWN_PATTERN = /[*_#]/g;

/** Shortens the text before the first match, at a word boundary if it has one. */
function truncateStart(text) {
  const characters = [...text];
  if (characters.length <= CONTEXT_LENGTH) return text;
  return `…${characters.slice(-CONTEXT_LENGTH).join('').replace(/^\S* /, '')}`;
}

/** Returns the text of `entry` as `{ text, isMatch }` segments, from just before the first match. */
export function buildSnippet(entry, searchText) {
  const plainText =
    entry.author === 'coach' ? entry.text.replace(MARKDOWN_PATTERN, '') : entry.text;
  const text = plainText.replace(/\s+/g, ' ');
  const segments = [];
  let offset = 0;

  for (const { start, end } of findMatchRanges(text, searchText)) {
    if (start < offset) continue;
    const precedingText = text.slice(offset, start);
    segments.push(
      { text: offset === 0 ? truncateStart(precedingText) : precedingText, isMatch: false },
      { text: text.slice(start, end), isMatch: true },
    );
    offset = end;
  }
  return [...segments, { text: text.slice(offset), isMatch: false }];
}
