/** Lets the longest recording finish at 100 kbit/s. */
const UPLOAD_TIMEOUT_MS = 300_000;

/** Calls the route `name` with the file at `mediaPath` as `fileBase64`, and resolves to its result. */
export async function uploadMedia({ api, mediaFiles, uid }, { name, body, mediaPath }) {
  const request = {
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ ...body, fileBase64: await mediaFiles.readBase64(uid, mediaPath) }),
    timeoutMs: UPLOAD_TIMEOUT_MS,
  };
  return api.sendRequest(name, request, (response) => response.json());
}
