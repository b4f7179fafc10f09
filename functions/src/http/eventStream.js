import { buildErrorResponse } from './errorResponse.js';

/**
 * Wraps `handle` as a route handler that responds with server-sent events: `{ chunk }` for each
 * `call.sendChunk(chunk)`, then either `{ result }` or `{ error }`.
 */
export function createStreamHandler(handle) {
  return async (dependencies, call) => {
    const { response } = call;
    const sendEvent = (event) => response.write(`data: ${JSON.stringify(event)}\n\n`);
    const sendChunk = (chunk) => sendEvent({ chunk });

    response.set('Content-Type', 'text/event-stream');
    try {
      sendEvent({ result: await handle(dependencies, { ...call, sendChunk }) });
    } catch (error) {
      sendEvent({ error: buildErrorResponse(dependencies.logger, error) });
    }
    response.end();
  };
}
