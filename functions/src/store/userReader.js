import { listMonths } from '../domain/dates.js';
import { getCollectionPath, unpackDays } from '../domain/documents.js';

function convertSnapshot(snapshot) {
  return { ...snapshot.data(), id: snapshot.id };
}

/** Returns functions that read the documents of `uid`, inside `transaction` if one is given. */
export function createUserReader(firestore, uid, transaction) {
  const getCollection = (collection) => firestore.collection(getCollectionPath(uid, collection));
  const readSnapshot = (target) => (transaction ? transaction.get(target) : target.get());

  /** Resolves to the document, or to null if it does not exist. */
  async function getDocument(collection, id) {
    const snapshot = await readSnapshot(getCollection(collection).doc(id));
    return snapshot.exists ? convertSnapshot(snapshot) : null;
  }

  /** Resolves to those of the documents `ids` that exist, with one request. */
  async function getDocuments(collection, ids) {
    if (ids.length === 0) return [];

    const references = ids.map((id) => getCollection(collection).doc(id));
    const snapshots = await (transaction ?? firestore).getAll(...references);
    return snapshots.filter(({ exists }) => exists).map(convertSnapshot);
  }

  /** @param {import('../domain/documents.js').DocumentQuery} documentQuery */
  async function listDocuments({ collection, where = [], orderBy, limit, fields }) {
    let query = getCollection(collection);
    for (const condition of where) query = query.where(...condition);
    if (orderBy) query = query.orderBy(...orderBy);
    if (limit) query = query.limit(limit);
    if (fields) query = query.select(...fields);
    return (await readSnapshot(query)).docs.map(convertSnapshot);
  }

  /** Resolves to a map by date from a collection with one document per month. */
  async function getDays(collection, { startDate, endDate }) {
    const documents = await getDocuments(collection, listMonths(startDate, endDate));
    return unpackDays(documents, { startDate, endDate });
  }

  return { getDocument, getDocuments, listDocuments, getDays };
}
