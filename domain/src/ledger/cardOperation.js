import { uniq } from "es-toolkit";
import { listOperationIds } from "../operations.js";
import { getMovementTimeMs } from "./bookingDay.js";
import { bookOperation } from "./bookOperation.js";
import { findCardAtTime } from "./state.js";

function hasReusedId(ledger, operation) {
  const ids = listOperationIds(operation);
  return uniq(ids).length < ids.length || ids.some((id) => ledger.movementsById.has(id));
}

/** Applies an operation that names a tapped card in `cardUid`. */
export function applyCardOperation(ledger, ledgerCommand) {
  const { operation, isQueued } = ledgerCommand;
  const card = isQueued
    ? findCardAtTime(ledger, operation.cardUid, getMovementTimeMs(ledgerCommand))
    : ledger.cardsByUid.get(operation.cardUid);
  if (!card) return { status: "rejected", code: "unknown_card" };
  if (hasReusedId(ledger, operation)) return { status: "rejected", code: "id_conflict" };

  const result = bookOperation(ledger, ledgerCommand, { card });
  if (result.movement?.type === "refund" && card.balanceMinor === 0) {
    ledger.changes.emptiedCardIds.push(card.id);
  }
  return result;
}
