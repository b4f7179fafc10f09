import { getMonth } from '../domain/dates.js';
import { COLLECTIONS } from '../domain/documents.js';
import {
  buildFactChange,
  buildFactRemovalChange,
  serializeFact,
  unpackFacts,
} from '../domain/facts.js';

/** At 3 bytes per character, this stays below Firestore's limit of 1 MiB per document. */
const MAX_DOCUMENT_LENGTH = 300_000;

export async function loadFacts(reader) {
  return unpackFacts(await reader.listDocuments({ collection: COLLECTIONS.memoryFacts }));
}

function measureFact(fact) {
  return fact.id.length + serializeFact(fact).length;
}

/**
 * Returns `changedFacts`, each with the id of a document that has room for it: its own, that of its
 * month, or the first of `<month>_2`, `<month>_3` and so on.
 */
function assignDocuments(changedFacts, unchangedFacts) {
  const lengthByDocumentId = {};
  const getLength = (documentId) => lengthByDocumentId[documentId] ?? 0;
  function addLength(fact) {
    lengthByDocumentId[fact.documentId] = getLength(fact.documentId) + measureFact(fact);
    return fact;
  }

  unchangedFacts.forEach(addLength);
  return changedFacts.map((fact) => {
    const month = getMonth(fact.firstSeen);
    const maxUsedLength = Math.max(0, MAX_DOCUMENT_LENGTH - measureFact(fact));
    let documentId = fact.documentId ?? month;
    for (let partNumber = 2; getLength(documentId) > maxUsedLength; partNumber += 1) {
      documentId = `${month}_${partNumber}`;
    }
    return addLength({ ...fact, documentId });
  });
}

/** Returns the changes that turn `storedFacts` into `facts`. Unchanged facts keep their identity. */
export function buildFactChanges(storedFacts, facts) {
  const storedFactSet = new Set(storedFacts);
  const unchangedFacts = facts.filter((fact) => storedFactSet.has(fact));
  const changedFacts = assignDocuments(
    facts.filter((fact) => !storedFactSet.has(fact)),
    unchangedFacts,
  );
  const documentIdByFactId = new Map(
    [...unchangedFacts, ...changedFacts].map(({ id, documentId }) => [id, documentId]),
  );
  const removedFacts = storedFacts.filter(
    ({ id, documentId }) => documentIdByFactId.get(id) !== documentId,
  );
  return [...removedFacts.map(buildFactRemovalChange), ...changedFacts.map(buildFactChange)];
}
