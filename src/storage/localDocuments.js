import { applyMergePatch } from '@morrow/functions/domain/mergePatch';

/** Evaluates changes and queries on the device with the same result as Firestore. */

const OPERATORS = {
  '==': (fieldValue, value) => fieldValue === value,
  '<': (fieldValue, value) => fieldValue < value,
  '<=': (fieldValue, value) => fieldValue <= value,
  '>': (fieldValue, value) => fieldValue > value,
  '>=': (fieldValue, value) => fieldValue >= value,
  in: (fieldValue, values) => values.includes(fieldValue),
  'array-contains': (fieldValue, value) => fieldValue?.includes(value),
};

function matchesQuery(record, { id, where = [], orderBy }) {
  return (
    (id === undefined || record.id === id) &&
    (orderBy === undefined || orderBy[0] in record) &&
    where.every(([field, operator, value]) => OPERATORS[operator](record[field], value))
  );
}

/** Returns the documents in `documentsById` that match `query`, in its order and within its limit. */
export function selectDocuments(documentsById, query) {
  const [field, direction] = query.orderBy ?? ['id', 'asc'];
  const sign = direction === 'asc' ? 1 : -1;
  const compareDocuments = (first, second) => {
    const key = first[field] === second[field] ? 'id' : field;
    return first[key] < second[key] ? -sign : sign;
  };

  return Object.values(documentsById)
    .filter((record) => matchesQuery(record, query))
    .sort(compareDocuments)
    .slice(0, query.limit);
}

export function indexDocuments(documents) {
  return Object.fromEntries(documents.map((record) => [record.id, record]));
}

/** Returns those of `changes` that can alter the result of `query`. */
export function filterChanges(changes, query) {
  return changes.filter(
    ({ collection, id }) => collection === query.collection && id === (query.id ?? id),
  );
}

/** Returns `documentsById` with `changes` applied. Unchanged documents keep their identity. */
export function applyChanges(documentsById, changes) {
  const result = { ...documentsById };
  for (const { id, patch } of changes) {
    if (patch === null) delete result[id];
    else result[id] = { ...applyMergePatch(result[id], patch), id };
  }
  return result;
}
