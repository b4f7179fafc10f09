import { Firestore, getFirestore, Query, Transaction } from 'firebase-admin/firestore';

function listReadMethods() {
  // firebase-admin does not export this class.
  const AggregateQuery = getFirestore().collection('users').count().constructor;
  return [
    // DocumentReference.get calls this method.
    [Firestore.prototype, 'getAll'],
    [Query.prototype, 'get'],
    [AggregateQuery.prototype, 'get'],
    [Transaction.prototype, 'get'],
    [Transaction.prototype, 'getAll'],
  ];
}

/** Resolves to the reads that Firestore bills this process for while `runAction` runs. */
export async function countDocumentReads(runAction) {
  let readCount = 0;
  const originalMethods = listReadMethods().map(([prototype, name]) => {
    const method = prototype[name];
    prototype[name] = async function (...parameters) {
      const result = await method.apply(this, parameters);
      // An empty query result and a missing document each cost one read.
      readCount += result.length || result.size || 1;
      return result;
    };
    return { prototype, name, method };
  });

  try {
    await runAction();
    return readCount;
  } finally {
    for (const { prototype, name, method } of originalMethods) prototype[name] = method;
  }
}
