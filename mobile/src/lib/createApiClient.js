import { RequestError } from "./errors.js";

export const REQUEST_TIMEOUT_MS = 10_000;

/** A captive portal can answer any request with status 200 and a page of its own. */
function isApiSuccess({ status, headers, data }) {
  if (status === 204) return true;
  if (status !== 200 && status !== 201) return false;
  return (typeof data === "object" && data !== null) || /^text\/csv/.test(headers["content-type"]);
}

function toRequestError(response) {
  // A proxy refuses a large body with a page of its own, and does not forward the request.
  if (response?.status === 413) return new RequestError("too_large", { isRefusal: true });
  const { code, message, card } = response?.data ?? {};
  if (typeof code !== "string" || typeof message !== "string") {
    return new RequestError("no_connection");
  }
  const isRefusal = response.status >= 400 && response.status < 500 && response.status !== 429;
  return new RequestError(code, { isRefusal, card });
}

/**
 * Returns an axios instance whose calls resolve with the response body or reject with a
 * RequestError. `onError(error, token)` sees every failure, with the token of its request.
 * `timers` provides `setTimeout` and `clearTimeout`.
 */
export function createApiClient({
  createHttpClient,
  apiUrl,
  getToken,
  getStaffId,
  onError,
  timers = globalThis,
}) {
  const client = createHttpClient({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  function prepareRequest(config) {
    const token = getToken();
    const staffId = getStaffId();
    if (token) config.headers.set("Authorization", `Bearer ${token}`);
    if (staffId) config.headers.set("X-Staff-Id", staffId);
    // On iOS `timeout` limits idle time only, so an abort enforces the deadline.
    const abortController = new AbortController();
    const deadlineTimer = timers.setTimeout(() => abortController.abort(), config.timeout);
    return { ...config, signal: abortController.signal, requestState: { token, deadlineTimer } };
  }

  function settleRequest({ requestState }, response) {
    timers.clearTimeout(requestState.deadlineTimer);
    if (response && isApiSuccess(response)) return response.data;
    const error = toRequestError(response);
    onError(error, requestState.token);
    throw error;
  }

  client.interceptors.request.use(prepareRequest);
  client.interceptors.response.use(
    (response) => settleRequest(response.config, response),
    (error) => (error.config ? settleRequest(error.config, null) : Promise.reject(error)),
  );
  return client;
}
