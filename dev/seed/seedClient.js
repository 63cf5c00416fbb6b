import { randomUUID } from "node:crypto";

const APP_VERSION = "1.1.0";

/** Returns `sendRequest(method, url, body)`, which resolves with the body of a 2xx response. */
export function createRequestSender(app, { token, staffId } = {}) {
  const headers = {};
  if (token) headers.authorization = `Bearer ${token}`;
  if (staffId) headers["x-staff-id"] = staffId;

  return async function sendRequest(method, url, body) {
    const response = await app.inject({ method, url, headers, body });
    if (response.statusCode >= 300) {
      throw new Error(
        `Seed request ${method} ${url} returned ${response.statusCode}: ${response.body}`,
      );
    }
    return response.body ? response.json() : null;
  };
}

function createStaffClient({ app, clock }, { token, staffId }) {
  const sendRequest = createRequestSender(app, { token, staffId });

  function buildOperation(fields) {
    const createdAtDevice = new Date(clock.now()).toISOString();
    return { id: randomUUID(), staffId, createdAtDevice, ...fields };
  }

  return {
    staffId,
    sendRequest,
    submitOperation: (fields) => sendRequest("POST", "/movements", buildOperation(fields)),
    syncOperations: (operations) =>
      sendRequest("POST", "/sync", {
        operations: operations.map(buildOperation),
        appVersion: APP_VERSION,
      }),
  };
}

/** Binds a new device, and returns one client of it for each member of `staff`. */
export async function bindDevice(context, sendAccountRequest, { staff, ...binding }) {
  const { token } = await sendAccountRequest("PUT", `/devices/${randomUUID()}`, {
    ...binding,
    appVersion: APP_VERSION,
  });
  return staff.map(({ id }) => createStaffClient(context, { token, staffId: id }));
}
