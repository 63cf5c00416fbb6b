import { applyOperation } from "@naqra/domain/ledger/applyOperation";
import { getEarliestTimestamp } from "@naqra/domain/ledger/earliestTime";
import { listOperationIds } from "@naqra/domain/operations";
import { runTransaction } from "../database/query.js";
import { applyLedgerRule } from "./applyLedgerRule.js";

/** A queued top-up may cover a review, and a top-up with a slip may repeat an earlier one. */
function needsCardHistory({ operation, isQueued }) {
  return operation.type === "topup" && (isQueued || operation.method !== "cash");
}

/** Returns `{ cardUid, earliestAt }` for each operation that may have occurred before `receivedAtMs`. */
function listEarliestTaps(ledgerCommands, receivedAtMs) {
  return ledgerCommands.flatMap((ledgerCommand) => {
    const { cardUid, createdAtDevice } = ledgerCommand.operation;
    const earliestAt = getEarliestTimestamp({ receivedAtMs, ...ledgerCommand });
    if (!earliestAt && !ledgerCommand.isQueued) return [];
    return [{ cardUid, earliestAt: earliestAt ?? createdAtDevice }];
  });
}

function getLedgerKeys(ledgerCommands, receivedAtMs) {
  const operations = ledgerCommands.map((ledgerCommand) => ledgerCommand.operation);
  const queuedCommands = ledgerCommands.filter((ledgerCommand) => ledgerCommand.isQueued);
  const earliestTaps = listEarliestTaps(ledgerCommands, receivedAtMs);
  return {
    operationIds: operations.flatMap(listOperationIds),
    targetIds: operations.map((operation) => operation.refMovementId),
    cardUids: operations.map((operation) => operation.cardUid),
    historyUids: ledgerCommands.filter(needsCardHistory).map(({ operation }) => operation.cardUid),
    promoHistoryUids: queuedCommands.map(({ operation }) => operation.cardUid),
    reissueUids: earliestTaps.map(({ cardUid }) => cardUid),
    returnedSince: earliestTaps.map(({ earliestAt }) => earliestAt).sort()[0],
    staffIds: operations.map((operation) => operation.staffId),
    // Only a day that closed after a device was first bound can make its queued operation late.
    closedSince: queuedCommands.map((ledgerCommand) => ledgerCommand.device.firstBoundAt).sort()[0],
  };
}

/** Applies `ledgerCommands` in order, in one transaction. Resolves with their results. */
export function commitLedgerCommands({ pool, clock }, venueId, ledgerCommands) {
  function applyCommands(ledger) {
    const receivedAtMs = clock.now();
    return ledgerCommands.map((ledgerCommand) =>
      applyOperation(ledger, { receivedAtMs, ...ledgerCommand }),
    );
  }

  return runTransaction(pool, (client) =>
    applyLedgerRule(client, venueId, getLedgerKeys(ledgerCommands, clock.now()), applyCommands),
  );
}
