import { randomUUID } from "node:crypto";
import { createApiClient, requireSuccess } from "./apiClient.js";

/** Each builder returns an operation with a new id, created at the clock's current time. */
function createOperationBuilders(clock, { role, staffId }) {
  function buildOperation(fields) {
    const createdAtDevice = new Date(clock.now()).toISOString();
    return { id: randomUUID(), staffId, createdAtDevice, ...fields };
  }

  function createCardOperationBuilder(defaultFields) {
    return (card, amountMinor, fields) =>
      buildOperation({ ...defaultFields, cardUid: card.uid, amountMinor, ...fields });
  }

  return {
    buildCharge: createCardOperationBuilder({ type: "charge" }),
    buildTopup: createCardOperationBuilder({ type: "topup", method: "cash" }),
    buildRefund: createCardOperationBuilder({ type: "refund", method: "cash" }),
    buildGrant: createCardOperationBuilder({ type: "promo_grant", reason: "Volunteer meal" }),
    /** `type` is `undo`, `topup_void`, `reversal` or `cancel`. */
    buildCompensation(type, target, fields) {
      const reason = role === "manager" ? { reason: "Wrong amount" } : {};
      return buildOperation({ type, refMovementId: target.id, ...reason, ...fields });
    },
  };
}

/**
 * Returns the API client of a bound device: `{ id, role, standId, staffId, token }`.
 * A `send` method resolves with the response. A `book` method resolves with the movement.
 */
export function createTestDevice(server, binding) {
  const client = createApiClient(server, binding);
  const builders = createOperationBuilders(server.clock, binding);
  const sendOperation = (operation) => client.post("/movements", operation);

  async function bookOperation(operation) {
    const { movement } = await requireSuccess(sendOperation(operation));
    return movement;
  }

  /** Sends `operations` as the device's queue, and resolves with the response body. */
  function syncOperations(operations = [], fields = {}) {
    const request = { operations, remainingOperationCount: 0, cardCursor: null, ...fields };
    return requireSuccess(client.post("/sync", request));
  }

  return {
    ...binding,
    ...client,
    ...builders,
    sendOperation,
    sendCharge: (...args) => sendOperation(builders.buildCharge(...args)),
    sendTopup: (...args) => sendOperation(builders.buildTopup(...args)),
    sendRefund: (...args) => sendOperation(builders.buildRefund(...args)),
    sendGrant: (...args) => sendOperation(builders.buildGrant(...args)),
    sendCompensation: (...args) => sendOperation(builders.buildCompensation(...args)),
    bookOperation,
    bookCharge: (...args) => bookOperation(builders.buildCharge(...args)),
    bookTopup: (...args) => bookOperation(builders.buildTopup(...args)),
    bookRefund: (...args) => bookOperation(builders.buildRefund(...args)),
    bookGrant: (...args) => bookOperation(builders.buildGrant(...args)),
    bookCompensation: (...args) => bookOperation(builders.buildCompensation(...args)),
    syncOperations,
    /** Syncs `operations` and resolves with the status of each. */
    async sendQueue(operations) {
      const { results } = await syncOperations(operations);
      return results.map(({ status }) => status);
    },
  };
}

/** Returns the fields that make a charge a split. */
export function buildCashPart(amountMinor) {
  return { cashPart: { id: randomUUID(), amountMinor } };
}
