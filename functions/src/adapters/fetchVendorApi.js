const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Resolves to the response, or to null if its status is one of `missingStatuses`. Any other failure
 * rejects with an error that omits `url`, as a path can hold a purchase token.
 */
export async function fetchVendorApi(url, { missingStatuses = [], ...request }) {
  const response = await fetch(url, {
    ...request,
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const { ok, status } = response;
  if (ok) return response;
  if (missingStatuses.includes(status)) return null;
  throw Object.assign(new Error(`${new URL(url).host} responded with ${status}`), { status });
}
