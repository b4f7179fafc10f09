/**
 * Resolves to everything stored for `uid`, by path. It discovers collections from the database, so
 * it also finds one that the production code does not list.
 */
export async function listStoredData({ firestore, fileStore }, uid) {
  const userReference = firestore.doc(`users/${uid}`);
  const rootQueries = (await firestore.listCollections()).map((collection) =>
    collection.where('uid', '==', uid),
  );
  const queries = [...(await userReference.listCollections()), ...rootQueries];
  const querySnapshots = await Promise.all(queries.map((query) => query.get()));
  const snapshots = [await userReference.get(), ...querySnapshots.flatMap(({ docs }) => docs)];
  const files = await fileStore.listFiles(`users/${uid}/`);

  return Object.fromEntries([
    ...snapshots
      .filter((snapshot) => snapshot.exists)
      .map((snapshot) => [snapshot.ref.path, snapshot.data()]),
    ...files.map(({ path, byteCount }) => [`file:${path}`, byteCount]),
  ]);
}
