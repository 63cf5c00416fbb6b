import { applyOperation } from "@naqra/domain/ledger/applyOperation";
import { listOperationIds } from "@naqra/domain/operations";
import { runTransaction } from "../database/query.js";
import { applyLedgerRule } from "./applyLedgerRule.js";

/** A queued top-up may cover a review, and a top-up with a slip may repeat an earlier one. */
function needsCardHistory({ operation, isQueued }) {
  return operation.type === "topup" && (isQueued || operation.method !== "cash");
}

function getLedgerKeys(ledgerCommands) {
  const operations = ledgerCommands.map((ledgerCommand) => ledgerCommand.operation);
  const queuedCommands = ledgerCommands.filter((ledgerCommand) => ledgerCommand.isQueued);
  const queuedOperations = queuedCommands.map((ledgerCommand) => ledgerCommand.operation);
  return {
    operationIds: operations.flatMap(listOperationIds),
    targetIds: operations.map((operation) => operation.refMovementId),
    cardUids: operations.map((operation) => operation.cardUid),
    historyUids: ledgerCommands.filter(needsCardHistory).map(({ operation }) => operation.cardUid),
    queuedUids: queuedOperations.map((operation) => operation.cardUid),
    queuedSince: queuedOperations.map((operation) => operation.createdAtDevice).sort()[0],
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
      applyOperation(ledger, { ...ledgerCommand, receivedAtMs }),
    );
  }

  return runTransaction(pool, (client) =>
    applyLedgerRule(client, venueId, getLedgerKeys(ledgerCommands), applyCommands),
  );
}
