import { ApiError, HTTP_STATUS } from '../domain/ApiError.js';
import { getStoragePath } from '../domain/media.js';

/** Responds with the file at `body.path` in the caller's own directory. */
export async function getMedia({ fileStore }, { uid, body, response }) {
  const file = await fileStore.readFile(getStoragePath(uid, body.path));
  if (!file) throw new ApiError(HTTP_STATUS.notFound, 'not_found', `No file at path ${body.path}`);

  response.set('Content-Type', file.contentType).send(file.bytes);
}
