import { createHash } from 'node:crypto';
import { isCurrentFact } from '../domain/facts.js';
import { splitWords } from '../domain/searchTerms.js';

/**
 * @typedef {object} ExtractedFact
 * @property {string} text
 * @property {string} category
 * @property {string[]} keywords
 * @property {boolean} isMedical An allergy, a condition or medication.
 * @property {string[]} supersedesIds
 */

export function hashText(text) {
  return createHash('sha256').update(text).digest('hex').slice(0, 16);
}

function getMatchKey({ category, text }) {
  return [category, ...splitWords(text)].join(' ');
}

/** The id derives from the extracted wording, so that wording still matches after a correction. */
export function getFactId(extractedFact) {
  return hashText(getMatchKey(extractedFact));
}

function listOtherSources({ sourceEntryIds, sourceDates }, entryId) {
  return sourceEntryIds
    .map((id, index) => ({ id, localDate: sourceDates[index] }))
    .filter(({ id }) => id !== entryId);
}

function buildSourceFields(entries) {
  const sortedEntries = entries.toSorted((first, second) =>
    first.localDate.localeCompare(second.localDate),
  );
  const sourceDates = sortedEntries.map(({ localDate }) => localDate);
  return {
    sourceEntryIds: sortedEntries.map(({ id }) => id),
    sourceDates,
    firstSeen: sourceDates[0],
    lastSeen: sourceDates.at(-1),
  };
}

/**
 * Takes `entryId` out of the sources of each fact but those for which `isExempt` holds. A fact left
 * without a source is deleted, and the facts that it superseded inherit its state.
 */
export function removeSource(facts, entryId, isExempt) {
  const updatedFacts = facts.map((fact) =>
    fact.sourceEntryIds.includes(entryId) && !isExempt(fact)
      ? { ...fact, ...buildSourceFields(listOtherSources(fact, entryId)) }
      : fact,
  );
  const deletedFacts = updatedFacts.filter((fact) => fact.sourceEntryIds.length === 0);

  function skipDeletedSuccessors(fact) {
    const successor = deletedFacts.find(({ id }) => id === fact.supersededById);
    if (!successor) return fact;
    return skipDeletedSuccessors({ ...fact, supersededById: successor.supersededById });
  }
  return updatedFacts.filter((fact) => !deletedFacts.includes(fact)).map(skipDeletedSuccessors);
}

function findMatchingFact(facts, extractedFact) {
  const id = getFactId(extractedFact);
  const matchKey = getMatchKey(extractedFact);
  return facts.find((fact) => fact.id === id || (fact.isEdited && getMatchKey(fact) === matchKey));
}

function createFact(extractedFact, entry) {
  const { text, category, keywords, isMedical } = extractedFact;
  return {
    id: getFactId(extractedFact),
    text,
    category,
    keywords,
    isPinned: isMedical,
    ...buildSourceFields([entry]),
  };
}

function addSource(fact, entry, facts) {
  const successor = facts.find(({ id }) => id === fact.supersededById);
  const isRestated =
    !fact.sourceEntryIds.includes(entry.id) && entry.localDate >= (successor ?? fact).lastSeen;
  return {
    ...fact,
    ...buildSourceFields([...listOtherSources(fact, entry.id), entry]),
    supersededById: isRestated ? undefined : fact.supersededById,
  };
}

function mergeFact(facts, extractedFact, entry) {
  const matchingFact = findMatchingFact(facts, extractedFact);
  const mergedFact = matchingFact
    ? addSource(matchingFact, entry, facts)
    : createFact(extractedFact, entry);
  const isSuperseded = (fact) =>
    extractedFact.supersedesIds.includes(fact.id) &&
    isCurrentFact(mergedFact) &&
    !fact.isCorrected &&
    fact.lastSeen <= entry.localDate;

  const otherFacts = facts
    .filter((fact) => fact !== matchingFact)
    .map((fact) => (isSuperseded(fact) ? { ...fact, supersededById: mergedFact.id } : fact));
  return [...otherFacts, mergedFact];
}

/**
 * Returns `facts` with `extractedFacts` in place of any earlier extraction from `entry`.
 *
 * @param {import('../domain/facts.js').MemoryFact[]} facts
 * @param {ExtractedFact[]} extractedFacts
 */
export function mergeFacts(facts, extractedFacts, entry) {
  const matchingFacts = extractedFacts.map((fact) => findMatchingFact(facts, fact));
  return extractedFacts.reduce(
    (mergedFacts, extractedFact) => mergeFact(mergedFacts, extractedFact, entry),
    removeSource(facts, entry.id, (fact) => fact.isCorrected || matchingFacts.includes(fact)),
  );
}
