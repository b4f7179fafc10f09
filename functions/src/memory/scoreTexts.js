import MiniSearch from 'minisearch';
import { buildCandidatePattern, extractTerms } from './extractTerms.js';

/**
 * The index is built for each query, while the user waits. It therefore holds only the query's
 * terms, and of those only the rarest, which carry nearly all of a BM25 score.
 */

const MAX_OCCURRENCE_COUNT = 1500;
// Facts are all short, so their length carries no information.
const BM25_PARAMETERS = { k: 1.2, b: 0, d: 0.5 };

/** Returns `[term, indexes]` for each term of `queryText`, with an index of `texts` per occurrence. */
function findOccurrences(texts, queryText) {
  const indexesByTerm = new Map(extractTerms(queryText).map((term) => [term, []]));
  if (indexesByTerm.size === 0) return [];

  const candidatePattern = buildCandidatePattern(queryText);
  const termsByWord = new Map();
  texts.forEach((text, index) => {
    for (const word of text.match(candidatePattern) ?? []) {
      if (!termsByWord.has(word)) termsByWord.set(word, extractTerms(word));
      for (const term of termsByWord.get(word)) indexesByTerm.get(term)?.push(index);
    }
  });
  return [...indexesByTerm];
}

/** Returns the rarest terms, up to and including the one that reaches MAX_OCCURRENCE_COUNT. */
function selectRarestTerms(occurrences) {
  const selectedOccurrences = [];
  let occurrenceCount = 0;
  for (const [term, indexes] of occurrences.toSorted(
    ([, first], [, second]) => first.length - second.length,
  )) {
    if (occurrenceCount >= MAX_OCCURRENCE_COUNT) break;
    selectedOccurrences.push([term, indexes]);
    occurrenceCount += indexes.length;
  }
  return selectedOccurrences;
}

/** Returns the BM25 score of each of the normalized `texts`, scaled so that the best is 1. */
export function scoreTexts(texts, queryText) {
  const occurrences = selectRarestTerms(findOccurrences(texts, queryText));
  const documents = texts.map((_text, id) => ({ id, terms: null }));
  for (const [term, indexes] of occurrences) {
    for (const index of indexes) (documents[index].terms ??= []).push(term);
  }

  const searchIndex = new MiniSearch({ fields: ['terms'], tokenize: (terms) => terms.split(',') });
  searchIndex.addAll(documents);
  const query = occurrences.map(([term]) => term).join(',');
  const results = searchIndex.search(query, { bm25: BM25_PARAMETERS });

  const scores = texts.map(() => 0);
  // MiniSearch multiplies a score by the number of matching terms, which the square root offsets.
  for (const { id, score } of results) scores[id] = Math.sqrt(score / results[0].score);
  return scores;
}
