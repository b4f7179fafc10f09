import { COLLECTIONS } from './documents.js';
import { splitWords } from './searchTerms.js';

/**
 * A calendar item or a goal that the user can add with one tap. A reply holds a map of them by id.
 *
 * @typedef {{ item: object, goal?: undefined } | { goal: object, item?: undefined }} Suggestion
 */

/** "Magnesium" matches "magnesium glycinate", and "Vitamin C" does not match "Vitamin D". */
function isSameName(firstName, secondName) {
  const [fewerWords, moreWords] = [firstName, secondName]
    .map(splitWords)
    .sort((first, second) => first.length - second.length);
  return fewerWords.length > 0 && fewerWords.every((word) => moreWords.includes(word));
}

function isSameGoal(first, second) {
  if (first.type !== second.type) return false;
  return first.type === 'manual'
    ? isSameName(first.title, second.title)
    : first.target === second.target;
}

/** Returns whether `suggestion` differs from every active goal and current calendar item. */
export function isNewSuggestion({ item, goal }, { items, goals, today }) {
  return item
    ? !items.some(({ name, endDate = today }) => endDate >= today && isSameName(name, item.name))
    : !goals.some((existingGoal) => !existingGoal.archived && isSameGoal(existingGoal, goal));
}

export function buildDismissalChange({ replyId, suggestionId }) {
  const patch = { suggestions: { [suggestionId]: null } };
  return { collection: COLLECTIONS.entries, id: replyId, patch };
}
