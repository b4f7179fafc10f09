import { buildJsonRequest } from '@/services/apiClient';

/** Lets the longest recording finish at 100 kbit/s. */
const TRANSFER_TIMEOUT_MS = 300_000;

/** Calls the route `name` with the file at `mediaPath` as `fileBase64`, and resolves to its result. */
export async function uploadMedia({ api, mediaFiles, uid }, { name, body, mediaPath }) {
  const fileBase64 = await mediaFiles.readBase64(uid, mediaPath);
  const request = {
    ...buildJsonRequest({ ...body, fileBase64 }),
    timeoutMs: TRANSFER_TIMEOUT_MS,
  };
  return api.sendRequest(name, request, (response) => response.json());
}

/** On Android, expo/fetch resolves to the bytes received so far if the connection is lost. */
async function readCompleteBody(response) {
  const bytes = new Uint8Array(await response.arrayBuffer());
  const expectedLength = Number(response.headers.get('Content-Length'));
  if (bytes.length < expectedLength) {
    throw new Error(`Response body must be ${expectedLength} bytes, received ${bytes.length}`);
  }
  return bytes;
}

/** Resolves to the bytes of the server's file at `mediaPath`. */
export function downloadMedia(api, mediaPath) {
  return api.sendRequest(
    `getMedia?path=${encodeURIComponent(mediaPath)}`,
    { method: 'GET', timeoutMs: TRANSFER_TIMEOUT_MS },
    readCompleteBody,
  );
}
