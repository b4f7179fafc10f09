import { uploadMedia } from './mediaRequests';

/** Calls the route with the file at `uploadPath`, which is read only now to keep the queue small. */
async function callRouteWithFile({ api, mediaFiles, uid }, { call, uploadPath }) {
  const result = await uploadMedia({ api, mediaFiles, uid }, { ...call, mediaPath: uploadPath });
  await mediaFiles.releaseFile(uid, uploadPath);
  return result;
}

/** Sends a queued `write`, and resolves to the changes that the server has committed. */
export async function sendWrite(clients, write) {
  if (!write.call) {
    await clients.documentClient.writeChanges(write.changes);
    return write.changes;
  }
  const { changes = [] } = write.uploadPath
    ? await callRouteWithFile(clients, write)
    : await clients.api.callRoute(write.call.name, write.call.body);
  // An earlier write in the queue may still have needed the file.
  if (write.deletedPath) await clients.mediaFiles.deleteFile(clients.uid, write.deletedPath);
  return [...write.changes, ...changes];
}
