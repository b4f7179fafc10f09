import {
  collection,
  deleteField,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  where,
  writeBatch,
} from 'firebase/firestore/lite';
import { getCollectionPath } from '@morrow/functions/domain/documents';
import { convertPatchToMergeData } from '@morrow/functions/domain/mergePatch';

function convertSnapshot(snapshot) {
  return { ...snapshot.data(), id: snapshot.id };
}

/** Returns functions that read and write the Firestore documents of `uid` over the network. */
export function createDocumentClient({ firebase: { firestore }, uid }) {
  const getCollection = (name) => collection(firestore, getCollectionPath(uid, name));

  return {
    /** @param {import('@morrow/functions/domain/documents').DocumentQuery} documentQuery */
    async fetchDocuments(documentQuery) {
      const reference = getCollection(documentQuery.collection);
      if (documentQuery.id) {
        const snapshot = await getDoc(doc(reference, documentQuery.id));
        return snapshot.exists() ? [convertSnapshot(snapshot)] : [];
      }

      const constraints = (documentQuery.where ?? []).map((condition) => where(...condition));
      if (documentQuery.orderBy) constraints.push(orderBy(...documentQuery.orderBy));
      if (documentQuery.limit) constraints.push(limit(documentQuery.limit));
      return (await getDocs(query(reference, ...constraints))).docs.map(convertSnapshot);
    },

    /** @param {import('@morrow/functions/domain/documents').Change[]} changes */
    async writeChanges(changes) {
      const batch = writeBatch(firestore);
      for (const { collection: name, id, patch } of changes) {
        const reference = doc(getCollection(name), id);
        if (patch === null) batch.delete(reference);
        else batch.set(reference, convertPatchToMergeData(patch, deleteField()), { merge: true });
      }
      await batch.commit();
    },
  };
}
