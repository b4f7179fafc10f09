import { createParser } from 'eventsource-parser';
import { signOut } from 'firebase/auth';
import { ApiError, HTTP_STATUS } from '@morrow/functions/domain/ApiError';
import { runWithIdleTimeout } from './runWithIdleTimeout';

function createApiError({ status, code, message }) {
  return new ApiError(status, code, message);
}

export function buildJsonRequest(body) {
  return {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  };
}

async function readEventStream(response, onChunk) {
  let finalEvent;
  const parser = createParser({
    onEvent({ data }) {
      const event = JSON.parse(data);
      if ('chunk' in event) onChunk(event.chunk);
      else finalEvent = event;
    },
  });
  const reader = response.body.getReader();
  const decoder = new TextDecoder();

  while (!finalEvent) {
    const { done, value } = await reader.read();
    if (done) throw new Error('Event stream ended without a result');
    parser.feed(decoder.decode(value, { stream: true }));
  }
  if (finalEvent.error) throw createApiError(finalEvent.error);
  return finalEvent.result;
}

/**
 * Returns the client for the `api` function. It acts only as `uid` and rejects with ApiError.
 * `onRefusal` receives each error that the server responds with.
 */
export function createApiClient({ firebase: { auth, apiUrl }, uid, onRefusal }) {
  function assertSignedIn() {
    if (auth.currentUser?.uid !== uid) {
      throw new ApiError(HTTP_STATUS.unauthorized, 'unauthenticated', 'uid is not signed in');
    }
  }

  async function fetchWithToken(path, request, forceRefresh) {
    await auth.authStateReady();
    assertSignedIn();
    const token = await auth.currentUser.getIdToken(forceRefresh);
    const headers = { ...request.headers, Authorization: `Bearer ${token}` };
    return fetch(`${apiUrl}/${path}`, { method: 'POST', ...request, headers });
  }

  async function fetchRoute(path, request) {
    let response = await fetchWithToken(path, request, false);
    if (response.status === HTTP_STATUS.unauthorized) {
      response = await fetchWithToken(path, request, true);
    }
    if (response.ok) return response;

    const error = createApiError((await response.json()).error);
    if (error.code === 'unauthenticated') await signOut(auth);
    await onRefusal?.(error);
    throw error;
  }

  /** Sends a `fetch` request, and resolves to the result of `readResponse`. */
  function sendRequest(path, { timeoutMs, ...request }, readResponse) {
    return runWithIdleTimeout(async (signal) => {
      const result = await readResponse(await fetchRoute(path, { ...request, signal }));
      // The caller would store a late result on a device that sign-out has already cleared.
      assertSignedIn();
      return result;
    }, timeoutMs);
  }

  return {
    sendRequest,
    callRoute: (name, body = {}) =>
      sendRequest(name, buildJsonRequest(body), (response) => response.json()),
    /** Calls a streaming route, passing each chunk to `onChunk`, and resolves to its result. */
    streamRoute: (name, body, onChunk) =>
      runWithIdleTimeout(async (signal, restartTimer) => {
        const response = await fetchRoute(name, { ...buildJsonRequest(body), signal });
        return readEventStream(response, (chunk) => {
          restartTimer();
          onChunk(chunk);
        });
      }),
  };
}
