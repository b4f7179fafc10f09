import { ApiError, HTTP_STATUS } from '@morrow/functions/domain/ApiError';

const REFUSAL_CODES = ['permission-denied', 'unauthenticated', 'invalid-argument'];

async function writeOwnDocuments({ api, documentClient }, changes) {
  try {
    await documentClient.writeChanges(changes);
  } catch (error) {
    if (!REFUSAL_CODES.includes(error.code)) throw error;

    // Throws if the cause is the token, the subscription or a deleted account.
    await api.callRoute('checkAccess');
    const message = `Firestore refused the write: ${error.code}`;
    throw new ApiError(HTTP_STATUS.badRequest, 'invalid_request', message);
  }
}

/** Sends a queued `write`, and resolves to the changes that the server has committed. */
export async function sendWrite(clients, write) {
  if (!write.call) {
    await writeOwnDocuments(clients, write.changes);
    return write.changes;
  }
  const { changes = [] } = await clients.api.callRoute(write.call.name, write.call.body);
  return [...write.changes, ...changes];
}
