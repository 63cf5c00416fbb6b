import { applyOperation } from "@naqra/domain/ledger/applyOperation";
import { runTransaction } from "../database/query.js";
import { loadLedger } from "./loadLedger.js";
import { saveChanges } from "./saveChanges.js";

function getLedgerKeys(requests) {
  const operations = requests.map((request) => request.operation);
  const queuedRequests = requests.filter((request) => request.isQueued);
  return {
    operationIds: operations.flatMap((operation) => [operation.id, operation.cashPart?.id]),
    targetIds: operations.map((operation) => operation.refMovementId),
    cardUids: operations.map((operation) => operation.cardUid),
    staffIds: operations.map((operation) => operation.staffId),
    // Only a day that closed after a device was first bound can make its queued operation late.
    closedSince: queuedRequests.map((request) => request.device.firstBoundAt).sort()[0],
  };
}

/** Applies `requests` in order, in one transaction, and returns their results after the commit. */
export function commitRequests({ pool, clock }, venueId, requests) {
  return runTransaction(pool, async (client) => {
    const ledger = await loadLedger(client, venueId, getLedgerKeys(requests));
    const receivedAtMs = clock.now();
    const results = requests.map((request) => applyOperation(ledger, { ...request, receivedAtMs }));
    await saveChanges(client, ledger);
    return results;
  });
}
