import { notifyManager } from '@tanstack/react-query';
import { create } from 'zustand';

/**
 * The reply requests of this app run, by entry id: `{ text }` while one streams, and
 * `{ failureCode }` if one ended without a stored outcome.
 */
export const useReplyRequests = create(() => ({}));

function setRequest(entryId, request) {
  useReplyRequests.setState(
    ({ [entryId]: _previousRequest, ...requests }) =>
      request ? { ...requests, [entryId]: request } : requests,
    true,
  );
}

/** Streams the reply to `entryId`, then puts the stored entry and reply into the session's cache. */
export async function requestReply({ api, cache }, entryId) {
  let text = '';
  setRequest(entryId, { text });
  const commitResponse = cache.startRequest();
  try {
    const { changes } = await api.streamRoute('streamCoachReply', { entryId }, (chunk) => {
      text += chunk;
      setRequest(entryId, { text });
    });
    commitResponse(changes);
    // Runs after the cache's observers, so the streamed text stays until the stored reply renders.
    notifyManager.schedule(() => setRequest(entryId, null));
  } catch (error) {
    setRequest(entryId, { failureCode: error.code });
  }
}

/** Makes the entries whose request failed eligible for an automatic request again. */
export function clearFailedRequests() {
  for (const [entryId, { failureCode }] of Object.entries(useReplyRequests.getState())) {
    if (failureCode) setRequest(entryId, null);
  }
}
