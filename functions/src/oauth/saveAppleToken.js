import { ROOT_COLLECTIONS } from '../store/rootCollections.js';
import { createUserReader } from '../store/userReader.js';
import { getActiveUser } from '../store/userTransaction.js';

/** Stores Apple's refresh token, whose only use is to be revoked when the account is deleted. */
export async function saveAppleToken({ firestore }, { uid, body: { refreshToken } }) {
  const reference = firestore.collection(ROOT_COLLECTIONS.appleTokens).doc(uid);

  await firestore.runTransaction(async (transaction) => {
    await getActiveUser(createUserReader(firestore, uid, transaction), uid);
    transaction.set(reference, { uid, refreshToken });
  });
}
