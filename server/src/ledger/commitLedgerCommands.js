import { applyOperation } from "@naqra/domain/ledger/applyOperation";
import { listOperationIds } from "@naqra/domain/operations";
import { runTransaction } from "../database/query.js";
import { loadLedger } from "./loadLedger.js";
import { saveChanges } from "./saveChanges.js";

function getLedgerKeys(ledgerCommands) {
  const operations = ledgerCommands.map((ledgerCommand) => ledgerCommand.operation);
  const queuedCommands = ledgerCommands.filter((ledgerCommand) => ledgerCommand.isQueued);
  return {
    operationIds: operations.flatMap(listOperationIds),
    targetIds: operations.map((operation) => operation.refMovementId),
    cardUids: operations.map((operation) => operation.cardUid),
    staffIds: operations.map((operation) => operation.staffId),
    // Only a day that closed after a device was first bound can make its queued operation late.
    closedSince: queuedCommands.map((ledgerCommand) => ledgerCommand.device.firstBoundAt).sort()[0],
  };
}

/** Applies `ledgerCommands` in order, in one transaction. Resolves with their results. */
export function commitLedgerCommands({ pool, clock }, venueId, ledgerCommands) {
  return runTransaction(pool, async (client) => {
    const ledger = await loadLedger(client, venueId, getLedgerKeys(ledgerCommands));
    const receivedAtMs = clock.now();
    const results = ledgerCommands.map((ledgerCommand) =>
      applyOperation(ledger, { ...ledgerCommand, receivedAtMs }),
    );
    await saveChanges(client, ledger);
    return results;
  });
}
