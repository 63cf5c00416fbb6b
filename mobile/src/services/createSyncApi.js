import { RequestError } from "../lib/errors.js";

export function createSyncApi(client) {
  return {
    async postSync(request) {
      const response = await client.post("/sync", request);
      // The caller deletes the operations, so the response must acknowledge each of them.
      const isAcknowledged =
        Array.isArray(response?.results) &&
        request.operations.every(({ id }, index) => response.results[index]?.id === id);
      if (!isAcknowledged) throw new RequestError("no_connection");
      return response;
    },
    listSyncFailures: (params) => client.get("/sync-failures", { params }),
    dismissSyncFailure: (failureId) => client.post(`/sync-failures/${failureId}/dismiss`, {}),
    dismissSyncFailures: (newestFailureId) =>
      client.post("/sync-failures/dismiss", { newestFailureId }),
  };
}
