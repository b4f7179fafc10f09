import express from 'express';
import { authorizeRequest } from './authorizeRequest.js';
import { buildErrorResponse } from './errorResponse.js';
import { ApiError, HTTP_STATUS } from '../domain/ApiError.js';

/**
 * @typedef {object} Route
 * @property {string} name The path is `/<name>`.
 * @property {'entitled' | 'account' | 'token' | 'public'} access `entitled` needs a current
 *   subscription and consent, `account` a user document, `token` a valid ID token. A `public` route
 *   verifies its caller itself.
 * @property {import('zod').ZodType} schema Validates the body, or the query string of a GET.
 * @property {'post' | 'get'} [method] Defaults to `post`.
 * @property {number} [maxBodyBytes]
 * @property {(dependencies: import('../createFunctions.js').Dependencies, call: Call) => Promise<object | void>} handle
 *   Resolves to the JSON response, unless it writes to `call.response` itself. The app applies a
 *   `changes` array in the response to its cache.
 */

/**
 * @typedef {object} Call
 * @property {string} uid
 * @property {import('../domain/users.js').User} user
 * @property {object} body The validated input.
 * @property {Date} now
 * @property {import('express').Request} request
 * @property {import('express').Response} response
 */

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;

function parseInput({ schema, method, maxBodyBytes = DEFAULT_MAX_BODY_BYTES }, request) {
  const bodyBytes = request.rawBody?.length ?? 0;
  if (bodyBytes > maxBodyBytes) {
    const message = `Request body must be <= ${maxBodyBytes} bytes, received ${bodyBytes}`;
    throw new ApiError(HTTP_STATUS.contentTooLarge, 'content_too_large', message);
  }

  const { data, error } = schema.safeParse(method === 'get' ? request.query : request.body);
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
    throw new ApiError(HTTP_STATUS.badRequest, 'invalid_request', problems.join('; '));
  }
  return data;
}

/**
 * Returns the Express app that serves `routes`. The Cloud Functions runtime sets `request.body`
 * and `request.rawBody` before the app runs.
 *
 * @param {Route[]} routes
 */
export function createApi(dependencies, routes) {
  const api = express().disable('x-powered-by');

  for (const route of routes) {
    api[route.method ?? 'post'](`/${route.name}`, async (request, response) => {
      // iOS may keep the response in its URL cache, which sign-out does not clear.
      response.set('Cache-Control', 'no-store');
      const now = dependencies.getCurrentTime();
      const caller = await authorizeRequest(dependencies, { request, access: route.access, now });
      const body = parseInput(route, request);
      const result = await route.handle(dependencies, { ...caller, body, now, request, response });
      if (!response.headersSent) response.json(result ?? {});
    });
  }

  api.use(() => {
    throw new ApiError(HTTP_STATUS.notFound, 'not_found', 'No route matches the method and path');
  });
  api.use((error, _request, response, _next) => {
    const errorResponse = buildErrorResponse(dependencies.logger, error);
    if (response.headersSent) response.destroy();
    else response.status(errorResponse.status).json({ error: errorResponse });
  });
  return api;
}
