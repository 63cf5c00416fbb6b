import { AxiosError, CanceledError, create as createAxiosInstance } from "axios";

export const CAPTIVE_PORTAL_RESPONSE = {
  status: 200,
  contentType: "text/html",
  text: "<html><body>Sign in to this network</body></html>",
};

function toRequest({ method, url, headers, data }) {
  return {
    method: method.toUpperCase(),
    url,
    headers: {
      authorization: headers.get("Authorization"),
      "x-staff-id": headers.get("X-Staff-Id"),
    },
    body: data && JSON.parse(data),
  };
}

/**
 * Returns a `createHttpClient` adapter whose axios instances call `sendRequest(request)`. That
 * function resolves with `{ status, text, contentType }`, or with null for a network error.
 */
export function createHttpClientFactory(sendRequest) {
  function adapter(config) {
    return new Promise((resolve, reject) => {
      config.signal.addEventListener("abort", () => reject(new CanceledError(null, config)));
      sendRequest(toRequest(config)).then((response) => {
        if (response) {
          const { status, text, contentType = "application/json" } = response;
          resolve({ status, data: text, headers: { "content-type": contentType }, config });
        } else {
          reject(new AxiosError("Network Error", AxiosError.ERR_NETWORK, config));
        }
      }, reject);
    });
  }
  return (options) => createAxiosInstance({ ...options, adapter });
}
