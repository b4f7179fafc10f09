/** Returns `text` in lower case and without accents. */
export function normalizeText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns the normalized words of `text`. */
export function splitWords(text) {
  return normalizeText(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** Returns the value of `searchTerms` for `entry`. */
export function buildSearchTerms(entry) {
  return [...new Set(splitWords(entry.text))];
}
