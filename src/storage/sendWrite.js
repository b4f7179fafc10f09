import { ApiError, HTTP_STATUS } from '@morrow/functions/domain/ApiError';
import { uploadMedia } from './mediaRequests';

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

/** Calls the route with the file at `uploadPath`, which is read only now to keep the queue small. */
async function callRouteWithFile({ api, mediaFiles, uid }, { call, uploadPath }) {
  const result = await uploadMedia({ api, mediaFiles, uid }, { ...call, mediaPath: uploadPath });
  await mediaFiles.releaseFile(uid, uploadPath);
  return result;
}

/** Sends a queued `write`, and resolves to the changes that the server has committed. */
export async function sendWrite(clients, write) {
  if (!write.call) {
    await writeOwnDocuments(clients, write.changes);
    return write.changes;
  }
  const { changes = [] } = write.uploadPath
    ? await callRouteWithFile(clients, write)
    : await clients.api.callRoute(write.call.name, write.call.body);
  // An earlier write in the queue may still have needed the file.
  if (write.deletedPath) await clients.mediaFiles.deleteFile(clients.uid, write.deletedPath);
  return [...write.changes, ...changes];
}
