import assert from "node:assert/strict";

export function createAuthHeaders({ token, staffId }) {
  return {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(staffId && { "x-staff-id": staffId }),
  };
}

/** Calls the server through `app.inject`. Each method resolves with `{ status, headers, body }`. */
export function createApiClient(server, credentials = {}) {
  async function sendRequest(method, url, payload, headers) {
    const response = await server.app.inject({
      method,
      url,
      payload,
      remoteAddress: credentials.remoteAddress,
      headers: { ...createAuthHeaders(credentials), ...headers },
    });
    const isJson = response.body && response.headers["content-type"]?.includes("json");
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.body,
    };
  }

  return {
    sendRequest,
    get: (url) => sendRequest("GET", url),
    post: (url, body) => sendRequest("POST", url, body),
    put: (url, body) => sendRequest("PUT", url, body),
    patch: (url, body) => sendRequest("PATCH", url, body),
    delete: (url) => sendRequest("DELETE", url),
  };
}

/** Resolves with the body of a 2xx response, and fails on any other status. */
export async function requireSuccess(responsePromise) {
  const { status, body } = await responsePromise;
  if (status >= 300) assert.fail(`Expected a 2xx, received ${status} ${JSON.stringify(body)}`);
  return body;
}

export function assertError(response, status, code) {
  assert.deepEqual({ status: response.status, code: response.body.code }, { status, code });
}
