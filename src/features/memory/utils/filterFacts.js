import { getSearchableText } from '@morrow/functions/domain/facts';
import { normalizeText, splitWords } from '@morrow/functions/domain/searchTerms';

/** Returns the facts in `category` (null for any) that contain every word of `searchText`. */
export function filterFacts(facts, { searchText, category }) {
  const searchWords = splitWords(searchText);
  return facts.filter(
    (fact) =>
      fact.category === (category ?? fact.category) &&
      searchWords.every((word) => normalizeText(getSearchableText(fact)).includes(word)),
  );
}
