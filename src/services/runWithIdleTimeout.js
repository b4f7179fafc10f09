import { ApiError, HTTP_STATUS } from '@morrow/functions/domain/ApiError';

const DEFAULT_TIMEOUT_MS = 60_000;

/**
 * Resolves to the result of `sendRequest`, and rejects only with ApiError. The request is aborted
 * when it makes no progress for `timeoutMs`.
 *
 * @param {(signal: AbortSignal, restartTimer: () => void) => Promise<unknown>} sendRequest
 */
export async function runWithIdleTimeout(sendRequest, timeoutMs = DEFAULT_TIMEOUT_MS) {
  const abortController = new AbortController();
  const { signal } = abortController;
  let timer;
  const restartTimer = () => {
    clearTimeout(timer);
    timer = setTimeout(() => abortController.abort(), timeoutMs);
  };
  // The Firebase SDK takes no signal, so an abort alone would not end its requests.
  const timeout = new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error(`No progress for ${timeoutMs} ms`)));
  });

  restartTimer();
  try {
    return await Promise.race([sendRequest(signal, restartTimer), timeout]);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(HTTP_STATUS.serviceUnavailable, 'unreachable', error.message);
  } finally {
    clearTimeout(timer);
  }
}
