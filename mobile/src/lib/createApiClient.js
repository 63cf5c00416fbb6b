import { isJSON, noop } from "es-toolkit";
import { RequestError } from "./errors.js";

export const REQUEST_TIMEOUT_MS = 10_000;
export const DOWNLOAD_IDLE_TIMEOUT_MS = 30_000;

/** The request config of a POST that changes no record, so that it has no unknown result. */
export const READ_CONFIG = { isRead: true };

/** A captive portal can answer any request with status 200 and a page of its own. */
function isApiSuccess({ status, data }) {
  if (status === 204) return true;
  if (status !== 200 && status !== 201) return false;
  return typeof data === "object" && data !== null;
}

function isFileResponse({ status, headers }, mediaType) {
  return status === 200 && Boolean(headers["content-type"]?.startsWith(mediaType));
}

/** The body of a refused download arrives as bytes. */
function decodeErrorResponse({ status, data }) {
  const text = new TextDecoder().decode(new Uint8Array(data));
  return { status, data: isJSON(text) ? JSON.parse(text) : null };
}

function toRequestError(response, isWrite) {
  // A proxy refuses a large body with a page of its own, and does not forward the request.
  if (response?.status === 413) return new RequestError("too_large", { isRefusal: true });
  const { code, message, card, isStaffDisabled } = response?.data ?? {};
  if (typeof code !== "string" || typeof message !== "string") {
    return new RequestError("no_connection", { isResultUnknown: isWrite });
  }
  const isRefusal = response.status >= 400 && response.status < 500 && response.status !== 429;
  if (code === "duplicate_pin" && isStaffDisabled) {
    return new RequestError("disabled_staff_pin", { isRefusal });
  }
  // A server error can follow the commit.
  const isResultUnknown = isWrite && response.status >= 500;
  return new RequestError(code, { isRefusal, isResultUnknown, card });
}

/**
 * Returns an axios instance whose calls resolve with the response body or reject with a
 * RequestError. `onError(error, token)` sees every failure, with the token of its request, and
 * `onSuccess(path)` every successful JSON request. `timers` provides `setTimeout` and `clearTimeout`.
 */
export function createApiClient({
  createHttpClient,
  apiUrl,
  getToken,
  getStaffId,
  onError,
  onSuccess = noop,
  timers = globalThis,
}) {
  const httpConfig = { baseURL: apiUrl, validateStatus: null };
  const client = createHttpClient({ ...httpConfig, timeout: REQUEST_TIMEOUT_MS });
  const fileClient = createHttpClient({ ...httpConfig, timeout: 0, responseType: "arraybuffer" });

  function createHeaders(token) {
    const staffId = getStaffId();
    return {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(staffId && { "X-Staff-Id": staffId }),
    };
  }

  function throwRequestError(response, token, { isWrite = false } = {}) {
    const error = toRequestError(response, isWrite);
    onError(error, token);
    throw error;
  }

  function prepareRequest(config) {
    const token = getToken();
    config.headers.set(createHeaders(token));
    // On iOS `timeout` limits idle time only, so an abort enforces the deadline.
    const abortController = new AbortController();
    const deadlineTimer = timers.setTimeout(() => abortController.abort(), config.timeout);
    return { ...config, signal: abortController.signal, requestState: { token, deadlineTimer } };
  }

  function settleRequest({ requestState, method, url, isRead }, response) {
    timers.clearTimeout(requestState.deadlineTimer);
    if (response && isApiSuccess(response)) {
      onSuccess(url);
      return response.data;
    }
    return throwRequestError(response, requestState.token, {
      isWrite: method !== "get" && !isRead,
    });
  }

  /**
   * Resolves with the whole file as `{ mediaType, bytes }`, or with null once `signal` aborts. It
   * has no deadline, and fails after DOWNLOAD_IDLE_TIMEOUT_MS without data.
   *
   * expo-file-system's download is not used, because it discards the body of a refusal and, on
   * Android, has a fixed read timeout of 10 s.
   */
  async function download(path, { params, mediaType, signal, onProgress }) {
    const token = getToken();
    const abortController = new AbortController();
    const abortRequest = () => abortController.abort();
    let idleTimer = timers.setTimeout(abortRequest, DOWNLOAD_IDLE_TIMEOUT_MS);
    signal.addEventListener("abort", abortRequest);

    function onDownloadProgress({ loaded }) {
      // axios throttles these events, so the last one can follow the end of the request.
      if (idleTimer === null) return;
      timers.clearTimeout(idleTimer);
      idleTimer = timers.setTimeout(abortRequest, DOWNLOAD_IDLE_TIMEOUT_MS);
      onProgress(loaded);
    }

    const headers = createHeaders(token);
    const response = await fileClient
      .get(path, { params, headers, signal: abortController.signal, onDownloadProgress })
      .catch((error) => (error.config ? null : Promise.reject(error)));
    timers.clearTimeout(idleTimer);
    idleTimer = null;

    if (signal.aborted) return null;
    if (response && isFileResponse(response, mediaType)) {
      return { mediaType, bytes: new Uint8Array(response.data) };
    }
    return throwRequestError(response && decodeErrorResponse(response), token);
  }

  client.interceptors.request.use(prepareRequest);
  client.interceptors.response.use(
    (response) => settleRequest(response.config, response),
    (error) => (error.config ? settleRequest(error.config, null) : Promise.reject(error)),
  );
  return Object.assign(client, { download });
}
