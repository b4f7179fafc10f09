import { COLLECTIONS } from './documents.js';

/**
 * @typedef {object} MemoryFact
 * @property {string} id
 * @property {string} documentId The `memoryFacts` document that holds the fact.
 * @property {string} text
 * @property {string} category One of FACT_CATEGORIES.
 * @property {string} firstSeen
 * @property {string} lastSeen
 * @property {string[]} sourceEntryIds Oldest first.
 * @property {string[]} sourceDates The `localDate` of each of `sourceEntryIds`.
 * @property {string[]} [keywords] Words that are not in `text` and should find it.
 * @property {boolean} [isPinned]
 * @property {boolean} [isEdited] The user has changed any field.
 * @property {boolean} [isCorrected] The user has changed `text`.
 * @property {string} [supersededById] The newer fact that replaces this one.
 */

export const FACT_CATEGORIES = ['supplement', 'sleep', 'mood', 'goal', 'life', 'other'];
export const MAX_FACT_LENGTH = 200;
export const PINNED_SLOT_COUNT = 12;

export function isCurrentFact(fact) {
  return !fact.supersededById;
}

export function getSearchableText({ text, keywords = [] }) {
  return `${text} ${keywords.join(' ')}`;
}

/** Orders facts by `lastSeen`, newest first. */
export function compareByRecency(first, second) {
  return (first.lastSeen < second.lastSeen) - (first.lastSeen > second.lastSeen);
}

/** @returns {MemoryFact[]} The facts in `memoryFacts` documents. */
export function unpackFacts(documents) {
  return documents.flatMap(({ id: documentId, facts = {} }) =>
    Object.entries(facts).map(([id, json]) => Object.assign(JSON.parse(json), { id, documentId })),
  );
}

/** A fact is stored as JSON text, which Firestore reads four times faster than a nested map. */
export function serializeFact({ id, documentId, ...fields }) {
  return JSON.stringify(fields);
}

function buildDocumentChange(documentId, facts) {
  const [month] = documentId.split('_');
  return { collection: COLLECTIONS.memoryFacts, id: documentId, patch: { month, facts } };
}

export function buildFactChange(fact) {
  return buildDocumentChange(fact.documentId, { [fact.id]: serializeFact(fact) });
}

export function buildFactRemovalChange(fact) {
  return buildDocumentChange(fact.documentId, { [fact.id]: null });
}

/** Returns `fact` with the user's edit, which also makes a superseded fact current again. */
export function applyFactEdit({ supersededById, ...fact }, { text, category, isPinned }) {
  const correction = text !== fact.text && { isCorrected: true, keywords: [] };
  return { ...fact, text, category, isPinned, isEdited: true, ...correction };
}
