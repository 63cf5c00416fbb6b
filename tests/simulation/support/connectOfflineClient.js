import { createHash } from "node:crypto";
import { createApiClient } from "../../../mobile/src/lib/createApiClient.js";
import { createOfflineClient } from "../../../mobile/src/offline/createOfflineClient.js";
import { createServices } from "../../../mobile/src/services/createServices.js";

/** Returns the crypto adapter for Node. */
export function createNodeCrypto(createUuid) {
  return { createUuid, sha256: async (bytes) => createHash("sha256").update(bytes).digest() };
}

/**
 * Connects the real API client, services and offline client in the same way as the app.
 * `binding` is `{ id, token, staffId }`, and is read for each request.
 */
export function connectOfflineClient({
  adapters,
  binding,
  onChange = () => {},
  onInvalidToken = () => {},
  requestTimers,
  syncTimers,
}) {
  const apiClient = createApiClient({
    createHttpClient: adapters.createHttpClient,
    apiUrl: adapters.apiUrl,
    getToken: () => binding.token,
    getStaffId: () => binding.staffId,
    timers: requestTimers,
    onError(error, token) {
      if (!error.isRefusal) offlineClient.markOffline();
      if (error.code === "invalid_token" && token === binding.token) {
        offlineClient.stopSync();
        onInvalidToken();
      }
    },
  });
  const offlineClient = createOfflineClient({
    adapters: { appVersion: "1.0.0", uptimeClock: adapters.clock, ...adapters },
    services: createServices(apiClient),
    getDeviceId: () => binding.id,
    timers: syncTimers,
    onChange,
  });
  return offlineClient;
}
